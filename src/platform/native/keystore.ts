import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { Keystore, SecretName } from '../keystore';

function getServiceName(name: SecretName): string {
  return `app.threefold.${name}`;
}

export const keystore: Keystore = {
  async getSecret(name) {
    const credentials = await getGenericPassword({ service: getServiceName(name) });
    return credentials ? credentials.password : null;
  },

  async setSecret(name, value) {
    const result = await setGenericPassword(name, value, {
      service: getServiceName(name),
      // Background fetch reads secrets while the device is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`the keystore did not store secret name=${name}`);
    }
  },

  async deleteSecret(name) {
    await resetGenericPassword({ service: getServiceName(name) });
  },
};
