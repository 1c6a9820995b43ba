import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Switch } from '@/components/ui/Switch';
import { useIsNarrowWindow } from '@/hooks/use-window-size';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { updateProfile } from '@/queries/profile/profile.mutations';
import type { User } from '@/services/generated/api';

export function NotificationMailRow({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const enqueueMutation = useEnqueueMutation();
  const hasIcon = !useIsNarrowWindow();
  const title = t('notifications.mail.title');

  function handleChange(isNotificationMailEnabled: boolean): void {
    const changes = { isNotificationMailEnabled };
    void enqueueMutation(updateProfile, { changes, expectedValues: {} });
  }

  return (
    <ListRow
      title={title}
      subtitle={t(`notifications.mail.hint.${user.role}`)}
      leading={hasIcon && <Icon icon={Mail} />}
      control={
        <Switch label={title} value={user.isNotificationMailEnabled} onChange={handleChange} />
      }
    />
  );
}
