import { NativeModules } from 'react-native';
import { biometrics } from './biometrics';
import { keychain } from './keychain';

const native = NativeModules.RNKeychainManager;
const PROMPT = { title: 'Unlock', cancel: 'Use password' };

test('a secret stays on this device until it is removed', async () => {
  expect(await keychain.read('token')).toBeNull();
  await keychain.write('token', 'secret');
  expect(native.setGenericPasswordForOptions.mock.lastCall[0].accessible).toMatch(/ThisDeviceOnly$/);
  expect(await keychain.read('token')).toBe('secret');
  await keychain.remove('token');
  expect(await keychain.read('token')).toBeNull();
});

test('a phone with no biometrics enrols nothing', async () => {
  await biometrics.enrol('layla');
  expect(await biometrics.isEnrolled()).toBe(false);
  expect(await biometrics.confirm('layla', PROMPT)).toBe(false);
});

describe('with a fingerprint', () => {
  beforeEach(() => {
    native.getSupportedBiometryType.mockResolvedValue('Fingerprint');
    return biometrics.enrol('layla');
  });

  test('it confirms only the account that enrolled, until that is forgotten', async () => {
    expect(native.setGenericPasswordForOptions.mock.lastCall[0]).toMatchObject({
      accessControl: 'BiometryCurrentSet',
      storage: 'KeystoreRSAECB',
    });
    expect(await biometrics.confirm('layla', PROMPT)).toBe(true);
    expect(native.getGenericPasswordForOptions.mock.lastCall[0].authenticationPrompt).toMatchObject(PROMPT);
    expect(await biometrics.confirm('yousef', PROMPT)).toBe(false);
    await biometrics.forget();
    expect(await biometrics.isEnrolled()).toBe(false);
  });

  test('cancelling the prompt confirms nothing', async () => {
    native.getGenericPasswordForOptions.mockRejectedValueOnce(new Error('User canceled the operation.'));
    expect(await biometrics.confirm('layla', PROMPT)).toBe(false);
  });
});
