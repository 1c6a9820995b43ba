import { and, count, eq, exists, sql, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.ts';
import { announcements } from '../../db/schema/announcements.ts';
import { courses } from '../../db/schema/courses.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import { users } from '../../db/schema/users.ts';
import { subquery } from '../../db/subquery.ts';
import type { Dependencies } from '../../dependencies.ts';
import { requireRecord } from '../../http/api-error.ts';
import type { AuthenticatedUser } from '../../http/authenticate.ts';
import { selectPageInCreationOrder } from '../../http/creation-order.ts';
import type { Page, PageQuery } from '../../http/pagination.ts';
import { selectUserName } from '../users/select-user-name.ts';
import { isRecipient, isSeen } from './announcements.columns.ts';
import type { Announcement, RecipientList } from './announcements.schemas.ts';

function countRecipients(condition: SQL | undefined): SQL<number> {
  const query = subquery
    .select({ count: count() })
    .from(enrollments)
    .where(and(isRecipient, condition));
  return sql`${query}`.mapWith(Number);
}

/** Oldest first. A student gets those addressed to them, with counts that exclude classmates. */
function selectAnnouncements(
  executor: QueryExecutor,
  reader: AuthenticatedUser,
  condition: SQL | undefined,
  limit: number,
): Promise<Announcement[]> {
  const isReader = reader.role === 'student' ? eq(enrollments.studentId, reader.id) : undefined;
  return executor
    .select({
      id: announcements.id,
      courseId: announcements.courseId,
      courseTitle: courses.title,
      authorName: selectUserName(announcements.authorId),
      body: announcements.body,
      isCourseWide: announcements.isCourseWide,
      version: announcements.version,
      createdAt: announcements.createdAt,
      recipientCount: countRecipients(isReader),
      seenCount: countRecipients(and(isReader, isSeen)),
    })
    .from(announcements)
    .innerJoin(courses, eq(courses.id, announcements.courseId))
    .where(
      and(
        condition,
        isReader && exists(subquery.select().from(enrollments).where(and(isRecipient, isReader))),
      ),
    )
    .orderBy(announcements.createdAt, announcements.id)
    .limit(limit);
}

export async function findAnnouncement(
  executor: QueryExecutor,
  reader: AuthenticatedUser,
  id: string,
): Promise<Announcement | undefined> {
  const [announcement] = await selectAnnouncements(executor, reader, eq(announcements.id, id), 1);
  return announcement;
}

export async function getAnnouncement(
  executor: QueryExecutor,
  reader: AuthenticatedUser,
  id: string,
): Promise<Announcement> {
  return requireRecord(await findAnnouncement(executor, reader, id), 'announcement', id);
}

export function listAnnouncements(
  { database }: Dependencies,
  reader: AuthenticatedUser,
  query: PageQuery,
  courseId?: string,
): Promise<Page<Announcement>> {
  const scope = courseId ? eq(announcements.courseId, courseId) : undefined;
  return selectPageInCreationOrder(announcements, query, (isAfterCursor, rowLimit) =>
    selectAnnouncements(database, reader, and(scope, isAfterCursor), rowLimit),
  );
}

export async function listRecipients(
  { database }: Dependencies,
  id: string,
): Promise<RecipientList> {
  const items = await database
    .select({ enrollmentId: enrollments.id, fullName: users.fullName, isSeen })
    .from(announcements)
    .innerJoin(enrollments, isRecipient)
    .innerJoin(users, eq(users.id, enrollments.studentId))
    .where(eq(announcements.id, id))
    .orderBy(users.searchText, users.id);
  return { items };
}
