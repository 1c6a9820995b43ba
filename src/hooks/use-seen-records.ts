import { useCallback } from 'react';
import { useStore } from 'zustand';
import { countDaysUntil } from '@/lib/dates';
import { createFailureLogger } from '@/lib/logger';
import type { AcademicRecord, Enrollment } from '@/services/generated/api';
import { useSession } from '@/session/session-context';

/** A new sign-in has no history, and must not mark the results of past terms as new. */
const MAX_UNSEEN_AGE_DAYS = 30;

/** A grade, or an enrollment that represents its decision. */
type TrackedRecord = AcademicRecord | Enrollment;

interface SeenRecords {
  isUnseen(record: TrackedRecord): boolean;
  markSeen(record: TrackedRecord): void;
}

const getPreferenceId = ({ id }: TrackedRecord): string => `seen/${id}`;

const getDecisionTime = ({ withdrawnByStaffAt, decidedAt }: Enrollment): string | null =>
  withdrawnByStaffAt ?? decidedAt;

/** A corrected grade, or a later decision on an enrollment, is a new revision. */
const getRevision = (record: TrackedRecord): string | null =>
  'grade' in record ? record.grade : getDecisionTime(record);

/** Tracks which grades and enrollment decisions the student has seen on this phone. */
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
    const date = 'grade' in record ? record.recordedAt : getDecisionTime(record);
    if (!date) return false;
    const seenRevision = preferences[getPreferenceId(record)]?.value;
    if (seenRevision) return seenRevision !== getRevision(record);
    return -countDaysUntil(date) <= MAX_UNSEEN_AGE_DAYS;
  }

  return { isUnseen, markSeen };
}
