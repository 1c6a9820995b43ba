import type { Appearance } from '@/theme/ThemeProvider';
import type { PersistedCollection, RecordsById } from './persisted-collection';

/** A stored choice. A `device` preference outlives signing out; a `user` preference does not. */
export interface Preference<Value> {
  id: string;
  scope: 'device' | 'user';
  defaultValue: Value;
}

export interface PreferenceRecord {
  id: string;
  value: unknown;
  /** The uploads that `value` refers to. */
  fileKeys?: string[];
}

export type PreferenceStore = PersistedCollection<PreferenceRecord>;

export function selectPreference<Value>(
  records: RecordsById<PreferenceRecord>,
  preference: Preference<Value>,
): Value {
  const record = records[preference.id];
  return record ? (record.value as Value) : preference.defaultValue;
}

export const appearancePreference: Preference<Appearance> = {
  id: 'appearance',
  scope: 'device',
  defaultValue: 'system',
};
