import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/forms/FormTextField';
import { getNextFieldProps } from '@/components/forms/next-field-props';
import { Notice } from '@/components/ui/Notice';
import { formatDateAs } from '@/lib/dates';
import { deleteMilestone } from '@/queries/milestones.mutations';
import { useEnqueueMutation } from '@/queries/use-mutation-queue';
import type { CourseContent, Milestone } from '@/services/generated/api';
import { calculateDueDate, MILESTONE_LIMITS } from '@server/features/milestones/milestones.rules';
import { parseInteger, validateInteger } from '@server/http/validation.rules';
import { DeleteButton } from '../components/DeleteButton';
import { DraftNotice } from '../components/DraftNotice';
import { FormScreen } from '../components/FormScreen';
import { createIntegerRules, createLineRules } from '../field-rules';
import { CompletionField } from './CompletionField';
import { useMilestoneForm } from './use-milestone-form';

export function MilestoneForm({
  content: { course, modules },
  milestone,
}: {
  content: CourseContent;
  milestone?: Milestone;
}): ReactElement {
  const { t } = useTranslation();
  const enqueueMutation = useEnqueueMutation();
  const { form, savedValues, submission } = useMilestoneForm(course, milestone);
  const dueWeek = useWatch({ control: form.control, name: 'dueWeek' });
  const weekLimits = { ...MILESTONE_LIMITS.dueWeek, max: course.durationWeeks };
  const dueDate = validateInteger(dueWeek, weekLimits)
    ? null
    : calculateDueDate(course.intakeDate, parseInteger(dueWeek));

  return (
    <FormScreen
      title={t(milestone ? 'staff.milestone.edit' : 'staff.milestone.newTitle')}
      subtitle={course.title}
      submitLabel={t('common.save')}
      submission={submission}
      actions={
        milestone && (
          <DeleteButton
            label={t('staff.milestone.delete')}
            recordTitle={milestone.title}
            description={t('staff.milestone.deleteDescription', { count: course.seatsTaken })}
            onDelete={() =>
              enqueueMutation(deleteMilestone, {
                id: milestone.id,
                courseId: course.id,
                title: milestone.title,
              })
            }
          />
        )
      }
    >
      <DraftNotice form={form} savedValues={savedValues} />
      <FormTextField
        control={form.control}
        name="title"
        rules={createLineRules(MILESTONE_LIMITS.title)}
        label={t('staff.form.title')}
        placeholder={t('staff.milestone.titlePlaceholder')}
        autoFocus={!milestone}
        {...getNextFieldProps(form, 'dueWeek')}
      />
      <FormTextField
        control={form.control}
        name="dueWeek"
        rules={createIntegerRules(weekLimits)}
        label={t('staff.milestone.dueWeek')}
        placeholder={t('staff.milestone.weekRange', { max: weekLimits.max })}
        inputMode="numeric"
        enterKeyHint="done"
      />
      {dueDate && (
        <Notice
          tone="primary"
          icon={CalendarCheck}
          message={t('learning.milestone.due', { date: formatDateAs(dueDate, 'EEEE d MMMM yyyy') })}
        />
      )}
      <CompletionField control={form.control} modules={modules} />
    </FormScreen>
  );
}
