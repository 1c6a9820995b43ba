import { useState } from 'react';
import { findThread, type Thread } from '@/components/comments/comment-threads';
import type { Submission } from '@/services/generated/api';

export interface FeedbackSource {
  /** Every version for one milestone, newest first. */
  versions: Submission[];
  initialVersion: Submission;
  initialCommentId?: string;
}

export interface FeedbackSelection {
  version: Submission;
  comparedVersion: Submission | undefined;
  /** `version` and any `comparedVersion`, newest first. */
  visibleVersions: Submission[];
  thread: Thread | undefined;
  /** The version that `thread` belongs to, or else `version`. */
  threadVersion: Submission;
  itemIndex: number;
  selectVersion(id: string): void;
  compareWith(id: string): void;
  /** Also shows the item that the comment is on. Selecting it again clears the selection. */
  toggleThread(commentId: string): void;
  selectItem(index: number): void;
}

interface SelectionState {
  versionId: string;
  comparedId?: string;
  commentId?: string;
  itemIndex: number;
}

export function useFeedbackSelection({
  versions,
  initialVersion,
  initialCommentId,
}: FeedbackSource): FeedbackSelection {
  const [state, setState] = useState<SelectionState>({
    versionId: initialVersion.id,
    commentId: initialCommentId,
    itemIndex: 0,
  });
  const version = versions.find(({ id }) => id === state.versionId) ?? initialVersion;
  const comparedVersion = versions.find(({ id }) => id === state.comparedId);
  const visibleVersions = versions.filter(
    (other) => other === version || other === comparedVersion,
  );

  const isSelected = ({ id }: { id: string }): boolean => id === state.commentId;
  const threadVersion =
    visibleVersions.find(({ comments }) => comments.some(isSelected)) ?? version;
  const thread = findThread(threadVersion.comments, state.commentId);
  const threadItemIndex = threadVersion.items.findIndex(({ id }) => id === thread?.root.itemId);
  const itemIndex = threadItemIndex === -1 ? state.itemIndex : threadItemIndex;

  return {
    version,
    comparedVersion,
    visibleVersions,
    thread,
    threadVersion,
    itemIndex,
    selectVersion: (versionId) => setState({ versionId, itemIndex: 0 }),
    compareWith: (comparedId) =>
      setState({
        versionId: version.id,
        comparedId,
        itemIndex: Math.min(itemIndex, version.items.length - 1),
      }),
    toggleThread: (id) =>
      setState({ ...state, itemIndex, commentId: id === thread?.root.id ? undefined : id }),
    selectItem(index) {
      if (visibleVersions.some(({ items }) => items[index]))
        setState({ ...state, itemIndex: index, commentId: undefined });
    },
  };
}
