import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SubmissionSummary } from '@/services/generated/api';
import { getSubmissionStatus, getTimeliness } from '@server/features/submissions/submissions.rules';
import { Badge } from '../ui/Badge';
import { TimelinessBadge } from './TimelinessBadge';

const STATUS_TONES = { to_review: 'interior', ready: 'primary', returned: 'neutral' } as const;

/** For staff. Work that was on time and has been returned with a grade needs no badge. */
export function ReviewBadges({
  submission,
}: {
  submission: SubmissionSummary;
}): ReactElement | null {
  const { t } = useTranslation();
  const status = getSubmissionStatus(submission);
  const isComplete = status === 'returned' && submission.grade !== null;
  const isOnTime = getTimeliness(submission) === 'on_time';
  if (isComplete && isOnTime) return null;

  return (
    <View className="mt-1 flex-row flex-wrap gap-1.5">
      {!isComplete && (
        <Badge tone={STATUS_TONES[status]} label={t(`roster.reviewStatus.${status}`)} />
      )}
      {!isOnTime && <TimelinessBadge submission={submission} />}
    </View>
  );
}
