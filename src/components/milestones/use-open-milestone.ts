import { useNavigation } from '@react-navigation/native';
import type { StudentMilestone } from '@/services/generated/api';

export function useOpenMilestone(): (milestone: StudentMilestone) => void {
  const navigation = useNavigation();
  return ({ id, courseId }) => navigation.navigate('Milestone', { courseId, milestoneId: id });
}
