import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftNotice } from '@/components/forms/DraftNotice';
import { FormHeading } from '@/components/forms/FormHeading';
import { SubmitBar } from '@/components/forms/SubmitBar';
import { useFormSubmit } from '@/components/forms/use-form-submit';
import { EmailField } from '@/components/forms/UserFields';
import { FormScrollView } from '@/components/layout/FormScrollView';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useDraftForm } from '@/hooks/use-draft-form';
import { createApiClient } from '@/services/api-client';
import { useSession } from '@/session/session-context';
import { ResetRequested } from './components/ResetRequested';

type ForgotPasswordScreenProps = StaticScreenProps<{ email?: string } | undefined>;

export function ForgotPasswordScreen({ route }: ForgotPasswordScreenProps): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const [isRequested, setIsRequested] = useState(false);
  const { form, restoredDraft, clearDraft } = useDraftForm(
    'recovery',
    { email: route.params?.email ?? '' },
    { transientFields: ['email'] },
  );

  async function requestResetLink(body: { email: string }): Promise<void> {
    await createApiClient(session).POST('/auth/forgot', { body });
    await clearDraft();
    setIsRequested(true);
  }
  const messages = t('auth.fieldErrors', { returnObjects: true });
  const submission = useFormSubmit(form, requestResetLink, messages);

  return (
    <Screen>
      <ScreenHeader />
      {isRequested ? (
        <ResetRequested onChangeEmail={() => setIsRequested(false)} />
      ) : (
        <>
          <FormScrollView>
            <FormHeading
              title={t('auth.forgot.title')}
              description={t('auth.forgot.description')}
            />
            <DraftNotice draft={restoredDraft} />
            <EmailField
              control={form.control}
              name="email"
              enterKeyHint="send"
              onSubmitEditing={submission.run}
            />
          </FormScrollView>
          <SubmitBar label={t('auth.forgot.submit')} submission={submission} />
        </>
      )}
    </Screen>
  );
}
