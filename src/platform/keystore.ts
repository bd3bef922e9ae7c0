export type SecretName = 'tokens' | 'storageKey';

export interface Keystore {
  /** Resolves to null only if the secret is absent. A read error rejects. */
  getSecret(name: SecretName): Promise<string | null>;
  setSecret(name: SecretName, value: string): Promise<void>;
  deleteSecret(name: SecretName): Promise<void>;
}
