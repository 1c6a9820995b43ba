import type { Chapter } from '@/services/generated/api';
import { findIndexAtTime } from '../video/timeline';

/** A larger change between two time updates is a seek. */
const MAX_PLAYBACK_DELTA_SECONDS = 2.5;
/** A seek to a chapter's start can land on a slightly earlier frame. */
const SEEK_TOLERANCE_SECONDS = 1;
/** A chapter ends one time update early, so that the paused frame still shows its result. */
const END_MARGIN_SECONDS = 0.3;

interface ChapterPosition {
  /** -1 before the first chapter. */
  index: number;
  seconds: number;
}

/** Returns the chapter at `seconds`, and whether playback has reached the end of `previous`. */
export function trackChapter(
  chapters: Chapter[],
  previous: ChapterPosition,
  seconds: number,
): { index: number; hasPreviousEnded: boolean } {
  const index = findIndexAtTime(chapters, seconds);
  if (index < previous.index) {
    const nearIndex = findIndexAtTime(chapters, seconds + SEEK_TOLERANCE_SECONDS);
    return { index: Math.min(nearIndex, previous.index), hasPreviousEnded: false };
  }
  const isSeek = seconds - previous.seconds > MAX_PLAYBACK_DELTA_SECONDS;
  const isAtEnd = findIndexAtTime(chapters, seconds + END_MARGIN_SECONDS) > previous.index;
  return { index, hasPreviousEnded: isAtEnd && !isSeek && previous.index >= 0 };
}
