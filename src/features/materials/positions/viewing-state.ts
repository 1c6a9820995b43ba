import { isEndPosition, type MaterialLength } from '@/domain/material-position';
import type { Material, MaterialType } from '@/services/generated/api';
import { parseYouTubeUrl } from '@server/features/materials/links.rules';

/** `opening` shows the saved position or the start. `lookup` shows a note or a search result. */
export type VisitKind = 'opening' | 'lookup';

/** The distance from a visited position that does not yet count as reading or watching on. */
const VISIT_MARGINS: Record<MaterialType, Record<VisitKind, number>> = {
  pdf: { opening: 0, lookup: 1 },
  video: { opening: 3, lookup: 20 },
  text: { opening: 0, lookup: 0 },
  link: { opening: 0, lookup: 0 },
};

/** The last screen of a PDF holds several slides, so scrolling can skip page numbers. */
const MAX_SCROLLED_PAGE_COUNT = 3;

export interface ViewingState {
  /** The position on the screen, which differs from the saved one during a visit. */
  position: number;
  /** Null once the student has moved on, from when `position` is saved. */
  visit: { position: number; kind: VisitKind } | null;
  /** Where the current uninterrupted scrolling began. */
  scrollStartPosition: number;
  /** True if the change to `position` finished the material. */
  hasReachedEnd: boolean;
}

/** The position that the view of `material` reports when it is sent to `targetPosition`. */
function resolvePosition({ pageCount, url }: Material, targetPosition: number | undefined): number {
  if (pageCount) return Math.min(targetPosition ?? 1, pageCount);
  return targetPosition ?? (url ? parseYouTubeUrl(url)?.startSeconds : 0) ?? 0;
}

export function startVisit(
  material: Material,
  targetPosition: number | undefined,
  kind: VisitKind,
): ViewingState {
  const position = resolvePosition(material, targetPosition);
  return {
    position,
    visit: { position, kind },
    scrollStartPosition: position,
    hasReachedEnd: false,
  };
}

/** Returns the state after the view has reported `position`. */
export function applyPositionChange(
  material: MaterialLength,
  state: ViewingState,
  position: number,
): ViewingState {
  const { type, pageCount } = material;
  const { visit } = state;
  const isPageJump =
    type === 'pdf' && Math.abs(position - state.position) > MAX_SCROLLED_PAGE_COUNT;
  const scrollStartPosition = isPageJump ? position : state.scrollStartPosition;
  const previousPosition = type === 'pdf' ? scrollStartPosition : state.position;
  const hasReachedEnd =
    pageCount === 1 ||
    (isEndPosition(material, position) && !isEndPosition(material, previousPosition));
  const isVisiting =
    visit !== null &&
    !hasReachedEnd &&
    Math.abs(position - visit.position) <= VISIT_MARGINS[type][visit.kind];
  return { position, visit: isVisiting ? visit : null, scrollStartPosition, hasReachedEnd };
}
