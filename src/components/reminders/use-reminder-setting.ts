import { useQuery, useQueryClient } from '@tanstack/react-query';
import { usePreference } from '@/hooks/use-preference';
import { useSession } from '@/session/session-context';
import type { Preference } from '@/stores/preferences.store';

const PERMISSION_KEY = ['notification-permission'];

const remindersPreference: Preference<boolean> = {
  id: 'reminders',
  scope: 'user',
  defaultValue: false,
};

/** `blocked` means that the student chose reminders and the system does not permit them. */
type ReminderStatus = 'off' | 'loading' | 'blocked' | 'on';

interface ReminderSetting {
  status: ReminderStatus;
  /** Resolves to false when the permission is refused. The choice is kept for when it is granted. */
  enableReminders(): Promise<boolean>;
  disableReminders(): Promise<void>;
  openSettings(): Promise<void>;
}

function getStatus(isChosen: boolean, hasPermission: boolean | undefined): ReminderStatus {
  if (!isChosen) return 'off';
  if (hasPermission === undefined) return 'loading';
  return hasPermission ? 'on' : 'blocked';
}

export function useReminderSetting(): ReminderSetting {
  const { notifications, permissions } = useSession().device;
  const queryClient = useQueryClient();
  const [isChosen, saveChoice] = usePreference(remindersPreference);
  const { data: hasPermission, refetch } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: notifications.hasPermission,
    enabled: isChosen,
    // The permission changes in the system settings, while the app is in the background.
    refetchOnWindowFocus: 'always',
    meta: { isMemoryOnly: true },
  });

  return {
    status: getStatus(isChosen, hasPermission),
    async enableReminders() {
      const isGranted = await notifications.requestPermission();
      queryClient.setQueryData(PERMISSION_KEY, isGranted);
      await saveChoice(true);
      return isGranted;
    },
    disableReminders: () => saveChoice(false),
    async openSettings() {
      await permissions.openSettings();
      await refetch();
    },
  };
}
