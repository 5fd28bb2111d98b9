import type { UserStorage } from './userStorage';

/** Stored on the device and not on the server, because they depend on the device's permissions. */
export interface UserPreferences {
  hasCompletedHealthStep: boolean;
  reminderChoice: 'undecided' | 'enabled' | 'disabled';
}

const STORAGE_KEY = 'preferences';

const DEFAULT_PREFERENCES: UserPreferences = {
  hasCompletedHealthStep: false,
  reminderChoice: 'undecided',
};

export async function readPreferences(storage: UserStorage): Promise<UserPreferences> {
  const json = await storage.getItem(STORAGE_KEY);
  return { ...DEFAULT_PREFERENCES, ...(JSON.parse(json ?? '{}') as Partial<UserPreferences>) };
}

export async function updatePreferences(
  storage: UserStorage,
  update: Partial<UserPreferences>,
): Promise<UserPreferences> {
  const preferences = { ...(await readPreferences(storage)), ...update };
  await storage.setItem(STORAGE_KEY, JSON.stringify(preferences));
  return preferences;
}
