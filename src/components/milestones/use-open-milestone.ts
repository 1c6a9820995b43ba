import { useNavigation } from '@react-navigation/native';
import type { StudentMilestone } from '@/services/generated/api';

/** Opens the screen on which a milestone is completed: its module, or else its day in the schedule. */
export function useOpenMilestone(): (milestone: StudentMilestone) => void {
  const navigation = useNavigation();
  return ({ courseId, moduleId, dueDate }) => {
    if (moduleId) navigation.navigate('Module', { courseId, moduleId });
    else navigation.navigate('Schedule', { date: dueDate });
  };
}
