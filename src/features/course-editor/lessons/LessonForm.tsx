import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getNextFieldProps } from '@/components/forms/next-field-props';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { MATERIAL_LIMITS } from '@server/features/materials/materials.rules';
import { TitleField } from '../components/TitleField';
import { DeleteMaterialButton } from '../materials/DeleteMaterialButton';
import { useMaterialForm, type MaterialFormProps } from '../materials/use-material-form';
import { MarkdownEditorScreen } from './MarkdownEditorScreen';

/** The Markdown editor of a text material. */
export function LessonForm(props: MaterialFormProps): ReactElement {
  const { course, module, material } = props;
  const { t } = useTranslation();
  const editorForm = useMaterialForm(props);
  return (
    <MarkdownEditorScreen
      header={
        <ScreenHeader
          title={t(material ? 'staff.material.edit.text' : 'staff.material.add.text')}
          subtitle={module.title}
          actions={material && <DeleteMaterialButton course={course} material={material} />}
        />
      }
      editorForm={editorForm}
      bodyOptions={{
        label: t('staff.lesson.body'),
        placeholder: t('staff.lesson.bodyPlaceholder'),
        limits: MATERIAL_LIMITS.body,
      }}
      images={material?.images ?? []}
      pickerTarget={`lesson/${material?.id ?? module.id}/image`}
    >
      <TitleField
        control={editorForm.form.control}
        limits={MATERIAL_LIMITS.title}
        placeholder={t('staff.material.titlePlaceholder')}
        {...getNextFieldProps(editorForm.form, 'body')}
      />
    </MarkdownEditorScreen>
  );
}
