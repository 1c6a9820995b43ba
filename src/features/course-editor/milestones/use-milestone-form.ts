import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useEditorForm, type EditorForm } from '@/components/forms/use-editor-form';
import { useEnqueueMutation, useReplaceCreation } from '@/queries/core/use-mutation-queue';
import type { Course, Milestone } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { normalizeMarkdown } from '@server/features/materials/markdown.rules';
import { calculateDueDate, MILESTONE_DEFAULTS } from '@server/features/milestones/milestones.rules';
import { isBlank, normalizeLine, parseInteger } from '@server/http/validation.rules';
import { getMilestoneDraftId } from '../draft-ids';
import { useQueuedCreation } from '../hooks/use-queued-creation';
import { listBodyUploadKeys } from '../lessons/body-uploads';
import { createMilestone, updateMilestone } from '../queries/milestones.mutations';
import { parseDueTime } from './due-time';

export interface MilestoneValues extends Pick<
  Milestone,
  'title' | 'dueDay' | 'moduleId' | 'requiresSubmission'
> {
  dueWeek: string;
  dueTime: string;
  /** The milestone's `instructions`. */
  body: string;
}

export function useMilestoneForm(
  { id: courseId, intakeDate }: Course,
  milestone?: Milestone,
): EditorForm<MilestoneValues> {
  const navigation = useNavigation();
  const session = useSession();
  const enqueueMutation = useEnqueueMutation();
  const replaceCreation = useReplaceCreation();
  const [id] = useState(() => milestone?.id ?? randomUUID());
  const creation = useQueuedCreation(id);

  return useEditorForm({
    draftId: getMilestoneDraftId(courseId, milestone?.id),
    savedValues: {
      title: milestone?.title ?? '',
      dueWeek: String(milestone?.dueWeek ?? ''),
      dueDay: milestone?.dueDay ?? MILESTONE_DEFAULTS.dueDay,
      dueTime: milestone?.dueTime ?? '',
      moduleId: milestone?.moduleId ?? null,
      requiresSubmission: milestone?.requiresSubmission ?? false,
      body: milestone?.instructions ?? '',
    },
    parseValues: ({ title, dueWeek, dueTime, body, ...values }) => ({
      ...values,
      title: normalizeLine(title),
      dueWeek: parseInteger(dueWeek),
      dueTime: parseDueTime(dueTime),
      instructions: isBlank(body) ? null : normalizeMarkdown(body),
    }),
    async enqueueEdit(edit, fields) {
      const dueDate = calculateDueDate(intakeDate, fields.dueWeek, fields.dueDay);
      const newMilestone = { ...MILESTONE_DEFAULTS, id, courseId, dueDate, ...fields };
      // An update would wait forever behind the refused creation, so a new creation replaces it.
      if (creation?.errorCode) return replaceCreation(createMilestone, newMilestone);
      return milestone
        ? enqueueMutation(updateMilestone, { id, courseId, title: fields.title, ...edit })
        : enqueueMutation(createMilestone, newMilestone);
    },
    onSaved: navigation.goBack,
    listFileKeys: ({ body }) => listBodyUploadKeys(session, body),
  });
}
