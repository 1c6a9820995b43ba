import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GradeRow } from '@/components/grades/GradeRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Dashboard } from '@/services/generated/api';
import { hasCourseAccess } from '@server/features/enrollments/enrollments.rules';
import { findEnrollment } from '../dashboard-selectors';

const RECENT_GRADE_COUNT = 3;

export function RecentGrades({ dashboard }: { dashboard: Dashboard }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { grades } = dashboard;
  if (grades.length === 0) return null;

  const toggleAction = {
    label: t(isExpanded ? 'dashboard.showFewer' : 'dashboard.showAll'),
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <>
      <SectionHeader
        title={t('dashboard.grades')}
        action={grades.length > RECENT_GRADE_COUNT ? toggleAction : undefined}
      />
      <ListGroup>
        {(isExpanded ? grades : grades.slice(0, RECENT_GRADE_COUNT)).map((record) => {
          const { id, courseId } = record;
          const enrollment = findEnrollment(dashboard, courseId);
          const openGrades = (): void =>
            navigation.navigate('CourseOutline', { courseId, section: 'grades' });
          return (
            <GradeRow
              key={id}
              record={record}
              courseTitle={enrollment?.course.title}
              onPress={hasCourseAccess(enrollment?.status) ? openGrades : undefined}
            />
          );
        })}
      </ListGroup>
    </>
  );
}
