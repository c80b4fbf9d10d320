import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { SECOND } from '#rules/time.js';

// iOS keeps only the soonest 64, and Android caps alarms too.
const MAX_PENDING = 50;
const CHANNEL = 'reminders';

// A tap only opens the app, but Android warns unless something listens.
notifee.onBackgroundEvent(async () => {});

/** Prompts if the system still lets it, and gives whether notifications are allowed. */
export async function askToNotify() {
  const { authorizationStatus } = await notifee.requestPermission();
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Android may hold a notification back unless "Alarms & reminders" is allowed too. */
export async function notifiesOnTime() {
  if (Platform.OS !== 'android') return true;
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

export const showAlarmSettings = () => notifee.openAlarmPermissionSettings();

/** Makes these `{id, at, title, body}`, soonest first, the only ones pending. `kind` names them in Android's settings. */
export async function setNotifications(notifications, kind) {
  await notifee.cancelTriggerNotifications();
  if (notifications.length === 0) return;

  await notifee.createChannel({ id: CHANNEL, name: kind, importance: AndroidImportance.HIGH });
  // An exact alarm that is not allowed would never ring.
  const type = (await notifiesOnTime())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  // Notifee refuses a time that has passed, and setting them all takes a moment.
  const coming = notifications.filter(({ at }) => at > Date.now() + 5 * SECOND);
  for (const { id, at, title, body } of coming.slice(0, MAX_PENDING)) {
    await notifee.createTriggerNotification(
      {
        id,
        title,
        body,
        android: { channelId: CHANNEL, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
        ios: { sound: 'default' },
      },
      { type: TriggerType.TIMESTAMP, timestamp: at, alarmManager: { type } },
    );
  }
}
