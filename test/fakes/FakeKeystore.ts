import type { Keystore, SecretName } from '../../src/platform/keystore';

export class FakeKeystore implements Keystore {
  readonly secrets = new Map<SecretName, string>();

  async getSecret(name: SecretName) {
    return this.secrets.get(name) ?? null;
  }

  async setSecret(name: SecretName, value: string) {
    this.secrets.set(name, value);
  }

  async deleteSecret(name: SecretName) {
    this.secrets.delete(name);
  }
}
