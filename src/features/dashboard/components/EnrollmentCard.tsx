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
import { useFontScale } from '@/theme/font-scaling';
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

/** Above this font scale, a row's title and badges need the width of its cover. */
const MAX_ROW_COVER_FONT_SCALE = 1.5;
const ROW_CLASSES = {
  card: 'flex-row items-center gap-3 p-3 pr-4',
  cover: 'h-[68px] w-[68px] rounded-thumbnail',
  details: 'flex-1 gap-1',
  title: '',
};
const TILE_CLASSES = {
  card: 'p-0',
  cover: 'h-[72px] rounded-t-[27px]',
  details: 'gap-1 px-3.5 pb-3 pt-2.5',
  // Two lines, so that adjacent tiles are equally high.
  title: 'min-h-11',
};

interface EnrollmentCardProps {
  enrollment: DashboardEnrollment;
  isTile: boolean;
}

export function EnrollmentCard({ enrollment, isTile }: EnrollmentCardProps): ReactElement {
  const navigation = useNavigation();
  const { course, courseId, status, progressPct } = enrollment;
  const hasAccess = hasCourseAccess(status);
  const { isUnread, markRead } = useReadState(enrollment.id);
  const hasNewDecision = isUnread && status !== 'applied' && !hasStudiedSinceDecision(enrollment);
  const classes = isTile ? TILE_CLASSES : ROW_CLASSES;
  const hasCover = useFontScale() <= MAX_ROW_COVER_FONT_SCALE || isTile;

  function openCourse(): void {
    markRead();
    navigation.navigate(hasAccess ? 'CourseOutline' : 'CourseDetail', { courseId });
  }

  const badges = (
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
  );

  return (
    <Card onPress={openCourse} className={classes.card}>
      {hasCover && <CourseCover course={course} className={classes.cover} />}
      <View className={classes.details}>
        <Text variant="subheading" numberOfLines={isTile ? 2 : 3} className={classes.title}>
          {course.title}
        </Text>
        <View className="-mt-0.5 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="caption" color="muted-foreground" className="shrink">
            {describeEnrollment(enrollment)}
          </Text>
          {!isTile && badges}
        </View>
        {hasAccess && <CourseProgressBar percent={progressPct} />}
      </View>
      {isTile && <View className="absolute inset-x-2.5 top-2.5">{badges}</View>}
    </Card>
  );
}
