import { StackActions, useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Unlink from 'lucide-react-native/icons/unlink';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormHeading } from '@/components/forms/FormHeading';
import { FormNewPasswordField } from '@/components/forms/FormNewPasswordField';
import { SubmitBar } from '@/components/forms/SubmitBar';
import { EmptyState } from '@/components/layout/EmptyState';
import { FormScrollView } from '@/components/layout/FormScrollView';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Notice } from '@/components/ui/Notice';
import { usePasswordReset } from '../hooks/use-password-reset';

const LINK_ERROR_ICONS = { reset_link_expired: Clock, reset_link_invalid: Unlink };

export function ResetPasswordForm({ token }: { token: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, submission, email, linkErrorCode } = usePasswordReset(token);

  if (linkErrorCode) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon={LINK_ERROR_ICONS[linkErrorCode]}
          tone="warning"
          title={t(`auth.reset.${linkErrorCode}.title`)}
          description={t(`auth.reset.${linkErrorCode}.description`)}
          action={{
            label: t('auth.reset.newLink'),
            onPress: () => navigation.dispatch(StackActions.replace('ForgotPassword')),
          }}
        />
      </ScreenScrollView>
    );
  }

  return (
    <>
      <FormScrollView>
        <FormHeading title={t('auth.reset.title')} description={t('auth.reset.description')} />
        <FormNewPasswordField
          control={form.control}
          name="password"
          label={t('auth.newPassword')}
          enterKeyHint="done"
          onSubmitEditing={submission.run}
        />
        {email ? (
          <Notice tone="primary" icon={UserRound} message={t('auth.reset.account', { email })} />
        ) : null}
      </FormScrollView>
      <SubmitBar label={t('auth.reset.submit')} submission={submission} />
    </>
  );
}
