import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { NativeModules, Platform, TextInput } from 'react-native';
import { WebView } from 'react-native-webview';
import { ActivityArea } from './ActivityArea';
import { DateTimeInput } from './DateTimeInput';
import { ViewerFrame } from './ViewerFrame';

const android = Platform.OS === 'android';
const host = type => screen.UNSAFE_root.find(node => node.type === type);

test('typing counts as activity', () => {
  const onActivity = jest.fn();
  render(
    <ActivityArea onActivity={onActivity}>
      <TextInput testID="field" />
    </ActivityArea>,
  );
  fireEvent(screen.getByTestId('field'), 'change');
  expect(onActivity).toHaveBeenCalled();
});

describe.each([
  ['date', 'RNCDatePicker', '2027-01-06', '2027-03-01'],
  ['time', 'RNCTimePicker', '09:00', '23:30'],
])('picking a %s', (mode, dialog, value, chosen) => {
  const timestamp = Date.parse('2027-03-01T23:30Z');

  function open(reply) {
    NativeModules[dialog].open.mockResolvedValue(reply);
    const onChange = jest.fn();
    render(<DateTimeInput mode={mode} value={value} onChange={onChange} label="When" language="ar" />);
    fireEvent.press(screen.getByRole('button'));
    return onChange;
  }

  test("gives it in digits, whatever the phone's zone", async () => {
    const onChange = open({ action: `${mode}SetAction`, timestamp, utcOffset: 0 });
    if (!android) act(() => host('RNDateTimePicker').props.onChange({ nativeEvent: { timestamp } }));
    await waitFor(() => expect(onChange.mock.calls).toEqual([[chosen]]));
    const asked = android ? NativeModules[dialog].open.mock.lastCall[0] : host('RNDateTimePicker').props;
    expect(asked.timeZoneName).toBe('UTC');
  });

  test('changes nothing when dismissed', async () => {
    const onChange = open({ action: 'dismissedAction' });
    if (!android) fireEvent.press(screen.getByRole('button'));
    await waitFor(() => expect(screen.getByRole('button')).toBeCollapsed());
    expect(onChange).not.toHaveBeenCalled();
  });
});

describe('the viewer', () => {
  const url = 'https://clinic.example/app/viewer.html';
  const onOutcome = jest.fn();
  const emit = (event, details) =>
    act(() => host('RNCWebView').props[event]({ nativeEvent: { url, ...details }, persist() {} }));

  beforeEach(() => {
    jest.useFakeTimers();
    onOutcome.mockClear();
    render(<ViewerFrame url={url} title="RX-1" message="the file" onOutcome={onOutcome} />);
  });
  afterEach(() => jest.useRealTimers());

  test('gets the file once it is ready, and says how drawing went', () => {
    const postMessage = jest.spyOn(screen.UNSAFE_getByType(WebView).props.ref.current, 'postMessage');
    emit('onLoadingFinish');
    emit('onMessage', { data: 'ready' });
    expect(postMessage).toHaveBeenCalledWith('the file');
    act(() => jest.runAllTimers());
    emit('onMessage', { data: 'drawn' });
    expect(onOutcome.mock.calls).toEqual([['drawn']]);
  });

  test('fails if its script never runs', () => {
    emit('onLoadingFinish');
    act(() => jest.runAllTimers());
    expect(onOutcome.mock.calls).toEqual([['failed']]);
  });

  test('fails if the server refuses the page', () => {
    emit('onHttpError', { statusCode: 503 });
    expect(onOutcome.mock.calls).toEqual([['failed']]);
  });

  test('loads no other page', () => {
    const { onShouldStartLoadWithRequest: allows } = screen.UNSAFE_getByType(WebView).props;
    expect([url, 'https://wifi.example/'].map(address => allows({ url: address }))).toEqual([true, false]);
  });
});
