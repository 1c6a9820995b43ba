import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormTextField } from '@/components/forms/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { formatDateAs } from '@/lib/dates';
import type { Course } from '@/services/generated/api';
import { calculateDueDate, MILESTONE_LIMITS } from '@server/features/milestones/milestones.rules';
import { parseInteger } from '@server/http/validation.rules';
import { createIntegerRules } from '../field-rules';
import type { MilestoneValues } from './use-milestone-form';

interface DueWeekFieldProps {
  form: UseFormReturn<MilestoneValues>;
  course: Course;
}

/** A week that is typed or stepped to, with the date that it works out to. */
export function DueWeekField({ form, course }: DueWeekFieldProps): ReactElement {
  const { t } = useTranslation();
  const { min } = MILESTONE_LIMITS.dueWeek;
  const max = course.durationWeeks;
  const dueWeek = parseInteger(useWatch({ control: form.control, name: 'dueWeek' })) || 0;
  const dueDate = dueWeek >= min && dueWeek <= max && calculateDueDate(course.intakeDate, dueWeek);
  const setDueWeek = (week: number): void =>
    form.setValue('dueWeek', String(Math.min(week, max)), { shouldValidate: true });

  return (
    <View className="gap-2">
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
      {dueDate && (
        <Notice
          tone="primary"
          icon={CalendarCheck}
          message={t('learning.milestone.due', { date: formatDateAs(dueDate, 'EEEE d MMMM yyyy') })}
        />
      )}
    </View>
  );
}
