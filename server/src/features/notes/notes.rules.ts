import { countCharacters, isBlank } from '../../http/validation.rules.ts';

export const NOTE_LIMITS = {
  body: { max: 5000 },
  quotation: { max: 5000 },
  rectangles: { min: 1, max: 300 },
} as const;

export const MAX_NOTE_COUNT = 20_000;

/** Larger than other lists' pages, because a phone keeps every note and refreshes them together. */
export const MAX_NOTE_PAGE_SIZE = 1000;

export interface HighlightRectangle {
  pageNumber: number;
  /** The edges are in PDF user space, which depends on neither zoom nor rotation. */
  left: number;
  bottom: number;
  right: number;
  top: number;
}

export interface PdfHighlight {
  /** The file in which `rectangles` were measured. They are drawn in no other. */
  fileKey: string;
  rectangles: HighlightRectangle[];
}

/** A note with a `quotation` is a highlight, and needs no body. */
export function validateNoteBody(
  body: string,
  quotation?: string | null,
): 'required' | 'too_big' | undefined {
  if (!quotation && isBlank(body)) return 'required';
  return countCharacters(body.trim()) > NOTE_LIMITS.body.max ? 'too_big' : undefined;
}
