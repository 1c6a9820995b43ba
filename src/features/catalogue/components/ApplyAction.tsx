import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApplicationNotice } from '@/components/ApplicationNotice';
import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/use-is-online';
import { usePreference } from '@/hooks/use-preference';
import { createFailureLogger } from '@/lib/logger';
import { useApplication } from '@/queries/enrollments/applications';
import { useSession } from '@/session/session-context';
import { intendedCoursePreference } from '@/stores/intended-course';
import { StatusRow, type StatusRowProps } from './StatusRow';

export function ApplyAction({ course, enrollmentStatus }: StatusRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account } = useSession();
  const isOnline = useIsOnline();
  const application = useApplication(course);
  const [, saveIntendedCourse] = usePreference(intendedCoursePreference);

  function openRegistration(): void {
    saveIntendedCourse(course.id).catch(createFailureLogger('save the intended course'));
    navigation.navigate('Register', { courseId: course.id });
  }

  return (
    <>
      <ApplicationNotice course={course} application={application} />
      <StatusRow course={course} enrollmentStatus={enrollmentStatus}>
        <Button
          label={t(enrollmentStatus ? 'catalogue.detail.applyAgain' : 'catalogue.detail.apply')}
          isLoading={application.isPending}
          isDisabled={!isOnline}
          onPress={account ? application.run : openRegistration}
        />
      </StatusRow>
    </>
  );
}
