import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftNotice } from '@/components/forms/DraftNotice';
import { useEditorForm } from '@/components/forms/use-editor-form';
import { Button } from '@/components/ui/Button';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { useCourseContent } from '@/queries/courses/course-content';
import type { UpdateGradeRequest } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { findMilestoneByLabel, foldLabel } from '@server/features/grades/assessments.rules';
import { normalizeLine } from '@server/http/validation.rules';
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
  const { account } = useSession();
  const milestones = useCourseContent(edit.courseId).data?.milestones ?? [];
  const { id, label, grade, remarks, milestoneId } = edit.record;
  const author = { recordedBy: account?.id ?? null, recordedByName: account?.fullName };

  function parseValues(values: GradeValues): UpdateGradeRequest {
    // A grade stays with a milestone that has been renamed since, until its own label changes.
    const isSameLabel = foldLabel(values.label) === foldLabel(label);
    return {
      label: normalizeLine(values.label),
      grade: values.grade ?? undefined,
      remarks: values.remarks.trim() || null,
      milestoneId:
        (isSameLabel ? milestoneId : findMilestoneByLabel(milestones, values.label)?.id) ?? null,
    };
  }

  const { form, restoredDraft, submission } = useEditorForm({
    draftId: `grade-${id}`,
    savedValues: { label, grade, remarks: remarks ?? '' },
    transientFields: ['grade'],
    parseValues,
    enqueueEdit: (formEdit) => enqueueMutation(updateGrade, { ...edit, ...formEdit, author }),
    onSaved,
  });

  return (
    <>
      <DraftNotice draft={restoredDraft} />
      <GradeFields form={form} suggestedLabels={milestones.map(({ title }) => title)} />
      <Button label={t('roster.grades.saveCorrection')} onPress={submission.run} />
    </>
  );
}
