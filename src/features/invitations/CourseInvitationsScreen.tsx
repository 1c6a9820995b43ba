import type { StaticScreenProps } from '@react-navigation/native';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InvitationMenu, type InvitationMenuState } from '@/components/invitations/InvitationMenu';
import { InvitationRow } from '@/components/invitations/InvitationRow';
import { EmptyState } from '@/components/layout/EmptyState';
import { QueryList } from '@/components/layout/QueryList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ListGroupItem } from '@/components/ui/ListGroup';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useErrorToast } from '@/hooks/use-error-toast';
import { useToast } from '@/hooks/use-toast';
import { useCourseContent } from '@/queries/courses/course-content';
import { useInvitations } from '@/queries/invitations/invitations';
import { resendInvitation } from '@/queries/invitations/invitations.commands';
import type { Invitation } from '@/services/generated/api';
import { useSession } from '@/session/session-context';

export function CourseInvitationsScreen({
  route,
}: StaticScreenProps<{ courseId: string }>): ReactElement {
  const { courseId } = route.params;
  const { t } = useTranslation();
  const session = useSession();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const course = useCourseContent(courseId).data?.course;
  const invitations = useInvitations(courseId);
  const [menuState, setMenuState] = useState<InvitationMenuState>();

  function resendMail(invitation: Invitation): void {
    resendInvitation(session, invitation)
      .then(() => showToast({ message: t('people.invitations.sent', { email: invitation.email }) }))
      .catch(showErrorToast);
  }

  return (
    <Screen>
      <ScreenHeader title={t('people.invitations.title')} subtitle={course?.title} />
      <QueryList
        query={invitations}
        errorTitle={t('people.invitations.errorTitle')}
        skeleton={<SkeletonRows rowCount={4} />}
        emptyState={
          <EmptyState
            icon={MailCheck}
            title={t('people.invitations.emptyTitle')}
            description={t('people.invitations.emptyDescription')}
          />
        }
        keyExtractor={({ id }) => id}
        renderItem={({ item: invitation, index }) => (
          <ListGroupItem index={index} itemCount={invitations.data?.length ?? 0}>
            <InvitationRow
              invitation={invitation}
              onPress={() => setMenuState({ invitation, mode: 'actions' })}
            />
          </ListGroupItem>
        )}
      />
      {menuState && (
        <InvitationMenu state={menuState} onChange={setMenuState} onResend={resendMail} />
      )}
    </Screen>
  );
}
