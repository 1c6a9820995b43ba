import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToast } from '@/hooks/use-toast';
import { mergeClasses } from '@/lib/class-names';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { setMilestoneCompletion } from '@/queries/progress/milestone-progress.mutations';
import type { StudentMilestone } from '@/services/generated/api';
import { Icon } from '../ui/Icon';
import { SpringPressable } from '../ui/SpringPressable';

export function MilestoneCheckbox({ milestone }: { milestone: StudentMilestone }): ReactElement {
  const { t } = useTranslation();
  const enqueueMutation = useEnqueueMutation();
  const showToast = useToast();
  const { id: milestoneId, courseId, title } = milestone;
  const isDone = milestone.completedAt !== null;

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

  return (
    <SpringPressable
      role="checkbox"
      aria-label={title}
      aria-checked={isDone}
      onPress={isDone ? undoCompletion : completeMilestone}
      surfaceClassName="h-11 w-11 items-center justify-center"
    >
      <View
        className={mergeClasses(
          'h-7 w-7 items-center justify-center rounded-full',
          isDone ? 'bg-primary' : 'border-2 border-muted-foreground',
        )}
      >
        {isDone && <Icon icon={Check} size={16} color="primary-foreground" />}
      </View>
    </SpringPressable>
  );
}
