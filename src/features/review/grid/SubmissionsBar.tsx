import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '@/components/layout/BottomBar';
import { Button } from '@/components/ui/Button';
import { useAsyncAction } from '@/hooks/use-async-action';
import { ReturnSheet } from '../grading/ReturnSheet';
import { useReturnSubmissions, type ReviewedSubmission } from '../grading/use-return-submissions';

interface SubmissionsBarProps {
  readySubmissions: ReviewedSubmission[];
  /** Undefined when nothing is left to review. */
  onReviewNext?(): void;
}

export function SubmissionsBar({
  readySubmissions,
  onReviewNext,
}: SubmissionsBarProps): ReactElement | null {
  const { t } = useTranslation();
  const returnAction = useAsyncAction(useReturnSubmissions());
  const [isConfirming, setIsConfirming] = useState(false);
  const count = readySubmissions.length;
  if (count === 0 && !onReviewNext) return null;

  return (
    <BottomBar className="flex-row flex-wrap">
      {count > 0 && (
        <Button
          variant={onReviewNext ? 'tinted' : 'primary'}
          label={t('review.return.all', { count })}
          isLoading={returnAction.isPending}
          onPress={() => setIsConfirming(true)}
          className="grow"
        />
      )}
      {onReviewNext && (
        <Button label={t('review.list.reviewNext')} onPress={onReviewNext} className="grow-[6]" />
      )}
      <ReturnSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('review.return.confirmTitle', { count })}
        description={t('review.return.confirmDescription')}
        confirmLabel={t('review.return.confirm', { count })}
        onConfirm={() => returnAction.run(readySubmissions)}
      />
    </BottomBar>
  );
}
