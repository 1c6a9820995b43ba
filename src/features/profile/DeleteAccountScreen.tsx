import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormHeading } from '@/components/forms/FormHeading';
import { FormTextField } from '@/components/forms/FormTextField';
import { SubmitBar } from '@/components/forms/SubmitBar';
import { useFormSubmit } from '@/components/forms/use-form-submit';
import { FormScrollView } from '@/components/layout/FormScrollView';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ListGroup } from '@/components/ui/ListGroup';
import { endDeletedSession } from '@/session/end-deleted-session';
import { useSession } from '@/session/session-context';
import { isDeletionConfirmed } from '@server/features/account/account.rules';
import { DeletionConsequences } from './components/DeletionConsequences';
import { ExportRow } from './components/ExportRow';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const form = useForm({ defaultValues: { confirmation: '' } });
  const submission = useFormSubmit(form, async (body) => {
    // If the response is lost, the next token refresh reports the deletion and ends the session.
    await session.api.DELETE('/me', { body });
    await endDeletedSession(session);
  });

  return (
    <Screen>
      <ScreenHeader />
      <FormScrollView>
        <FormHeading
          title={t('account.deletion.title')}
          description={t('account.deletion.description')}
        />
        <DeletionConsequences />
        <ListGroup>
          <ExportRow />
        </ListGroup>
        <FormTextField
          control={form.control}
          name="confirmation"
          rules={{
            validate: (text) =>
              isDeletionConfirmed(text) || t('account.deletion.confirmationError'),
          }}
          label={t('account.deletion.confirmation')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </FormScrollView>
      <SubmitBar variant="danger" label={t('account.deletion.submit')} submission={submission} />
    </Screen>
  );
}
