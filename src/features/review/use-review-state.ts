import { useState } from 'react';
import type { Submission, SubmissionItem } from '@/services/generated/api';
import { useCommentDraft, type CommentDraft } from './comments/use-comment-draft';

export type Tool = 'marker' | 'pen';

export interface ReviewState {
  /** The visible item. */
  item: SubmissionItem;
  itemIndex: number;
  /** Ignores an index that `items` does not have. */
  showItem(index: number): void;
  selectedId: string | null;
  /** Selecting a comment also shows its item. */
  toggleSelection(commentId: string): void;
  tool: Tool;
  setTool(tool: Tool): void;
  draft: CommentDraft;
}

/** What the image and the comment list of one submission share. */
export function useReviewState(submission: Submission): ReviewState {
  const { items, comments } = submission;
  const draft = useCommentDraft(submission);
  const [itemId, setItemId] = useState((draft.editedComment ?? draft.anchor)?.itemId);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [tool, setTool] = useState<Tool>('marker');
  const item = items.find(({ id }) => id === (draft.editedComment?.itemId ?? itemId)) ?? items[0];
  if (!item) throw new Error(`submission ${submission.id} has no items`);

  return {
    item,
    itemIndex: items.indexOf(item),
    showItem(index) {
      setItemId(items[index]?.id ?? item.id);
      setSelectedId(null);
    },
    selectedId: draft.editedComment?.id ?? (draft.anchor ? draft.anchor.parentId : selectedId),
    toggleSelection(commentId) {
      setSelectedId(commentId === selectedId ? null : commentId);
      setItemId(comments.find(({ id }) => id === commentId)?.itemId ?? item.id);
    },
    tool,
    setTool,
    draft,
  };
}
