import type { ReactElement, ReactNode } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createFieldRules } from '@/components/forms/field-errors';
import { FormTextField } from '@/components/forms/FormTextField';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
import type { Grade } from '@/services/generated/api';
import { GRADE_LIMITS } from '@server/features/grades/grades.rules';
import { normalizeLine, validateText, type Limits } from '@server/http/validation.rules';
import { GradePicker } from './GradePicker';

export interface GradeValues {
  label: string;
  grade: Grade | null;
  remarks: string;
}

interface GradeFieldsProps {
  form: UseFormReturn<GradeValues>;
  earlierLabels?: string[];
  /** Shown between the label and the grade. */
  children?: ReactNode;
}

export function GradeFields({
  form: { control, setValue },
  earlierLabels = [],
  children,
}: GradeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const currentLabel = useWatch({ control, name: 'label' });
  const grade = useController({
    control,
    name: 'grade',
    rules: { required: t('roster.grades.gradeRequired') },
  });
  const createTextRules = (limits: Limits): ReturnType<typeof createFieldRules<string>> =>
    createFieldRules((text: string) => validateText(text, limits), {
      required: t('roster.grades.labelRequired'),
      too_big: t('roster.grades.tooLong', { max: limits.max }),
    });

  return (
    <>
      <FormTextField
        control={control}
        name="label"
        rules={createTextRules(GRADE_LIMITS.label)}
        label={t('roster.grades.label')}
        placeholder={t('roster.grades.labelPlaceholder')}
        enterKeyHint="done"
      />
      {earlierLabels.length > 0 && (
        <ChipGroup
          label={t('roster.grades.earlierLabels')}
          options={earlierLabels.map((label) => ({ value: label, label }))}
          value={normalizeLine(currentLabel)}
          onChange={(label) => setValue('label', label, { shouldValidate: true })}
        />
      )}
      {children}
      <Field label={t('roster.grades.grade')} error={grade.fieldState.error?.message}>
        <GradePicker
          label={t('roster.grades.grade')}
          value={grade.field.value}
          onChange={grade.field.onChange}
        />
      </Field>
      <FormTextField
        control={control}
        name="remarks"
        rules={createTextRules(GRADE_LIMITS.remarks)}
        label={t('roster.grades.remarks')}
        multiline
        className="min-h-20"
      />
    </>
  );
}
