export type Permission = 'camera' | 'library';

export interface Permissions {
  /** Prompts if the system still allows it. Limited library access counts as granted. */
  requestPermission(permission: Permission): Promise<boolean>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}
