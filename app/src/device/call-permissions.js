import { Platform } from 'react-native';
import { openSettings, PERMISSIONS, requestMultiple, RESULTS } from 'react-native-permissions';

const [CAMERA, MICROPHONE] =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.CAMERA, PERMISSIONS.IOS.MICROPHONE]
    : [PERMISSIONS.ANDROID.CAMERA, PERMISSIONS.ANDROID.RECORD_AUDIO];

// From Android 12, a call without this ignores a Bluetooth headset and plays aloud. Refusing it stops nothing.
const HEADSET = Platform.OS === 'android' ? [PERMISSIONS.ANDROID.BLUETOOTH_CONNECT] : [];

const ACCESS = { [RESULTS.GRANTED]: 'granted', [RESULTS.UNAVAILABLE]: 'unavailable' };

/** The `camera` and the `microphone` are each `granted`, `denied` or `unavailable`. */
export async function askCallPermissions() {
  const results = await requestMultiple([CAMERA, MICROPHONE, ...HEADSET]);
  const accessTo = permission => ACCESS[results[permission]] ?? 'denied';
  return { camera: accessTo(CAMERA), microphone: accessTo(MICROPHONE) };
}

export const showPermissionSettings = () => openSettings('application');
