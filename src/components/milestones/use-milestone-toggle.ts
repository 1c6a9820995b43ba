import { t } from 'i18next';
import { useToast } from '@/hooks/use-toast';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { setMilestoneCompletion } from '@/queries/progress/milestone-progress.mutations';
import type { StudentMilestone } from '@/services/generated/api';

/** The returned function completes `milestone`, with a toast that offers Undo, or reopens it. */
export function useMilestoneToggle(milestone: StudentMilestone): () => void {
  const enqueueMutation = useEnqueueMutation();
  const showToast = useToast();
  const { id: milestoneId, courseId, title } = milestone;

  function saveCompletion(completedAt: string | null): Promise<boolean> {
    return enqueueMutation(setMilestoneCompletion, { courseId, milestoneId, title, completedAt });
  }
  const undoCompletion = (): void => void saveCompletion(null);

  async function completeMilestone(): Promise<void> {
    if (!(await saveCompletion(new Date().toISOString()))) return;
    showToast({
      message: t('schedule.ticked', { title }),
      action: { label: t('learning.undo'), onPress: undoCompletion },
    });
  }

  return milestone.completedAt ? undoCompletion : completeMilestone;
}
