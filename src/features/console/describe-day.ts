import { t } from 'i18next';
import { countDaysUntil, formatDate, formatDateAs } from '@/lib/dates';

const ADJACENT_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

/** Names a calendar date or a timestamp within a sentence. A weekday is one of the next six days. */
export function describeDay(isoValue: string): string {
  const dayCount = countDaysUntil(isoValue);
  const adjacentDay = ADJACENT_DAYS[dayCount + 1];
  if (adjacentDay) return t(`today.${adjacentDay}`);
  return dayCount > 0 && dayCount < 7 ? formatDateAs(isoValue, 'EEEE') : formatDate(isoValue);
}
