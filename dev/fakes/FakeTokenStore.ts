import type { Credentials, TokenStore } from '../../src/services/Services';

export class FakeTokenStore implements TokenStore {
  credentials: Credentials | null = null;
  shouldFailReads = false;

  async loadCredentials() {
    if (this.shouldFailReads) {
      throw new Error('Keychain read failed: shouldFailReads is true.');
    }
    return this.credentials;
  }

  async saveCredentials(credentials: Credentials) {
    this.credentials = credentials;
  }

  async clearCredentials() {
    this.credentials = null;
  }
}
