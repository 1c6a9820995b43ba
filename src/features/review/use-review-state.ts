import { useState } from 'react';
import { findThread } from '@/components/comments/comment-threads';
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
  toggleSelection(rootId: string): void;
  tool: Tool;
  setTool(tool: Tool): void;
  draft: CommentDraft;
}

/** What the image and the comment list of one submission share. */
export function useReviewState(submission: Submission, initialCommentId?: string): ReviewState {
  const { items, comments } = submission;
  const draft = useCommentDraft(submission);
  const draftItemId = (draft.editedComment ?? draft.anchor)?.itemId;
  const [itemId, setItemId] = useState(draftItemId);
  const [commentId, setCommentId] = useState(initialCommentId);
  const [tool, setTool] = useState<Tool>('marker');
  const selectedComment = findThread(comments, commentId)?.root;
  const selectedId = selectedComment?.id ?? null;
  const visibleItemId = draftItemId ?? itemId ?? selectedComment?.itemId;
  const item = items.find(({ id }) => id === visibleItemId) ?? items[0];
  if (!item) throw new Error(`submission ${submission.id} has no items`);

  return {
    item,
    itemIndex: items.indexOf(item),
    showItem(index) {
      setItemId(items[index]?.id ?? item.id);
      setCommentId(undefined);
    },
    selectedId: draft.editedComment?.id ?? (draft.anchor ? draft.anchor.parentId : selectedId),
    toggleSelection(rootId) {
      setCommentId(rootId === selectedId ? undefined : rootId);
      setItemId(comments.find(({ id }) => id === rootId)?.itemId ?? item.id);
    },
    tool,
    setTool,
    draft,
  };
}
