import notifee, { AndroidForegroundServiceType, AndroidImportance } from '@notifee/react-native';
import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { check, PERMISSIONS, RESULTS } from 'react-native-permissions';
import { i18n } from '@config/i18n';

const CHANNEL = 'calls';

let endServiceTask;
// A call can end before its service has started, so each change waits for the one before it.
let lastChange = Promise.resolve();

// While this task is pending, Android also keeps the app's timers running.
notifee.registerForegroundService(() => new Promise(resolve => (endServiceTask = resolve)));

/** Android cuts the microphone of an app that leaves the screen, unless it runs a foreground service. */
async function startService() {
  // Starting it without this permission crashes the app.
  if ((await check(PERMISSIONS.ANDROID.RECORD_AUDIO)) !== RESULTS.GRANTED) return;
  const title = i18n.t('call:title');
  await notifee.createChannel({ id: CHANNEL, name: title, importance: AndroidImportance.LOW });
  await notifee.displayNotification({
    id: 'call',
    title,
    android: {
      channelId: CHANNEL,
      smallIcon: 'ic_notification',
      ongoing: true,
      pressAction: { id: 'default' },
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE],
    },
  });
}

async function stopService() {
  await notifee.stopForegroundService();
  endServiceTask?.();
}

function changeService(change) {
  // Without the service the call still works for as long as the app is on screen.
  if (Platform.OS === 'android') lastChange = lastChange.then(change).catch(() => {});
}

/** Plays the call through a headset or else the speaker, behind other apps too. Gives the function that stops it. */
export function startCallAudio() {
  InCallManager.start({ media: 'video' });
  InCallManager.setKeepScreenOn(true);
  changeService(startService);
  return () => {
    changeService(stopService);
    InCallManager.setKeepScreenOn(false);
    InCallManager.stop();
  };
}

/** Turning the earpiece off goes back to the default, so that a headset still wins over the speaker. */
export const chooseEarpiece = on => InCallManager.setForceSpeakerphoneOn(on ? false : null);
