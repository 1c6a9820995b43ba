import type { Material, Note } from '@/services/generated/api';
import { createNoteAnchor } from './note-anchor';

/** The selected text of a PDF, or a paragraph of a lesson. */
export interface Passage extends Pick<Note, 'highlight'> {
  /** A PDF's page number, or the fraction of a lesson that precedes the paragraph. */
  position: number;
  quotation: string;
}

/** The material of a new note. A draft stores it, because staff can delete the material. */
export interface NoteSource {
  courseId: string;
  material: Pick<Material, 'id' | 'title' | 'type'>;
  /** Where the note was begun, for finishing it while the material is closed. */
  position?: number;
  passage?: Passage;
}

export function buildNote(
  id: string,
  { courseId, material, position = 0, passage }: NoteSource,
  body: string,
): Note {
  const createdAt = new Date().toISOString();
  return {
    id,
    courseId,
    materialId: material.id,
    materialTitle: material.title,
    ...createNoteAnchor(material.type, passage?.position ?? position),
    quotation: passage?.quotation ?? null,
    highlight: passage?.highlight ?? null,
    body,
    createdAt,
    updatedAt: createdAt,
  };
}

/** The quotation and the body, each on its own line. */
export function getNoteText({ quotation, body }: Pick<Note, 'quotation' | 'body'>): string {
  return [quotation && `“${quotation}”`, body].filter(Boolean).join('\n');
}
