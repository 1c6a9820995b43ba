import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatMessageTime } from '@/lib/format-message-time';
import { joinDetails } from '@/lib/join-details';
import type { Comment } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { Avatar } from '../Avatar';
import { SyncMark } from '../sync/SyncMark';
import { Text } from '../ui/Text';
import { CommentMenu } from './CommentMenu';
import type { CommentActions } from './use-comment-actions';

interface CommentRowProps {
  comment: Comment;
  /** Lets the user edit and delete a comment of their own. */
  actions?: CommentActions;
  hasSyncMark?: boolean;
}

export function CommentRow({
  comment,
  actions,
  hasSyncMark = true,
}: CommentRowProps): ReactElement {
  const { id, authorId, authorRole, body, createdAt, editedAt } = comment;
  const { account } = useSession();
  const authorName = comment.authorName ?? t(`comments.unnamedAuthor.${authorRole}`);
  const details = joinDetails([formatMessageTime(createdAt), editedAt && t('comments.edited')]);

  return (
    <View className="flex-row items-start gap-3">
      <View className="pt-0.5">
        <Avatar person={{ fullName: authorName }} size={34} />
      </View>
      <View accessible className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap gap-x-1.5">
          <Text variant="caption" numberOfLines={1} className="shrink font-bold">
            {authorId === account?.id ? t('comments.you') : authorName}
          </Text>
          <Text variant="caption" color="muted-foreground">
            {details}
          </Text>
        </View>
        <Text color={body ? 'foreground' : 'muted-foreground'}>
          {body || t('comments.drawingOnly')}
        </Text>
        {hasSyncMark && <SyncMark recordId={id} className="mt-1" />}
      </View>
      {actions && (
        <View className="-mx-2.5 -mt-1">
          <CommentMenu comment={comment} actions={actions} />
        </View>
      )}
    </View>
  );
}
