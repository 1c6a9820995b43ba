import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useSession } from '@/session/session-context';
import { selectPreference, type Preference } from '@/stores/preferences.store';

export function usePreference<Value>(
  preference: Preference<Value>,
): [Value, (value: Value) => Promise<void>] {
  const { devicePreferences, userPreferences } = useSession();
  const preferences = preference.scope === 'device' ? devicePreferences : userPreferences;
  const currentValue = useStore(preferences.store, (records) =>
    selectPreference(records, preference),
  );
  const saveValue = useCallback(
    (value: Value) => preferences.putRecord({ id: preference.id, value }),
    [preferences, preference.id],
  );
  return [currentValue, saveValue];
}
