import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { getErrorCode } from '@/lib/app-error';
import { useSession } from '@/session/session-context';
import { LINK_ERROR_CODES } from '@server/features/invitations/invitations.rules';
import { foldEmail } from '@server/features/users/users.rules';
import { AcceptanceForm } from './AcceptanceForm';
import { InviteeAccountForm } from './InviteeAccountForm';
import { UnusableInvitation } from './UnusableInvitation';
import { useInvitationPreview } from './use-invitation-preview';

export function InvitationScreen({
  route,
}: StaticScreenProps<{ token?: string } | undefined>): ReactElement {
  const token = route.params?.token ?? '';
  const { t } = useTranslation();
  const { account } = useSession();
  const query = useInvitationPreview(token);
  const invitation = query.data;
  const errorCode =
    invitation?.hasAccount && !invitation.course
      ? 'email_taken'
      : LINK_ERROR_CODES.find((code) => code === getErrorCode(query.error));

  if (errorCode) {
    return <UnusableInvitation {...t(`people.link.${errorCode}`, { returnObjects: true })} />;
  }
  if (!invitation) {
    return (
      <QueryScreen
        query={query}
        skeleton={<SkeletonRows rowCount={2} />}
        errorTitle={t('people.link.errorTitle')}
      >
        {() => null}
      </QueryScreen>
    );
  }
  if (account && foldEmail(account.email) !== invitation.email) {
    return (
      <UnusableInvitation
        title={t('people.link.otherAccountTitle')}
        description={t('people.link.otherAccountDescription', { email: invitation.email })}
      />
    );
  }

  const Form = invitation.hasAccount ? AcceptanceForm : InviteeAccountForm;
  return (
    <Screen>
      <ScreenHeader />
      <Form key={token} token={token} invitation={invitation} />
    </Screen>
  );
}
