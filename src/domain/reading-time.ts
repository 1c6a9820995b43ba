const WORDS_PER_MINUTE = 180;

export function estimateReadingMinutes(text: string): number {
  return Math.max(1, Math.round(text.split(/\s+/).length / WORDS_PER_MINUTE));
}
