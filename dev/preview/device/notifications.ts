import type { LocalNotification, Notifications } from '@/device/notifications';
import { previewSettingsStore, updatePreviewSettings } from '../preview-settings.store';

async function hasPermission(): Promise<boolean> {
  return !previewSettingsStore.getState().deniedPermissions.includes('notifications');
}

async function replaceSchedule(scheduledNotifications: LocalNotification[]): Promise<void> {
  updatePreviewSettings({ scheduledNotifications });
}

/** The frame lists the scheduled notifications, and pressing one simulates a tap. */
export const browserNotifications: Notifications = {
  hasPermission,
  requestPermission: hasPermission,
  replaceSchedule,
  clearNotifications: () => replaceSchedule([]),
  subscribeToTaps(onTap) {
    function reportTap(): void {
      const { tappedNotificationId } = previewSettingsStore.getState();
      if (!tappedNotificationId) return;
      updatePreviewSettings({ tappedNotificationId: null });
      onTap(tappedNotificationId);
    }
    reportTap();
    return previewSettingsStore.subscribe(reportTap);
  },
};
