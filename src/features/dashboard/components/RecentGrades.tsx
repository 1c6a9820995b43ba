import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GradeRow } from '@/components/grades/GradeRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useUnreadSubjectIds } from '@/queries/notifications/notifications';
import type { Dashboard } from '@/services/generated/api';
import { findEnrollment } from '../dashboard-selectors';

const RECENT_GRADE_COUNT = 3;

export function RecentGrades({ dashboard }: { dashboard: Dashboard }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadIds = useUnreadSubjectIds();
  const { grades } = dashboard;
  if (grades.length === 0) return null;

  // A corrected grade keeps its date, so the unread ones are not always the newest.
  const records = [...new Set([...grades.filter(({ id }) => unreadIds.has(id)), ...grades])];
  return (
    <>
      <SectionHeader
        title={t('dashboard.grades')}
        action={{
          label: t('common.seeAll'),
          accessibilityLabel: t('dashboard.seeAllGrades'),
          onPress: () => navigation.navigate('Grades'),
        }}
      />
      <ListGroup>
        {records.slice(0, RECENT_GRADE_COUNT).map((record) => (
          <GradeRow
            key={record.id}
            record={record}
            courseTitle={findEnrollment(dashboard, record.courseId)?.course.title}
            isNew={unreadIds.has(record.id)}
            onPress={() => navigation.navigate('Grades', { firstCourseId: record.courseId })}
          />
        ))}
      </ListGroup>
    </>
  );
}
