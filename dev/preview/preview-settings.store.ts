import { createStore } from 'zustand/vanilla';
import { PREVIEW_SETTINGS_KEY, type PreviewSettings } from './preview-settings';

function readSettings(): PreviewSettings {
  return {
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
    network: 'wifi',
    deniedPermissions: [],
    textScale: 1,
    ...(JSON.parse(localStorage.getItem(PREVIEW_SETTINGS_KEY) ?? '{}') as Partial<PreviewSettings>),
  };
}

export const previewSettingsStore = createStore(readSettings);

// The frame and the app are separate documents that share localStorage.
window.addEventListener('storage', ({ key }) => {
  if (key === PREVIEW_SETTINGS_KEY) previewSettingsStore.setState(readSettings());
});

export function updatePreviewSettings(changes: Partial<PreviewSettings>): void {
  previewSettingsStore.setState(changes);
  const { apiUrl, ...settings } = previewSettingsStore.getState();
  localStorage.setItem(PREVIEW_SETTINGS_KEY, JSON.stringify(settings));
}
