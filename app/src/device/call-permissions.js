import { Platform } from 'react-native';
import { openSettings, PERMISSIONS, requestMultiple, RESULTS } from 'react-native-permissions';

const [CAMERA, MICROPHONE] =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.CAMERA, PERMISSIONS.IOS.MICROPHONE]
    : [PERMISSIONS.ANDROID.CAMERA, PERMISSIONS.ANDROID.RECORD_AUDIO];

export async function askCallPermissions() {
  const results = await requestMultiple([CAMERA, MICROPHONE]);
  return { camera: results[CAMERA] === RESULTS.GRANTED, microphone: results[MICROPHONE] === RESULTS.GRANTED };
}

export const showPermissionSettings = () => openSettings('application');
