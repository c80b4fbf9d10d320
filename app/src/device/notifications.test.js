import { NativeModules, Platform } from 'react-native';
import { HOUR } from '#rules/time.js';
import { askToNotify, notifiesOnTime, setNotifications } from './notifications';

const native = NativeModules.NotifeeApiModule;
const android = Platform.OS === 'android';
const inHours = hours => ({
  id: `in ${hours}`,
  at: Date.now() + hours * HOUR,
  title: 'Session',
  body: 'Soon',
});

beforeEach(() => jest.clearAllMocks());

test.each([
  [0, false],
  [1, true],
])('an authorization status of %i allows notifications: %s', async (authorizationStatus, allowed) => {
  native.requestPermission.mockResolvedValueOnce({ authorizationStatus, android: { alarm: 1 } });
  expect(await askToNotify()).toBe(allowed);
});

test('the soonest 50 that are still to come replace what was pending', async () => {
  const reminders = Array.from({ length: 60 }, (_, hours) => inHours(hours));
  await setNotifications(reminders, 'Reminders');
  expect(native.cancelTriggerNotifications).toHaveBeenCalledTimes(1);
  const set = native.createTriggerNotification.mock.calls.map(([{ id }, { timestamp }]) => [id, timestamp]);
  expect(set).toEqual(reminders.slice(1, 51).map(({ id, at }) => [id, at]));
});

test('Android falls back to a loose alarm where exact ones are denied', async () => {
  native.getNotificationSettings.mockResolvedValue({ authorizationStatus: 1, android: { alarm: 0 } });
  expect(await notifiesOnTime()).toBe(!android);
  await setNotifications([inHours(1)], 'Reminders');
  expect(native.createTriggerNotification.mock.lastCall[1].alarmManager.type).toBe(android ? 1 : 3);
});
