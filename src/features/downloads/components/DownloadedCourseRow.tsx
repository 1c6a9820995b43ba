import { useNavigation } from '@react-navigation/native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';
import { CourseCover } from '@/components/CourseCover';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useCourseDownloads } from '../hooks/use-course-downloads';

export function DownloadedCourseRow({ courseId }: { courseId: string }): ReactElement {
  const navigation = useNavigation();
  const { content, target, usageText } = useCourseDownloads(courseId);

  return (
    <ListRow
      title={target.title}
      subtitle={usageText}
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
