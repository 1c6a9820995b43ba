import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormNewPasswordField } from '@/components/forms/FormNewPasswordField';
import { getNextFieldProps } from '@/components/forms/next-field-props';
import { SubmitBar } from '@/components/forms/SubmitBar';
import { useFormSubmit } from '@/components/forms/use-form-submit';
import { FullNameField } from '@/components/forms/UserFields';
import { FormScrollView } from '@/components/layout/FormScrollView';
import { TextButton } from '@/components/ui/TextButton';
import { useCredentialCheck } from '@/hooks/use-credential-check';
import { useOpenPrivacyPolicy } from '@/hooks/use-open-privacy-policy';
import { readData } from '@/services/api-client';
import { useSession } from '@/session/session-context';
import { startSession } from '@/session/start-session';
import { InvitationSummary } from './InvitationSummary';
import type { InvitationFormProps } from './use-invitation-preview';

/** Accepts an invitation with a new account. */
export function InviteeAccountForm({ token, invitation }: InvitationFormProps): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const checkCredentials = useCredentialCheck();
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  const form = useForm({ defaultValues: { fullName: invitation.fullName ?? '', password: '' } });

  async function registerInvitee(values: { fullName: string; password: string }): Promise<void> {
    const request = session.api.POST('/invitations/register', { body: { ...values, token } });
    const result = await readData(request).catch((error: unknown) =>
      checkCredentials(error, { email: invitation.email, password: values.password }),
    );
    await startSession(session, result);
  }
  const messages = t('auth.fieldErrors', { returnObjects: true });
  const submission = useFormSubmit(form, registerInvitee, messages);

  return (
    <>
      <FormScrollView>
        <InvitationSummary invitation={invitation} />
        <FullNameField
          control={form.control}
          name="fullName"
          {...getNextFieldProps(form, 'password')}
        />
        <FormNewPasswordField
          control={form.control}
          name="password"
          label={t('auth.password')}
          enterKeyHint="done"
          onSubmitEditing={submission.run}
        />
        <TextButton
          label={t('account.privacyPolicy')}
          className="-my-2 self-start px-1"
          onPress={openPrivacyPolicy}
        />
      </FormScrollView>
      <SubmitBar label={t('people.link.accept')} submission={submission} />
    </>
  );
}
