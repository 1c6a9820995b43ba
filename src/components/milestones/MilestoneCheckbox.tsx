import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '@/lib/class-names';
import type { StudentMilestone } from '@/services/generated/api';
import { Icon } from '../ui/Icon';
import { SpringPressable } from '../ui/SpringPressable';
import { useMilestoneToggle } from './use-milestone-toggle';

export function MilestoneCheckbox({ milestone }: { milestone: StudentMilestone }): ReactElement {
  const toggleCompletion = useMilestoneToggle(milestone);
  const isDone = milestone.completedAt !== null;
  return (
    <SpringPressable
      role="checkbox"
      aria-label={milestone.title}
      aria-checked={isDone}
      onPress={toggleCompletion}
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
