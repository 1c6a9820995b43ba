import { limitTextEdit } from '@/lib/limit-text-edit';
import { QUESTION_LIMITS } from '@server/features/questions/questions.rules';
import { countCharacters } from '@server/http/validation.rules';

/** Fits selected text, which the student cannot edit, to the server's rules. A PDF's can hold NUL. */
export function formatQuotation(selectedText = ''): string | null {
  const { max } = QUESTION_LIMITS.quotation;
  const text = selectedText.replaceAll('\0', '').replace(/\s+/g, ' ').trim();
  return countCharacters(text) > max ? `${limitTextEdit('', text, max - 1)}…` : text || null;
}
