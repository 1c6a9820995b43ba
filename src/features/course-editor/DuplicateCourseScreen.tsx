import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateField } from '@/components/date-picker/FormDateField';
import { DraftNotice } from '@/components/forms/DraftNotice';
import { useEditorForm } from '@/components/forms/use-editor-form';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { useCourseContent } from '@/queries/courses/course-content';
import type { CourseContent } from '@/services/generated/api';
import { COURSE_LIMITS } from '@server/features/courses/courses.rules';
import { normalizeLine } from '@server/http/validation.rules';
import { EditorFallback } from './components/EditorFallback';
import { FormScreen } from './components/FormScreen';
import { TitleField } from './components/TitleField';
import { CopySummary } from './courses/CopySummary';
import { CopiedMilestones } from './milestones/CopiedMilestones';
import { duplicateCourse } from './queries/courses.mutations';

function DuplicateForm({ content }: { content: CourseContent }): ReactElement {
  const { course: source, milestones } = content;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const enqueueMutation = useEnqueueMutation();
  const [id] = useState(randomUUID);
  const { form, restoredDraft, submission } = useEditorForm({
    draftId: `course/${source.id}/copy`,
    savedValues: { title: source.title, intakeDate: '' },
    parseValues: (values) => ({ ...values, title: normalizeLine(values.title) }),
    enqueueEdit: (_edit, fields) =>
      enqueueMutation(duplicateCourse, { source, fields: { ...fields, id } }),
    onSaved: () => navigation.dispatch(StackActions.popTo('CourseEditor', { courseId: id })),
  });
  const intakeDate = useWatch({ control: form.control, name: 'intakeDate' });

  return (
    <FormScreen
      title={t('staff.duplicate.title')}
      subtitle={source.title}
      submitLabel={t('staff.duplicate.title')}
      submission={submission}
    >
      <CopySummary content={content} />
      <DraftNotice draft={restoredDraft} />
      <TitleField control={form.control} limits={COURSE_LIMITS.title} autoCapitalize="words" />
      <FormDateField
        control={form.control}
        name="intakeDate"
        rules={{ required: t('staff.course.intakeDateRequired') }}
        label={t('staff.course.intakeDate')}
        hint={t('staff.course.intakeDateHint')}
      />
      <CopiedMilestones milestones={milestones} intakeDate={intakeDate} />
    </FormScreen>
  );
}

export function DuplicateCourseScreen({
  route,
}: StaticScreenProps<{ courseId: string }>): ReactElement {
  const query = useCourseContent(route.params.courseId);
  return query.data ? <DuplicateForm content={query.data} /> : <EditorFallback query={query} />;
}
