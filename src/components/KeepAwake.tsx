import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the display on while it is mounted. */
export function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
