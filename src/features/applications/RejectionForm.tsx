import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftNotice } from '@/components/forms/DraftNotice';
import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useDraftForm } from '@/hooks/use-draft-form';
import { REJECTION_MESSAGE_LIMITS } from '@server/features/enrollments/enrollments.rules';
import { validateText } from '@server/http/validation.rules';
import type { ApplicationProps } from './ApplicantSummary';
import { getRejectionDraftId } from './use-decision';

interface RejectionFormProps extends ApplicationProps {
  onSubmit(message: string): void;
}

export function RejectionForm({
  application,
  student,
  onSubmit,
}: RejectionFormProps): ReactElement {
  const { t } = useTranslation();
  const { form, restoredDraft } = useDraftForm(getRejectionDraftId(application), { message: '' });
  return (
    <>
      <Text color="muted-foreground">
        {t('roster.applications.rejectDescription', {
          name: student.fullName,
          title: application.course.title,
        })}
      </Text>
      <DraftNotice draft={restoredDraft} />
      <FormTextField
        control={form.control}
        name="message"
        rules={{
          validate: (text) =>
            validateText(text, REJECTION_MESSAGE_LIMITS) &&
            t('roster.grades.tooLong', REJECTION_MESSAGE_LIMITS),
        }}
        label={t('people.rejection.label')}
        hint={t('people.rejection.hint')}
        multiline
      />
      <Button
        variant="danger"
        label={t('roster.applications.confirmReject')}
        onPress={() => form.handleSubmit(({ message }) => onSubmit(message))()}
      />
    </>
  );
}
