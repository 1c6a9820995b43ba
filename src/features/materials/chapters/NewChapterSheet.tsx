import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { formatPlaybackTime } from '@/lib/format-playback-time';
import type { Chapter } from '@/services/generated/api';
import { CHAPTER_LIMITS } from '@server/features/materials/chapters.rules';
import { normalizeLine } from '@server/http/validation.rules';

interface NewChapterSheetProps {
  /** Null closes the sheet. */
  startSeconds: number | null;
  onAdd(chapter: Chapter): void;
  onClose(): void;
}

function TitleForm({ onSubmit }: { onSubmit(title: string): void }): ReactElement {
  const { t } = useTranslation();
  const [input, setInput] = useState('');
  const title = normalizeLine(input);

  function submitTitle(): void {
    if (title) onSubmit(title);
  }

  return (
    <>
      <TextField
        label={t('video.editor.chapterTitle')}
        placeholder={t('video.editor.chapterPlaceholder')}
        value={input}
        onChangeText={setInput}
        maxLength={CHAPTER_LIMITS.title.max}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitTitle}
      />
      <Button label={t('video.editor.addChapter')} isDisabled={!title} onPress={submitTitle} />
    </>
  );
}

export function NewChapterSheet({
  startSeconds,
  onAdd,
  onClose,
}: NewChapterSheetProps): ReactElement {
  const { t } = useTranslation();
  const time = formatPlaybackTime(startSeconds ?? 0);
  return (
    <Sheet
      isOpen={startSeconds !== null}
      onClose={onClose}
      title={t('video.editor.markTitle', { time })}
    >
      {startSeconds !== null && <TitleForm onSubmit={(title) => onAdd({ startSeconds, title })} />}
    </Sheet>
  );
}
