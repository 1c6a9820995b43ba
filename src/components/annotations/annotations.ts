import { t } from 'i18next';
import type { Comment, StrokePoint } from '@/services/generated/api';
import { groupThreads } from '../comments/comment-threads';

export type Stroke = StrokePoint[];

/** A comment as it is drawn on an image. Points are fractions of the image's size. */
export interface Annotation {
  /** The comment's id. */
  id: string;
  number: number;
  body: string;
  point: StrokePoint;
  strokes: Stroke[];
}

const REGIONS = [
  ['topLeft', 'top', 'topRight'],
  ['left', 'centre', 'right'],
  ['bottomLeft', 'bottom', 'bottomRight'],
] as const;

/** A drawing without coordinates of its own has its marker where its first stroke starts. */
export function getMarkerPoint({
  xFraction: x,
  yFraction: y,
  strokes,
}: Pick<Comment, 'xFraction' | 'yFraction' | 'strokes'>): StrokePoint | undefined {
  return x !== null && y !== null ? { x, y } : strokes?.[0]?.[0];
}

/** Pass all the comments of the submission, because numbers continue from item to item. */
export function listAnnotations(comments: Comment[], itemId: string): Annotation[] {
  return groupThreads(comments).flatMap(({ root, number }) => {
    const point = getMarkerPoint(root);
    if (root.itemId !== itemId || !point || number === null) return [];
    return { id: root.id, number, body: root.body, point, strokes: root.strokes ?? [] };
  });
}

function formatRegion({ x, y }: StrokePoint): string {
  const getIndex = (fraction: number): number => Math.min(Math.floor(fraction * 3), 2);
  return t(`comments.regions.${REGIONS[getIndex(y)]?.[getIndex(x)] ?? 'centre'}`);
}

/** The text equivalent for screen readers: "Pin 1, top left. The neckline sits well now." */
export function describeAnnotation({ number, body, point, strokes }: Annotation): string {
  const start = formatRegion(point);
  const end = formatRegion(strokes.at(-1)?.at(-1) ?? point);
  const drawingKey = start === end ? 'drawing' : 'longDrawing';
  const key = strokes.length > 0 ? drawingKey : 'marker';
  return t(`comments.annotation.${key}`, { number, start, end, body }).trim();
}
