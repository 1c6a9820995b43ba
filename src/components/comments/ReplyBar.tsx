import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDraftForm } from '@/hooks/use-draft-form';
import { isBlank } from '@server/http/validation.rules';
import { useFormSubmit } from '../forms/use-form-submit';
import { BottomBar } from '../layout/BottomBar';
import { KeyboardSpacer } from '../layout/KeyboardSpacer';
import { Text } from '../ui/Text';
import { createBodyRules } from './comment-body-rules';
import { CommentInput } from './CommentInput';

interface ReplyBarProps {
  /** Unsent text is stored under this id. If it can change, pass it as `key` too. */
  draftId: string;
  /** Defaults to "Write a reply". */
  label?: string;
  /** Says what the reply is for. Shown above the field once text hides `label`. */
  caption?: string;
  /** Resolves to false when `body` could not be queued, which keeps it in the field. */
  onSend(body: string): Promise<boolean>;
}

/** A screen's `BottomBar`, for writing a reply. */
export function ReplyBar({ draftId, label, caption, onSend }: ReplyBarProps): ReactElement {
  const { t } = useTranslation();
  const { form } = useDraftForm(draftId, { body: '' });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'body',
    rules: createBodyRules(true),
  });
  const sendAction = useFormSubmit(form, async ({ body }) => {
    if (await onSend(body.trim())) form.setValue('body', '');
  });

  return (
    <>
      <KeyboardSpacer />
      <BottomBar>
        {caption && field.value ? (
          <Text variant="control" numberOfLines={1}>
            {caption}
          </Text>
        ) : null}
        <CommentInput
          label={label ?? t('comments.reply')}
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error?.message}
          canSend={!isBlank(field.value)}
          onSend={sendAction.run}
        />
      </BottomBar>
    </>
  );
}
