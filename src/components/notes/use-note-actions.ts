import Eraser from 'lucide-react-native/icons/eraser';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { Note } from '@/services/generated/api';
import type { SheetAction } from '../ui/ActionSheet';
import { useDeleteNote } from './use-delete-note';

/** A highlight without a body holds no typed text, so removing it needs no confirmation. */
export function useNoteActions(
  note: Note | undefined,
  onOpenMenu: (state: { note: Note; mode: 'edit' | 'delete' }) => void,
): SheetAction[] {
  const { t } = useTranslation();
  const deleteNote = useDeleteNote();
  if (!note) return [];

  const deleteAction = note.body
    ? { label: t('notes.delete'), icon: Trash, onPress: () => onOpenMenu({ note, mode: 'delete' }) }
    : { label: t('notes.removeHighlight'), icon: Eraser, onPress: () => deleteNote(note) };
  return [
    {
      label: t(note.body ? 'notes.edit' : 'notes.addToHighlight'),
      icon: Pencil,
      onPress: () => onOpenMenu({ note, mode: 'edit' }),
    },
    { ...deleteAction, isDestructive: true },
  ];
}
