import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { useNotes } from '@/queries/notes/notes';
import { updateNote } from '@/queries/notes/notes.mutations';
import type { Note } from '@/services/generated/api';
import { Quotation } from '../questions/Quotation';
import { ActionSheet } from '../ui/ActionSheet';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { NoteForm, type NoteValues } from './NoteForm';
import { getNoteDraftId, useDeleteNote } from './use-delete-note';
import { useNoteActions } from './use-note-actions';

export type NoteMenuState = { note: Note; mode: 'actions' | 'edit' | 'delete' } | null;

interface NoteMenuProps {
  state: NoteMenuState;
  onChange(state: NoteMenuState): void;
}

function EditNoteForm({ note, onClose }: { note: Note; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { id, courseId, materialTitle } = note;
  const enqueueMutation = useEnqueueMutation();
  // `note` is the list's copy from when the menu opened.
  const savedNote = useNotes().data?.find((candidate) => candidate.id === id) ?? note;
  const draft = useDraftForm<NoteValues>(getNoteDraftId(id), { body: savedNote.body });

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
      quotation={note.quotation}
      draft={draft}
      onSave={saveBody}
      onClose={onClose}
    />
  );
}

/** The sheets that edit or delete the selected note of a list. */
export function NoteMenu({ state, onChange }: NoteMenuProps): ReactElement {
  const { t } = useTranslation();
  const actions = useNoteActions(state?.note, onChange);
  const deleteNote = useDeleteNote();
  const closeMenu = (): void => onChange(null);

  async function confirmDeletion(note: Note): Promise<void> {
    closeMenu();
    await deleteNote(note);
  }

  return (
    <>
      <ActionSheet
        isOpen={state?.mode === 'actions'}
        onClose={closeMenu}
        title={t('notes.options')}
        actions={actions}
      >
        {state?.note.quotation ? (
          <>
            <Quotation text={state.note.quotation} numberOfLines={3} />
            {state.note.body ? <Text>{state.note.body}</Text> : null}
          </>
        ) : null}
      </ActionSheet>
      <Sheet
        isOpen={state?.mode === 'edit'}
        onClose={closeMenu}
        title={t('notes.edit')}
        isTitleHidden
      >
        {state && <EditNoteForm note={state.note} onClose={closeMenu} />}
      </Sheet>
      <ConfirmSheet
        isOpen={state?.mode === 'delete'}
        onClose={closeMenu}
        title={t('notes.deleteTitle')}
        description={t('notes.deleteDescription')}
        confirmLabel={t('common.delete')}
        onConfirm={() => state && confirmDeletion(state.note)}
      />
    </>
  );
}
