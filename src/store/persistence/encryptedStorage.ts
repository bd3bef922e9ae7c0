import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/ciphers/utils.js';

import type { Services } from '../../platform/services';

/** Part of every key, so that data in another format is neither misread nor overwritten. */
const VERSION_PREFIX = 'v1/';
const KEY_BYTE_COUNT = 32;
const NONCE_BYTE_COUNT = 24;
const DECODE_CHUNK_BYTE_COUNT = 8192;

type Dependencies = Pick<Services, 'crashReporter' | 'keystore' | 'random' | 'storage'>;

// Hermes has no TextDecoder, so the JSON is escaped to ASCII, where each byte is one character.
function encodeJson(value: unknown): Uint8Array {
  const asciiJson = JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  return utf8ToBytes(asciiJson);
}

function decodeJson(bytes: Uint8Array): unknown {
  let json = '';
  for (let offset = 0; offset < bytes.length; offset += DECODE_CHUNK_BYTE_COUNT) {
    json += String.fromCharCode(...bytes.subarray(offset, offset + DECODE_CHUNK_BYTE_COUNT));
  }
  return JSON.parse(json);
}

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
      const bytes = hexToBytes(stored);
      const cipher = this.createCipher(key, bytes.subarray(0, NONCE_BYTE_COUNT));
      return decodeJson(cipher.decrypt(bytes.subarray(NONCE_BYTE_COUNT))) as Value;
    } catch (error) {
      this.dependencies.crashReporter.reportError(error);
      return undefined;
    }
  }

  async writeValue(key: string, value: unknown): Promise<void> {
    const { random, storage } = this.dependencies;
    const nonce = random.getBytes(NONCE_BYTE_COUNT);
    const ciphertext = this.createCipher(key, nonce).encrypt(encodeJson(value));
    await storage.setItem(VERSION_PREFIX + key, bytesToHex(nonce) + bytesToHex(ciphertext));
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
