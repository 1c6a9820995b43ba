import type { Permissions } from '@/device/permissions';
import { previewSettingsStore, updatePreviewSettings } from '../preview-settings.store';

export const browserPermissions: Permissions = {
  requestPermission: async (permission) =>
    !previewSettingsStore.getState().deniedPermissions.includes(permission),
  // Simulates a user who grants every permission in the system settings.
  openSettings: async () => updatePreviewSettings({ deniedPermissions: [] }),
};
