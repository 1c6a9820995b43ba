import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { mergeClasses } from '@/lib/class-names';
import { joinDetails } from '@/lib/join-details';
import type { SubmissionItem } from '@/services/generated/api';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { formatCommentSubject, type Thread } from './comment-threads';
import { CommentThread } from './CommentThread';
import { ThreadIcon } from './ThreadIcon';
import type { CommentActions } from './use-comment-actions';

interface ThreadCardProps {
  thread: Thread;
  /** The submission's items, which name the thread. */
  items: SubmissionItem[];
  actions?: CommentActions;
  isSelected: boolean;
  onSelect(): void;
}

/** A comment on a submission with its replies. A press anywhere on the card selects it. */
export function ThreadCard({
  thread: { root, replies, number },
  items,
  actions,
  isSelected,
  onSelect,
}: ThreadCardProps): ReactElement {
  const subject = formatCommentSubject(root, items);

  return (
    <Pressable accessible={false} tabIndex={-1} onPress={onSelect}>
      <Card className={mergeClasses('gap-1 pt-2', isSelected && 'border-annotation')}>
        <Pressable
          role="button"
          aria-label={joinDetails([number?.toString(), subject])}
          aria-expanded={isSelected}
          onPress={onSelect}
          className="min-h-11 flex-row items-center gap-3 active:opacity-60"
        >
          <View className="w-[34px] items-center">
            <ThreadIcon number={number} isSelected={isSelected} />
          </View>
          <Text variant="caption" color="muted-foreground" numberOfLines={1} className="flex-1">
            {subject}
          </Text>
        </Pressable>
        <CommentThread comments={[root, ...replies]} actions={actions} />
      </Card>
    </Pressable>
  );
}
