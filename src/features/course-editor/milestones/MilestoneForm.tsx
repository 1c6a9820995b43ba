import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import type { CourseContent, Milestone } from '@/services/generated/api';
import { MILESTONE_LIMITS } from '@server/features/milestones/milestones.rules';
import { DeleteButton } from '../components/DeleteButton';
import { TitleField } from '../components/TitleField';
import { MarkdownEditorScreen } from '../lessons/MarkdownEditorScreen';
import { deleteMilestone } from '../queries/milestones.mutations';
import { CompletionField } from './CompletionField';
import { DeadlineFields } from './DeadlineFields';
import { SubmissionSwitch } from './SubmissionSwitch';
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
  const editorForm = useMilestoneForm(course, milestone);
  const { form } = editorForm;

  return (
    <MarkdownEditorScreen
      header={
        <ScreenHeader
          title={t(milestone ? 'staff.milestone.edit' : 'staff.milestone.newTitle')}
          subtitle={course.title}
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
        />
      }
      editorForm={editorForm}
      bodyOptions={{
        label: t('staff.milestone.instructions'),
        placeholder: t('staff.milestone.instructionsPlaceholder'),
        limits: MILESTONE_LIMITS.instructions,
        isOptional: true,
      }}
      images={milestone?.images ?? []}
      pickerTarget={`milestone/${milestone?.id ?? course.id}/image`}
      details={
        <>
          <TitleField
            control={form.control}
            limits={MILESTONE_LIMITS.title}
            placeholder={t('staff.milestone.titlePlaceholder')}
            autoFocus={!milestone}
          />
          <SubmissionSwitch control={form.control} />
          <DeadlineFields form={form} course={course} />
          <CompletionField control={form.control} modules={modules} />
        </>
      }
    />
  );
}
