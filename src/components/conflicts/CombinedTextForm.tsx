import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDraftForm } from '@/hooks/use-draft-form';
import { listLineConflicts, resolveText, type MergedText } from '@/offline/conflicts/merge-text';
import { DraftNotice } from '../forms/DraftNotice';
import { FormTextField } from '../forms/FormTextField';
import { useFormSubmit } from '../forms/use-form-submit';
import { Button } from '../ui/Button';

interface CombinedTextFormProps {
  draftId: string;
  text: MergedText;
  isMultiline: boolean;
  onSave(text: string): Promise<boolean>;
  onBack(): void;
}

function getFieldName(conflictIndex: number): string {
  return `conflict${conflictIndex}`;
}

/** Has one field for each conflict of `text`, prefilled with the saved lines and the user's own. */
export function CombinedTextForm({
  draftId,
  text,
  isMultiline,
  onSave,
  onBack,
}: CombinedTextFormProps): ReactElement {
  const { t } = useTranslation();
  const entries = listLineConflicts(text).map(
    ({ savedLines, ownLines }, index) =>
      [getFieldName(index), [...savedLines, ...ownLines].join(isMultiline ? '\n' : ' ')] as const,
  );
  const { form, restoredDraft, clearDraft } = useDraftForm<Record<string, string>>(
    draftId,
    Object.fromEntries(entries),
  );
  const submission = useFormSubmit(form, async (values) => {
    const combinedText = resolveText(text, (_conflict, index) => {
      const value = values[getFieldName(index)];
      return value ? [value] : [];
    });
    if (await onSave(combinedText)) await clearDraft();
  });

  return (
    <>
      <DraftNotice draft={restoredDraft} />
      {entries.map(([name], index) => (
        <FormTextField
          key={name}
          control={form.control}
          name={name}
          label={t('conflicts.combinedText', { count: entries.length, number: index + 1 })}
          hint={t('conflicts.combinedTextHint')}
          multiline={isMultiline}
          className="max-h-56"
        />
      ))}
      <View className="gap-3">
        <Button label={t('conflicts.saveCombined')} onPress={submission.run} />
        <Button variant="outline" label={t('conflicts.compareAgain')} onPress={onBack} />
      </View>
    </>
  );
}
