import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDraftForm, type DraftForm } from '@/hooks/use-draft-form';
import { useToast } from '@/hooks/use-toast';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import type { RosterEntry } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import {
  findMilestoneByLabel,
  type AssessedMilestone,
} from '@server/features/grades/assessments.rules';
import { normalizeLine } from '@server/http/validation.rules';
import { createGrade } from '../queries/grades.mutations';
import { getNewGradeDraftId } from './draft-ids';
import type { GradeValues } from './GradeFields';

type SaveCallback = (label: string) => void;

interface NewGrade extends Pick<DraftForm<GradeValues>, 'form' | 'restoredDraft'> {
  saveGrade(onSaved?: SaveCallback): Promise<void>;
}

const EMPTY_VALUES: GradeValues = { label: '', grade: null, remarks: '' };

export function useNewGrade(
  { id, courseId, student }: RosterEntry,
  initialLabel: string,
  milestones: AssessedMilestone[],
): NewGrade {
  const { t } = useTranslation();
  const { account } = useSession();
  const enqueueMutation = useEnqueueMutation();
  const showToast = useToast();
  const { form, restoredDraft, clearDraft } = useDraftForm(
    getNewGradeDraftId(id),
    { ...EMPTY_VALUES, label: initialLabel },
    { prefilledFields: initialLabel ? ['label'] : [] },
  );

  async function saveValues(
    { label, grade, remarks }: GradeValues,
    onSaved?: SaveCallback,
  ): Promise<void> {
    if (!grade) return;
    const milestone = findMilestoneByLabel(milestones, label);
    const record = {
      id: randomUUID(),
      enrollmentId: id,
      milestoneId: milestone?.id,
      label: milestone?.title ?? normalizeLine(label),
      grade,
      remarks: remarks.trim() || null,
      recordedBy: account?.id ?? null,
      recordedByName: account?.fullName,
      recordedAt: new Date().toISOString(),
    };
    const studentName = student.fullName;
    if (!(await enqueueMutation(createGrade, { courseId, studentName, record }))) return;

    form.reset(EMPTY_VALUES);
    await clearDraft();
    Keyboard.dismiss();
    showToast({ message: t('roster.grades.saved', { name: studentName }) });
    onSaved?.(record.label);
  }

  const submission = useAsyncAction((onSaved?: SaveCallback) =>
    form.handleSubmit((values) => saveValues(values, onSaved))(),
  );
  return { form, restoredDraft, saveGrade: submission.run };
}
