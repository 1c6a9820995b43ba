import { t } from 'i18next';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Switch } from '@/components/ui/Switch';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { getQuestionReference, shareQuestion } from '@/queries/questions/questions.mutations';
import type { Question } from '@/services/generated/api';

function describeSharing({ materialId, pageNumber }: Question): string {
  if (!materialId) return t('questions.share.inCourse');
  return pageNumber ? t('questions.share.onPage', { pageNumber }) : t('questions.share.onMaterial');
}

export function SharingCard({ question }: { question: Question }): ReactElement {
  const enqueueMutation = useEnqueueMutation();
  const replyIds = question.comments
    .filter(({ authorRole }) => authorRole === 'staff')
    .map(({ id }) => id);
  const privateCount = replyIds.filter((id) => !question.sharedCommentIds.includes(id)).length;
  const isDisabled = replyIds.length === 0 && !question.isShared;
  const title = t('questions.share.title');

  function setSharing(isShared: boolean): void {
    const sharedCommentIds = isShared ? replyIds : [];
    void enqueueMutation(shareQuestion, {
      ...getQuestionReference(question),
      isShared,
      sharedCommentIds,
    });
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title={title}
          subtitle={isDisabled ? t('questions.share.needsReply') : describeSharing(question)}
          leading={<IconTile icon={Users} />}
          control={
            <Switch
              label={title}
              value={question.isShared}
              isDisabled={isDisabled}
              onChange={setSharing}
            />
          }
        />
      </ListGroup>
      {question.isShared && privateCount > 0 && (
        <Notice
          tone="neutral"
          icon={Lock}
          message={t('questions.share.privateReplies', { count: privateCount })}
          detail={t('questions.share.include')}
          onPress={() => setSharing(true)}
        />
      )}
    </>
  );
}
