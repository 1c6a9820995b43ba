import { useRef, useState } from 'react';
import { createStore } from 'zustand/vanilla';
import type { Chapter, Material } from '@/services/generated/api';
import { findIndexAtTime, type TimeStore } from '../video/timeline';
import { trackChapter } from './chapter-tracking';

type ChapterEndAction = 'continue' | 'pause' | 'loop';

interface ChapterPlaybackOptions {
  material: Material;
  startSeconds: number;
  seekPlayer(seconds: number): void;
}

export interface ChapterPlayback {
  chapters: Chapter[];
  /** -1 before the first chapter. */
  index: number;
  timeStore: TimeStore;
  endAction: ChapterEndAction;
  setEndAction(action: ChapterEndAction): void;
  /** The player must stay paused, because chapter `index` has ended. */
  isWaiting: boolean;
  seekTo(seconds: number): void;
  /** An `index` past the last chapter only ends the wait. */
  playChapter(index: number): void;
  /** Ends the wait without a seek, because the player has already resumed. */
  reportPlay(): void;
  reportTime(seconds: number): void;
  reportEnd(): void;
}

/** A video that has been replaced with a shorter one keeps the chapters past its end. */
function listPlayableChapters({ chapters, durationSeconds }: Material): Chapter[] {
  return (chapters ?? []).filter(
    ({ startSeconds }) => startSeconds < (durationSeconds ?? Infinity),
  );
}

/** Follows the current chapter, and pauses or loops at its end. */
export function useChapterPlayback({
  material,
  startSeconds,
  seekPlayer,
}: ChapterPlaybackOptions): ChapterPlayback {
  const chapters = listPlayableChapters(material);
  const [timeStore] = useState(() => createStore(() => startSeconds));
  const [index, setIndex] = useState(findIndexAtTime(chapters, startSeconds));
  const [endAction, setEndAction] = useState<ChapterEndAction>('continue');
  const [hasPaused, setHasPaused] = useState(false);
  // Staff can remove the chapters while the video is open.
  const isWaiting = hasPaused && chapters.length > 0;
  // A time update can arrive between a seek and the next render.
  const indexRef = useRef(index);

  function setPosition(nextIndex: number, seconds: number): void {
    indexRef.current = nextIndex;
    setIndex(nextIndex);
    timeStore.setState(seconds);
  }

  function seekTo(seconds: number): void {
    setHasPaused(false);
    setPosition(findIndexAtTime(chapters, seconds), seconds);
    seekPlayer(seconds);
  }

  function playChapter(chapterIndex: number): void {
    const chapter = chapters[chapterIndex];
    if (chapter) seekTo(chapter.startSeconds);
    else setHasPaused(false);
  }

  function endChapter(): void {
    if (endAction === 'loop') playChapter(indexRef.current);
    if (endAction === 'pause') setHasPaused(true);
  }

  return {
    chapters,
    index: Math.min(index, chapters.length - 1),
    timeStore,
    endAction,
    setEndAction(action) {
      setEndAction(action);
      if (isWaiting) playChapter(action === 'loop' ? index : index + 1);
    },
    isWaiting,
    seekTo,
    playChapter,
    reportPlay() {
      const nextChapter = chapters[index + 1];
      if (isWaiting && nextChapter) setPosition(index + 1, nextChapter.startSeconds);
      setHasPaused(false);
    },
    reportTime(seconds) {
      if (isWaiting) return;
      const previous = { index: indexRef.current, seconds: timeStore.getState() };
      const next = trackChapter(chapters, previous, seconds);
      if (next.hasPreviousEnded && endAction !== 'continue') endChapter();
      else setPosition(next.index, seconds);
    },
    reportEnd: endChapter,
  };
}
