import type { Permission, Permissions } from '@/device/permissions';

export interface FakePermissions extends Permissions {
  deniedPermissions: Set<Permission>;
  getSettingsOpenCount(): number;
}

export function createFakePermissions(): FakePermissions {
  const deniedPermissions = new Set<Permission>();
  let settingsOpenCount = 0;
  return {
    deniedPermissions,
    getSettingsOpenCount: () => settingsOpenCount,
    requestPermission: async (permission) => !deniedPermissions.has(permission),
    async openSettings() {
      settingsOpenCount += 1;
    },
  };
}
