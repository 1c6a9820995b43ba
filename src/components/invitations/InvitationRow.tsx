import { isPast } from 'date-fns/isPast';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '@/lib/dates';
import type { Invitation } from '@/services/generated/api';
import { PersonRow } from '../PersonRow';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';

interface InvitationRowProps {
  invitation: Invitation;
  onPress?(): void;
}

export function InvitationRow({ invitation, onPress }: InvitationRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PersonRow person={invitation} hasChevron={onPress !== undefined} onPress={onPress}>
      {isPast(invitation.expiresAt) ? (
        <Badge tone="warning" label={t('people.invitations.expired')} className="mt-1 self-start" />
      ) : (
        <Text variant="caption" color="muted-foreground">
          {t('people.invitations.invitedOn', { date: formatDate(invitation.invitedAt) })}
        </Text>
      )}
    </PersonRow>
  );
}
