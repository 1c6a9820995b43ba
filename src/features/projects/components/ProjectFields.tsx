import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createFieldRules } from '@/components/forms/field-errors';
import { FormSegmentedField } from '@/components/forms/FormSegmentedField';
import { LimitedTextField } from '@/components/forms/LimitedTextField';
import { getNextFieldProps } from '@/components/forms/next-field-props';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
import { useDashboard } from '@/queries/dashboard';
import type { Project } from '@/services/generated/api';
import { DISCIPLINES } from '@server/features/courses/courses.rules';
import { hasCourseAccess } from '@server/features/enrollments/enrollments.rules';
import { PROJECT_LIMITS } from '@server/features/projects/projects.rules';
import { validateLine } from '@server/http/validation.rules';

const NO_COURSE = 'none';

export interface ProjectValues extends Pick<Project, 'title' | 'discipline' | 'courseId'> {
  description: string;
}

interface ProjectFieldsProps {
  form: UseFormReturn<ProjectValues>;
  isTitleFocused?: boolean;
}

function CourseField({ form }: ProjectFieldsProps): ReactElement | null {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'courseId' });
  const options = (useDashboard().data?.enrollments ?? [])
    .filter(({ status, courseId }) => hasCourseAccess(status) || courseId === field.value)
    .map(({ course }) => ({ value: course.id, label: course.title }));
  if (options.length === 0) return null;

  return (
    <Field label={t('projects.fields.course')}>
      <ChipGroup
        isWrapping
        label={t('projects.fields.course')}
        options={[{ value: NO_COURSE, label: t('projects.fields.noCourse') }, ...options]}
        value={field.value ?? NO_COURSE}
        onChange={(value) => field.onChange(value === NO_COURSE ? null : value)}
      />
    </Field>
  );
}

export function ProjectFields({ form, isTitleFocused }: ProjectFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <LimitedTextField
        control={form.control}
        name="title"
        rules={createFieldRules((title: string) => validateLine(title, PROJECT_LIMITS.title), {
          required: t('projects.fields.titleRequired'),
          too_big: t('projects.fields.titleTooLong'),
        })}
        label={t('projects.fields.title')}
        placeholder={t('projects.fields.titlePlaceholder')}
        maxLength={PROJECT_LIMITS.title.max}
        autoFocus={isTitleFocused}
        {...getNextFieldProps(form, 'description')}
      />
      <LimitedTextField
        control={form.control}
        name="description"
        label={t('projects.fields.description')}
        placeholder={t('projects.fields.descriptionPlaceholder')}
        maxLength={PROJECT_LIMITS.description.max}
        multiline
      />
      <FormSegmentedField
        control={form.control}
        name="discipline"
        label={t('projects.fields.discipline')}
        options={DISCIPLINES.map((value) => ({ value, label: t(`common.discipline.${value}`) }))}
      />
      <CourseField form={form} />
    </>
  );
}
