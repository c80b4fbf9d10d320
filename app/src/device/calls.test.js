import { render, screen, waitFor } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { chooseEarpiece, startCallAudio } from './call-audio';
import { askCallPermissions, showPermissionSettings } from './call-permissions';
import { mediaDevices, releaseStream, StreamView } from './webrtc';

const { InCallManager, NotifeeApiModule: notifee, RNPermissions, WebRTCModule } = NativeModules;
const android = Platform.OS === 'android';

beforeEach(() => jest.clearAllMocks());

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])('a camera that is %s counts as %s', async (reply, camera) => {
  RNPermissions.request.mockImplementation(async name => (name.endsWith('CAMERA') ? reply : 'granted'));
  expect(await askCallPermissions()).toEqual({ camera, microphone: 'granted' });
});

test('only Android asks for a headset, and refusing it stops nothing', async () => {
  RNPermissions.request.mockImplementation(async name => (/BLUETOOTH/.test(name) ? 'blocked' : 'granted'));
  expect(await askCallPermissions()).toEqual({ camera: 'granted', microphone: 'granted' });
  expect(RNPermissions.request.mock.calls.flat()).toEqual(
    android
      ? ['CAMERA', 'RECORD_AUDIO', 'BLUETOOTH_CONNECT'].map(name => `android.permission.${name}`)
      : ['CAMERA', 'MICROPHONE'].map(name => `ios.permission.${name}`),
  );
});

test("Settings opens at the app's own page", async () => {
  await showPermissionSettings();
  expect(RNPermissions.openSettings).toHaveBeenCalledWith('application');
});

test('the earpiece is forced on, and then left to the default', () => {
  chooseEarpiece(true);
  chooseEarpiece(false);
  expect(InCallManager.setForceSpeakerphoneOn.mock.calls).toEqual([[-1], [0]]);
});

test('a call that ends at once leaves nothing running', async () => {
  startCallAudio()();
  expect(InCallManager.start).toHaveBeenCalledWith('video', true, '');
  expect(InCallManager.stop).toHaveBeenCalled();
  expect(InCallManager.setKeepScreenOn.mock.calls).toEqual([[true], [false]]);

  await waitFor(() => expect(notifee.stopForegroundService).toHaveBeenCalledTimes(android ? 1 : 0));
  expect(notifee.displayNotification).toHaveBeenCalledTimes(android ? 1 : 0);
  if (!android) return;
  const [started, stopped] = [notifee.displayNotification.mock, notifee.stopForegroundService.mock];
  expect(started.invocationCallOrder[0]).toBeLessThan(stopped.invocationCallOrder[0]);
  expect(started.calls[0][0]).toMatchObject({
    title: 'Video call',
    android: { asForegroundService: true, foregroundServiceTypes: [128] },
  });
});

test('no service starts without the microphone', async () => {
  RNPermissions.check.mockResolvedValueOnce('denied');
  startCallAudio()();
  await waitFor(() => expect(notifee.stopForegroundService).toHaveBeenCalledTimes(android ? 1 : 0));
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('a stream is shown, and releasing it gives back the camera and the microphone', async () => {
  const stream = await mediaDevices.getUserMedia({ audio: true, video: { facingMode: 'user' } });
  render(<StreamView own stream={stream} label="You" />);
  expect(screen.toJSON().props).toMatchObject({ streamURL: 'stream', mirror: true, zOrder: 1 });

  releaseStream(stream);
  expect(WebRTCModule.mediaStreamTrackRelease.mock.calls.flat()).toEqual(['audio', 'video']);
  expect(WebRTCModule.mediaStreamRelease).toHaveBeenCalledWith('stream');
});
