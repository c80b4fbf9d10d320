// The phone's side of reminders, against a stand-in for Notifee.
import notifee, { AlarmType, AndroidNotificationSetting } from '@notifee/react-native';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useUnfinishedSessions } from '@api/services/sessions';
import { useAccount } from '@store/account';
import { usePreferences } from '@store/preferences';
import { HOUR, MINUTE } from '#rules/time.js';
import { useSessionReminders } from './useSessionReminders';

jest.mock('@api/services/sessions', () => ({ useUnfinishedSessions: jest.fn() }));
jest.mock('@device/region', () => ({ deviceLanguage: () => 'en' }));
jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  default: {
    pending: new Map(),
    onBackgroundEvent() {},
    createChannel() {},
    requestPermission: async () => ({ authorizationStatus: 1 }),
    getNotificationSettings: jest.fn(),
    cancelTriggerNotifications() {
      this.pending.clear();
    },
    createTriggerNotification(notification, trigger) {
      this.pending.set(notification.id, { notification, trigger });
    },
  },
}));

const provider = { status: 'approved', specialty: 'therapist', timezone: 'Asia/Riyadh' };
const pendingCount = count => waitFor(() => expect(notifee.pending.size).toBe(count));

async function launchWith(count) {
  const sessions = Array.from({ length: count }, (_, index) => ({
    id: `session-${index}`,
    status: 'booked',
    patient_name: 'Omar Farouk',
    starts_at: new Date(Date.now() + (index + 1) * HOUR).toISOString(),
  }));
  useUnfinishedSessions.mockReturnValue({ data: sessions });
  const hook = renderHook(useSessionReminders);
  await act(async () => {});
  return { ...hook, sessions };
}

beforeEach(() => {
  notifee.pending.clear();
  useAccount.setState({ provider });
  usePreferences.setState({ reminders: true });
});
afterEach(() => jest.restoreAllMocks());

test("the soonest sessions are set, within iOS's 64, and the setting withdraws them", async () => {
  const { sessions } = await launchWith(80);
  await pendingCount(50);
  const { notification, trigger } = notifee.pending.get('session-0');
  expect(trigger.timestamp).toBe(Date.parse(sessions[0].starts_at) - 10 * MINUTE);
  expect(JSON.stringify(notification)).not.toContain('Omar');

  await act(async () => usePreferences.setState({ reminders: false }));
  await pendingCount(0);
});

test('reminders outlive the closing of the app, and a launch that cannot load the sessions', async () => {
  const { unmount } = await launchWith(2);
  await pendingCount(2);
  unmount();
  useUnfinishedSessions.mockReturnValue({ data: undefined });
  renderHook(useSessionReminders);
  await act(async () => {});
  expect(notifee.pending.size).toBe(2);
});

test.each([
  [AndroidNotificationSetting.ENABLED, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
  [AndroidNotificationSetting.DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
])('Android gets an exact alarm only where it is allowed (%i)', async (alarm, type) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getNotificationSettings.mockResolvedValue({ android: { alarm } });
  await launchWith(1);
  await pendingCount(1);
  expect(notifee.pending.get('session-0').trigger.alarmManager).toEqual({ type });
});
