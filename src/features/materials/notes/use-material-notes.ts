import { useMemo } from 'react';
import { selectMaterialNotes } from '@/domain/note-anchor';
import type { SavedQuery } from '@/queries/core/use-saved-query';
import { useNotes } from '@/queries/notes/notes';
import type { Note } from '@/services/generated/api';

export function useMaterialNotes(materialId: string): SavedQuery<Note[]> {
  const { data: notes, ...query } = useNotes();
  const data = useMemo(() => notes && selectMaterialNotes(notes, materialId), [notes, materialId]);
  return { ...query, data };
}
