import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { NoteCard } from '@/components/notes/NoteCard';
import { NoteMenu, type NoteMenuState } from '@/components/notes/NoteMenu';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { getNotePosition } from '@/domain/note-anchor';
import type { Material } from '@/services/generated/api';
import { useMaterialNotes } from './use-material-notes';

/** The list is not virtualised, and a long PDF can have hundreds of highlights. */
const PAGE_SIZE = 40;

interface MaterialNoteListProps {
  material: Material;
  onSeek(position: number): void;
  onEditingChange?(isEditing: boolean): void;
}

export function MaterialNoteList({
  material,
  onSeek,
  onEditingChange,
}: MaterialNoteListProps): ReactElement {
  const { t } = useTranslation();
  const { data: notes, error, refetch } = useMaterialNotes(material.id);
  const [menuState, setMenuState] = useState<NoteMenuState>(null);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const isEditing = menuState?.mode === 'edit';

  useEffect(() => {
    onEditingChange?.(isEditing);
    return () => onEditingChange?.(false);
  }, [isEditing, onEditingChange]);

  if (!notes)
    return error ? <ErrorNotice error={error} onRetry={refetch} /> : <SkeletonRows rowCount={1} />;

  return (
    <View className="gap-3">
      {notes.length === 0 && (
        <ListGroup>
          <ListRow
            title={t('notes.emptyTitle')}
            leading={<IconTile icon={NotebookPen} tone="warning" />}
          >
            <Text variant="caption" color="muted-foreground">
              {t(`notes.emptyMaterial.${material.type}`)}
            </Text>
          </ListRow>
        </ListGroup>
      )}
      {notes.slice(0, visibleCount).map((note) => {
        const position = getNotePosition(note);
        return (
          <NoteCard
            key={note.id}
            note={note}
            onPress={position === undefined ? undefined : () => onSeek(position)}
            onOpenMenu={() => setMenuState({ note, mode: 'actions' })}
          />
        );
      })}
      {notes.length > visibleCount && (
        <TextButton
          label={t('notes.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      <NoteMenu state={menuState} onChange={setMenuState} />
    </View>
  );
}
