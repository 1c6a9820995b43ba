import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useOpenMilestone } from '@/components/milestones/use-open-milestone';
import { useStableValue } from '@/hooks/use-stable-value';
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

  // A refresh that changes no reminder makes no native call.
  const reminders = useStableValue(useReminders(entries));
  useEffect(() => {
    if (!reminders) return;
    notifications.replaceSchedule(reminders).catch(createFailureLogger('schedule reminders'));
  }, [notifications, reminders]);

  const openReminder = useEffectEvent((milestoneId: string) => {
    const entry = entries?.find(({ id }) => id === milestoneId);
    if (entry) openMilestone(entry);
    else navigation.navigate('Schedule');
  });
  useEffect(() => notifications.subscribeToTaps((id) => openReminder(id)), [notifications]);
}
