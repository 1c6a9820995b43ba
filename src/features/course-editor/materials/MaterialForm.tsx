import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftNotice } from '@/components/forms/DraftNotice';
import { getNextFieldProps } from '@/components/forms/next-field-props';
import { MATERIAL_LIMITS } from '@server/features/materials/materials.rules';
import { FormScreen } from '../components/FormScreen';
import { TitleField } from '../components/TitleField';
import { DeleteMaterialButton } from './DeleteMaterialButton';
import { FileField } from './FileField';
import { UrlField } from './UrlField';
import { useMaterialForm, type MaterialFormProps } from './use-material-form';
import { VideoFields } from './VideoFields';

/** Edits a material whose source is a file or an address. */
export function MaterialForm(props: MaterialFormProps): ReactElement {
  const { course, module, type, material } = props;
  const { t } = useTranslation();
  const { form, restoredDraft, submission } = useMaterialForm(props);

  return (
    <FormScreen
      title={t(`staff.material.${material ? 'edit' : 'add'}.${type}`)}
      subtitle={module.title}
      actions={material && <DeleteMaterialButton course={course} material={material} />}
      submitLabel={t('common.save')}
      submission={submission}
    >
      <DraftNotice draft={restoredDraft} />
      <TitleField
        control={form.control}
        limits={MATERIAL_LIMITS.title}
        placeholder={t('staff.material.titlePlaceholder')}
        autoFocus={!material}
        {...(!material?.fileKey && getNextFieldProps(form, 'url'))}
      />
      {material?.fileKey ? (
        <FileField courseId={course.id} material={material} />
      ) : (
        <UrlField
          control={form.control}
          type={type === 'video' ? type : 'link'}
          onSubmit={submission.run}
        />
      )}
      {material?.type === 'video' && <VideoFields courseId={course.id} material={material} />}
    </FormScreen>
  );
}
