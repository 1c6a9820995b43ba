import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { throttle } from 'es-toolkit/function/throttle';
import { isEndPosition } from '@/domain/material-position';
import { createFailureLogger } from '@/lib/logger';
import type { Material, MaterialPosition } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { savePosition } from './queries/positions.mutations';

const SAVE_INTERVAL_MS = 10_000;

export type PositionStore = StoreApi<{ position: number; isFinished: boolean; viewedAtMs: number }>;

interface PositionTrackerOptions {
  courseId: string;
  material: Material;
  savedPosition: MaterialPosition | undefined;
  startPosition: number | undefined;
}

interface PositionTracker {
  /** Outside React state, so that a new position renders only the components that show it. */
  store: PositionStore;
  reportPosition(position: number): void;
  reportEnd(): void;
}

/** Saves a student's position at intervals, on leaving, and when the app goes to the background. */
export function usePositionTracker({
  courseId,
  material,
  savedPosition,
  startPosition = 0,
}: PositionTrackerOptions): PositionTracker {
  const { account, mutationQueue } = useSession();
  const isStudent = account?.role === 'student';
  const [store] = useState<PositionStore>(() =>
    createStore(() => ({
      position: startPosition,
      isFinished: Boolean(savedPosition?.isFinished),
      viewedAtMs: savedPosition ? Date.parse(savedPosition.viewedAt) : 0,
    })),
  );

  const enqueuePosition = useEffectEvent(() => {
    const { position, isFinished, viewedAtMs } = store.getState();
    const { id: materialId, moduleId, title, type, pageCount, durationSeconds } = material;
    const viewedAt = new Date(viewedAtMs).toISOString();
    const summary = { courseId, moduleId, materialId, title, type, pageCount, durationSeconds };
    mutationQueue
      .enqueueMutation(savePosition, { ...summary, position, isFinished, viewedAt })
      .catch(createFailureLogger('enqueue the material position'));
  });

  useEffect(() => {
    if (!isStudent) return undefined;
    const requestSave = throttle(() => enqueuePosition(), SAVE_INTERVAL_MS);
    function flushPosition(): void {
      requestSave.flush();
      // Timers are suspended in the background, so the next change must not wait for one.
      requestSave.cancel();
    }
    const unsubscribe = store.subscribe(requestSave);
    const appStateSubscription = AppState.addEventListener('change', flushPosition);
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      flushPosition();
    };
  }, [store, isStudent]);

  const reportPosition = useCallback(
    (position: number, hasEnded = isEndPosition(material, position)) =>
      store.setState(({ isFinished, viewedAtMs }) => ({
        position,
        isFinished: isFinished || hasEnded,
        // A phone whose clock is behind must still replace the position that it resumed from.
        viewedAtMs: Math.max(viewedAtMs, Date.now()),
      })),
    [store, material],
  );
  const reportEnd = useCallback(() => reportPosition(0, true), [reportPosition]);

  return { store, reportPosition, reportEnd };
}
