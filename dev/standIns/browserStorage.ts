import type { Keystore } from '../../src/platform/keystore';
import type { KeyValueStorage } from '../../src/platform/keyValueStorage';

function createPrefixedStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}

export const browserStorage = createPrefixedStorage('storage:');

const secrets = createPrefixedStorage('keystore:');

export const browserKeystore: Keystore = {
  getSecret: secrets.getItem,
  setSecret: secrets.setItem,
  deleteSecret: secrets.removeItem,
};
