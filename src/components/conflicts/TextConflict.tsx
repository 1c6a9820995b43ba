import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listLineConflicts, resolveText, type LineConflict } from '@/offline/conflicts/merge-text';
import { mergeFieldText } from '@/offline/conflicts/update-conflicts';
import { Text } from '../ui/Text';
import { ChoiceButtons } from './ChoiceButtons';
import { CombinedTextForm } from './CombinedTextForm';
import { ComparedText } from './ComparedText';
import { isMultilineField } from './conflict-fields';
import type { FieldConflictProps } from './ValueConflict';
import { ValuePanel } from './ValuePanel';

/** Shows only the conflicting lines. The other lines keep the changes of both authors. */
export function TextConflict({ edit, conflict, onResolve }: FieldConflictProps): ReactElement {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const text = useMemo(() => mergeFieldText(conflict), [conflict]);
  const lineConflicts = listLineConflicts(text);
  const joinLines = (side: keyof LineConflict): string =>
    lineConflicts.map((lines) => lines[side].join('\n')).join('\n…\n');
  const selectLines = (side: keyof LineConflict): Promise<boolean> =>
    onResolve(resolveText(text, (lines) => lines[side]));

  if (isEditing) {
    return (
      <CombinedTextForm
        draftId={`conflict-${edit.id}-${conflict.field}`}
        text={text}
        isMultiline={isMultilineField(conflict.field)}
        onSave={onResolve}
        onBack={() => setIsEditing(false)}
      />
    );
  }
  return (
    <>
      <ValuePanel label={t('conflicts.savedValue')}>
        <ComparedText text={joinLines('savedLines')} otherText={joinLines('ownLines')} />
      </ValuePanel>
      <ValuePanel label={t('conflicts.ownValue')}>
        <ComparedText text={joinLines('ownLines')} otherText={joinLines('savedLines')} />
      </ValuePanel>
      {text.length > lineConflicts.length && (
        <Text variant="caption" color="muted-foreground" className="px-1.5">
          {t('conflicts.otherLinesKept')}
        </Text>
      )}
      <ChoiceButtons
        onSelectOwn={() => selectLines('ownLines')}
        onSelectSaved={() => selectLines('savedLines')}
        onEdit={() => setIsEditing(true)}
      />
    </>
  );
}
