import { useReminderSetting } from '@/components/reminders/use-reminder-setting';
import type { LocalNotification } from '@/device/notifications';
import { planReminders } from '../plan-reminders';
import type { ScheduleEntry } from '../schedule-entries';

/** The reminders that the phone should hold, or undefined while that is not known. */
export function useReminders(
  entries: ScheduleEntry[] | undefined,
): LocalNotification[] | undefined {
  const { status } = useReminderSetting();
  if (status === 'loading') return undefined;
  return status === 'on' ? entries && planReminders(entries, new Date()) : [];
}
