const WORDS_PER_MINUTE = 180;
/** Markup such as `##`, `-` or a table's `|` is not a word. */
const WORD = /[\p{L}\p{N}]\S*/gu;

export function estimateReadingMinutes(text: string): number {
  const wordCount = text.match(WORD)?.length ?? 0;
  return Math.max(1, Math.round(wordCount / WORDS_PER_MINUTE));
}
