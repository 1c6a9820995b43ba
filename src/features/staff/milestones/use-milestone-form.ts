import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { createMilestone, updateMilestone } from '@/queries/milestones.mutations';
import { useEnqueueMutation } from '@/queries/use-mutation-queue';
import type { Course, Milestone } from '@/services/generated/api';
import { calculateDueDate } from '@server/features/milestones/milestones.rules';
import { normalizeLine, parseInteger } from '@server/http/validation.rules';
import { useEditorForm, type EditorForm } from '../hooks/use-editor-form';
import { pickChangedFields } from '../pick-changed-fields';

export interface MilestoneValues extends Pick<Milestone, 'title' | 'moduleId'> {
  dueWeek: string;
}

export function useMilestoneForm(
  { id: courseId, intakeDate }: Course,
  milestone?: Milestone,
): EditorForm<MilestoneValues> {
  const navigation = useNavigation();
  const enqueueMutation = useEnqueueMutation();
  const [id] = useState(() => milestone?.id ?? randomUUID());

  return useEditorForm({
    draftId: milestone ? `milestone/${id}` : `course/${courseId}/new-milestone`,
    savedValues: {
      title: milestone?.title ?? '',
      dueWeek: String(milestone?.dueWeek ?? ''),
      moduleId: milestone?.moduleId ?? null,
    },
    enqueueEdit(values, changedValues) {
      const fields = {
        ...values,
        title: normalizeLine(values.title),
        dueWeek: parseInteger(values.dueWeek),
      };
      const changes = pickChangedFields(fields, changedValues);
      const dueDate = calculateDueDate(intakeDate, fields.dueWeek);
      return milestone
        ? enqueueMutation(updateMilestone, { id, courseId, title: fields.title, changes })
        : enqueueMutation(createMilestone, { id, courseId, dueDate, ...fields });
    },
    onSaved: navigation.goBack,
  });
}
