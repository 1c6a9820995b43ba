import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import { t } from 'i18next';
import type { LocalNotification } from '@/device/notifications';
import { addCalendarDays } from './calendar-days';
import { describeEntry, type ScheduleEntry } from './schedule-entries';

const REMINDER_HOUR = 9;
/** iOS keeps at most 64 scheduled notifications per app. A later start schedules the rest. */
const MAX_REMINDER_COUNT = 64;

/** `entries` are ordered by `dueDate`. A reminder has the id of its milestone. */
export function planReminders(entries: ScheduleEntry[], now: Date): LocalNotification[] {
  return entries
    .filter((entry) => !entry.completedAt)
    .map((entry) => ({
      id: entry.id,
      title: t('schedule.reminders.notificationTitle', { title: entry.title }),
      body: describeEntry(entry),
      triggerAt: setHours(parseISO(addCalendarDays(entry.dueDate, -1)), REMINDER_HOUR).getTime(),
    }))
    .filter(({ triggerAt }) => triggerAt > now.getTime())
    .slice(0, MAX_REMINDER_COUNT);
}
