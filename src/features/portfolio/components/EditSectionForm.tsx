import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftNotice } from '@/components/forms/DraftNotice';
import { useEditorForm } from '@/components/forms/use-editor-form';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { Button } from '@/components/ui/Button';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import type { PortfolioSection } from '@/services/generated/api';
import { updatePortfolioSection } from '../queries/portfolio-sections.mutations';
import { parseSectionValues, SectionFields } from './SectionFields';

interface EditSectionFormProps {
  section: PortfolioSection;
  onSaved(): void;
}

export function EditSectionForm({
  section: { id, title, description },
  onSaved,
}: EditSectionFormProps): ReactElement {
  const { t } = useTranslation();
  const enqueueMutation = useEnqueueMutation();
  const { form, restoredDraft, submission } = useEditorForm({
    draftId: `portfolio-section-${id}`,
    savedValues: { title, description: description ?? '' },
    parseValues: parseSectionValues,
    enqueueEdit: (edit, fields) =>
      enqueueMutation(updatePortfolioSection, { id, title: fields.title, ...edit }),
    onSaved,
  });

  return (
    <>
      <DraftNotice draft={restoredDraft} />
      <SectionFields form={form} />
      <ErrorNotice error={submission.error} />
      <Button label={t('common.save')} isLoading={submission.isPending} onPress={submission.run} />
    </>
  );
}
