import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { KeyValueStore, TokenStore } from '../Services';

const KEYCHAIN_ENTRY = { service: 'uk.co.pitchwarden.session' };
const INSTALL_MARKER_KEY = 'hasSavedCredentials';

/**
 * The iOS keychain survives an uninstall and `deviceStorage` does not, so a keychain entry with no
 * marker belongs to a previous installation, and possibly to another person.
 */
export function createTokenStore(deviceStorage: KeyValueStore): TokenStore {
  async function isNewInstallation() {
    try {
      return (await deviceStorage.getItem(INSTALL_MARKER_KEY)) === null;
    } catch {
      return false;
    }
  }

  async function clearCredentials() {
    await resetGenericPassword(KEYCHAIN_ENTRY);
  }

  return {
    async loadCredentials() {
      if (await isNewInstallation()) {
        await clearCredentials();
        return null;
      }
      // Android's keystore can fail transiently, so a failed read is retried once.
      const entry = await getGenericPassword(KEYCHAIN_ENTRY).catch(() =>
        getGenericPassword(KEYCHAIN_ENTRY),
      );
      return entry ? { userId: entry.username, token: entry.password } : null;
    },

    async saveCredentials({ userId, token }) {
      const result = await setGenericPassword(userId, token, {
        ...KEYCHAIN_ENTRY,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      if (!result) {
        throw new Error('setGenericPassword returned false.');
      }
      await deviceStorage.setItem(INSTALL_MARKER_KEY, 'true');
    },

    clearCredentials,
  };
}
