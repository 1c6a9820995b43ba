import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CourseProgressBar } from '@/components/CourseProgressBar';
import { isLongTitle } from '@/components/layout/is-long-title';
import { Text } from '@/components/ui/Text';
import { useFontScale } from '@/theme/font-scaling';
import type { ContentProps } from '../content-selectors';
import { CourseProgressRing } from './CourseProgressRing';

/** Larger text leaves a long word no space beside the ring, so a bar replaces it. */
const MAX_RING_FONT_SCALE = 1.15;

export function CourseHeading({ content, week }: ContentProps & { week?: string }): ReactElement {
  const hasRing = useFontScale() <= MAX_RING_FONT_SCALE;
  const { course, enrollment } = content;
  return (
    <View className={hasRing ? 'flex-row items-center gap-4' : 'gap-2'}>
      <View className="shrink grow gap-0.5">
        {week ? (
          <Text variant="overline" color="primary">
            {week}
          </Text>
        ) : null}
        <Text role="heading" variant={isLongTitle(course.title) ? 'heading' : 'title'}>
          {course.title}
        </Text>
      </View>
      {enrollment && hasRing && <CourseProgressRing percent={enrollment.progressPct} size={66} />}
      {enrollment && !hasRing && <CourseProgressBar percent={enrollment.progressPct} />}
    </View>
  );
}
