import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '@/hooks/use-error-toast';
import { useToast } from '@/hooks/use-toast';
import { revokeInvitation } from '@/queries/invitations/invitations.commands';
import type { Invitation } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { ActionSheet } from '../ui/ActionSheet';
import { ConfirmSheet } from '../ui/ConfirmSheet';

/** `invitation` stays set in the `closed` mode, so that a closing sheet keeps its text. */
export interface InvitationMenuState {
  invitation: Invitation;
  mode: 'actions' | 'revoke' | 'closed';
}

interface InvitationMenuProps {
  state: InvitationMenuState;
  onChange(state: InvitationMenuState): void;
  onResend(invitation: Invitation): void;
}

export function InvitationMenu({
  state: { invitation, mode },
  onChange,
  onResend,
}: InvitationMenuProps): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const closeMenu = (): void => onChange({ invitation, mode: 'closed' });

  function confirmRevocation(): void {
    closeMenu();
    revokeInvitation(session, invitation)
      .then(() => showToast({ message: t('people.invitations.revoked') }))
      .catch(showErrorToast);
  }

  return (
    <>
      <ActionSheet
        isOpen={mode === 'actions'}
        onClose={closeMenu}
        title={invitation.fullName ?? invitation.email}
        actions={[
          {
            label: t('people.invitations.resend'),
            description: t('people.invitations.resendDescription'),
            icon: Send,
            onPress: () => onResend(invitation),
          },
          {
            label: t('people.invitations.revoke'),
            icon: MailX,
            isDestructive: true,
            onPress: () => onChange({ invitation, mode: 'revoke' }),
          },
        ]}
      />
      <ConfirmSheet
        isOpen={mode === 'revoke'}
        onClose={closeMenu}
        icon={MailX}
        title={t('people.invitations.revokeTitle')}
        description={t('people.invitations.revokeDescription', { email: invitation.email })}
        confirmLabel={t('people.invitations.revoke')}
        onConfirm={confirmRevocation}
      />
    </>
  );
}
