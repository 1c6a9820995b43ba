import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ForgotPasswordButton } from '@/components/ForgotPasswordButton';
import { createFieldRules } from '@/components/forms/field-errors';
import { FormHeading } from '@/components/forms/FormHeading';
import { FormNewPasswordField } from '@/components/forms/FormNewPasswordField';
import { FormTextField } from '@/components/forms/FormTextField';
import { getNextFieldProps } from '@/components/forms/next-field-props';
import { SubmitBar } from '@/components/forms/SubmitBar';
import { useFormSubmit } from '@/components/forms/use-form-submit';
import { FormScrollView } from '@/components/layout/FormScrollView';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useCredentialCheck } from '@/hooks/use-credential-check';
import { useToast } from '@/hooks/use-toast';
import { createFailureLogger } from '@/lib/logger';
import type { ChangePasswordRequest } from '@/services/generated/api';
import { revokeTokens } from '@/session/revoke-sessions';
import { useSession } from '@/session/session-context';
import { validatePassword } from '@server/features/users/users.rules';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const { api, account } = session;
  const checkCredentials = useCredentialCheck();
  const showToast = useToast();
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });

  async function changePassword(body: ChangePasswordRequest): Promise<void> {
    await api.POST('/me/password', { body }).catch(async (error: unknown) => {
      const credentials = { email: account?.email, password: body.newPassword };
      const tokens = await checkCredentials(error, credentials);
      revokeTokens(session, tokens).catch(createFailureLogger('revoke the unused sign-in'));
    });
    showToast({ message: t('auth.reset.saved') });
    if (navigation.isFocused()) navigation.goBack();
  }
  const { currentPassword, password: newPassword } = t('auth.fieldErrors', { returnObjects: true });
  const messages = { currentPassword, newPassword };
  const submission = useFormSubmit(form, changePassword, messages);

  return (
    <Screen>
      <ScreenHeader />
      <FormScrollView>
        <FormHeading
          title={t('account.password.title')}
          description={t('account.password.description')}
        />
        <FormTextField
          control={form.control}
          name="currentPassword"
          rules={createFieldRules(validatePassword, messages.currentPassword)}
          label={t('account.password.current')}
          isPassword
          autoComplete="current-password"
          {...getNextFieldProps(form, 'newPassword')}
        />
        <ForgotPasswordButton email={account?.email} className="-my-3 self-end px-1.5" />
        <FormNewPasswordField
          control={form.control}
          name="newPassword"
          label={t('auth.newPassword')}
          enterKeyHint="done"
          onSubmitEditing={submission.run}
        />
      </FormScrollView>
      <SubmitBar label={t('auth.reset.submit')} submission={submission} />
    </Screen>
  );
}
