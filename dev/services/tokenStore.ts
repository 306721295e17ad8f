import type { TokenStore } from '../../src/services/Services';
import { storageKeys } from '../storageKeys';

export const tokenStore: TokenStore = {
  loadCredentials: async () => JSON.parse(localStorage.getItem(storageKeys.credentials) ?? 'null'),
  saveCredentials: async credentials =>
    localStorage.setItem(storageKeys.credentials, JSON.stringify(credentials)),
  clearCredentials: async () => localStorage.removeItem(storageKeys.credentials),
};
