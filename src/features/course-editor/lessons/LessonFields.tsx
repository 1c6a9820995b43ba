import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { DraftNotice } from '@/components/forms/DraftNotice';
import { FormTextField } from '@/components/forms/FormTextField';
import { getNextFieldProps } from '@/components/forms/next-field-props';
import type { EditorForm } from '@/components/forms/use-editor-form';
import { FormScrollView } from '@/components/layout/FormScrollView';
import { MONOSPACE_FONT } from '@/components/markdown/MarkdownSpans';
import { describeErrorCode } from '@/lib/error-messages';
import { isRefusedUpload } from '@/offline/uploads/upload';
import { useSession } from '@/session/session-context';
import { extractImageKeys, validateMarkdown } from '@server/features/materials/markdown.rules';
import { MATERIAL_LIMITS } from '@server/features/materials/materials.rules';
import { TitleField } from '../components/TitleField';
import { createTextRules } from '../field-rules';
import type { MaterialValues } from '../materials/use-material-form';
import { ImageUploads } from './ImageUploads';

interface LessonFieldsProps extends Pick<EditorForm<MaterialValues>, 'form' | 'restoredDraft'> {
  bodyProps: TextInputProps;
}

export function LessonFields({ form, restoredDraft, bodyProps }: LessonFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { uploadQueue } = useSession();

  /** An image that the server has refused would keep the whole lesson from being sent. */
  function validateImages(body: string): string | undefined {
    const uploads = uploadQueue.store.getState();
    const upload = extractImageKeys(body)
      .map((fileKey) => uploads[fileKey])
      .find(isRefusedUpload);
    if (!upload?.errorCode) return undefined;
    return t('staff.lesson.imageRefused', {
      name: upload.name,
      reason: describeErrorCode(upload.errorCode),
    });
  }

  return (
    <FormScrollView>
      <DraftNotice draft={restoredDraft} />
      <TitleField
        control={form.control}
        limits={MATERIAL_LIMITS.title}
        placeholder={t('staff.material.titlePlaceholder')}
        {...getNextFieldProps(form, 'body')}
      />
      <FormTextField
        control={form.control}
        name="body"
        rules={{
          validate: (body) =>
            createTextRules(MATERIAL_LIMITS.body, validateMarkdown).validate(body) ??
            validateImages(body),
        }}
        label={t('staff.lesson.body')}
        placeholder={t('staff.lesson.bodyPlaceholder')}
        multiline
        scrollEnabled={false}
        className="min-h-[280px] px-3.5 text-caption leading-[1.25rem]"
        // Keeps the columns of a Markdown table aligned.
        style={{ fontFamily: MONOSPACE_FONT }}
        {...bodyProps}
      />
      <ImageUploads form={form} />
    </FormScrollView>
  );
}
