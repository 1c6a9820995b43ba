import { StackActions, useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useWatch } from 'react-hook-form';
import { useFormSubmit } from '@/components/forms/use-form-submit';
import type { AsyncAction } from '@/hooks/use-async-action';
import { useDraftForm, type DraftForm } from '@/hooks/use-draft-form';
import { useToast } from '@/hooks/use-toast';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { useDashboard } from '@/queries/dashboard/dashboard';
import { createSubmission } from '@/queries/submissions/create-submission.mutations';
import { isRefusedSubmission } from '@/queries/submissions/unsent-submissions';
import type { Project, WorkItem } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { SUBMISSION_LIMITS } from '@server/features/submissions/submissions.rules';
import type { MilestoneProps } from '../MilestoneLoader';
import { useMilestoneVersions } from '../use-milestone-versions';
import { buildSubmission } from './build-submission';

interface SubmissionValues {
  itemIds: string[];
  note: string;
}

interface SubmissionFormState extends DraftForm<SubmissionValues> {
  version: number;
  /** In the order of selection, without items that have been deleted since. */
  selectedItems: WorkItem[];
  toggleItem(itemId: string): void;
  /** Selects an item that is too new to be in `projects`. */
  appendItem(itemId: string): void;
  submitAction: AsyncAction<[]>;
}

/** After a refusal, the form starts with the refused submission's items and note. */
export function useSubmissionForm(
  { content: { enrollment }, milestone }: MilestoneProps,
  projects: Project[],
): SubmissionFormState {
  const navigation = useNavigation();
  const { account, mutationQueue } = useSession();
  const enqueueMutation = useEnqueueMutation();
  const showToast = useToast();
  const studentName = useDashboard().data?.profile.fullName ?? '';
  const { unsentEdits, nextVersion: version } = useMilestoneVersions(milestone.id);
  const itemsById = new Map(projects.flatMap(({ items }) => items).map((item) => [item.id, item]));
  const findItems = (ids: string[]): WorkItem[] => ids.flatMap((id) => itemsById.get(id) ?? []);

  const refusedEdit = unsentEdits.find(isRefusedSubmission);
  const refusedItems = findItems(refusedEdit?.payload.sourceIds ?? []);
  const draftForm = useDraftForm<SubmissionValues>(`new-submission/${milestone.id}`, {
    itemIds: refusedItems.map(({ id }) => id),
    note: refusedEdit?.payload.note ?? '',
  });
  const { form } = draftForm;
  const selectedItems = findItems(useWatch({ control: form.control, name: 'itemIds' }));

  function appendItem(itemId: string): void {
    form.setValue('itemIds', [...form.getValues('itemIds'), itemId]);
  }

  function toggleItem(itemId: string): void {
    const itemIds = form.getValues('itemIds');
    const otherIds = itemIds.filter((id) => id !== itemId);
    const count = SUBMISSION_LIMITS.itemCount.max;
    if (itemIds.includes(itemId)) form.setValue('itemIds', otherIds);
    else if (findItems(itemIds).length < count) appendItem(itemId);
    else showToast({ message: t('submissions.form.limit', { count }) });
  }

  const submitAction = useFormSubmit(form, async ({ itemIds, note }) => {
    if (!account || !enrollment) return;
    const submission = buildSubmission({
      milestone,
      enrollmentId: enrollment.id,
      studentId: account.id,
      studentName,
      version,
      note,
      items: findItems(itemIds),
    });
    if (!(await enqueueMutation(createSubmission, submission))) return;
    await draftForm.clearDraft();
    const params = { courseId: milestone.courseId, milestoneId: milestone.id };
    navigation.dispatch(StackActions.popTo('Milestone', params));
    // A refused submission stays while it holds the only copy of a deleted item.
    if (refusedEdit?.fileKeys.length === refusedItems.length)
      await mutationQueue.discardMutation(refusedEdit);
  });

  return { ...draftForm, version, selectedItems, toggleItem, appendItem, submitAction };
}
