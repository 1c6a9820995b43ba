import { randomUUID } from 'expo-crypto';
import Copy from 'lucide-react-native/icons/copy';
import Highlighter from 'lucide-react-native/icons/highlighter';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { NoteMenuState } from '@/components/notes/NoteMenu';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { buildNote, type Passage } from '@/domain/note-passage';
import { useCopyText } from '@/hooks/use-copy-text';
import { useToast } from '@/hooks/use-toast';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { createNote } from '@/queries/notes/notes.mutations';
import { NOTE_LIMITS } from '@server/features/notes/notes.rules';
import { countCharacters } from '@server/http/validation.rules';
import type { NoteTarget } from '../material-view';

const ICONS = { highlight: Highlighter, note: NotebookPen, ask: MessageCircle, copy: Copy };

export type PassageActionName = keyof typeof ICONS;
type PassageForm = { name: 'note' | 'ask'; passage: Passage } | null;

export interface PassageActions {
  createAction(name: PassageActionName, passage: Passage): SheetAction;
  /** The sheets that `PassageSheets` shows. */
  form: PassageForm;
  closeForm(): void;
  noteMenu: NoteMenuState;
  setNoteMenu(state: NoteMenuState): void;
}

function isTooLong({ quotation, highlight }: Passage): boolean {
  return (
    countCharacters(quotation) > NOTE_LIMITS.quotation.max ||
    (highlight?.rectangles.length ?? 0) > NOTE_LIMITS.rectangles.max
  );
}

/** What a student can do with a PDF's selected text or a lesson's paragraph. */
export function usePassageActions(target: NoteTarget | null): PassageActions {
  const { t } = useTranslation();
  const enqueueMutation = useEnqueueMutation();
  const copyText = useCopyText();
  const showToast = useToast();
  const [form, setForm] = useState<PassageForm>(null);
  const [noteMenu, setNoteMenu] = useState<NoteMenuState>(null);

  function runAction(name: PassageActionName, passage: Passage): void {
    if (name === 'copy') copyText(passage.quotation);
    else if (isTooLong(passage)) showToast({ message: t('notes.passage.tooLong') });
    else if (name !== 'highlight') setForm({ name, passage });
    else if (target)
      void enqueueMutation(createNote, buildNote(randomUUID(), { ...target, passage }, ''));
  }

  return {
    createAction: (name, passage) => ({
      label: t(`notes.passage.${name}`),
      icon: ICONS[name],
      onPress: () => runAction(name, passage),
    }),
    form,
    closeForm: () => setForm(null),
    noteMenu,
    setNoteMenu,
  };
}
