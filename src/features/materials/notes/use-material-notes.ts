import { selectMaterialNotes } from '@/lib/note-anchor';
import { useNotes } from '@/queries/notes';
import type { SavedQuery } from '@/queries/use-saved-query';
import type { Note } from '@/services/generated/api';

export function useMaterialNotes(materialId: string): SavedQuery<Note[]> {
  const query = useNotes();
  return { ...query, data: query.data && selectMaterialNotes(query.data, materialId) };
}
