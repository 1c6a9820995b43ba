import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftNotice } from '@/components/forms/DraftNotice';
import { getNextFieldProps } from '@/components/forms/next-field-props';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import type { CourseContent, Milestone } from '@/services/generated/api';
import { MILESTONE_LIMITS } from '@server/features/milestones/milestones.rules';
import { DeleteButton } from '../components/DeleteButton';
import { FormScreen } from '../components/FormScreen';
import { TitleField } from '../components/TitleField';
import { deleteMilestone } from '../queries/milestones.mutations';
import { CompletionField } from './CompletionField';
import { DueWeekField } from './DueWeekField';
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
  const { form, restoredDraft, submission } = useMilestoneForm(course, milestone);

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
                expectedValues: { title: milestone.title, dueWeek: milestone.dueWeek },
              })
            }
          />
        )
      }
    >
      <DraftNotice draft={restoredDraft} />
      <TitleField
        control={form.control}
        limits={MILESTONE_LIMITS.title}
        placeholder={t('staff.milestone.titlePlaceholder')}
        autoFocus={!milestone}
        {...getNextFieldProps(form, 'dueWeek')}
      />
      <DueWeekField form={form} course={course} />
      <CompletionField control={form.control} modules={modules} />
    </FormScreen>
  );
}
