import * as SecureStore from 'expo-secure-store';
import { secureTokenStorage } from './secureTokenStorage';

const mockItems = new Map();

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: async (key) => mockItems.get(key) ?? null,
  setItemAsync: jest.fn(async (key, value) => mockItems.set(key, value)),
  deleteItemAsync: async (key) => mockItems.delete(key),
}));

const session = { sessionToken: 'token-1', userId: 'user-1' };

beforeEach(() => mockItems.clear());

describe('secureTokenStorage', () => {
  it('reads the session that it wrote', async () => {
    await secureTokenStorage.writeSession(session);

    expect(await secureTokenStorage.readSession()).toEqual(session);
  });

  it('reads null after a deletion', async () => {
    await secureTokenStorage.writeSession(session);

    await secureTokenStorage.deleteSession();

    expect(await secureTokenStorage.readSession()).toBeNull();
  });

  it('keeps the session on this device and readable while the phone is locked', async () => {
    await secureTokenStorage.writeSession(session);

    expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('session', expect.any(String), {
      keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
    });
  });
});
