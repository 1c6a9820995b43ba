import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditorForm } from '@/components/forms/use-editor-form';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { DraftNotice } from './components/DraftNotice';
import { FormScreen } from './components/FormScreen';
import { parseCourseValues, type CourseValues } from './courses/course-values';
import { CourseFormFields } from './courses/CourseFormFields';
import { createCourse } from './queries/courses.mutations';

const DEFAULT_VALUES: CourseValues = {
  title: '',
  discipline: 'fashion',
  level: 'foundation',
  description: '',
  intakeDate: '',
  durationWeeks: '12',
  seatLimit: '20',
};

export function NewCourseScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const enqueueMutation = useEnqueueMutation();
  const [id] = useState(randomUUID);
  const { form, submission } = useEditorForm({
    draftId: 'course/new',
    savedValues: DEFAULT_VALUES,
    enqueueEdit: (values) => enqueueMutation(createCourse, { id, ...parseCourseValues(values) }),
    onSaved: () => navigation.dispatch(StackActions.replace('CourseEditor', { courseId: id })),
  });

  return (
    <FormScreen
      title={t('staff.console.newCourse')}
      subtitle={t('staff.course.draftNote')}
      submitLabel={t('staff.course.create')}
      submission={submission}
    >
      <DraftNotice form={form} savedValues={DEFAULT_VALUES} />
      <CourseFormFields form={form} />
    </FormScreen>
  );
}
