import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';
import type { StoreApi } from 'zustand/vanilla';
import { throttle } from 'es-toolkit/function/throttle';
import { createFailureLogger } from '@/lib/logger';
import { useSession } from '@/session/session-context';
import {
  mergePositionEdits,
  savePosition,
  type PositionEdit,
} from '../queries/positions.mutations';
import type { ViewingState } from './viewing-state';

const SAVE_INTERVAL_MS = 10_000;

/**
 * Enqueues the changes of `store` at intervals, on leaving, and when the app goes to the background.
 * `createEdit` returns null for a state that must not be saved.
 */
export function usePositionSaver(
  store: StoreApi<ViewingState>,
  createEdit: (state: ViewingState) => PositionEdit | null,
): void {
  const { mutationQueue } = useSession();
  const lastEditRef = useRef<PositionEdit>(null);
  const createCurrentEdit = useEffectEvent(createEdit);

  useEffect(() => {
    const requestSave = throttle((edit: PositionEdit) => {
      mutationQueue
        .enqueueMutation(savePosition, edit)
        .catch(createFailureLogger('enqueue the material position'));
    }, SAVE_INTERVAL_MS);

    function flushPosition(): void {
      requestSave.flush();
      // Timers are suspended in the background, so the next change must not wait for one.
      requestSave.cancel();
    }

    const unsubscribe = store.subscribe((state) => {
      const edit = createCurrentEdit(state);
      if (!edit) return;
      // The throttle drops intermediate edits, one of which can hold `isFinished`.
      lastEditRef.current = mergePositionEdits(lastEditRef.current ?? edit, edit);
      requestSave(lastEditRef.current);
    });
    const appStateSubscription = AppState.addEventListener('change', flushPosition);
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      flushPosition();
    };
  }, [store, mutationQueue]);
}
