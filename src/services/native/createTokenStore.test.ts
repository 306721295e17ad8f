import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { FakeKeyValueStore } from '../../../dev/fakes/FakeKeyValueStore';
import { createTokenStore } from './createTokenStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const CREDENTIALS = { userId: 'user-1', token: 'secret' };

let keychainEntry;
let deviceStorage;
let tokenStore;

beforeEach(async () => {
  getGenericPassword.mockImplementation(async () => keychainEntry);
  resetGenericPassword.mockImplementation(async () => (keychainEntry = false));
  setGenericPassword.mockImplementation(
    async (username, password, options) => (keychainEntry = { username, password, ...options }),
  );
  deviceStorage = new FakeKeyValueStore();
  tokenStore = createTokenStore(deviceStorage);
  await tokenStore.saveCredentials(CREDENTIALS);
});

it('loads the saved credentials after a restart', async () => {
  expect(await createTokenStore(deviceStorage).loadCredentials()).toEqual(CREDENTIALS);
});

it('restricts the keychain entry to this device', () => {
  expect(keychainEntry.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
});

it('loads null after the credentials are cleared', async () => {
  await tokenStore.clearCredentials();

  expect(await tokenStore.loadCredentials()).toBeNull();
});

it('deletes credentials that survived an uninstall', async () => {
  const reinstalledStore = createTokenStore(new FakeKeyValueStore());

  expect(await reinstalledStore.loadCredentials()).toBeNull();
  expect(keychainEntry).toBe(false);
});

it('keeps the credentials when the install marker is unreadable', async () => {
  deviceStorage.shouldFailReads = true;

  expect(await tokenStore.loadCredentials()).toEqual(CREDENTIALS);
});

it('retries a failed keychain read', async () => {
  getGenericPassword.mockRejectedValueOnce(new Error('E_STORAGE_ACCESS_ERROR'));

  expect(await tokenStore.loadCredentials()).toEqual(CREDENTIALS);
});

it('rejects when the keychain stays unreadable', async () => {
  getGenericPassword.mockRejectedValue(new Error('E_STORAGE_ACCESS_ERROR'));

  await expect(tokenStore.loadCredentials()).rejects.toThrow('E_STORAGE_ACCESS_ERROR');
});

it('rejects when the keychain refuses a write', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(tokenStore.saveCredentials(CREDENTIALS)).rejects.toThrow('returned false');
});
