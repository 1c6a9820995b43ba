import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '@/components/layout/BottomBar';
import { Button } from '@/components/ui/Button';
import type { Course, DashboardEnrollment } from '@/services/generated/api';
import { ApplyAction } from './ApplyAction';
import { StatusRow } from './StatusRow';
import { WithdrawButton } from './WithdrawButton';

interface EnrollmentBarProps {
  course: Course;
  enrollment: DashboardEnrollment | undefined;
  hasAccess: boolean;
}

function EnrollmentAction({ course, enrollment, hasAccess }: EnrollmentBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (hasAccess) {
    return (
      <StatusRow course={course} enrollmentStatus={enrollment?.status}>
        <Button
          label={t('catalogue.detail.openCourse')}
          onPress={() =>
            navigation.navigate('CourseOutline', { courseId: course.id }, { pop: true })
          }
        />
      </StatusRow>
    );
  }
  if (enrollment?.status === 'applied') {
    return (
      <StatusRow course={course} enrollmentStatus="applied">
        <WithdrawButton enrollment={enrollment} label={t('catalogue.withdrawal.label')} />
      </StatusRow>
    );
  }
  return <ApplyAction course={course} enrollmentStatus={enrollment?.status} />;
}

export function EnrollmentBar(props: EnrollmentBarProps): ReactElement {
  return (
    <BottomBar>
      <EnrollmentAction {...props} />
    </BottomBar>
  );
}
