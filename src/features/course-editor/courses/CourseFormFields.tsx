import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormDateField } from '@/components/date-picker/FormDateField';
import { FormSegmentedField } from '@/components/forms/FormSegmentedField';
import { FormTextField } from '@/components/forms/FormTextField';
import { getNextFieldProps } from '@/components/forms/next-field-props';
import type { CourseContent } from '@/services/generated/api';
import { COURSE_LIMITS, DISCIPLINES, LEVELS } from '@server/features/courses/courses.rules';
import { parseInteger } from '@server/http/validation.rules';
import { TitleField } from '../components/TitleField';
import { createIntegerRules, createTextRules } from '../field-rules';
import type { CourseValues } from './course-values';

interface CourseFormFieldsProps {
  form: UseFormReturn<CourseValues>;
  /** The saved course, whose students and milestones limit its seats and weeks. */
  content?: CourseContent;
}

export function CourseFormFields({ form, content }: CourseFormFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const seatsTaken = content?.course.seatsTaken ?? 0;
  const lastMilestone = content?.milestones.at(-1);

  function validateDuration(value: string): string | undefined {
    const message = createIntegerRules(COURSE_LIMITS.durationWeeks).validate(value);
    if (message || !lastMilestone || parseInteger(value) >= lastMilestone.dueWeek) return message;
    return t('staff.course.lastMilestone', {
      title: lastMilestone.title,
      dueWeek: lastMilestone.dueWeek,
    });
  }

  function validateSeatLimit(value: string): string | undefined {
    const message = createIntegerRules(COURSE_LIMITS.seatLimit).validate(value);
    if (message || parseInteger(value) >= seatsTaken) return message;
    return t('staff.course.seatsTaken', { count: seatsTaken });
  }

  return (
    <>
      <TitleField
        control={control}
        limits={COURSE_LIMITS.title}
        placeholder={t('staff.course.titlePlaceholder')}
        autoCapitalize="words"
        {...getNextFieldProps(form, 'seatLimit')}
      />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <FormTextField
            control={control}
            name="seatLimit"
            rules={{ validate: validateSeatLimit }}
            label={t('staff.course.seatLimit')}
            inputMode="numeric"
            {...getNextFieldProps(form, 'durationWeeks')}
          />
        </View>
        <View className="flex-1">
          <FormTextField
            control={control}
            name="durationWeeks"
            rules={{ validate: validateDuration }}
            label={t('staff.course.durationWeeks')}
            inputMode="numeric"
            enterKeyHint="done"
          />
        </View>
      </View>
      <FormDateField
        control={control}
        name="intakeDate"
        rules={{ required: t('staff.course.intakeDateRequired') }}
        label={t('staff.course.intakeDate')}
        hint={lastMilestone && t('staff.course.intakeDateHint')}
      />
      <FormSegmentedField
        control={control}
        name="discipline"
        label={t('staff.course.discipline')}
        options={DISCIPLINES.map((value) => ({ value, label: t(`common.discipline.${value}`) }))}
      />
      <FormSegmentedField
        control={control}
        name="level"
        label={t('staff.course.level')}
        options={LEVELS.map((value) => ({ value, label: t(`common.level.${value}`) }))}
      />
      <FormTextField
        control={control}
        name="description"
        rules={createTextRules(COURSE_LIMITS.description)}
        label={t('staff.course.description')}
        placeholder={t('staff.course.descriptionPlaceholder')}
        multiline
      />
    </>
  );
}
