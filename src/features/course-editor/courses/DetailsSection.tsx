import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitBar } from '@/components/forms/SubmitBar';
import { useEditorForm } from '@/components/forms/use-editor-form';
import { FormScrollView } from '@/components/layout/FormScrollView';
import { useToast } from '@/hooks/use-toast';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { DraftNotice } from '../components/DraftNotice';
import { getCourseDraftId } from '../draft-ids';
import type { SectionProps } from '../editor-sections';
import { pickChangedFields } from '../pick-changed-fields';
import { updateCourse } from '../queries/courses.mutations';
import { formatCourseValues, parseCourseValues } from './course-values';
import { CourseActions } from './CourseActions';
import { CourseFormFields } from './CourseFormFields';
import { CoverField } from './CoverField';

function DetailsForm({
  content,
  header,
  onSaved,
}: SectionProps & { onSaved(): void }): ReactElement {
  const { t } = useTranslation();
  const enqueueMutation = useEnqueueMutation();
  const { course } = content;
  const { form, savedValues, submission } = useEditorForm({
    draftId: getCourseDraftId(course.id),
    savedValues: formatCourseValues(course),
    enqueueEdit(values, changedValues) {
      const fields = parseCourseValues(values);
      const changes = pickChangedFields(fields, changedValues);
      return enqueueMutation(updateCourse, {
        courseId: course.id,
        title: fields.title,
        changes,
        expectedValues: course,
      });
    },
    onSaved,
  });

  return (
    <>
      <FormScrollView>
        {header}
        <CoverField course={course} />
        <DraftNotice form={form} savedValues={savedValues} />
        <CourseFormFields form={form} content={content} />
        <CourseActions content={content} />
      </FormScrollView>
      <SubmitBar label={t('staff.form.saveChanges')} submission={submission} />
    </>
  );
}

export function DetailsSection(props: SectionProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const [saveCount, setSaveCount] = useState(0);

  function confirmSave(): void {
    setSaveCount((count) => count + 1);
    showToast({ message: t('staff.form.saved') });
  }

  // A form compares with the values that it mounted with, so a save or a refresh mounts a new one.
  const formKey = JSON.stringify([saveCount, formatCourseValues(props.content.course)]);
  return <DetailsForm key={formKey} {...props} onSaved={confirmSave} />;
}
