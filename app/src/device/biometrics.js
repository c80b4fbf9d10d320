// A keychain entry that only a face or a finger can read. Reading it is the proof.
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  getGenericPassword,
  getSupportedBiometryType,
  hasGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const ENTRY = { service: 'telepsych.biometrics', accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET };

export const biometrics = {
  async enrol(accountId) {
    await resetGenericPassword(ENTRY);
    if (!(await getSupportedBiometryType())) return;
    await setGenericPassword('account', accountId, {
      ...ENTRY,
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      // On Android, the only guarded storage that can be written without a prompt.
      storage: STORAGE_TYPE.RSA,
    });
  },
  isEnrolled: async () => Boolean(await getSupportedBiometryType()) && hasGenericPassword(ENTRY),
  /** Shows the phone's prompt, given `{title, cancel}`. Cancelling it or failing it gives false. */
  confirm: (accountId, authenticationPrompt) =>
    getGenericPassword({ ...ENTRY, authenticationPrompt }).then(
      entry => entry && entry.password === accountId,
      () => false,
    ),
  forget: () => resetGenericPassword(ENTRY),
};
