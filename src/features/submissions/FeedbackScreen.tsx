import type { StaticScreenProps } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/layout/EmptyState';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { Skeleton, SkeletonRows } from '@/components/ui/Skeleton';
import { useOwnSubmissions } from '@/queries/submissions/submissions';
import { FeedbackViewer } from './feedback/FeedbackViewer';

type FeedbackScreenProps = StaticScreenProps<{
  submissionId: string;
  /** A comment or a reply, whose thread is selected at first. */
  commentId?: string;
}>;

export function FeedbackScreen({ route }: FeedbackScreenProps): ReactElement {
  const { submissionId, commentId } = route.params;
  const { t } = useTranslation();
  const query = useOwnSubmissions();
  const { data: submissions = [], refetch } = query;
  const submission = submissions.find(({ id }) => id === submissionId);

  // A notification can announce a return or a reply that is newer than the saved list.
  useEffect(() => void refetch(), [refetch, submissionId, commentId]);

  if (submission) {
    return (
      <FeedbackViewer
        key={`${submissionId}/${commentId}`}
        query={query}
        versions={submissions.filter(({ milestoneId }) => milestoneId === submission.milestoneId)}
        initialVersion={submission}
        initialCommentId={commentId}
      />
    );
  }
  return (
    <QueryScreen
      title={t('submissions.feedback.title')}
      query={query.isFetching ? { ...query, data: undefined } : query}
      errorTitle={t('submissions.feedback.errorTitle')}
      skeleton={
        <>
          <Skeleton className="h-72 rounded-card" />
          <SkeletonRows rowCount={2} />
        </>
      }
    >
      {() => (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('submissions.feedback.missingTitle')}
          description={t('submissions.feedback.missingDescription')}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
    </QueryScreen>
  );
}
