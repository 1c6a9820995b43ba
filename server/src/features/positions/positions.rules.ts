/** Above any page count or video duration in seconds. */
export const MAX_POSITION = 1_000_000;

interface ViewedPosition {
  isFinished: boolean;
  /** ISO 8601 in UTC. */
  viewedAt: string;
}

/** The more recently viewed position wins, and a finished material stays finished. */
export function mergePositions<Position extends ViewedPosition>(
  saved: Position | undefined,
  incoming: Position,
): Position {
  if (!saved) return incoming;
  const latest = Date.parse(incoming.viewedAt) >= Date.parse(saved.viewedAt) ? incoming : saved;
  return { ...latest, isFinished: saved.isFinished || incoming.isFinished };
}
