import { useNavigation } from '@react-navigation/native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CourseCover } from '@/components/CourseCover';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { formatBytes } from '@/lib/format-bytes';
import { joinDetails } from '@/lib/join-details';
import { useDownloadedBytes } from '@/queries/downloads';
import { useCourseDownloads } from '../hooks/use-course-downloads';

export function DownloadedCourseRow({ courseId }: { courseId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { content, target, savedDownloads, courseFileCount } = useCourseDownloads(courseId);
  const usedBytes = useDownloadedBytes((download) => download.courseId === courseId);

  function formatFileCount(): string {
    const savedCount = savedDownloads.length;
    if (!content) return t('downloads.fileCount', { count: savedCount });
    if (savedCount >= courseFileCount) return t('downloads.wholeCourse');
    return t('downloads.partialFileCount', { savedCount, count: courseFileCount });
  }

  return (
    <ListRow
      title={target.title}
      subtitle={joinDetails([formatFileCount(), formatBytes(usedBytes)])}
      leading={
        content ? (
          <CourseCover course={content.course} className="h-12 w-12 rounded-tile" />
        ) : (
          <IconTile icon={GraduationCap} />
        )
      }
      hasChevron
      onPress={() => navigation.navigate('CourseDownloads', { courseId })}
    />
  );
}
