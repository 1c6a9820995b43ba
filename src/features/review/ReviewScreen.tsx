import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { Skeleton } from '@/components/ui/Skeleton';
import { AppError } from '@/lib/app-error';
import type { SavedQuery } from '@/queries/core/use-saved-query';
import { useReviewTarget, useTargetVersions, type ReviewTarget } from './queries/review-target';
import { ReviewEditor } from './ReviewEditor';

type ReviewScreenProps = StaticScreenProps<{
  submissionId: string;
  /** A comment or a reply, whose thread is selected at first. */
  commentId?: string;
  /** The submissions that "Next student" steps through, `submissionId` among them. */
  sequence?: ReviewTarget[];
}>;

/** The loading or error state of a query that does not have the submission. */
function ReviewFallback({ query }: { query: SavedQuery<unknown> }): ReactElement {
  const { t } = useTranslation();
  const error = query.error ?? new AppError('not_found', 'submissionId is not among the versions');
  return (
    <QueryScreen
      title={t('review.title')}
      query={{ ...query, data: undefined, error }}
      errorTitle={t('review.errorTitle')}
      skeleton={
        <>
          <Skeleton className="aspect-square rounded-card" />
          <Skeleton className="h-4 w-3/4" />
          <Skeleton className="h-4 w-1/2" />
          <Skeleton className="h-12 rounded-tile" />
        </>
      }
    >
      {() => null}
    </QueryScreen>
  );
}

interface TargetReviewProps {
  target: ReviewTarget;
  sequence: ReviewTarget[];
  commentId?: string;
}

function TargetReview(props: TargetReviewProps): ReactElement {
  const versions = useTargetVersions(props.target);
  const submission = versions.data?.find(({ id }) => id === props.target.id);
  if (!submission) return <ReviewFallback query={versions} />;
  return <ReviewEditor submission={submission} versions={versions} {...props} />;
}

function SingleReview({
  submissionId,
  commentId,
}: ReviewScreenProps['route']['params']): ReactElement {
  const query = useReviewTarget(submissionId);
  if (!query.data) return <ReviewFallback query={query} />;
  return <TargetReview target={query.data} sequence={[query.data]} commentId={commentId} />;
}

export function ReviewScreen({ route }: ReviewScreenProps): ReactElement {
  const { submissionId, commentId, sequence = [] } = route.params;
  const target = sequence.find(({ id }) => id === submissionId);
  if (!target) return <SingleReview key={submissionId} {...route.params} />;
  return (
    <TargetReview key={submissionId} target={target} sequence={sequence} commentId={commentId} />
  );
}
