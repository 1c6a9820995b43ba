import type { Permissions } from '@/device/permissions';
import { previewSettingsStore, updatePreviewSettings } from '../preview-settings.store';

export const browserPermissions: Permissions = {
  requestPermission: async (permission) =>
    !previewSettingsStore.getState().deniedPermissions.includes(permission),
  // Stands for a user who turns everything on in the system settings and comes back.
  openSettings: async () => updatePreviewSettings({ deniedPermissions: [] }),
};
