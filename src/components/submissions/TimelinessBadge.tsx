import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge';
import { formatDateAs } from '@/lib/dates';
import type { Submission } from '@/services/generated/api';
import { getTimeliness } from '@server/features/submissions/submissions.rules';

interface TimelinessBadgeProps {
  submission: Pick<Submission, 'firstSubmittedAt' | 'receivedAt' | 'deadline'>;
  /** Shows the date and time of a late arrival, instead of the one that differs from the deadline. */
  hasFullTime?: boolean;
}

export function TimelinessBadge({ submission, hasFullTime }: TimelinessBadgeProps): ReactElement {
  const { t } = useTranslation();
  const { firstSubmittedAt, receivedAt, deadline } = submission;
  const timeliness = getTimeliness(submission);

  if (!deadline || timeliness === 'on_time')
    return <Badge tone="primary" label={t('review.timeliness.onTime')} />;
  if (timeliness === 'late') {
    const duration = formatDistanceStrict(firstSubmittedAt, deadline);
    const label = t('review.timeliness.late', { duration });
    return <Badge tone="warning" label={label} />;
  }
  const shortPattern = isSameDay(receivedAt, deadline) ? 'HH:mm' : 'd MMM';
  const time = formatDateAs(receivedAt, hasFullTime ? 'd MMM, HH:mm' : shortPattern);
  return <Badge label={t('review.timeliness.received', { time })} />;
}
