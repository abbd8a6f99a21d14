import type {SecretKey, SecureStorage} from '../../mobile/src/platform';

export class FakeSecureStorage implements SecureStorage {
  readonly secrets = new Map<SecretKey, string>();
  /** Simulates a locked keychain. */
  shouldFailReads = false;

  async getSecret(key: SecretKey): Promise<string | null> {
    if (this.shouldFailReads) {
      throw new Error(`keychain is locked; cannot read ${key}`);
    }
    return this.secrets.get(key) ?? null;
  }

  async setSecret(key: SecretKey, value: string): Promise<void> {
    this.secrets.set(key, value);
  }

  async removeSecret(key: SecretKey): Promise<void> {
    this.secrets.delete(key);
  }
}
