import { selectMaterialNotes } from '@/domain/note-anchor';
import type { SavedQuery } from '@/queries/core/use-saved-query';
import { useNotes } from '@/queries/notes/notes';
import type { Note } from '@/services/generated/api';

export function useMaterialNotes(materialId: string): SavedQuery<Note[]> {
  const query = useNotes();
  return { ...query, data: query.data && selectMaterialNotes(query.data, materialId) };
}
