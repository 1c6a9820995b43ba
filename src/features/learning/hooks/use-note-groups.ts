import { useMemo } from 'react';
import { useNotes } from '@/queries/notes';
import type { SavedQuery } from '@/queries/use-saved-query';
import type { CourseContent } from '@/services/generated/api';
import { groupNotesByModule, type NoteGroup } from '../note-groups';

export function useNoteGroups(content: CourseContent | undefined): SavedQuery<NoteGroup[]> {
  const { data: notes, ...query } = useNotes();
  const data = useMemo(
    () => content && notes && groupNotesByModule(content, notes),
    [content, notes],
  );
  return { ...query, data };
}
