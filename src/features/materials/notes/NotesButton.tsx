import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NewNoteSheet } from '@/components/notes/NewNoteSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import type { NoteTarget } from '../material-view';
import { AddNoteButton } from './AddNoteButton';
import { MaterialNoteList } from './MaterialNoteList';
import { useMaterialNotes } from './use-material-notes';

function NoteCount({ count }: { count: number }): ReactElement {
  return (
    <View
      aria-hidden
      className="absolute -right-1.5 bottom-7 min-w-5 items-center rounded-full bg-primary px-1.5 py-0.5"
      style={{ pointerEvents: 'none' }}
    >
      <Text
        variant="badge"
        color="primary-foreground"
        maxFontSizeMultiplier={MAX_FONT_SCALES.tight}
      >
        {count}
      </Text>
    </View>
  );
}

/** Opens a sheet with the material's notes. */
export function NotesButton({ target }: { target: NoteTarget }): ReactElement {
  const { t } = useTranslation();
  const count = useMaterialNotes(target.material.id).data?.length ?? 0;
  const [openSheet, setOpenSheet] = useState<'list' | 'form' | null>(null);

  function seekToNote(position: number): void {
    setOpenSheet(null);
    target.seekTo(position);
  }

  return (
    <View>
      <IconButton
        icon={NotebookPen}
        label={count > 0 ? t('notes.titleWithCount', { count }) : t('notes.title')}
        onPress={() => setOpenSheet('list')}
      />
      {count > 0 && <NoteCount count={count} />}
      <Sheet
        title={t('notes.title')}
        isOpen={openSheet === 'list'}
        onClose={() => setOpenSheet(null)}
      >
        <AddNoteButton target={target} onPress={() => setOpenSheet('form')} />
        <MaterialNoteList material={target.material} onSeek={seekToNote} />
      </Sheet>
      <NewNoteSheet
        target={openSheet === 'form' ? target : null}
        onClose={() => setOpenSheet('list')}
      />
    </View>
  );
}
