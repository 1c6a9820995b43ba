import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '@/components/layout/BottomBar';
import { Button } from '@/components/ui/Button';
import { useAsyncAction } from '@/hooks/use-async-action';
import type { Submission } from '@/services/generated/api';
import { useIsLargeText } from '@/theme/font-scaling';
import { getSubmissionStatus } from '@server/features/submissions/submissions.rules';
import { ReturnSheet } from './ReturnSheet';
import { useReturnSubmissions } from './use-return-submissions';

interface ReviewBarProps {
  submission: Submission;
  hasNext: boolean;
  /** Opens the next submission, or closes the last. A return calls it too. */
  onContinue(): void;
}

export function ReviewBar({ submission, hasNext, onContinue }: ReviewBarProps): ReactElement {
  const { t } = useTranslation();
  const returnSubmissions = useReturnSubmissions();
  const [isConfirming, setIsConfirming] = useState(false);
  const nextLabelKey = useIsLargeText() ? 'common.next' : 'review.nextStudent';
  const status = getSubmissionStatus(submission);
  const returnAction = useAsyncAction(async () => {
    if (await returnSubmissions([submission])) onContinue();
  });

  return (
    <BottomBar className="flex-row">
      {status !== 'returned' && (
        <Button
          variant="tinted"
          label={t('review.return.one')}
          isDisabled={status === 'to_review' && submission.comments.length === 0}
          onPress={status === 'ready' ? returnAction.run : () => setIsConfirming(true)}
          className="min-w-[32%]"
        />
      )}
      <Button
        label={t(hasNext ? nextLabelKey : 'common.done')}
        accessibilityLabel={hasNext ? t('review.nextStudent') : undefined}
        onPress={onContinue}
        className="flex-1"
      />
      <ReturnSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('review.return.ungradedTitle')}
        description={t('review.return.ungradedDescription', { name: submission.studentName })}
        confirmLabel={t('review.return.ungradedConfirm')}
        onConfirm={returnAction.run}
      />
    </BottomBar>
  );
}
