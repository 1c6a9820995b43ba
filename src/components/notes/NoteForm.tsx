import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { NoteAnchor } from '@/domain/note-anchor';
import type { NoteSource } from '@/domain/note-passage';
import type { DraftForm } from '@/hooks/use-draft-form';
import { NOTE_LIMITS, validateNoteBody } from '@server/features/notes/notes.rules';
import { DraftNotice } from '../forms/DraftNotice';
import { createFieldRules } from '../forms/field-errors';
import { FormTextField } from '../forms/FormTextField';
import { useFormSubmit } from '../forms/use-form-submit';
import { Quotation } from '../questions/Quotation';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { NoteAnchorBadge } from './NoteAnchorBadge';

export interface NoteValues {
  body: string;
  /** Where an interrupted new note was begun. Dismissing its sheet clears this. */
  position?: number | null;
  source?: NoteSource | null;
}

interface NoteFormProps {
  title: string;
  anchor: NoteAnchor;
  quotation?: string | null;
  draft: DraftForm<NoteValues>;
  /** Resolves to false when `body` could not be stored. */
  onSave(body: string): Promise<boolean>;
  onClose(): void;
}

export function NoteForm({
  title,
  anchor,
  quotation,
  draft,
  onSave,
  onClose,
}: NoteFormProps): ReactElement {
  const { t } = useTranslation();
  const { form, restoredDraft, getBaseValues, clearDraft } = draft;
  const isChanged = useWatch({
    control: form.control,
    compute: ({ body }) => body !== getBaseValues().body,
  });

  async function closeWithoutDraft(): Promise<void> {
    onClose();
    await clearDraft();
  }

  const submitAction = useFormSubmit(form, async ({ body }) => {
    if (await onSave(body.trim())) await closeWithoutDraft();
  });

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <NoteAnchorBadge anchor={anchor} />
      </View>
      {quotation ? <Quotation text={quotation} numberOfLines={3} /> : null}
      <DraftNotice draft={restoredDraft} onDiscarded={onClose} />
      <FormTextField
        control={form.control}
        name="body"
        rules={createFieldRules((body: string) => validateNoteBody(body, quotation), {
          required: t('notes.required'),
          too_big: t('notes.tooLong', { maxLength: NOTE_LIMITS.body.max }),
        })}
        label={t('notes.field')}
        placeholder={t('notes.placeholder')}
        hint={t('notes.privacyHint')}
        autoFocus
        multiline
        className="max-h-44"
      />
      <View className="flex-row flex-wrap gap-3">
        {isChanged && !restoredDraft && (
          <Button
            variant="outline"
            label={t('notes.discardDraft')}
            onPress={closeWithoutDraft}
            className="grow"
          />
        )}
        <Button label={t('notes.save')} onPress={submitAction.run} className="grow-[4]" />
      </View>
    </>
  );
}
