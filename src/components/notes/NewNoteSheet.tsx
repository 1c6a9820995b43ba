import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createNoteAnchor } from '@/domain/note-anchor';
import { buildNote, type NoteSource } from '@/domain/note-passage';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { createNote } from '@/queries/notes/notes.mutations';
import { Sheet } from '../ui/Sheet';
import { NoteForm, type NoteValues } from './NoteForm';

interface NewNoteFormProps {
  /** Only an open material has a `positionStore`. */
  target: NoteSource & { positionStore?: { getState(): { position: number } } };
  onClose(): void;
}

function NewNoteForm({ target, onClose }: NewNoteFormProps): ReactElement {
  const { t } = useTranslation();
  const { courseId, material, positionStore } = target;
  const { id: materialId, title, type } = material;
  const enqueueMutation = useEnqueueMutation();
  // One id for the form makes a second tap on Save, while the sheet closes, harmless.
  const [id] = useState(() => randomUUID());
  const [openingPosition] = useState(positionStore?.getState().position ?? target.position ?? 0);
  const draft = useDraftForm<NoteValues>(
    `new-note-${materialId}`,
    { body: '', position: null, source: null },
    { transientFields: ['position'] },
  );
  const { control, getValues, setValue } = draft.form;
  const [passage] = useState(() => target.passage ?? getValues('source')?.passage);
  const [typedBody, draftPosition] = useWatch({ control, name: ['body', 'position'] });
  const hasText = typedBody !== '';
  const position = passage?.position ?? draftPosition ?? openingPosition;
  const anchor = createNoteAnchor(type, position);

  // A draft keeps its source and the position at which it was begun, for as long as it has text.
  useEffect(() => {
    const source = { courseId, material: { id: materialId, title, type }, position, passage };
    setValue('position', hasText ? position : null);
    setValue('source', hasText ? source : null);
  }, [setValue, hasText, position, passage, courseId, materialId, title, type]);

  function saveNote(body: string): Promise<boolean> {
    const note = buildNote(id, { courseId, material, position, passage }, body);
    return enqueueMutation(createNote, note);
  }

  return (
    <NoteForm
      title={t('notes.newTitle')}
      anchor={anchor}
      quotation={passage?.quotation}
      draft={draft}
      onSave={saveNote}
      onClose={onClose}
    />
  );
}

interface NewNoteSheetProps {
  /** Null closes the sheet. */
  target: NewNoteFormProps['target'] | null;
  onClose(): void;
}

export function NewNoteSheet({ target, onClose }: NewNoteSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={target !== null} onClose={onClose} title={t('notes.newTitle')} isTitleHidden>
      {target && <NewNoteForm key={target.material.id} target={target} onClose={onClose} />}
    </Sheet>
  );
}
