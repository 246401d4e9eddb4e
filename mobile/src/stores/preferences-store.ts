import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type AppearanceSetting = 'light' | 'dark' | 'system';

export const usePreferencesStore = create(
  persist<{ appearance: AppearanceSetting }>(() => ({ appearance: 'system' }), {
    name: 'wirehand.preferences',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
