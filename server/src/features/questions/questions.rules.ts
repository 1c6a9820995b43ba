import { COMMENT_LIMITS } from '../comments/comments.rules.ts';

export const QUESTION_LIMITS = {
  body: COMMENT_LIMITS.body,
  quotation: { max: 1000 },
  sharedCommentCount: { max: 5000 },
  /** Of one student. */
  questionCount: { max: 2000 },
} as const;

interface Message {
  id: string;
  authorRole: 'student' | 'staff';
  createdAt: string;
}

interface Thread extends Omit<Message, 'authorRole'> {
  comments: Message[];
  resolvedMessageId: string | null;
}

/** The last comment, or the question itself. */
export function getLastMessage({ id, createdAt, comments }: Thread): Message {
  return comments.at(-1) ?? { id, createdAt, authorRole: 'student' };
}

/** Whether the student's last message waits for staff. */
export function isQuestionOpen(question: Thread): boolean {
  const { id, authorRole } = getLastMessage(question);
  return authorRole === 'student' && id !== question.resolvedMessageId;
}
