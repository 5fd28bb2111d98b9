import * as SecureStore from 'expo-secure-store';
import type { StoredSession, TokenStorage } from './tokenStorage';

const SESSION_KEY = 'session';

// The default, WHEN_UNLOCKED, is unreadable during a background sync and is copied into backups.
const STORE_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secureTokenStorage: TokenStorage = {
  async readSession() {
    const json = await SecureStore.getItemAsync(SESSION_KEY, STORE_OPTIONS);
    return json === null ? null : (JSON.parse(json) as StoredSession);
  },
  writeSession: (session) =>
    SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), STORE_OPTIONS),
  deleteSession: () => SecureStore.deleteItemAsync(SESSION_KEY, STORE_OPTIONS),
};
