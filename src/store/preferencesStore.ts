import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { SortOrder } from '@/domain/librarySearch';
import type { UnitSystem } from '@/domain/review/measurementText';
import type { ThemePreference } from '@/platform/types';

interface Preferences {
  theme: ThemePreference;
  sortOrder: SortOrder;
  /** Null follows the unit of each model. */
  unitSystem: UnitSystem | null;
}

export const usePreferencesStore = create(
  persist<Preferences>(() => ({ theme: 'system', sortOrder: 'newest', unitSystem: null }), {
    name: 'preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function setPreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}
