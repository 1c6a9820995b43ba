import Award from 'lucide-react-native/icons/award';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CourseDownloadBar } from '@/components/downloads/CourseDownloadBar';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { isLongTitle } from '@/lib/is-long-title';
import { useFontScale } from '@/theme/font-scaling';
import type { ContentProps } from '../content-selectors';
import { CourseProgressRing } from './CourseProgressRing';

/** Fits a long word. Yoga, unlike CSS, would narrow the title until the word breaks. */
const MIN_TITLE_WIDTH = 170;

export function CourseSummary({ content }: ContentProps): ReactElement {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const { course, enrollment } = content;
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-4">
        <Text
          role="heading"
          variant={isLongTitle(course.title) ? 'heading' : 'title'}
          className="max-w-full grow"
          style={{ flexBasis: MIN_TITLE_WIDTH * fontScale }}
        >
          {course.title}
        </Text>
        {enrollment && <CourseProgressRing percent={enrollment.progressPct} size={66} />}
      </View>
      {!enrollment && <Notice tone="neutral" icon={Eye} message={t('learning.staffPreview')} />}
      {enrollment?.status === 'completed' && (
        <Notice tone="primary" icon={Award} message={t('learning.courseCompleted')} />
      )}
      <CourseDownloadBar content={content} />
    </>
  );
}
