import { Keyboard } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftNotice } from '@/components/forms/DraftNotice';
import { SubmitBar } from '@/components/forms/SubmitBar';
import { useEditorForm } from '@/components/forms/use-editor-form';
import { FormScrollView } from '@/components/layout/FormScrollView';
import { useToast } from '@/hooks/use-toast';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { getCourseDraftId } from '../draft-ids';
import type { SectionProps } from '../editor-sections';
import { updateCourse } from '../queries/courses.mutations';
import { formatCourseValues, parseCourseValues } from './course-values';
import { CourseActions } from './CourseActions';
import { CourseFormFields } from './CourseFormFields';
import { CoverField } from './CoverField';

export function DetailsSection({ content, header }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const enqueueMutation = useEnqueueMutation();
  const showToast = useToast();
  const { course } = content;
  const { form, restoredDraft, submission } = useEditorForm({
    draftId: getCourseDraftId(course.id),
    savedValues: formatCourseValues(course),
    parseValues: parseCourseValues,
    enqueueEdit: (edit, { title }) =>
      enqueueMutation(updateCourse, { courseId: course.id, title, ...edit }),
    onSaved() {
      Keyboard.dismiss();
      showToast({ message: t('staff.form.saved') });
    },
  });

  return (
    <>
      <FormScrollView>
        {header}
        <CoverField course={course} />
        <DraftNotice draft={restoredDraft} />
        <CourseFormFields form={form} content={content} />
        <CourseActions content={content} />
      </FormScrollView>
      <SubmitBar label={t('staff.form.saveChanges')} submission={submission} />
    </>
  );
}
