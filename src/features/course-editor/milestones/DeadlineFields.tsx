import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/date-picker/DateField';
import { FormTextField } from '@/components/forms/FormTextField';
import { getPhoneTimeZone } from '@/lib/time-zone';
import type { Course } from '@/services/generated/api';
import { calculateDueDate } from '@server/features/milestones/milestones.rules';
import { DEFAULT_DUE_TIME } from '@server/features/submissions/submissions.rules';
import { isBlank, parseInteger } from '@server/http/validation.rules';
import { parseDueTime } from './due-time';
import { DueWeekField } from './DueWeekField';
import type { MilestoneValues } from './use-milestone-form';

interface DeadlineFieldsProps {
  form: UseFormReturn<MilestoneValues>;
  course: Course;
}

/** "America/New_York" becomes "New York". */
function formatTimeZone(timeZone: string): string {
  return timeZone.replace(/.*\//, '').replaceAll('_', ' ');
}

/** The date is stored as `dueWeek` and `dueDay`, so that it moves with the course's intake. */
export function DeadlineFields({ form, course }: DeadlineFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { intakeDate, durationWeeks, timeZone } = course;
  const [weekText, dueDay, timeText] = useWatch({
    control: form.control,
    name: ['dueWeek', 'dueDay', 'dueTime'],
  });
  const dueWeek = parseInteger(weekText);
  const isWeekValid = dueWeek >= 1 && dueWeek <= durationWeeks;

  function setDueDate(date: string): void {
    const dayIndex = differenceInCalendarDays(parseISO(date), parseISO(intakeDate));
    form.setValue('dueWeek', String(Math.floor(dayIndex / 7) + 1), { shouldValidate: true });
    form.setValue('dueDay', (dayIndex % 7) + 1);
  }

  return (
    <>
      <DateField
        label={t('staff.milestone.dueDate')}
        value={isWeekValid ? calculateDueDate(intakeDate, dueWeek, dueDay) : ''}
        range={{ min: intakeDate, max: calculateDueDate(intakeDate, durationWeeks) }}
        onChange={setDueDate}
      />
      <DueWeekField form={form} course={course} />
      <FormTextField
        control={form.control}
        name="dueTime"
        rules={{
          validate: (text) =>
            isBlank(text) || parseDueTime(text) !== null || t('staff.milestone.invalidTime'),
        }}
        label={t('staff.milestone.dueTime')}
        placeholder={t('staff.milestone.dueTimePlaceholder')}
        hint={t('staff.milestone.dueTimeHint', {
          time: parseDueTime(timeText) ?? DEFAULT_DUE_TIME,
          timeZone: formatTimeZone(timeZone ?? getPhoneTimeZone()),
        })}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </>
  );
}
