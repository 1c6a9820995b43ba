import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useCourseContent } from '@/queries/courses/course-content';
import type { InvitationBatch } from '@/services/generated/api';
import { BatchResult } from './BatchResult';
import { RecipientListForm } from './RecipientListForm';

export function InviteStudentsScreen({
  route,
}: StaticScreenProps<{ courseId: string }>): ReactElement {
  const { courseId } = route.params;
  const { t } = useTranslation();
  const course = useCourseContent(courseId).data?.course;
  const [batch, setBatch] = useState<InvitationBatch>();

  return (
    <Screen>
      <ScreenHeader title={t('people.classList.title')} subtitle={course?.title} />
      {batch ? (
        <BatchResult batch={batch} />
      ) : (
        <RecipientListForm courseId={courseId} seatsLeft={course?.seatsLeft} onSent={setBatch} />
      )}
    </Screen>
  );
}
