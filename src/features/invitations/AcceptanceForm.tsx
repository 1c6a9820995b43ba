import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitBar } from '@/components/forms/SubmitBar';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useToast } from '@/hooks/use-toast';
import { createFailureLogger } from '@/lib/logger';
import { DASHBOARD_KEY } from '@/queries/dashboard/dashboard';
import { createApiClient, readData } from '@/services/api-client';
import { signInWithHostedPage } from '@/services/auth.service';
import { revokeTokens } from '@/session/revoke-sessions';
import { useSession } from '@/session/session-context';
import { startSession } from '@/session/start-session';
import { InvitationSummary } from './InvitationSummary';
import type { InvitationFormProps } from './use-invitation-preview';

/** Accepts a course invitation for an existing account. */
export function AcceptanceForm({ token, invitation }: InvitationFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const showToast = useToast();

  async function acceptAsStudent(): Promise<void> {
    const { courseId } = await readData(
      session.api.POST('/invitations/accept', { body: { token } }),
    );
    // The app removes the content of a course that the saved dashboard gives no access to.
    await session.cache.queryClient.invalidateQueries({ queryKey: DASHBOARD_KEY });
    showToast({ message: t('people.link.enrolled') });
    if (navigation.isFocused())
      navigation.dispatch(StackActions.replace('CourseOutline', { courseId }));
  }

  // Starting the session unmounts this screen, so the acceptance comes first.
  async function acceptAsVisitor(): Promise<void> {
    const result = await signInWithHostedPage(session, invitation.email);
    if (!result) return;
    const userApi = createApiClient(session, async () => result.accessToken);
    try {
      await userApi.POST('/invitations/accept', { body: { token } });
    } catch (error) {
      revokeTokens(session, result).catch(createFailureLogger('revoke the unused sign-in'));
      throw error;
    }
    await startSession(session, result);
  }

  const submission = useAsyncAction(session.account ? acceptAsStudent : acceptAsVisitor);
  return (
    <>
      <ScreenScrollView>
        <InvitationSummary invitation={invitation} />
      </ScreenScrollView>
      <SubmitBar
        label={t(session.account ? 'people.link.accept' : 'people.link.signIn')}
        submission={submission}
      />
    </>
  );
}
