export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** When to show it, in epoch milliseconds. iOS rejects a time in the past. */
  triggerAt: number;
}

/** Local notifications. Changes take effect in the order of their calls. */
export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Prompts if the system still allows it. */
  requestPermission(): Promise<boolean>;
  /** Makes `notifications` the only scheduled ones. */
  replaceSchedule(notifications: LocalNotification[]): Promise<void>;
  /** Removes the scheduled notifications, the delivered ones and any unreported tap. */
  clearNotifications(): Promise<void>;
  /** Reports each tap once, including one from before the subscription, as on a cold start. */
  subscribeToTaps(onTap: (notificationId: string) => void): () => void;
}
