import Award from 'lucide-react-native/icons/award';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CourseDownloadBar } from '@/components/downloads/CourseDownloadBar';
import { TutorSummary } from '@/components/TutorSummary';
import { Notice } from '@/components/ui/Notice';
import type { ContentProps } from '../content-selectors';

export function CourseSummary({ content }: ContentProps): ReactElement {
  const { t } = useTranslation();
  const { enrollment } = content;
  return (
    <>
      <TutorSummary tutors={content.tutors} />
      {!enrollment && <Notice tone="neutral" icon={Eye} message={t('learning.staffPreview')} />}
      {enrollment?.status === 'completed' && (
        <Notice tone="primary" icon={Award} message={t('learning.courseCompleted')} />
      )}
      <CourseDownloadBar content={content} />
    </>
  );
}
