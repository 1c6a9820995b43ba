import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createFieldRules } from '@/components/forms/field-errors';
import { FormSegmentedField } from '@/components/forms/FormSegmentedField';
import { LimitedTextField } from '@/components/forms/LimitedTextField';
import { getNextFieldProps } from '@/components/forms/next-field-props';
import type { Project } from '@/services/generated/api';
import { DISCIPLINES } from '@server/features/courses/courses.rules';
import { PROJECT_LIMITS } from '@server/features/projects/projects.rules';
import { validateLine } from '@server/http/validation.rules';
import { CourseField } from './CourseField';

export interface ProjectValues extends Pick<Project, 'title' | 'discipline' | 'courseId'> {
  description: string;
}

interface ProjectFieldsProps {
  form: UseFormReturn<ProjectValues>;
  isTitleFocused?: boolean;
}

export function ProjectFields({ form, isTitleFocused }: ProjectFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field: courseField } = useController({ control: form.control, name: 'courseId' });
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
      <CourseField courseId={courseField.value} onChange={courseField.onChange} />
    </>
  );
}
