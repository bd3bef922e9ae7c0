import { Platform } from 'react-native';

import { keychainModule } from '../../../test/fakes/keychainModule';
import { deviceAuthentication } from './deviceAuthentication';

const readItem = keychainModule.getGenericPasswordForOptions;
const writeItem = keychainModule.setGenericPasswordForOptions;

beforeEach(() => {
  keychainModule.isPasscodeAuthAvailable.mockResolvedValue(true);
  keychainModule.getSupportedBiometryType.mockResolvedValue(null);
  writeItem.mockResolvedValue({ storage: 'keychain' });
  readItem.mockResolvedValue({ password: 'unlocked' });
});

test('authenticates when the protected item can be read', async () => {
  await expect(deviceAuthentication.authenticate('Unlock')).resolves.toBe('authenticated');
  expect(readItem.mock.lastCall[0].authenticationPrompt.title).toBe('Unlock');
});

test.each([
  ['ios', 'UserPresence'],
  ['android', 'BiometryAnyOrDevicePasscode'],
] as const)(
  'protects the item with biometrics or the passcode on %s',
  async (os, accessControl) => {
    jest.replaceProperty(Platform, 'OS', os);

    await deviceAuthentication.authenticate('Unlock');

    expect(writeItem.mock.lastCall[0]).toMatchObject({ accessControl, storage: 'KeystoreAESGCM' });
  },
);

test('uses biometrics alone where the prompt cannot take the passcode', async () => {
  keychainModule.isPasscodeAuthAvailable.mockResolvedValue(false);
  keychainModule.getSupportedBiometryType.mockResolvedValue('Fingerprint');

  await deviceAuthentication.authenticate('Unlock');

  expect(writeItem.mock.lastCall[0].accessControl).toBe('BiometryAny');
});

test('is unavailable without a passcode or biometrics', async () => {
  keychainModule.isPasscodeAuthAvailable.mockResolvedValue(false);

  await expect(deviceAuthentication.authenticate('Unlock')).resolves.toBe('unavailable');
});

test.each([
  ['read, as on iOS', readItem],
  ['write, as on Android', writeItem],
])('reports a prompt cancelled during the %s', async (_name, promptingCall) => {
  promptingCall.mockRejectedValue({ code: 'E_AUTH_CANCELED' });

  await expect(deviceAuthentication.authenticate('Unlock')).resolves.toBe('cancelled');
});

test('fails after a biometric lockout', async () => {
  readItem.mockRejectedValue({ code: 'E_BIOMETRIC_LOCKOUT' });

  await expect(deviceAuthentication.authenticate('Unlock')).resolves.toBe('failed');
});

test('fails when the item is missing', async () => {
  readItem.mockResolvedValue(false);

  await expect(deviceAuthentication.authenticate('Unlock')).resolves.toBe('failed');
});
