import { useMemo } from 'react';
import type { PdfDocumentOptions } from '@/components/pdf/use-pdf-viewer';
import type { Note } from '@/services/generated/api';
import { useMaterialNotes } from '../notes/use-material-notes';

/** The highlights that were made in the file `fileKey`. In any other they would mark other text. */
export function usePdfHighlights(
  materialId: string,
  fileKey: string | undefined,
  onNotePress: (note: Note) => void,
): Pick<PdfDocumentOptions, 'highlights' | 'onHighlightPress'> {
  const notes = useMaterialNotes(materialId).data;
  const highlights = useMemo(
    () =>
      notes?.flatMap(({ id, highlight }) =>
        highlight && highlight.fileKey === fileKey ? { id, rectangles: highlight.rectangles } : [],
      ),
    [notes, fileKey],
  );

  return {
    highlights,
    onHighlightPress(id) {
      const note = notes?.find((candidate) => candidate.id === id);
      if (note) onNotePress(note);
    },
  };
}
