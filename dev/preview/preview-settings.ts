import type { LocalNotification } from '@/device/notifications';

export const PREVIEW_SETTINGS_KEY = 'preview/settings';
export const PREVIEW_TOKENS_KEY = 'preview/tokens';

export type PreviewPermission = 'camera' | 'library' | 'notifications';

/** The state of the simulated phone. The frame's controls and end-to-end tests write it. */
export interface PreviewSettings {
  apiUrl: string;
  network: 'wifi' | 'cellular' | 'slow' | 'offline';
  deniedPermissions: PreviewPermission[];
  textScale: number;
  scheduledNotifications: LocalNotification[];
  /** A tap that the app has not handled yet. */
  tappedNotificationId: string | null;
  /** The photo that is found after a reload during which the camera was open. */
  cameraPhotoUri?: string;
}
