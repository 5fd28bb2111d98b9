import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const APPEARANCES = ['automatic', 'light', 'dark'] as const;
type Appearance = (typeof APPEARANCES)[number];

interface AppearanceState {
  appearance: Appearance;
  /** The read of the stored appearance has ended. Unlike `persist.hasHydrated`, also on failure. */
  isRestored: boolean;
  setAppearance: (appearance: Appearance) => void;
  markRestored: () => void;
}

export const useAppearanceStore = create<AppearanceState>()(
  persist(
    (set) => ({
      appearance: 'automatic',
      isRestored: false,
      setAppearance: (appearance) => set({ appearance }),
      markRestored: () => set({ isRestored: true }),
    }),
    {
      name: 'appearance',
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ appearance }) => ({ appearance }),
      onRehydrateStorage: (state) => state.markRestored,
    },
  ),
);
