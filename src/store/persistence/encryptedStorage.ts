import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToHex, concatBytes, hexToBytes, utf8ToBytes } from '@noble/ciphers/utils.js';

import type { Services } from '../../platform/services';
import { decodeBase64, decodeUtf8, encodeBase64 } from './byteEncoding';

/** Part of every key, so that data in another format is neither misread nor overwritten. */
const VERSION_PREFIX = 'v1/';
const KEY_BYTE_COUNT = 32;
const NONCE_BYTE_COUNT = 24;

type Dependencies = Pick<Services, 'crashReporter' | 'keystore' | 'random' | 'storage'>;

/** JSON values under XChaCha20-Poly1305, each bound to its storage key. */
export class EncryptedStorage {
  private readonly dependencies: Dependencies;
  private readonly encryptionKey: Uint8Array;

  private constructor(dependencies: Dependencies, encryptionKey: Uint8Array) {
    this.dependencies = dependencies;
    this.encryptionKey = encryptionKey;
  }

  /** Creates the encryption key only if the keystore has none. A keystore error rejects. */
  static async open(dependencies: Dependencies): Promise<EncryptedStorage> {
    const { keystore, random } = dependencies;
    let hexKey = await keystore.getSecret('storageKey');
    if (hexKey === null) {
      hexKey = bytesToHex(random.getBytes(KEY_BYTE_COUNT));
      await keystore.setSecret('storageKey', hexKey);
    }
    return new EncryptedStorage(dependencies, hexToBytes(hexKey));
  }

  /** Rejects on an I/O error. A value that fails authentication is reported and reads as absent. */
  async readValue<Value>(key: string): Promise<Value | undefined> {
    const stored = await this.dependencies.storage.getItem(VERSION_PREFIX + key);
    if (stored === null) {
      return undefined;
    }
    try {
      const bytes = decodeBase64(stored);
      const cipher = this.createCipher(key, bytes.subarray(0, NONCE_BYTE_COUNT));
      return JSON.parse(decodeUtf8(cipher.decrypt(bytes.subarray(NONCE_BYTE_COUNT))));
    } catch (error) {
      this.dependencies.crashReporter.reportError(error);
      return undefined;
    }
  }

  async writeValue(key: string, value: unknown): Promise<void> {
    const { random, storage } = this.dependencies;
    const nonce = random.getBytes(NONCE_BYTE_COUNT);
    const ciphertext = this.createCipher(key, nonce).encrypt(utf8ToBytes(JSON.stringify(value)));
    await storage.setItem(VERSION_PREFIX + key, encodeBase64(concatBytes(nonce, ciphertext)));
  }

  async listKeys(prefix: string): Promise<string[]> {
    const storedKeys = await this.dependencies.storage.getAllKeys();
    return storedKeys
      .filter(key => key.startsWith(VERSION_PREFIX + prefix))
      .map(key => key.slice(VERSION_PREFIX.length));
  }

  async removeValues(prefix: string): Promise<void> {
    const keys = await this.listKeys(prefix);
    await Promise.all(keys.map(key => this.dependencies.storage.removeItem(VERSION_PREFIX + key)));
  }

  private createCipher(key: string, nonce: Uint8Array): ReturnType<typeof xchacha20poly1305> {
    return xchacha20poly1305(this.encryptionKey, nonce, utf8ToBytes(key));
  }
}
