import { useCallback } from 'react';
import { useStore } from 'zustand';
import { countDaysUntil } from '@/lib/dates';
import { createFailureLogger } from '@/lib/logger';
import type { AcademicRecord, Enrollment, Submission } from '@/services/generated/api';
import { useSession } from '@/session/session-context';

/** A new sign-in has no history, and must not mark the results of past terms as new. */
const MAX_UNSEEN_AGE_DAYS = 30;

/** A grade, an enrollment that represents its decision, or a submission that represents its review. */
type TrackedRecord = AcademicRecord | Enrollment | Submission;

interface SeenRecords {
  isUnseen(record: TrackedRecord): boolean;
  markSeen(record: TrackedRecord): void;
}

const getPreferenceId = ({ id }: TrackedRecord): string => `seen/${id}`;

const getDecisionTime = ({ withdrawnByStaffAt, decidedAt }: Enrollment): string | null =>
  withdrawnByStaffAt ?? decidedAt;

function getFeedbackTime({ returnedAt, comments }: Submission): string | null {
  const commentTime = comments.findLast(({ authorRole }) => authorRole === 'staff')?.createdAt;
  return returnedAt && commentTime && commentTime > returnedAt ? commentTime : returnedAt;
}

function getEventTime(record: TrackedRecord): string | null {
  if ('returnedAt' in record) return getFeedbackTime(record);
  return 'recordedAt' in record ? record.recordedAt : getDecisionTime(record);
}

/** A corrected grade, a later decision on an enrollment, or a tutor's reply is a new revision. */
const getRevision = (record: TrackedRecord): string | null =>
  'recordedAt' in record ? record.grade : getEventTime(record);

/** Tracks which grades, reviews and enrollment decisions the student has seen on this phone. */
export function useSeenRecords(): SeenRecords {
  const { userPreferences } = useSession();
  const preferences = useStore(userPreferences.store);

  const markSeen = useCallback(
    (record: TrackedRecord) => {
      const [id, value] = [getPreferenceId(record), getRevision(record)];
      if (!value || userPreferences.getRecord(id)?.value === value) return;
      userPreferences.putRecord({ id, value }).catch(createFailureLogger('mark a record as seen'));
    },
    [userPreferences],
  );

  function isUnseen(record: TrackedRecord): boolean {
    const date = getEventTime(record);
    if (!date) return false;
    const seenRevision = preferences[getPreferenceId(record)]?.value;
    if (seenRevision) return seenRevision !== getRevision(record);
    return -countDaysUntil(date) <= MAX_UNSEEN_AGE_DAYS;
  }

  return { isUnseen, markSeen };
}
