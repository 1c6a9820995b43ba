import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { useNotes } from '@/queries/notes/notes';
import { deleteNote, updateNote } from '@/queries/notes/notes.mutations';
import type { Note } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { ActionSheet } from '../ui/ActionSheet';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Sheet } from '../ui/Sheet';
import { NoteForm, type NoteValues } from './NoteForm';

type NoteMenuStep = 'actions' | 'edit' | 'delete';
export type NoteMenuState = { note: Note; step: NoteMenuStep } | null;

interface NoteMenuProps {
  state: NoteMenuState;
  onChange(state: NoteMenuState): void;
}

function getDraftId(noteId: string): string {
  return `note-${noteId}`;
}

function EditNoteForm({ note, onClose }: { note: Note; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { id, courseId, materialTitle } = note;
  const enqueueMutation = useEnqueueMutation();
  // `note` is the list's copy from when the menu opened.
  const savedNote = useNotes().data?.find((candidate) => candidate.id === id) ?? note;
  const draft = useDraftForm<NoteValues>(getDraftId(id), { body: savedNote.body });

  async function saveBody(body: string): Promise<boolean> {
    const expectedValues = { body: draft.getBaseValues().body.trim() };
    if (body === expectedValues.body) return true;
    const edit = { id, courseId, materialTitle, updatedAt: new Date().toISOString() };
    return enqueueMutation(updateNote, { ...edit, changes: { body }, expectedValues });
  }

  return (
    <NoteForm
      title={t('notes.edit')}
      anchor={note}
      draft={draft}
      onSave={saveBody}
      onClose={onClose}
    />
  );
}

/** The sheets that edit or delete the selected note of a list. */
export function NoteMenu({ state, onChange }: NoteMenuProps): ReactElement {
  const { t } = useTranslation();
  const { drafts } = useSession();
  const enqueueMutation = useEnqueueMutation();
  const closeMenu = (): void => onChange(null);
  const openStep = (step: NoteMenuStep): void => onChange(state && { ...state, step });

  async function confirmDeletion({ id, courseId, materialTitle, body }: Note): Promise<void> {
    closeMenu();
    if (
      await enqueueMutation(deleteNote, { id, courseId, materialTitle, expectedValues: { body } })
    )
      await drafts.removeRecords([getDraftId(id)]);
  }

  return (
    <>
      <ActionSheet
        isOpen={state?.step === 'actions'}
        onClose={closeMenu}
        title={t('notes.options')}
        actions={[
          { label: t('notes.edit'), icon: Pencil, onPress: () => openStep('edit') },
          {
            label: t('notes.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: () => openStep('delete'),
          },
        ]}
      />
      <Sheet
        isOpen={state?.step === 'edit'}
        onClose={closeMenu}
        title={t('notes.edit')}
        isTitleHidden
      >
        {state && <EditNoteForm note={state.note} onClose={closeMenu} />}
      </Sheet>
      <ConfirmSheet
        isOpen={state?.step === 'delete'}
        onClose={closeMenu}
        title={t('notes.deleteTitle')}
        description={t('notes.deleteDescription')}
        confirmLabel={t('common.delete')}
        onConfirm={() => state && confirmDeletion(state.note)}
      />
    </>
  );
}
