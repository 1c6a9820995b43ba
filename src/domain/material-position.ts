import type { CourseContent, Material, MaterialPosition } from '@/services/generated/api';

// A position is a PDF's page number from 1, a video's second, or a text's fraction from 0 to 1.

export type MaterialLength = Pick<Material, 'type' | 'pageCount' | 'durationSeconds'>;

/** A video's closing seconds need not be watched. The smaller of the two margins applies. */
const VIDEO_END_MARGIN = { seconds: 10, fraction: 0.05 };

export function findMaterial({ modules }: CourseContent, materialId: string): Material | undefined {
  return modules.flatMap(({ materials }) => materials).find(({ id }) => id === materialId);
}

export function findPosition(
  { positions }: CourseContent,
  materialId: string,
): MaterialPosition | undefined {
  return positions.find((position) => position.materialId === materialId);
}

/** From 0 to 1, or null for a YouTube video, whose duration is unknown. */
export function calculateViewedFraction(
  { type, pageCount, durationSeconds }: MaterialLength,
  position: number,
): number | null {
  if (type === 'link') return 1;
  const endPosition = type === 'text' ? 1 : (pageCount ?? durationSeconds);
  return endPosition ? Math.min(position / endPosition, 1) : null;
}

export function isEndPosition(material: MaterialLength, position: number): boolean {
  const { durationSeconds } = material;
  if (!durationSeconds) return calculateViewedFraction(material, position) === 1;
  const { seconds, fraction } = VIDEO_END_MARGIN;
  return position >= durationSeconds - Math.min(seconds, durationSeconds * fraction);
}

/** True when the student stopped before the end, on a first viewing or a repeated one. */
export function isPartlyViewed(
  material: MaterialLength,
  { position, isFinished }: MaterialPosition,
): boolean {
  return !isFinished || (position > 0 && !isEndPosition(material, position));
}

/** Undefined means the start: a video or a text that was left at its end opens there. */
export function getResumePosition(
  material: MaterialLength,
  saved: MaterialPosition | undefined,
): number | undefined {
  if (!saved) return undefined;
  // The position is not a page number if staff have changed the material's type since.
  if (material.type === 'pdf') return Math.max(Math.floor(saved.position), 1);
  return isPartlyViewed(material, saved) ? saved.position : undefined;
}
