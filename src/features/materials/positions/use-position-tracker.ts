import { useCallback, useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { pick } from 'es-toolkit/object/pick';
import { getResumePosition } from '@/domain/material-position';
import { useIsStudent } from '@/hooks/use-role';
import { useMaterialFile } from '@/queries/downloads/downloads';
import type { Material, MaterialPosition } from '@/services/generated/api';
import { getPositionSource } from '@server/features/positions/positions.rules';
import { usePositionSaver } from './use-position-saver';
import {
  applyPositionChange,
  startVisit,
  type ViewingState,
  type VisitKind,
} from './viewing-state';

export type PositionStore = StoreApi<ViewingState>;

interface PositionTrackerOptions {
  courseId: string;
  material: Material;
  savedPosition: MaterialPosition | undefined;
  /** Read once, when the material opens. */
  initialState: ViewingState;
}

interface PositionTracker {
  /** Outside React state, so that a new position renders only the components that show it. */
  store: PositionStore;
  /** A later position from another phone. Nothing is saved until `dismissOffer` is called. */
  offeredPosition: number | null;
  dismissOffer(): void;
  reportPosition(position: number): void;
  /** Call before the view seeks to a `position` that must not be saved. */
  reportVisit(position: number, kind?: VisitKind): void;
  /** Call before the view jumps to a `position` that is saved but must not finish the material. */
  reportJump(position: number): void;
  reportEnd(): void;
}

/** Follows the position on the screen, and saves it once a student reads or watches on. */
export function usePositionTracker({
  courseId,
  material,
  savedPosition,
  initialState,
}: PositionTrackerOptions): PositionTracker {
  const isStudent = useIsStudent();
  const { isOutdated } = useMaterialFile(courseId, material);
  const [store] = useState<PositionStore>(() => createStore(() => initialState));
  const [offerStore] = useState(() => createStore<number | null>(() => null));
  const offeredPosition = useStore(offerStore);
  const savedAtMs = savedPosition ? Date.parse(savedPosition.viewedAt) : 0;
  const resumePosition = getResumePosition(material, savedPosition);
  const viewedAtMsRef = useRef(savedAtMs);

  useEffect(() => {
    if (savedAtMs <= viewedAtMsRef.current) return;
    viewedAtMsRef.current = savedAtMs;
    const isResuming = store.getInitialState().visit?.kind === 'opening';
    if (isResuming && resumePosition !== store.getState().position)
      offerStore.setState(resumePosition ?? null);
  }, [store, offerStore, savedAtMs, resumePosition]);

  usePositionSaver(store, ({ position, visit, hasReachedEnd }) => {
    if (!isStudent || visit || isOutdated || offeredPosition !== null) return null;
    // A phone whose clock is behind must still replace the position that it resumed from.
    viewedAtMsRef.current = Math.max(viewedAtMsRef.current, Date.now());
    return {
      ...pick(material, ['moduleId', 'title', 'type', 'pageCount', 'durationSeconds']),
      courseId,
      materialId: material.id,
      source: getPositionSource(material),
      position,
      isFinished: hasReachedEnd,
      viewedAt: new Date(viewedAtMsRef.current).toISOString(),
    };
  });

  const reportPosition = useCallback(
    (position: number) => store.setState((state) => applyPositionChange(material, state, position)),
    [store, material],
  );
  const reportVisit = useCallback(
    (position: number, kind: VisitKind = 'lookup') =>
      store.setState(startVisit(material, position, kind)),
    [store, material],
  );
  const reportJump = useCallback(
    (position: number) => store.setState({ scrollStartPosition: position }),
    [store],
  );
  const reportEnd = useCallback(
    () => store.setState({ position: 0, visit: null, hasReachedEnd: true }),
    [store],
  );
  const dismissOffer = (): void => offerStore.setState(null);

  return {
    store,
    offeredPosition,
    dismissOffer,
    reportPosition,
    reportVisit,
    reportJump,
    reportEnd,
  };
}
