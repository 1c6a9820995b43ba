import type { StoreApi } from 'zustand/vanilla';
import type { Device } from '@/device/device';
import { openAuthStore, type AuthStore } from './auth.store';
import { openPersistedCollection } from './persisted-collection';
import type { PreferenceRecord, PreferenceStore } from './preferences.store';
import { createToastStore, type ToastState } from './toast.store';

/** The stores that belong to the phone, not to a user. */
export interface AppStores {
  auth: AuthStore;
  devicePreferences: PreferenceStore;
  toastStore: StoreApi<ToastState>;
}

export async function openAppStores({ tokenStorage, keyValueStorage }: Device): Promise<AppStores> {
  const [auth, devicePreferences] = await Promise.all([
    openAuthStore(tokenStorage),
    openPersistedCollection<PreferenceRecord>(keyValueStorage, 'device/preferences'),
  ]);
  return { auth, devicePreferences, toastStore: createToastStore() };
}
