import type { ReactElement } from 'react';
import { NewNoteSheet } from '@/components/notes/NewNoteSheet';
import { NoteMenu } from '@/components/notes/NoteMenu';
import { AskSheet } from '@/components/questions/AskSheet';
import type { NoteTarget } from '../material-view';
import type { PassageActions } from './use-passage-actions';

interface PassageSheetsProps {
  target: NoteTarget;
  actions: PassageActions;
}

export function PassageSheets({ target, actions }: PassageSheetsProps): ReactElement {
  const { form, closeForm, noteMenu, setNoteMenu } = actions;
  return (
    <>
      <NewNoteSheet
        target={form?.name === 'note' ? { ...target, passage: form.passage } : null}
        onClose={closeForm}
      />
      <AskSheet
        target={form?.name === 'ask' ? { ...target, ...form.passage } : null}
        onClose={closeForm}
      />
      <NoteMenu state={noteMenu} onChange={setNoteMenu} />
    </>
  );
}
