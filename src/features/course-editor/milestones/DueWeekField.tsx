import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormTextField } from '@/components/forms/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import type { Course } from '@/services/generated/api';
import { MILESTONE_LIMITS } from '@server/features/milestones/milestones.rules';
import { parseInteger } from '@server/http/validation.rules';
import { createIntegerRules } from '../field-rules';
import type { MilestoneValues } from './use-milestone-form';

interface DueWeekFieldProps {
  form: UseFormReturn<MilestoneValues>;
  course: Course;
}

/** A week that is typed or stepped to. The day of the week stays the same. */
export function DueWeekField({ form, course }: DueWeekFieldProps): ReactElement {
  const { t } = useTranslation();
  const { min } = MILESTONE_LIMITS.dueWeek;
  const max = course.durationWeeks;
  const dueWeek = parseInteger(useWatch({ control: form.control, name: 'dueWeek' })) || 0;
  const setDueWeek = (week: number): void =>
    form.setValue('dueWeek', String(Math.min(week, max)), { shouldValidate: true });

  return (
    <FormTextField
      control={form.control}
      name="dueWeek"
      rules={createIntegerRules({ min, max })}
      label={t('staff.milestone.dueWeek')}
      placeholder={t('staff.milestone.weekRange', { max })}
      inputMode="numeric"
      enterKeyHint="done"
      trailing={
        <View className="flex-row">
          <IconButton
            variant="plain"
            icon={Minus}
            label={t('staff.milestone.previousWeek')}
            isDisabled={dueWeek <= min}
            onPress={() => setDueWeek(dueWeek - 1)}
          />
          <IconButton
            variant="plain"
            icon={Plus}
            label={t('staff.milestone.nextWeek')}
            isDisabled={dueWeek >= max}
            onPress={() => setDueWeek(dueWeek + 1)}
          />
        </View>
      }
    />
  );
}
