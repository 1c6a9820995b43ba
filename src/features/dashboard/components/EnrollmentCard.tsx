import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CourseCover } from '@/components/CourseCover';
import { CourseProgressBar } from '@/components/CourseProgressBar';
import { EnrollmentBadge } from '@/components/EnrollmentBadge';
import { SyncMark } from '@/components/sync/SyncMark';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { countCompletedModules } from '@/domain/module-progress';
import { formatDate } from '@/lib/dates';
import { useReadState } from '@/queries/notifications/read-state';
import type { DashboardEnrollment } from '@/services/generated/api';
import { hasCourseAccess } from '@server/features/enrollments/enrollments.rules';

function describeEnrollment({ status, decidedAt, modules }: DashboardEnrollment): string {
  if (status === 'applied') return t('dashboard.awaitingDecision');
  if (status === 'rejected' && decidedAt) {
    return t('dashboard.decidedOn', { date: formatDate(decidedAt) });
  }
  return t('dashboard.moduleProgress', {
    count: modules.length,
    completedCount: countCompletedModules(modules),
  });
}

/** Such a student has already learnt of the approval. */
function hasStudiedSinceDecision({ decidedAt, modules }: DashboardEnrollment): boolean {
  return modules.some(({ completedAt }) => completedAt && decidedAt && completedAt >= decidedAt);
}

export function EnrollmentCard({ enrollment }: { enrollment: DashboardEnrollment }): ReactElement {
  const navigation = useNavigation();
  const { course, courseId, status, progressPct } = enrollment;
  const hasAccess = hasCourseAccess(status);
  const { isUnread, markRead } = useReadState(enrollment.id);
  const hasNewDecision = isUnread && status !== 'applied' && !hasStudiedSinceDecision(enrollment);

  function openCourse(): void {
    markRead();
    navigation.navigate(hasAccess ? 'CourseOutline' : 'CourseDetail', { courseId });
  }

  return (
    <Card onPress={openCourse} className="flex-row items-center gap-3 p-3 pr-4">
      <CourseCover course={course} className="h-[68px] w-[68px] rounded-thumbnail" />
      <View className="flex-1 gap-1">
        <Text variant="subheading" numberOfLines={3}>
          {course.title}
        </Text>
        <View className="-mt-0.5 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="caption" color="muted-foreground" className="shrink">
            {describeEnrollment(enrollment)}
          </Text>
          <View className="max-w-full flex-row flex-wrap gap-1.5">
            {hasNewDecision && (
              <Badge
                tone={hasAccess ? 'primary' : 'interior'}
                icon={hasAccess ? Sparkles : undefined}
                label={t(hasAccess ? 'dashboard.unseen.approval' : 'dashboard.unseen.decision')}
              />
            )}
            {status !== 'active' && <EnrollmentBadge status={status} />}
            <SyncMark recordId={courseId} />
          </View>
        </View>
        {hasAccess && <CourseProgressBar percent={progressPct} />}
      </View>
    </Card>
  );
}
