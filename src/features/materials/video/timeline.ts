import type { StoreApi } from 'zustand/vanilla';

/** The second on the screen. Outside React state, because it changes four times a second. */
export type TimeStore = StoreApi<number>;

/** The index of the last of the ordered `items` that has started by `seconds`, or -1. */
export function findIndexAtTime(items: { startSeconds: number }[], seconds: number): number {
  return items.findLastIndex(({ startSeconds }) => startSeconds <= seconds);
}
