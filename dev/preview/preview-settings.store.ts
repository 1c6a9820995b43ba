import { createStore } from 'zustand/vanilla';
import { PREVIEW_SETTINGS_KEY, type PreviewSettings } from './preview-settings';

function readStoredSettings(): Partial<PreviewSettings> {
  return JSON.parse(localStorage.getItem(PREVIEW_SETTINGS_KEY) ?? '{}') as Partial<PreviewSettings>;
}

function readSettings(): PreviewSettings {
  return {
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
    network: 'wifi',
    deniedPermissions: [],
    textScale: 1,
    scheduledNotifications: [],
    tappedNotificationId: null,
    ...readStoredSettings(),
  };
}

export const previewSettingsStore = createStore(readSettings);

// The frame and the app are separate documents that share localStorage.
window.addEventListener('storage', ({ key }) => {
  if (key === PREVIEW_SETTINGS_KEY) previewSettingsStore.setState(readSettings());
});

export function updatePreviewSettings(changes: Partial<PreviewSettings>): void {
  const settings = { ...readStoredSettings(), ...changes };
  localStorage.setItem(PREVIEW_SETTINGS_KEY, JSON.stringify(settings));
  previewSettingsStore.setState(changes);
}
