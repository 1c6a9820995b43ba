export const COMMENT_LIMITS = {
  body: { min: 1, max: 5000 },
  strokeCount: { max: 20 },
  /** Of all the strokes of one comment. */
  pointCount: { max: 2000 },
  /** Of one author in one thread, so that nobody can exhaust another user's limit. */
  commentCount: { max: 500 },
} as const;

/** Four decimals address a quarter of a pixel in the largest stored image. */
export function roundFraction(fraction: number): number {
  return Math.round(fraction * 10_000) / 10_000;
}
