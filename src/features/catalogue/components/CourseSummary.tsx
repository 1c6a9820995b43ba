import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getSeatsColor } from '@/components/seats-color';
import { DisciplineBadge } from '@/components/DisciplineBadge';
import { Badge } from '@/components/ui/Badge';
import { Skeleton, SkeletonRows } from '@/components/ui/Skeleton';
import { StatTiles } from '@/components/ui/StatTiles';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/lib/dates';
import { isLongTitle } from '@/components/layout/is-long-title';
import type { Course } from '@/services/generated/api';

export function CourseHeading({ course }: { course: Course }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-1.5">
        <DisciplineBadge discipline={course.discipline} />
        <Badge label={t(`common.level.${course.level}`)} />
      </View>
      <Text role="heading" variant={isLongTitle(course.title) ? 'heading' : 'title'}>
        {course.title}
      </Text>
    </View>
  );
}

export function CourseSummary({ course }: { course: Course }): ReactElement {
  const { t } = useTranslation();
  const { seatsLeft, seatLimit } = course;
  const stats = [
    { label: t('catalogue.detail.intake'), value: formatDate(course.intakeDate) },
    {
      label: t('catalogue.detail.duration'),
      value: t('catalogue.weeks', { count: course.durationWeeks }),
    },
    {
      label: t('catalogue.detail.seatsLeft'),
      value: t('catalogue.detail.seatsOfLimit', { seatsLeft, seatLimit }),
      color: getSeatsColor(seatsLeft),
    },
  ];

  return (
    <>
      {course.description ? (
        <Text className="-mt-2" color="muted-foreground">
          {course.description}
        </Text>
      ) : null}
      <StatTiles stats={stats} />
    </>
  );
}

export function CourseSummarySkeleton(): ReactElement {
  return (
    <>
      <Skeleton className="h-6 w-2/5" />
      <Skeleton className="h-8 w-4/5" />
      <Skeleton className="h-16 rounded-input" />
      <SkeletonRows rowCount={3} />
    </>
  );
}
