import { resetFileSystem } from '../../../test/fakes/fakeBlobUtil';
import { keychainModule } from '../../../test/fakes/keychainModule';
import { keystore } from './keystore';

jest.mock('react-native-blob-util', () => require('../../../test/fakes/fakeBlobUtil').fakeBlobUtil);

beforeEach(() => {
  jest.clearAllMocks();
  resetFileSystem();
  keychainModule.setGenericPasswordForOptions.mockResolvedValue({ storage: 'keychain' });
});

test('returns a stored secret', async () => {
  await keystore.setSecret('tokens', 'secret');
  keychainModule.getGenericPasswordForOptions.mockResolvedValue({ password: 'secret' });

  await expect(keystore.getSecret('tokens')).resolves.toBe('secret');
});

test('ignores the tokens of an earlier installation', async () => {
  await keystore.setSecret('storageKey', 'key');
  keychainModule.getGenericPasswordForOptions.mockResolvedValue({ password: 'secret' });

  await expect(keystore.getSecret('tokens')).resolves.toBeNull();
});

test('returns null for an absent secret', async () => {
  keychainModule.getGenericPasswordForOptions.mockResolvedValue(false);

  await expect(keystore.getSecret('storageKey')).resolves.toBeNull();
});

test('does not report a read error as an absent secret', async () => {
  keychainModule.getGenericPasswordForOptions.mockRejectedValue(new Error('keystore is busy'));

  await expect(keystore.getSecret('storageKey')).rejects.toThrow('keystore is busy');
});

test('stores a secret for this device only, readable while locked and without a prompt', async () => {
  await keystore.setSecret('tokens', 'secret');

  const [options, , value] = keychainModule.setGenericPasswordForOptions.mock.lastCall;
  expect(value).toBe('secret');
  expect(options.accessControl).toBeUndefined();
  expect(options).toMatchObject({
    service: 'app.threefold.tokens',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects when the library does not store the secret', async () => {
  keychainModule.setGenericPasswordForOptions.mockResolvedValue(false);

  await expect(keystore.setSecret('storageKey', 'secret')).rejects.toThrow('name=storageKey');
});

test('deletes only the named secret', async () => {
  await keystore.deleteSecret('tokens');

  expect(keychainModule.resetGenericPasswordForOptions.mock.calls).toEqual([
    [{ service: 'app.threefold.tokens' }],
  ]);
});
