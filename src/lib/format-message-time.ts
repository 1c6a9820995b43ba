import { t } from 'i18next';
import { countDaysUntil, formatDate, formatDateAs } from './dates';

/** "08:10" today, then "yesterday", then "14 Jan". */
export function formatMessageTime(createdAt: string): string {
  const dayOffset = countDaysUntil(createdAt);
  if (dayOffset === 0) return formatDateAs(createdAt, 'HH:mm');
  return dayOffset === -1 ? t('comments.yesterday') : formatDate(createdAt);
}
