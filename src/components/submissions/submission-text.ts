import { t } from 'i18next';
import { formatDate, formatDateAs } from '@/lib/dates';
import { joinDetails } from '@/lib/join-details';
import type { Submission } from '@/services/generated/api';

/** Formats a timestamp as "14 Jan, 16:58". */
export function formatTimestamp(timestamp: string): string {
  return `${formatDate(timestamp)}, ${formatDateAs(timestamp, 'HH:mm')}`;
}

export function describeReceipt({ receivedAt }: Submission): string {
  return t('submissions.delivery.received', { time: formatTimestamp(receivedAt) });
}

/** Summarises a returned review: "Ines Duarte · 3 comments". */
export function describeReview({ reviewerName, comments }: Submission): string {
  const count = comments.filter(({ authorRole }) => authorRole === 'staff').length;
  return joinDetails([reviewerName, count > 0 && t('submissions.commentCount', { count })]);
}
