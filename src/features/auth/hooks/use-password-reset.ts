import { StackActions, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormSubmit } from '@/components/forms/use-form-submit';
import type { AsyncAction } from '@/hooks/use-async-action';
import { useCredentialCheck } from '@/hooks/use-credential-check';
import { useToast } from '@/hooks/use-toast';
import { getErrorCode } from '@/lib/app-error';
import { createFailureLogger } from '@/lib/logger';
import { createApiClient, readData } from '@/services/api-client';
import { revokeTokens } from '@/session/revoke-sessions';
import { useSession } from '@/session/session-context';

interface PasswordReset {
  form: UseFormReturn<{ password: string }>;
  submission: AsyncAction<[]>;
  /** The address of the link's account, once the server has checked the link. */
  email: string | undefined;
  linkErrorCode: 'reset_link_expired' | 'reset_link_invalid' | undefined;
}

export function usePasswordReset(token: string): PasswordReset {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const showToast = useToast();
  const checkCredentials = useCredentialCheck();
  const visitorApi = createApiClient(session);
  const form = useForm({ defaultValues: { password: '' } });
  const linkCheck = useQuery({
    queryKey: ['reset-link', token],
    queryFn: () => readData(visitorApi.POST('/auth/reset/check', { body: { token } })),
    // A check after a reset whose response was lost would report the link as used.
    staleTime: Infinity,
    refetchOnReconnect: true,
    gcTime: 0,
    meta: { isMemoryOnly: true },
  });

  async function resetPassword({ password }: { password: string }): Promise<void> {
    const body = { token, password };
    const { id, email } = await readData(visitorApi.POST('/auth/reset', { body })).catch(
      async (error: unknown) => {
        const result = await checkCredentials(error, { email: linkCheck.data?.email, password });
        revokeTokens(session, result).catch(createFailureLogger('revoke the unused sign-in'));
        return result.user;
      },
    );
    if (id === session.account?.id) {
      // The reset has revoked this phone's session too. Without a new one, Sign in opens next.
      await readData(visitorApi.POST('/auth/login', { body: { email, password } }))
        .then(session.auth.saveSignIn)
        .catch(createFailureLogger('sign in after the password reset'));
    }
    if (session.account) {
      showToast({ message: t('auth.reset.saved') });
      navigation.dispatch(StackActions.popToTop());
    } else {
      navigation.dispatch(StackActions.popTo('SignIn', { email, isPasswordReset: true }));
    }
  }
  const messages = t('auth.fieldErrors', { returnObjects: true });
  const submission = useFormSubmit(form, resetPassword, messages);

  const linkErrorCode = [linkCheck.error, submission.error]
    .map(getErrorCode)
    .find((code) => code === 'reset_link_expired' || code === 'reset_link_invalid');
  return { form, submission, email: linkCheck.data?.email, linkErrorCode };
}
