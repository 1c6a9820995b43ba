import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Comment } from '@/services/generated/api';
import { CommentRow } from './CommentRow';
import type { CommentActions } from './use-comment-actions';

interface CommentThreadProps {
  comments: Comment[];
  /** Lets the user edit and delete their own comments. */
  actions?: CommentActions;
}

export function CommentThread({ comments, actions }: CommentThreadProps): ReactElement {
  return (
    <View className="gap-3.5">
      {comments.map((comment) => (
        <CommentRow key={comment.id} comment={comment} actions={actions} />
      ))}
    </View>
  );
}
