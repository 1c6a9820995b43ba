import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';

/** The grid measures new tiles before it grows, so its height changes after they render. */
const GRID_LAYOUT_TIMEOUT_MS = 1000;

/**
 * Scrolls to the end of the grid when `lastPickedUri` names a new file.
 * Returns the scroll view's `onContentSizeChange` handler.
 */
export function useNewWorkScroll(
  scrollRef: AnimatedRef<ScrollView>,
  lastPickedUri: string | undefined,
): () => void {
  const deadlineRef = useRef(0);

  useEffect(() => {
    if (!lastPickedUri) return;
    deadlineRef.current = Date.now() + GRID_LAYOUT_TIMEOUT_MS;
    scrollRef.current?.scrollToEnd();
  }, [scrollRef, lastPickedUri]);

  return () => {
    if (Date.now() < deadlineRef.current) scrollRef.current?.scrollToEnd();
  };
}
