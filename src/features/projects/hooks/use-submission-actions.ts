import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit/array/sortBy';
import { t } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import { describeDeadline } from '@/components/milestones/deadline';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { joinDetails } from '@/lib/join-details';
import { useDashboard } from '@/queries/dashboard/dashboard';
import type { Project } from '@/services/generated/api';

/** One action for each milestone that takes submissions: the project's course and open ones first. */
export function useSubmissionActions(project: Project): SheetAction[] {
  const navigation = useNavigation();
  const { milestones = [], enrollments = [] } = useDashboard().data ?? {};
  return sortBy(
    milestones.filter(({ requiresSubmission }) => requiresSubmission),
    [({ courseId }) => courseId !== project.courseId, ({ completedAt }) => completedAt !== null],
  ).map((milestone) => {
    const { id: milestoneId, courseId, title, completedAt } = milestone;
    return {
      label: title,
      icon: completedAt ? Check : Flag,
      description: joinDetails([
        completedAt ? t('submissions.status.submitted') : describeDeadline(milestone),
        enrollments.find((enrollment) => enrollment.courseId === courseId)?.course.title,
      ]),
      onPress: () =>
        navigation.navigate('NewSubmission', { courseId, milestoneId, projectId: project.id }),
    };
  });
}
