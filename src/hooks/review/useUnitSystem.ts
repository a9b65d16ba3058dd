import type { LengthUnit } from '@/domain/manifest';
import type { UnitSystem } from '@/domain/review/measurementText';
import { usePreferencesStore } from '@/store/preferencesStore';

/** Returns the system that the user has chosen, or else the one that modelUnit belongs to. */
export function useUnitSystem(modelUnit: LengthUnit): UnitSystem {
  const chosenSystem = usePreferencesStore(preferences => preferences.unitSystem);
  return chosenSystem ?? (modelUnit === 'in' || modelUnit === 'ft' ? 'imperial' : 'metric');
}
