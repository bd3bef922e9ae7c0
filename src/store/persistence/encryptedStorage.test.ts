import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { startTestStore } from '../../../test/startTestStore';
import { buildVersion } from '../../../test/stubJournal';
import { saveDraft } from '../journal/entryThunks';
import { EncryptedStorage } from './encryptedStorage';

test('text in any script reads back unchanged after reopening', async () => {
  const services = createFakeServices();
  const value = { items: ['Café 👨‍👩‍👧‍👦 "\\u0041"', '감사합니다'.repeat(5000), 'شكرا'] };
  await (await EncryptedStorage.open(services)).writeValue('key', value);

  const storage = await EncryptedStorage.open(services);

  expect(await storage.readValue('key')).toEqual(value);
});

test('stored bytes do not contain the text', async () => {
  const services = createFakeServices();
  const storage = await EncryptedStorage.open(services);

  await storage.writeValue('key', 'plaintext-marker');

  const [stored] = services.storage.items.values();
  expect(stored + Buffer.from(stored, 'base64').toString('latin1')).not.toContain(
    'plaintext-marker',
  );
});

test('a value copied to another key does not decrypt', async () => {
  const services = createFakeServices();
  const storage = await EncryptedStorage.open(services);
  await storage.writeValue('account/a', 'private');
  const [stored] = services.storage.items.values();

  services.storage.items.set('v1/account/b', stored);

  expect(await storage.readValue('account/b')).toBeUndefined();
});

test('a keystore read error creates no key', async () => {
  const services = createFakeServices();
  jest.spyOn(services.keystore, 'getSecret').mockRejectedValue(new Error('keystore is locked'));

  await expect(EncryptedStorage.open(services)).rejects.toThrow('keystore is locked');

  expect(services.keystore.secrets.size).toBe(0);
});

test('a storage read error fails the start and loses no draft', async () => {
  const { store, services, stop } = await startTestStore();
  services.network.setOnline(false);
  await store.dispatch(saveDraft('2026-01-15', buildVersion()));
  stop();
  jest.spyOn(services.storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));

  await expect(startTestStore({ services })).rejects.toThrow('I/O error');

  const restarted = await startTestStore({ services });
  expect(restarted.store.getState().drafts).toEqual(store.getState().drafts);
});
