import { normalizeUnicode } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { normalizeLine } from '@server/http/validation.rules';

/** One line without ligatures, or the control characters that stand for unmapped glyphs. */
export function normalizePdfText(text: string): string {
  return normalizeLine((normalizeUnicode(text) as string).replace(/\p{Cc}/gu, ' '));
}
