import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { getErrorCode } from '@/lib/app-error';
import type { DecisionRequest } from './use-decision';

interface DecisionNoticeProps {
  request: DecisionRequest;
  seatsLeft: number;
  onEditSeats(): void;
}

/** Shows why a decision failed, with the action that resolves it. */
export function DecisionNotice({
  request,
  seatsLeft,
  onEditSeats,
}: DecisionNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  if (request.closedReason) {
    return (
      <Notice
        tone="warning"
        message={t(`roster.applications.closed.${request.closedReason}`)}
        detail={t('common.dismiss')}
        onPress={request.dismissApplication}
      />
    );
  }
  if (getErrorCode(request.error) === 'course_full') {
    // The limit may have been raised since, on another application's card.
    if (seatsLeft > 0) return null;
    return (
      <Notice
        tone="danger"
        message={t('errors.course_full')}
        detail={t('roster.seats.edit')}
        onPress={onEditSeats}
      />
    );
  }
  return <ErrorNotice error={request.error} onRetry={request.retryDecision} />;
}
