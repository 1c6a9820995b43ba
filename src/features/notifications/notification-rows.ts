import { groupBy } from 'es-toolkit/array/groupBy';
import { countDaysUntil } from '@/lib/dates';
import type { Notification } from '@/services/generated/api';
import { describeNotification } from './describe-notification';
import type { NotificationSummary } from './notification-summary';

const DAYS_PER_WEEK = 7;

export interface DescribedNotification {
  notification: Notification;
  summary: NotificationSummary;
  period: 'today' | 'week' | 'earlier';
}

export interface NotificationRowData extends DescribedNotification {
  isPeriodStart: boolean;
  /** The row's position in its card. */
  index: number;
  itemCount: number;
}

function getPeriod({ createdAt }: Notification): DescribedNotification['period'] {
  const ageDays = -countDaysUntil(createdAt);
  if (ageDays <= 0) return 'today';
  return ageDays < DAYS_PER_WEEK ? 'week' : 'earlier';
}

/** Consecutive entries share a card, except that a message has its own. */
function groupIntoCards(entries: DescribedNotification[]): DescribedNotification[][] {
  const cards: DescribedNotification[][] = [];
  for (const entry of entries) {
    const card = cards.at(-1);
    if (!card || entry.summary.message || card[0]?.summary.message) cards.push([entry]);
    else card.push(entry);
  }
  return cards;
}

/** `notifications` are sorted newest first. */
export function buildNotificationRows(
  notifications: Notification[],
  isStudent: boolean,
): NotificationRowData[] {
  const entries = notifications.map((notification) => ({
    notification,
    summary: describeNotification(notification, isStudent),
    period: getPeriod(notification),
  }));
  return Object.values(groupBy(entries, ({ period }) => period)).flatMap((periodEntries) =>
    groupIntoCards(periodEntries).flatMap((card) =>
      card.map((entry, index) => ({
        ...entry,
        isPeriodStart: entry === periodEntries[0],
        index,
        itemCount: card.length,
      })),
    ),
  );
}
