import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { INITIAL_DEVICE_STATE } from './fakes/fakeDevice';

/** The fake phone of the dev build. Like a real one, it keeps its state across app restarts. */
export const devDevice = createStore(
  persist(() => INITIAL_DEVICE_STATE, {
    name: 'devDevice',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
