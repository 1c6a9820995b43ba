import type { LocalNotification, Notifications } from '@/device/notifications';

export interface FakeNotifications extends Notifications {
  listScheduledNotifications(): LocalNotification[];
  getPromptCount(): number;
  /** Until this is called, the permission is undetermined and a request grants it. */
  setPermission(isGranted: boolean): void;
  /** While the app is not running, the tap is reported at its next start. */
  tapNotification(id: string): void;
}

export function createFakeNotifications(): FakeNotifications {
  let scheduledNotifications: LocalNotification[] = [];
  let isPermitted: boolean | undefined;
  let promptCount = 0;
  let tapListener: ((id: string) => void) | undefined;
  let unreportedTapIds: string[] = [];

  return {
    listScheduledNotifications: () => scheduledNotifications,
    getPromptCount: () => promptCount,
    setPermission(isGranted) {
      isPermitted = isGranted;
    },
    tapNotification(id) {
      if (tapListener) tapListener(id);
      else unreportedTapIds.push(id);
    },
    hasPermission: async () => isPermitted === true,
    async requestPermission() {
      promptCount += 1;
      return (isPermitted ??= true);
    },
    async replaceSchedule(notifications) {
      scheduledNotifications = notifications;
    },
    async clearNotifications() {
      scheduledNotifications = [];
      unreportedTapIds = [];
    },
    subscribeToTaps(onTap) {
      tapListener = onTap;
      for (const id of unreportedTapIds.splice(0)) onTap(id);
      return () => {
        tapListener = undefined;
      };
    },
  };
}
