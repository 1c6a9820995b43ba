import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getAnnouncementFieldProps } from '@/components/announcements/announcement-field-props';
import { DraftNotice } from '@/components/forms/DraftNotice';
import { FormTextField } from '@/components/forms/FormTextField';
import { useEditorForm } from '@/components/forms/use-editor-form';
import { Button } from '@/components/ui/Button';
import { updateAnnouncement } from '@/queries/announcements/announcements.mutations';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import type { Announcement } from '@/services/generated/api';

interface CorrectionFormProps {
  announcement: Announcement;
  draftId: string;
  onSaved(): void;
}

export function CorrectionForm({
  announcement,
  draftId,
  onSaved,
}: CorrectionFormProps): ReactElement {
  const { t } = useTranslation();
  const { id, courseId } = announcement;
  const enqueueMutation = useEnqueueMutation();
  const { form, restoredDraft, submission } = useEditorForm({
    draftId,
    savedValues: { body: announcement.body },
    parseValues: ({ body }) => ({ body: body.trim() }),
    enqueueEdit: ({ expectedValues }, changes) =>
      enqueueMutation(updateAnnouncement, { id, courseId, changes, expectedValues }),
    onSaved,
  });

  return (
    <>
      <DraftNotice draft={restoredDraft} />
      <FormTextField
        {...getAnnouncementFieldProps()}
        control={form.control}
        hint={t('announcements.correctionHint')}
        autoFocus
      />
      <Button label={t('announcements.sendCorrection')} onPress={submission.run} />
    </>
  );
}
