import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { IconButton } from '@/components/ui/IconButton';
import { useToday } from '@/hooks/use-today';
import { joinDetails } from '@/lib/join-details';
import { useSyncStatus } from '@/queries/core/use-mutation-queue';
import type { Course } from '@/services/generated/api';
import { calculateCourseWeek } from '@server/features/courses/courses.rules';

interface EditorHeaderProps {
  course: Course;
  /** Whether a form of the course has unsaved changes. */
  hasDraft: boolean;
  /** Replaces the "View as student" button. */
  action?: ReactNode;
}

export function EditorHeader({ course, hasDraft, action }: EditorHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const syncStatus = useSyncStatus(course.id);
  const saveStatus = hasDraft && syncStatus === 'synced' ? 'unsaved' : syncStatus;
  const { id: courseId, published, durationWeeks } = course;
  const week = calculateCourseWeek(course.intakeDate, useToday());
  const isRunning = week >= 1 && week <= durationWeeks;

  return (
    <ScreenHeader
      title={course.title}
      subtitle={joinDetails([
        t(published ? 'staff.published' : 'staff.draft'),
        published && saveStatus === 'synced'
          ? isRunning && t('staff.editor.currentWeek', { week, durationWeeks })
          : t(`staff.editor.syncStatus.${saveStatus}`),
      ])}
      actions={
        action ?? (
          <IconButton
            icon={Eye}
            label={t('staff.editor.viewAsStudent')}
            onPress={() => navigation.navigate('CourseOutline', { courseId })}
          />
        )
      }
    />
  );
}
