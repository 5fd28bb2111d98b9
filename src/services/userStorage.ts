import AsyncStorage from '@react-native-async-storage/async-storage';

/** AsyncStorage under a key prefix for one user, so accounts share no items. */
export interface UserStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  /** Removes every item. Later writes, such as a throttled cache save, are discarded. */
  eraseItems: () => Promise<void>;
}

export function createUserStorage(userId: string): UserStorage {
  const keyPrefix = `user/${userId}/`;
  let isErased = false;
  return {
    getItem: (key) => AsyncStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => {
      if (!isErased) {
        await AsyncStorage.setItem(keyPrefix + key, value);
      }
    },
    removeItem: (key) => AsyncStorage.removeItem(keyPrefix + key),
    eraseItems: async () => {
      isErased = true;
      const keys = await AsyncStorage.getAllKeys();
      await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(keyPrefix)));
    },
  };
}
