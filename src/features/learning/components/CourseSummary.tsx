import Award from 'lucide-react-native/icons/award';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CourseDownloadBar } from '@/components/downloads/CourseDownloadBar';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { ContentProps } from '../content-selectors';
import { CourseProgressRing } from './CourseProgressRing';

const LONG_TITLE_LENGTH = 48;

export function CourseSummary({ content }: ContentProps): ReactElement {
  const { t } = useTranslation();
  const { course, enrollment } = content;
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-4">
        <Text
          role="heading"
          variant={course.title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}
          className="max-w-full flex-1"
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
