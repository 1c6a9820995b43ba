import { uniqBy } from 'es-toolkit/array/uniqBy';
import type { ReactElement, ReactNode } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createFieldRules } from '@/components/forms/field-errors';
import { FormTextField } from '@/components/forms/FormTextField';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
import type { Grade } from '@/services/generated/api';
import { foldLabel } from '@server/features/grades/assessments.rules';
import { GRADE_LIMITS } from '@server/features/grades/grades.rules';
import { validateLine, validateText } from '@server/http/validation.rules';
import { GradePicker } from './GradePicker';

export interface GradeValues {
  label: string;
  grade: Grade | null;
  remarks: string;
}

interface GradeFieldsProps {
  form: UseFormReturn<GradeValues>;
  suggestedLabels: string[];
  /** Shown between the label and the grade. */
  children?: ReactNode;
}

export function GradeFields({
  form: { control, setValue },
  suggestedLabels,
  children,
}: GradeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const currentLabel = useWatch({ control, name: 'label' });
  const labels = uniqBy(suggestedLabels, foldLabel);
  const grade = useController({
    control,
    name: 'grade',
    rules: { required: t('roster.grades.gradeRequired') },
  });

  return (
    <>
      <FormTextField
        control={control}
        name="label"
        rules={createFieldRules((label: string) => validateLine(label, GRADE_LIMITS.label), {
          required: t('roster.grades.labelRequired'),
          too_big: t('roster.grades.tooLong', GRADE_LIMITS.label),
        })}
        label={t('roster.grades.label')}
        placeholder={t('roster.grades.labelPlaceholder')}
        enterKeyHint="done"
      />
      {labels.length > 0 && (
        <ChipGroup
          label={t('roster.grades.suggestedLabels')}
          options={labels.map((label) => ({ value: label, label }))}
          value={labels.find((label) => foldLabel(label) === foldLabel(currentLabel)) ?? null}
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
        rules={createFieldRules((remarks: string) => validateText(remarks, GRADE_LIMITS.remarks), {
          too_big: t('roster.grades.tooLong', GRADE_LIMITS.remarks),
        })}
        label={t('roster.grades.remarks')}
        multiline
        className="min-h-20"
      />
    </>
  );
}
