import { waitFor } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';
import { applyDirection } from './direction';
import { watchForeground } from './foreground';
import { watchNetwork } from './network';
import { deviceLanguage, deviceTimeZone } from './region';
import { hideSplash } from './splash';

const { I18nManager, RNBootSplash, RNLocalize } = NativeModules;

test.each([
  [['ar-EG', 'en-US'], 'ar'],
  [['fr-FR', 'ar-MA'], 'ar'],
  [['de-DE'], 'en'],
])('a phone set to %j starts in %s', (tags, language) => {
  const locale = languageTag => {
    const [languageCode, countryCode] = languageTag.split('-');
    return { languageTag, languageCode, countryCode, isRTL: languageCode === 'ar' };
  };
  RNLocalize.getLocales.mockReturnValue(tags.map(locale));
  expect(deviceLanguage()).toBe(language);
  expect(deviceTimeZone()).toBe('Asia/Riyadh');
});

test('English stays left to right on an Arabic phone', () => {
  applyDirection('rtl');
  applyDirection('ltr');
  expect(I18nManager.forceRTL.mock.calls).toEqual([[true], [false]]);
  expect(I18nManager.allowRTL.mock.calls).toEqual([[true], [false]]);
});

test('a lost network is heard, an unknown one counts as connected, and nothing is polled', async () => {
  const fetched = jest.spyOn(global, 'fetch').mockRejectedValue(new Error('Nothing may be fetched.'));
  const listener = jest.fn();
  const stop = watchNetwork(listener);
  await waitFor(() => expect(listener).toHaveBeenLastCalledWith(true));
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'none', isConnected: false });
  expect(listener).toHaveBeenLastCalledWith(false);
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'unknown', isConnected: null });
  expect(listener).toHaveBeenLastCalledWith(true);
  stop();
  expect(fetched).not.toHaveBeenCalled();
});

test('only an active app is in front', () => {
  const listener = jest.fn();
  watchForeground(listener);
  ['inactive', 'background', 'active'].forEach(state => AppState.addEventListener.mock.lastCall[1](state));
  expect(listener.mock.calls.flat()).toEqual([false, false, true]);
});

test('the splash fades', async () => {
  await hideSplash();
  expect(RNBootSplash.hide).toHaveBeenCalledWith(true);
});
