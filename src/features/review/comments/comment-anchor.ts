import { range } from 'es-toolkit/math/range';
import type { Stroke } from '@/components/annotations/annotations';
import type { Comment } from '@/services/generated/api';
import { COMMENT_LIMITS } from '@server/features/comments/comments.rules';

/** What a comment is attached to. */
export type CommentAnchor = Pick<
  Comment,
  'parentId' | 'itemId' | 'xFraction' | 'yFraction' | 'pageNumber' | 'strokes'
>;

export const OVERALL_ANCHOR: CommentAnchor = {
  parentId: null,
  itemId: null,
  xFraction: null,
  yFraction: null,
  pageNumber: null,
  strokes: null,
};

const MAX_STROKE_POINT_COUNT = COMMENT_LIMITS.pointCount.max / COMMENT_LIMITS.strokeCount.max;

/** Keeps evenly spaced points, both ends included, so that no drawing exceeds `pointCount`. */
function downsampleStroke(stroke: Stroke): Stroke {
  if (stroke.length <= MAX_STROKE_POINT_COUNT) return stroke;
  const step = (stroke.length - 1) / (MAX_STROKE_POINT_COUNT - 1);
  return range(MAX_STROKE_POINT_COUNT).flatMap((index) => stroke[Math.round(index * step)] ?? []);
}

export function appendStroke(anchor: CommentAnchor, stroke: Stroke): CommentAnchor {
  return { ...anchor, strokes: [...(anchor.strokes ?? []), downsampleStroke(stroke)] };
}

/** Removes the last stroke, or else the marker. Returns null when nothing is left on the image. */
export function removeLastAnnotation(anchor: CommentAnchor): CommentAnchor | null {
  const { strokes, xFraction } = anchor;
  if (strokes && strokes.length > 1) return { ...anchor, strokes: strokes.slice(0, -1) };
  return strokes && xFraction !== null ? { ...anchor, strokes: null } : null;
}
