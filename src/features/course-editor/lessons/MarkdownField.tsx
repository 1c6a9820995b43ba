import type { UseFormReturn } from 'react-hook-form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { FormTextField } from '@/components/forms/FormTextField';
import { describeErrorCode } from '@/lib/error-messages';
import { isRefusedUpload } from '@/offline/uploads/upload';
import { useSession } from '@/session/session-context';
import { extractImageKeys, validateMarkdown } from '@server/features/materials/markdown.rules';
import { isBlank, type Limits } from '@server/http/validation.rules';
import { createTextRules } from '../field-rules';
import { ImageUploads } from './ImageUploads';
import type { MarkdownValues } from './use-markdown-editor';

export interface MarkdownFieldOptions {
  label: string;
  placeholder: string;
  limits: Limits;
  isOptional?: boolean;
}

type MarkdownFieldProps = MarkdownFieldOptions &
  TextInputProps & { form: UseFormReturn<MarkdownValues> };

export function MarkdownField({
  form,
  limits,
  isOptional,
  ...bodyProps
}: MarkdownFieldProps): ReactElement {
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
    <>
      <FormTextField
        control={form.control}
        name="body"
        rules={{
          validate: (body) =>
            isOptional && isBlank(body)
              ? undefined
              : (createTextRules(limits, validateMarkdown).validate(body) ?? validateImages(body)),
        }}
        multiline
        scrollEnabled={false}
        className="min-h-[280px] leading-[1.625rem]"
        {...bodyProps}
      />
      <ImageUploads form={form} />
    </>
  );
}
