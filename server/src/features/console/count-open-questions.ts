import { and, count, desc, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { comments } from '../../db/schema/comments.ts';
import { questions } from '../../db/schema/questions.ts';
import { buildStaffListCondition } from '../questions/question-list.service.ts';
import type { Backlog } from './console.schemas.ts';

/** The SQL form of `isQuestionOpen`, so that the overview reads no thread. */
export async function countOpenQuestions(database: Database, userId: string): Promise<Backlog> {
  const lastComment = database
    .select({ id: comments.id, authorRole: comments.authorRole, createdAt: comments.createdAt })
    .from(comments)
    .where(eq(comments.questionId, questions.id))
    .orderBy(desc(comments.creationOrder))
    .limit(1)
    .as('last_comment');
  const lastMessageId = sql`coalesce(${lastComment.id}, ${questions.id})`;
  const lastMessageAt = sql`coalesce(${lastComment.createdAt}, ${questions.createdAt})`;

  const rows = await database
    .select({ count: count(), oldestAt: sql`min(${lastMessageAt})`.mapWith(questions.createdAt) })
    .from(questions)
    .leftJoinLateral(lastComment, sql`true`)
    .where(
      and(
        buildStaffListCondition(userId),
        sql`${lastComment.authorRole} is distinct from 'staff'`,
        sql`${lastMessageId} is distinct from ${questions.resolvedMessageId}`,
      ),
    );
  return getOnlyRow(rows);
}
