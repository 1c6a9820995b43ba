import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useOpenMilestone } from '@/components/milestones/use-open-milestone';
import type { LocalNotification } from '@/device/notifications';
import { createFailureLogger } from '@/lib/logger';
import { useSession } from '@/session/session-context';
import { useReminders } from './use-reminders';
import { useSchedule } from './use-schedule';

/** Keeps the scheduled notifications equal to the student's reminders, and opens a tapped one. */
export function useReminderSync(): void {
  const { notifications } = useSession().device;
  const navigation = useNavigation();
  const openMilestone = useOpenMilestone();
  const entries = useSchedule().data;

  // Compared as text, so that a refresh which changes no reminder makes no native call.
  const reminders = useReminders(entries);
  const serializedReminders = reminders && JSON.stringify(reminders);
  useEffect(() => {
    if (!serializedReminders) return;
    notifications
      .replaceSchedule(JSON.parse(serializedReminders) as LocalNotification[])
      .catch(createFailureLogger('schedule reminders'));
  }, [notifications, serializedReminders]);

  const openReminder = useEffectEvent((milestoneId: string) => {
    const entry = entries?.find(({ id }) => id === milestoneId);
    if (entry) openMilestone(entry);
    else navigation.navigate('Schedule');
  });
  useEffect(() => notifications.subscribeToTaps((id) => openReminder(id)), [notifications]);
}
