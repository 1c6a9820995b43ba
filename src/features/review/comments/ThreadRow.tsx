import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { formatCommentSubject, type Thread } from '@/components/comments/comment-threads';
import { CommentMenu } from '@/components/comments/CommentMenu';
import { CommentThread } from '@/components/comments/CommentThread';
import { ThreadIcon } from '@/components/comments/ThreadIcon';
import { useCommentActions } from '@/components/comments/use-comment-actions';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { joinDetails } from '@/lib/join-details';
import type { Submission } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import type { CommentDraft } from './use-comment-draft';

interface ThreadRowProps {
  submission: Submission;
  thread: Thread;
  draft: CommentDraft;
  visibleItemId: string;
  isSelected: boolean;
  onPress(): void;
}

/** A comment in two lines. When selected, it shows its whole text and its replies. */
export function ThreadRow({
  submission,
  thread: { root, replies, number },
  draft,
  visibleItemId,
  isSelected,
  onPress,
}: ThreadRowProps): ReactElement {
  const { t } = useTranslation();
  const { account } = useSession();
  const actions = useCommentActions(submission);
  const hasVisibleMarker = root.itemId === visibleItemId && !root.pageNumber;
  const details = joinDetails([
    root.authorId !== account?.id && root.authorName,
    root.itemId && !hasVisibleMarker && formatCommentSubject(root, submission.items),
  ]);

  return (
    <View>
      <View className="-mr-2.5 flex-row items-start">
        <Pressable
          role="button"
          aria-expanded={isSelected}
          disabled={draft.isOpen}
          onPress={onPress}
          className="min-h-11 flex-1 flex-row items-start gap-3 py-2 pr-2.5 active:opacity-60"
        >
          <ThreadIcon number={number} isSelected={isSelected} />
          <View className="flex-1 pt-[3px]">
            <Text
              color={root.body ? 'foreground' : 'muted-foreground'}
              numberOfLines={isSelected ? undefined : 2}
            >
              {root.body || t('comments.drawingOnly')}
            </Text>
            {details ? (
              <Text variant="caption" color="muted-foreground" numberOfLines={1}>
                {details}
              </Text>
            ) : null}
            {replies.length > 0 && !isSelected && (
              <Text variant="caption" color="primary" className="font-semibold">
                {t('review.comments.replyCount', { count: replies.length })}
              </Text>
            )}
          </View>
        </Pressable>
        {!draft.isOpen && (
          <CommentMenu comment={root} actions={actions} onEdit={() => draft.startEditing(root)} />
        )}
      </View>
      {isSelected && (
        <View className="pl-10">
          <CommentThread comments={replies} actions={actions} />
          {submission.returnedAt && !draft.isOpen ? (
            <TextButton
              label={t('review.comments.reply')}
              onPress={() => draft.updateAnchor({ parentId: root.id })}
              className="items-start self-start"
            />
          ) : null}
        </View>
      )}
    </View>
  );
}
