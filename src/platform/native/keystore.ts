import BlobUtil from 'react-native-blob-util';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { Keystore, SecretName } from '../keystore';
import { ensureDirectory } from './fileSystem';

// The iOS keychain outlives an uninstall, but this marker and the app lock setting do not.
// Ignoring tokens without it keeps a reinstall from opening a locked journal.
const INSTALL_MARKER_PATH = `${BlobUtil.fs.dirs.DocumentDir}/installed`;

function getServiceName(name: SecretName): string {
  return `app.threefold.${name}`;
}

export const keystore: Keystore = {
  async getSecret(name) {
    if (name === 'tokens' && !(await BlobUtil.fs.exists(INSTALL_MARKER_PATH))) {
      return null;
    }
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
    if (name === 'tokens') {
      await ensureDirectory(INSTALL_MARKER_PATH);
    }
  },

  async deleteSecret(name) {
    await resetGenericPassword({ service: getServiceName(name) });
  },
};
