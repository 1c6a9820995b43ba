import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NoteForm, type NoteValues } from '@/components/notes/NoteForm';
import { Sheet } from '@/components/ui/Sheet';
import { useDraftForm } from '@/hooks/use-draft-form';
import { createNoteAnchor } from '@/lib/note-anchor';
import { createNote } from '@/queries/notes.mutations';
import { useEnqueueMutation } from '@/queries/use-mutation-queue';
import type { NoteTarget } from '../material-view';
import type { PositionStore } from '../use-position-tracker';

interface NewNoteFormProps {
  /** A removed material has no `positionStore`. */
  target: Pick<NoteTarget, 'courseId' | 'material'> & { positionStore?: PositionStore };
  onClose(): void;
}

export function getNewNoteDraftId(materialId: string): string {
  return `new-note-${materialId}`;
}

function NewNoteForm({ target, onClose }: NewNoteFormProps): ReactElement {
  const { t } = useTranslation();
  const { courseId, material, positionStore } = target;
  const enqueueMutation = useEnqueueMutation();
  // One id for the form makes a second tap on Save, while the sheet closes, harmless.
  const [id] = useState(() => randomUUID());
  const [openingPosition] = useState(positionStore?.getState().position ?? 0);
  const draft = useDraftForm<NoteValues>(getNewNoteDraftId(material.id), {
    body: '',
    position: null,
  });
  const { control, setValue } = draft.form;
  const [typedBody, draftPosition] = useWatch({ control, name: ['body', 'position'] });
  const hasText = typedBody !== '';
  const position = draftPosition ?? openingPosition;
  const anchor = createNoteAnchor(material.type, position);

  // A draft keeps the position at which it was begun, for as long as it has text.
  useEffect(() => setValue('position', hasText ? position : null), [setValue, hasText, position]);

  function saveNote(body: string): Promise<boolean> {
    const createdAt = new Date().toISOString();
    const source = { courseId, materialId: material.id, materialTitle: material.title };
    const note = { id, ...source, ...anchor, body, createdAt, updatedAt: createdAt };
    return enqueueMutation(createNote, note);
  }

  return (
    <NoteForm
      title={t('notes.newTitle')}
      anchor={anchor}
      draft={draft}
      onSave={saveNote}
      onClose={onClose}
    />
  );
}

export function NewNoteSheet({
  isOpen,
  ...formProps
}: NewNoteFormProps & { isOpen: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={formProps.onClose} title={t('notes.newTitle')} isTitleHidden>
      <NewNoteForm {...formProps} />
    </Sheet>
  );
}
