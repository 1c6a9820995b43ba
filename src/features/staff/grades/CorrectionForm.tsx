import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormSubmit } from '@/components/forms/use-form-submit';
import { Button } from '@/components/ui/Button';
import { useDraftForm } from '@/hooks/use-draft-form';
import { updateGrade, type GradeEdit } from '@/queries/grades.mutations';
import { useEnqueueMutation } from '@/queries/use-mutation-queue';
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
  const { form, getChanges, clearDraft } = useDraftForm<GradeValues>(`grade-${id}`, {
    label,
    grade,
    remarks: remarks ?? '',
  });

  const submission = useFormSubmit(form, async () => {
    const { grade: newGrade, ...textChanges } = getChanges();
    const changes = { ...textChanges, ...(newGrade && { grade: newGrade }) };
    const hasChanges = Object.keys(changes).length > 0;
    if (hasChanges && !(await enqueueMutation(updateGrade, { ...edit, changes }))) return;
    await clearDraft();
    onSaved();
  });

  return (
    <>
      <GradeFields form={form} />
      <Button label={t('roster.grades.saveCorrection')} onPress={submission.run} />
    </>
  );
}
