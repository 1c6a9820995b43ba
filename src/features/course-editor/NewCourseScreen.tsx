import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftNotice } from '@/components/forms/DraftNotice';
import { useEditorForm } from '@/components/forms/use-editor-form';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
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
  const { form, restoredDraft, submission } = useEditorForm({
    draftId: 'course/new',
    savedValues: DEFAULT_VALUES,
    parseValues: parseCourseValues,
    enqueueEdit: (_edit, fields) => enqueueMutation(createCourse, { id, ...fields }),
    onSaved: () => navigation.dispatch(StackActions.replace('CourseEditor', { courseId: id })),
  });

  return (
    <FormScreen
      title={t('staff.console.newCourse')}
      subtitle={t('staff.course.draftNote')}
      submitLabel={t('staff.course.create')}
      submission={submission}
    >
      <DraftNotice draft={restoredDraft} />
      <CourseFormFields form={form} />
    </FormScreen>
  );
}
