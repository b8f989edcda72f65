import isDeepEqual from 'fast-deep-equal';
import { useStoreWithEqualityFn } from 'zustand/traditional';
import { useSessionManager } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import type { Preference, PreferenceStore } from '../../store/PreferenceStore';

type PreferenceState<Value> = [value: Value, setValue: (value: Value) => void];

function useStoredPreference<Value>(
  preferences: PreferenceStore,
  preference: Preference<Value>,
): PreferenceState<Value> {
  const value = useStoreWithEqualityFn(preferences.store, () => preferences.get(preference), isDeepEqual);
  return [value, (nextValue) => void preferences.set(preference, nextValue)];
}

/** A value of the signed-in user that stays on this device until they sign out. */
export function usePreference<Value>(preference: Preference<Value>): PreferenceState<Value> {
  return useStoredPreference(useSession().preferences, preference);
}

/** A value that applies before sign-in and to every user of this device. */
export function useDevicePreference<Value>(preference: Preference<Value>): PreferenceState<Value> {
  return useStoredPreference(useSessionManager().devicePreferences, preference);
}
