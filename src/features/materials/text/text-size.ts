import type { Preference } from '@/stores/preferences.store';

export const TEXT_SIZES = [
  { name: 'small', scale: 0.88 },
  { name: 'regular', scale: 1 },
  { name: 'large', scale: 1.18 },
  { name: 'largest', scale: 1.4 },
] as const;

export const textScalePreference: Preference<number> = {
  id: 'reading-text-scale',
  scope: 'device',
  defaultValue: 1,
};
