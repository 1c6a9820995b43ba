export const SUBMISSION_LIMITS = {
  itemCount: { min: 1, max: 20 },
  versionCount: { max: 20 },
  note: { max: 2000 },
} as const;

export const SUBMISSION_STATUSES = ['to_review', 'ready', 'returned'] as const;
export type SubmissionStatus = (typeof SUBMISSION_STATUSES)[number];

/** `received_late` was submitted in time by the phone's clock, but arrived after the deadline. */
type Timeliness = 'on_time' | 'received_late' | 'late';

export const DEFAULT_DUE_TIME = '23:59';

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;

type Timestamp = Date | string;

/** A milestone without a deadline is overdue by the phone's date. */
export function needsDeadline(milestone: {
  dueTime?: string | null;
  requiresSubmission?: boolean;
}): boolean {
  return Boolean(milestone.dueTime || milestone.requiresSubmission);
}

/** `timeMs` is a whole minute. Hermes has no `longOffset` format, so the local time is parsed. */
function getUtcOffsetMs(timeZone: string, timeMs: number): number {
  const localTime = new Date(timeMs).toLocaleString('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  const [month = 1, day, year = 0, hour = 0, minute] = localTime.split(/\D+/).map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute) - timeMs;
}

/**
 * Returns the last millisecond of the minute `dueTime`, or of the day, in `timeZone`. A local time
 * that a clock change skips or repeats resolves to the later of its two timestamps.
 */
export function calculateDeadline(dueDate: string, dueTime: string | null, timeZone: string): Date {
  const localMs = Date.parse(`${dueDate}T${dueTime ?? DEFAULT_DUE_TIME}:00Z`);
  const nextOffsetMs = getUtcOffsetMs(timeZone, localMs + MS_PER_DAY);
  const offsetMs = getUtcOffsetMs(timeZone, localMs - nextOffsetMs);
  return new Date(localMs - offsetMs + MS_PER_MINUTE - 1);
}

function isAfterDeadline(timestamp: Timestamp, deadline: Timestamp | null): boolean {
  return deadline !== null && new Date(timestamp) > new Date(deadline);
}

export function isPastDue(
  { dueDate, deadline }: { dueDate: string; deadline: Timestamp | null },
  today: string,
  now: Date = new Date(),
): boolean {
  return deadline ? isAfterDeadline(now, deadline) : dueDate < today;
}

export function getTimeliness(submission: {
  firstSubmittedAt: Timestamp;
  receivedAt: Timestamp;
  deadline: Timestamp | null;
}): Timeliness {
  if (isAfterDeadline(submission.firstSubmittedAt, submission.deadline)) return 'late';
  return isAfterDeadline(submission.receivedAt, submission.deadline) ? 'received_late' : 'on_time';
}

/** A student receives no unreturned review, so their submission is never `ready`. */
export function getSubmissionStatus(submission: {
  grade: string | null;
  isRevisionRequested: boolean;
  returnedAt: Timestamp | null;
}): SubmissionStatus {
  if (submission.returnedAt) return 'returned';
  return submission.grade || submission.isRevisionRequested ? 'ready' : 'to_review';
}
