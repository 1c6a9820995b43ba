import { groupThreads, type Thread } from '@/components/comments/comment-threads';
import type { Submission } from '@/services/generated/api';

export type FeedbackRow = { key: string; submission: Submission } & (
  | { type: 'summary'; thread: Thread | undefined }
  | { type: 'thread'; thread: Thread }
  | { type: 'note'; thread?: undefined }
);

/** The tutor's first overall comment, which is shown with the grade. */
export function findSummaryThread(threads: Thread[]): Thread | undefined {
  return threads.find(({ root }) => !root.itemId && root.authorRole === 'staff');
}

export function listFeedbackRows(submission: Submission): FeedbackRow[] {
  const threads = groupThreads(submission.comments);
  const summaryThread = findSummaryThread(threads);
  const noteRow: FeedbackRow = { type: 'note', key: `${submission.id}/note`, submission };
  return [
    { type: 'summary', key: submission.id, submission, thread: summaryThread },
    ...threads
      .filter((thread) => thread !== summaryThread)
      .map((thread): FeedbackRow => ({ type: 'thread', key: thread.root.id, submission, thread })),
    ...(submission.note ? [noteRow] : []),
  ];
}
