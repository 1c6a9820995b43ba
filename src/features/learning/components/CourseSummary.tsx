import Award from 'lucide-react-native/icons/award';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CourseProgressBar } from '@/components/CourseProgressBar';
import { CourseDownloadBar } from '@/components/downloads/CourseDownloadBar';
import { isLongTitle } from '@/components/layout/is-long-title';
import { TutorSummary } from '@/components/TutorSummary';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useFontScale } from '@/theme/font-scaling';
import type { ContentProps } from '../content-selectors';
import { CourseProgressRing } from './CourseProgressRing';

/** Larger text leaves a long word no space beside the ring, so a bar replaces it. */
const MAX_RING_FONT_SCALE = 1.15;

export function CourseSummary({ content, week }: ContentProps & { week?: string }): ReactElement {
  const { t } = useTranslation();
  const hasRing = useFontScale() <= MAX_RING_FONT_SCALE;
  const { course, enrollment } = content;
  return (
    <>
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
      <TutorSummary tutors={content.tutors} />
      {!enrollment && <Notice tone="neutral" icon={Eye} message={t('learning.staffPreview')} />}
      {enrollment?.status === 'completed' && (
        <Notice tone="primary" icon={Award} message={t('learning.courseCompleted')} />
      )}
      <CourseDownloadBar content={content} />
    </>
  );
}
