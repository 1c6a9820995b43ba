import { useState, type ReactElement, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { DraftNotice } from '@/components/forms/DraftNotice';
import type { EditorForm } from '@/components/forms/use-editor-form';
import { BottomBar } from '@/components/layout/BottomBar';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { FormScrollView } from '@/components/layout/FormScrollView';
import { Screen } from '@/components/layout/Screen';
import { SectionTabs } from '@/components/layout/SectionTabs';
import type { ImageMetadata } from '@/components/markdown/MarkdownImage';
import { FilePickerSheets } from '@/components/picker/FilePickerSheets';
import { useFilePicker } from '@/components/picker/use-file-picker';
import { Button } from '@/components/ui/Button';
import { getFileTitle } from '../materials/file-title';
import { LessonPreview } from './LessonPreview';
import { insertImage, MARKDOWN_FORMATS } from './markdown-editing';
import { MarkdownField, type MarkdownFieldOptions } from './MarkdownField';
import { MarkdownToolbar } from './MarkdownToolbar';
import { useMarkdownEditor, type MarkdownValues } from './use-markdown-editor';

type EditorMode = 'details' | 'write' | 'preview';

interface MarkdownEditorScreenProps<Values extends MarkdownValues> {
  header: ReactNode;
  editorForm: EditorForm<Values>;
  bodyOptions: MarkdownFieldOptions;
  images: ImageMetadata[];
  /** The `target` of the image picker. */
  pickerTarget: string;
  /** Fields for a tab of their own, before the tab of `body`. */
  details?: ReactNode;
  /** Fields above `body`. */
  children?: ReactNode;
}

/** A whole screen that edits a form's Markdown `body`, with a toolbar and a preview. */
export function MarkdownEditorScreen<Values extends MarkdownValues>({
  header,
  editorForm,
  bodyOptions,
  images,
  pickerTarget,
  details,
  children,
}: MarkdownEditorScreenProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { restoredDraft, submission } = editorForm;
  // `UseFormReturn` is invariant in its values, of which only `title` and `body` are used here.
  const form = editorForm.form as unknown as UseFormReturn<MarkdownValues>;
  const { inputProps, applyEdit } = useMarkdownEditor(form);
  const firstMode = details ? 'details' : 'write';
  const modes: EditorMode[] = details ? ['details', 'write', 'preview'] : ['write', 'preview'];
  const [mode, setMode] = useState<EditorMode>(firstMode);
  const imagePicker = useFilePicker({
    target: pickerTarget,
    purpose: 'material',
    kinds: ['image'],
    onFile: ({ fileKey, name }) =>
      applyEdit((state) => insertImage(state, { fileKey, alt: getFileTitle(name) })),
  });

  async function saveForm(): Promise<void> {
    setMode(firstMode);
    await submission.run();
    if (form.getFieldState('body').invalid) setMode('write');
  }

  // The fields stay mounted, because react-hook-form validates only mounted ones.
  const renderFields = (fieldsMode: EditorMode, fields: ReactNode): ReactElement => (
    <View className="flex-1" style={{ display: mode === fieldsMode ? 'flex' : 'none' }}>
      <FormScrollView>
        {fieldsMode === firstMode && <DraftNotice draft={restoredDraft} />}
        {fields}
      </FormScrollView>
    </View>
  );

  return (
    <Screen>
      {header}
      <SectionTabs
        label={t('staff.lesson.modeLabel')}
        options={modes.map((value) => ({
          value,
          label:
            details && value === 'write' ? bodyOptions.label : t(`staff.lesson.modes.${value}`),
        }))}
        value={mode}
        onChange={(value) => {
          Keyboard.dismiss();
          setMode(value);
        }}
      />
      {details && renderFields('details', details)}
      {renderFields(
        'write',
        <>
          {children}
          <MarkdownField form={form} {...bodyOptions} {...inputProps} />
        </>,
      )}
      {mode === 'preview' && <LessonPreview values={form.getValues()} images={images} />}
      <BottomBar>
        {mode === 'write' && (
          <MarkdownToolbar
            imagePicker={imagePicker}
            onFormat={(format) => applyEdit(MARKDOWN_FORMATS[format])}
          />
        )}
        <ErrorNotice error={submission.error} />
        <Button label={t('common.save')} onPress={saveForm} />
      </BottomBar>
      <FilePickerSheets picker={imagePicker} title={t('staff.lesson.insertImage')} />
    </Screen>
  );
}
