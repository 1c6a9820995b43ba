import { useMemo } from 'react';
import type { SavedQuery } from '@/queries/core/use-saved-query';
import { useNotes } from '@/queries/notes/notes';
import type { CourseContent } from '@/services/generated/api';
import { groupNotesByModule, type NoteGroup } from '../note-groups';

/** Sends no request without `content`, so that the notes do not delay a course's outline. */
export function useNoteGroups(content: CourseContent | undefined): SavedQuery<NoteGroup[]> {
  const { data: notes, ...query } = useNotes(content !== undefined);
  const data = useMemo(
    () => content && notes && groupNotesByModule(content, notes),
    [content, notes],
  );
  return { ...query, data };
}
