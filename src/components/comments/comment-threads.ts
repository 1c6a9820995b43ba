import { t } from 'i18next';
import { joinDetails } from '@/lib/join-details';
import type { Comment, SubmissionItem } from '@/services/generated/api';
import { getWorkLabel } from '../projects/displayed-work';

export interface Thread {
  root: Comment;
  replies: Comment[];
  /** Counts the threads on a submission's items from 1. Null for an overall comment. */
  number: number | null;
}

export function groupThreads(comments: Comment[]): Thread[] {
  const roots = comments.filter(({ parentId }) => !parentId);
  const itemRoots = roots.filter(({ itemId }) => itemId);
  return roots.map((root) => ({
    root,
    replies: comments.filter(({ parentId }) => parentId === root.id),
    number: root.itemId ? itemRoots.indexOf(root) + 1 : null,
  }));
}

/** `commentId` is the id of the thread's root or of a reply. */
export function findThread(comments: Comment[], commentId?: string): Thread | undefined {
  return groupThreads(comments).find(({ root, replies }) =>
    [root, ...replies].some(({ id }) => id === commentId),
  );
}

/** What a comment is about: "Front view", "Page 3 · Pattern" or "Overall comment". */
export function formatCommentSubject(
  { itemId, pageNumber }: Pick<Comment, 'itemId' | 'pageNumber'>,
  items: SubmissionItem[],
): string {
  const item = items.find(({ id }) => id === itemId);
  if (!item) return t('comments.overall');
  const itemLabel = getWorkLabel(item, items.indexOf(item));
  return pageNumber ? joinDetails([t('comments.page', { pageNumber }), itemLabel]) : itemLabel;
}
