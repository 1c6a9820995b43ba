import { Mutex } from 'async-mutex';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationPermissionsStatus,
  type NotificationResponse,
} from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { createFailureLogger } from '@/lib/logger';
import type { LocalNotification, Notifications } from '../notifications';

const CHANNEL_ID = 'reminders';

/** From Android 13, `granted` ignores whether the app's notifications are enabled; `status` does not. */
function isGranted({ status }: NotificationPermissionsStatus): boolean {
  return status === 'granted';
}

async function requestPermission(): Promise<boolean> {
  if (Platform.OS === 'android') {
    // The channel precedes Android 13's prompt. Without it, the library uses its fallback channel.
    await setNotificationChannelAsync(CHANNEL_ID, {
      name: t('schedule.reminders.title'),
      importance: AndroidImportance.DEFAULT,
    }).catch(createFailureLogger('create the notification channel'));
  }
  return isGranted(await requestPermissionsAsync());
}

function scheduleNotification({ id, title, body, triggerAt }: LocalNotification): Promise<string> {
  return scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: triggerAt, channelId: CHANNEL_ID },
  });
}

async function replaceSchedule(notifications: LocalNotification[]): Promise<void> {
  await cancelAllScheduledNotificationsAsync();
  await Promise.all(notifications.map(scheduleNotification));
}

async function clearNotifications(): Promise<void> {
  clearLastNotificationResponse();
  await cancelAllScheduledNotificationsAsync();
  await dismissAllNotificationsAsync();
}

function subscribeToTaps(onTap: (notificationId: string) => void): () => void {
  function reportResponse(response: NotificationResponse | null): void {
    if (!response) return;
    clearLastNotificationResponse();
    onTap(response.notification.request.identifier);
  }

  const subscription = addNotificationResponseReceivedListener(reportResponse);
  reportResponse(getLastNotificationResponse());
  return () => subscription.remove();
}

/** Uses no push function: those throw in Expo Go on Android. */
export function createExpoNotifications(): Notifications {
  const mutex = new Mutex();
  // Without a handler, a notification that is due while the app is open is discarded.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    hasPermission: async () => isGranted(await getPermissionsAsync()),
    requestPermission,
    replaceSchedule: (notifications) => mutex.runExclusive(() => replaceSchedule(notifications)),
    clearNotifications: () => mutex.runExclusive(clearNotifications),
    subscribeToTaps,
  };
}
