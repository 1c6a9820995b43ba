import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { deleteNote } from '@/queries/notes/notes.mutations';
import type { Note } from '@/services/generated/api';
import { useSession } from '@/session/session-context';

export function getNoteDraftId(noteId: string): string {
  return `note-${noteId}`;
}

/** Deletes a note together with the draft of its edit. */
export function useDeleteNote(): (note: Note) => Promise<void> {
  const { drafts } = useSession();
  const enqueueMutation = useEnqueueMutation();
  return async ({ id, courseId, materialTitle, body }) => {
    const deletion = { id, courseId, materialTitle, expectedValues: { body } };
    if (await enqueueMutation(deleteNote, deletion))
      await drafts.removeRecords([getNoteDraftId(id)]);
  };
}
