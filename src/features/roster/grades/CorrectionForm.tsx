import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftNotice } from '@/components/forms/DraftNotice';
import { useEditorForm } from '@/components/forms/use-editor-form';
import { Button } from '@/components/ui/Button';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import type { UpdateGradeRequest } from '@/services/generated/api';
import { normalizeLine } from '@server/http/validation.rules';
import { updateGrade, type GradeEdit } from '../queries/grades.mutations';
import { GradeFields, type GradeValues } from './GradeFields';

function parseValues({ label, grade, remarks }: GradeValues): UpdateGradeRequest {
  return {
    label: normalizeLine(label),
    grade: grade ?? undefined,
    remarks: remarks.trim() || null,
  };
}

export function CorrectionForm({
  edit,
  onSaved,
}: {
  edit: GradeEdit;
  onSaved(): void;
}): ReactElement {
  const { t } = useTranslation();
  const enqueueMutation = useEnqueueMutation();
  const { id, label, grade, remarks } = edit.record;
  const { form, restoredDraft, submission } = useEditorForm({
    draftId: `grade-${id}`,
    savedValues: { label, grade, remarks: remarks ?? '' },
    transientFields: ['grade'],
    parseValues,
    enqueueEdit: (formEdit) => enqueueMutation(updateGrade, { ...edit, ...formEdit }),
    onSaved,
  });

  return (
    <>
      <DraftNotice draft={restoredDraft} />
      <GradeFields form={form} />
      <Button label={t('roster.grades.saveCorrection')} onPress={submission.run} />
    </>
  );
}
