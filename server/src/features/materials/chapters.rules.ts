export const CHAPTER_LIMITS = {
  count: { max: 100 },
  title: { min: 1, max: 120 },
  startSeconds: { min: 0, max: 24 * 3600 },
} as const;

/** A chapter ends where the next one starts. */
export interface Chapter {
  startSeconds: number;
  title: string;
}

export function sortChapters(chapters: Chapter[]): Chapter[] {
  return [...chapters].sort((first, second) => first.startSeconds - second.startSeconds);
}
