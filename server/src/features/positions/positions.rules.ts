/** Above any page count or video duration in seconds. */
export const MAX_POSITION = 1_000_000;

interface ViewedPosition {
  isFinished: boolean;
  /** ISO 8601 in UTC. */
  viewedAt: string;
}

/** Returns the position with the later `viewedAt`. `isFinished` is true if it is in either. */
export function mergePositions<Position extends ViewedPosition>(
  saved: Position | undefined,
  incoming: Position,
): Position {
  if (!saved) return incoming;
  const latest = Date.parse(incoming.viewedAt) >= Date.parse(saved.viewedAt) ? incoming : saved;
  return { ...latest, isFinished: saved.isFinished || incoming.isFinished };
}

interface SourceFields {
  fileKey: string | null;
  url: string | null;
}

/** The file or URL that a position in `material` refers to. Editing a text keeps its positions. */
export function getPositionSource(material: SourceFields): string | null {
  return material.fileKey ?? material.url;
}

/** A position without a `source` counts as one in the current file or URL of `material`. */
export function isReplacedSource(material: SourceFields, source?: string | null): boolean {
  return source !== undefined && source !== getPositionSource(material);
}
