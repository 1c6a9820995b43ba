/** Left free so that queued edits and saved queries can still be written. */
const RESERVED_BYTES = 20_000_000;

/** The space to free before `requiredBytes` fit, or 0 when they fit. */
export function calculateShortfallBytes(requiredBytes: number, freeBytes: number): number {
  return Math.max(0, requiredBytes + RESERVED_BYTES - freeBytes);
}
