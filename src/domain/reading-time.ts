const WORDS_PER_MINUTE = 180;
/** Markup such as `##`, `-` or a table's `|` is not a word. */
const WORD = /[\p{L}\p{N}]\S*/gu;

export function countWords(text: string): number {
  return text.match(WORD)?.length ?? 0;
}

export function convertWordsToMinutes(wordCount: number): number {
  return Math.max(1, Math.round(wordCount / WORDS_PER_MINUTE));
}

export function estimateReadingMinutes(text: string): number {
  return convertWordsToMinutes(countWords(text));
}
