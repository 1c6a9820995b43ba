import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { BottomBar } from '@/components/layout/BottomBar';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SectionTabs } from '@/components/layout/SectionTabs';
import { FilePickerSheets } from '@/components/picker/FilePickerSheets';
import { useFilePicker } from '@/components/picker/use-file-picker';
import { Button } from '@/components/ui/Button';
import { DeleteMaterialButton } from '../materials/DeleteMaterialButton';
import { getFileTitle } from '../materials/file-title';
import { useMaterialForm, type MaterialFormProps } from '../materials/use-material-form';
import { LessonFields } from './LessonFields';
import { LessonPreview } from './LessonPreview';
import { insertImage, MARKDOWN_FORMATS } from './markdown-editing';
import { MarkdownToolbar } from './MarkdownToolbar';
import { useMarkdownEditor } from './use-markdown-editor';

const MODES = ['write', 'preview'] as const;

/** The Markdown editor of a text material. */
export function LessonForm(props: MaterialFormProps): ReactElement {
  const { course, module, material } = props;
  const { t } = useTranslation();
  const { form, restoredDraft, submission } = useMaterialForm(props);
  const { inputProps, applyEdit } = useMarkdownEditor(form);
  const [mode, setMode] = useState<(typeof MODES)[number]>('write');
  const imagePicker = useFilePicker({
    target: `lesson/${material?.id ?? module.id}/image`,
    purpose: 'material',
    kinds: ['image'],
    onFile: ({ fileKey, name }) =>
      applyEdit((state) => insertImage(state, { fileKey, alt: getFileTitle(name) })),
  });

  function saveLesson(): void {
    setMode('write');
    void submission.run();
  }

  return (
    <Screen>
      <ScreenHeader
        title={t(material ? 'staff.material.edit.text' : 'staff.material.add.text')}
        subtitle={module.title}
        actions={material && <DeleteMaterialButton course={course} material={material} />}
      />
      <SectionTabs
        label={t('staff.lesson.modeLabel')}
        options={MODES.map((value) => ({ value, label: t(`staff.lesson.modes.${value}`) }))}
        value={mode}
        onChange={(value) => {
          Keyboard.dismiss();
          setMode(value);
        }}
      />
      {/* The fields stay mounted, because react-hook-form validates only mounted ones. */}
      <View className="flex-1" style={{ display: mode === 'write' ? 'flex' : 'none' }}>
        <LessonFields form={form} restoredDraft={restoredDraft} bodyProps={inputProps} />
      </View>
      {mode === 'preview' && (
        <LessonPreview values={form.getValues()} images={material?.images ?? []} />
      )}
      <BottomBar>
        {mode === 'write' && (
          <MarkdownToolbar
            imagePicker={imagePicker}
            onFormat={(format) => applyEdit(MARKDOWN_FORMATS[format])}
          />
        )}
        <ErrorNotice error={submission.error} />
        <Button label={t('common.save')} onPress={saveLesson} />
      </BottomBar>
      <FilePickerSheets picker={imagePicker} title={t('staff.lesson.insertImage')} />
    </Screen>
  );
}
