import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Thread } from '@/components/comments/comment-threads';
import { CommentThread } from '@/components/comments/CommentThread';
import type { CommentActions } from '@/components/comments/use-comment-actions';
import { GradeTile } from '@/components/grades/GradeTile';
import { describeReceipt } from '@/components/submissions/submission-text';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/lib/join-details';
import { useUnsentSubmissions } from '@/queries/submissions/unsent-submissions';
import type { Submission } from '@/services/generated/api';
import { DeliveryCard } from '../milestone/DeliveryCard';

interface ReviewSummaryProps {
  submission: Submission;
  /** The overall comment. */
  thread: Thread | undefined;
  actions: CommentActions;
  isLatest: boolean;
}

/** Names the comment's author too, when another tutor gave the grade. */
function describeAuthors(
  { grade, reviewerName: name, version }: Submission,
  thread?: Thread,
): string {
  return joinDetails([
    thread?.root.authorName !== name && thread?.root.authorName,
    name &&
      t(grade ? 'submissions.feedback.gradedBy' : 'submissions.feedback.returnedBy', { name }),
    t('submissions.version', { version }),
  ]);
}

export function ReviewSummary({
  submission,
  thread,
  actions,
  isLatest,
}: ReviewSummaryProps): ReactElement {
  const navigation = useNavigation();
  const { id, courseId, milestoneId, grade, returnedAt, isRevisionRequested } = submission;
  const unsentEdit = useUnsentSubmissions().find(({ recordId }) => recordId === id);
  if (unsentEdit) return <DeliveryCard edit={unsentEdit} />;

  const statusText = t(
    returnedAt ? 'submissions.status.returned' : 'submissions.delivery.awaitingReview',
  );
  return (
    <Card className="gap-3.5">
      <View className="flex-row gap-3">
        {grade ? (
          <GradeTile grade={grade} />
        ) : (
          <IconTile icon={returnedAt ? MessageCircle : Check} />
        )}
        <View className="flex-1 justify-center gap-0.5">
          <Text selectable variant="label">
            {thread?.root.body ?? statusText}
          </Text>
          <Text variant="caption" color="muted-foreground">
            {returnedAt ? describeAuthors(submission, thread) : describeReceipt(submission)}
          </Text>
          {isRevisionRequested && (
            <Badge
              tone="interior"
              label={t('submissions.status.revisionRequested')}
              className="mt-1"
            />
          )}
        </View>
      </View>
      {thread && thread.replies.length > 0 && (
        <CommentThread comments={thread.replies} actions={actions} />
      )}
      {isRevisionRequested && isLatest && (
        <Button
          size="small"
          variant="tinted"
          icon={Send}
          label={t('submissions.startVersion')}
          onPress={() => navigation.navigate('NewSubmission', { courseId, milestoneId })}
        />
      )}
    </Card>
  );
}
