import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useEditorForm, type EditorForm } from '@/components/forms/use-editor-form';
import { useEnqueueMutation, useReplaceCreation } from '@/queries/core/use-mutation-queue';
import type { Course, Milestone } from '@/services/generated/api';
import { calculateDueDate, MILESTONE_DEFAULTS } from '@server/features/milestones/milestones.rules';
import { normalizeLine, parseInteger } from '@server/http/validation.rules';
import { getMilestoneDraftId } from '../draft-ids';
import { useQueuedCreation } from '../hooks/use-queued-creation';
import { createMilestone, updateMilestone } from '../queries/milestones.mutations';

export interface MilestoneValues extends Pick<Milestone, 'title' | 'moduleId'> {
  dueWeek: string;
}

export function useMilestoneForm(
  { id: courseId, intakeDate }: Course,
  milestone?: Milestone,
): EditorForm<MilestoneValues> {
  const navigation = useNavigation();
  const enqueueMutation = useEnqueueMutation();
  const replaceCreation = useReplaceCreation();
  const [id] = useState(() => milestone?.id ?? randomUUID());
  const creation = useQueuedCreation(id);

  return useEditorForm({
    draftId: getMilestoneDraftId(courseId, milestone?.id),
    savedValues: {
      title: milestone?.title ?? '',
      dueWeek: String(milestone?.dueWeek ?? ''),
      moduleId: milestone?.moduleId ?? null,
    },
    parseValues: ({ title, dueWeek, moduleId }) => ({
      title: normalizeLine(title),
      dueWeek: parseInteger(dueWeek),
      moduleId,
    }),
    async enqueueEdit(edit, fields) {
      const dueDate = calculateDueDate(intakeDate, fields.dueWeek);
      const newMilestone = { ...MILESTONE_DEFAULTS, id, courseId, dueDate, ...fields };
      // An update would wait forever behind the refused creation, so a new creation replaces it.
      if (creation?.errorCode) return replaceCreation(createMilestone, newMilestone);
      return milestone
        ? enqueueMutation(updateMilestone, { id, courseId, title: fields.title, ...edit })
        : enqueueMutation(createMilestone, newMilestone);
    },
    onSaved: navigation.goBack,
  });
}
