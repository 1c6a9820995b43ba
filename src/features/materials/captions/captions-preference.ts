import type { Preference } from '@/stores/preferences.store';

export const captionsPreference: Preference<boolean> = {
  id: 'shows-captions',
  scope: 'user',
  defaultValue: true,
};
