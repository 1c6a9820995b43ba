import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import {
  memo,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { getResumePosition } from '@/domain/material-position';
import { useIsStudent } from '@/hooks/use-role';
import { useMarkMaterialOpened } from '@/queries/notifications/material-changes';
import type { MaterialType } from '@/services/generated/api';
import { LinkMaterial } from './link/LinkMaterial';
import {
  findNextMaterial,
  type MaterialViewHandle,
  type MaterialViewProps,
  type NoteTarget,
} from './material-view';
import { PdfMaterial } from './pdf/PdfMaterial';
import { PositionOfferSheet } from './positions/PositionOfferSheet';
import { usePositionTracker } from './positions/use-position-tracker';
import { useSavedPosition } from './positions/use-saved-position';
import { startVisit } from './positions/viewing-state';
import { TextMaterial } from './text/TextMaterial';
import { VideoMaterial } from './video/VideoMaterial';

// Each saved position changes the course content, which must not render the open view again.
const MATERIAL_VIEWS: Record<MaterialType, ComponentType<MaterialViewProps>> = {
  pdf: memo(PdfMaterial),
  video: memo(VideoMaterial),
  link: memo(LinkMaterial),
  text: memo(TextMaterial),
};

interface MaterialViewerProps extends Pick<
  MaterialViewProps,
  'module' | 'material' | 'startQuery'
> {
  requestedPosition: number | undefined;
}

/** Connects the view of a material's type to the student's position, notes and next action. */
export function MaterialViewer({
  module,
  material,
  requestedPosition,
  startQuery,
}: MaterialViewerProps): ReactElement {
  const { id: moduleId, courseId } = module;
  const navigation = useNavigation();
  const isStudent = useIsStudent();
  const viewRef = useRef<MaterialViewHandle>(null);
  const savedPosition = useSavedPosition(courseId, material.id);
  const [startPosition, setStartPosition] = useState(
    requestedPosition ?? getResumePosition(material, savedPosition),
  );
  const visitKind = requestedPosition === undefined ? 'opening' : 'lookup';
  const initialState = startVisit(material, startPosition, visitKind);
  const tracker = usePositionTracker({ courseId, material, savedPosition, initialState });
  const { reportVisit } = tracker;
  const nextMaterialId = findNextMaterial(module, material)?.id;
  useMarkMaterialOpened(courseId, material);

  // The route is restored after an expired sign-in, and must then open at the saved position.
  useEffect(() => {
    if (requestedPosition === undefined) return undefined;
    return tracker.store.subscribe(({ position }) => {
      if (position !== requestedPosition)
        navigation.dispatch(CommonActions.setParams({ position: undefined, query: undefined }));
    });
  }, [navigation, tracker.store, requestedPosition]);

  const noteTarget = useMemo<NoteTarget>(
    () => ({
      courseId,
      material,
      positionStore: tracker.store,
      seekTo(position) {
        reportVisit(position);
        viewRef.current?.seekTo(position);
      },
    }),
    [courseId, material, tracker.store, reportVisit],
  );
  const openNextScreen = useCallback(() => {
    // `popTo` replaces this screen with the module when the material was opened from elsewhere.
    navigation.dispatch(
      nextMaterialId
        ? StackActions.replace('Material', { courseId, materialId: nextMaterialId })
        : StackActions.popTo('Module', { courseId, moduleId }),
    );
  }, [navigation, courseId, moduleId, nextMaterialId]);

  function acceptOffer(position: number): void {
    reportVisit(position, 'opening');
    // A PDF that is still downloading has no view to seek in yet.
    setStartPosition(position);
    viewRef.current?.seekTo(position);
    tracker.dismissOffer();
  }

  const MaterialView = MATERIAL_VIEWS[material.type];
  return (
    <>
      <MaterialView
        ref={viewRef}
        module={module}
        material={material}
        startPosition={startPosition}
        startQuery={startQuery}
        noteTarget={isStudent ? noteTarget : null}
        onPositionChange={tracker.reportPosition}
        onLookup={reportVisit}
        onJump={tracker.reportJump}
        onEnd={tracker.reportEnd}
        onNext={openNextScreen}
      />
      <PositionOfferSheet
        type={material.type}
        position={tracker.offeredPosition}
        onAccept={acceptOffer}
        onClose={tracker.dismissOffer}
      />
    </>
  );
}
