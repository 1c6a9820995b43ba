import type { Preference } from '@/stores/preferences.store';

export const PLAYBACK_RATES = [0.5, 0.75, 1, 1.5, 2];

export const playbackRatePreference: Preference<number> = {
  id: 'playback-rate',
  scope: 'user',
  defaultValue: 1,
};
