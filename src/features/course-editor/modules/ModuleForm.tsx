import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftNotice } from '@/components/forms/DraftNotice';
import { FormTextField } from '@/components/forms/FormTextField';
import { getNextFieldProps } from '@/components/forms/next-field-props';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import type { ContentModule, Course } from '@/services/generated/api';
import { MODULE_LIMITS } from '@server/features/modules/modules.rules';
import { DeleteButton } from '../components/DeleteButton';
import { FormScreen } from '../components/FormScreen';
import { TitleField } from '../components/TitleField';
import { createTextRules } from '../field-rules';
import { deleteModule } from '../queries/modules.mutations';
import { ProgressImpactNotice } from './ProgressImpactNotice';
import { useModuleForm } from './use-module-form';

export function ModuleForm({
  course,
  module,
}: {
  course: Course;
  module?: ContentModule;
}): ReactElement {
  const { t } = useTranslation();
  const enqueueMutation = useEnqueueMutation();
  const { form, restoredDraft, submission } = useModuleForm(course, module);

  return (
    <FormScreen
      title={t(module ? 'staff.module.edit' : 'staff.module.newTitle')}
      subtitle={course.title}
      submitLabel={t('common.save')}
      submission={submission}
      actions={
        module && (
          <DeleteButton
            label={t('staff.module.delete')}
            recordTitle={module.title}
            description={t('staff.module.deleteDescription', { count: module.materials.length })}
            onDelete={() =>
              enqueueMutation(deleteModule, {
                id: module.id,
                courseId: course.id,
                title: module.title,
                moduleCount: course.moduleCount - 1,
                expectedChildIds: module.materials.map(({ id }) => id),
              })
            }
          >
            <ProgressImpactNotice course={course} />
          </DeleteButton>
        )
      }
    >
      <DraftNotice draft={restoredDraft} />
      <TitleField
        control={form.control}
        limits={MODULE_LIMITS.title}
        placeholder={t('staff.module.titlePlaceholder')}
        autoFocus={!module}
        {...getNextFieldProps(form, 'summary')}
      />
      <FormTextField
        control={form.control}
        name="summary"
        rules={createTextRules(MODULE_LIMITS.summary)}
        label={t('staff.module.summary')}
        hint={t('staff.module.summaryHint')}
        multiline
      />
      {!module && <ProgressImpactNotice course={course} />}
    </FormScreen>
  );
}
