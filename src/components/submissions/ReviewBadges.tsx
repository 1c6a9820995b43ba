import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SubmissionSummary } from '@/services/generated/api';
import {
  getSubmissionStatus,
  getTimeliness,
  type SubmissionStatus,
} from '@server/features/submissions/submissions.rules';
import { Badge } from '../ui/Badge';
import { TimelinessBadge } from './TimelinessBadge';

const STATUS_TONES = { to_review: 'interior', ready: 'primary', returned: 'neutral' } as const;

interface ReviewBadgesProps {
  submission: SubmissionSummary;
  /** A status that the surrounding list or row already conveys. */
  impliedStatus?: SubmissionStatus;
}

/** For staff: the status of a review, and the timeliness of work that was not on time. */
export function ReviewBadges({
  submission,
  impliedStatus,
}: ReviewBadgesProps): ReactElement | null {
  const { t } = useTranslation();
  const status = getSubmissionStatus(submission);
  const isOnTime = getTimeliness(submission) === 'on_time';
  if (status === impliedStatus && isOnTime) return null;

  return (
    <View className="mt-1 flex-row flex-wrap gap-1.5">
      {status !== impliedStatus && (
        <Badge
          tone={STATUS_TONES[status]}
          label={t(`roster.reviewStatus.${status}`)}
          numberOfLines={2}
          className="rounded-[18px]"
        />
      )}
      {!isOnTime && <TimelinessBadge submission={submission} />}
    </View>
  );
}
