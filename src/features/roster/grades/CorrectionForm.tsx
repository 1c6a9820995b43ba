import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditorForm } from '@/components/forms/use-editor-form';
import { Button } from '@/components/ui/Button';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { updateGrade, type GradeEdit } from '../queries/grades.mutations';
import { GradeFields, type GradeValues } from './GradeFields';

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
  const { form, submission } = useEditorForm<GradeValues>({
    draftId: `grade-${id}`,
    savedValues: { label, grade, remarks: remarks ?? '' },
    enqueueEdit(_values, { grade: newGrade, ...textChanges }) {
      const changes = { ...textChanges, ...(newGrade && { grade: newGrade }) };
      return enqueueMutation(updateGrade, {
        ...edit,
        changes,
        expectedValues: { label, grade, remarks },
      });
    },
    onSaved,
  });

  return (
    <>
      <GradeFields form={form} />
      <Button label={t('roster.grades.saveCorrection')} onPress={submission.run} />
    </>
  );
}
