import { eq, inArray, sql } from 'drizzle-orm';
import { createRecordOnce } from '../../db/create-record-once.ts';
import type { Transaction } from '../../db/database.ts';
import { announcementRecipients, announcements } from '../../db/schema/announcements.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import { users } from '../../db/schema/users.ts';
import { subquery } from '../../db/subquery.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { AuthenticatedUser } from '../../http/authenticate.ts';
import type { DeleteRequest } from '../../http/conflict.schemas.ts';
import { checkExpectedValues } from '../../http/conflicts.ts';
import { resolveEditTime } from '../../http/edit-time.ts';
import type { CreateResult } from '../../http/responders.ts';
import { lockCourse } from '../courses/course-locks.ts';
import { selectStudentIds } from '../notifications/recipients.ts';
import {
  deleteNotifications,
  recordNotification,
  type NotificationContext,
} from '../notifications/record-notification.ts';
import { findAnnouncement, getAnnouncement } from './announcement-list.service.ts';
import { isRecipient } from './announcements.columns.ts';
import {
  updateAnnouncementSchema,
  type Announcement,
  type CreateAnnouncementRequest,
  type UpdateAnnouncementRequest,
} from './announcements.schemas.ts';

async function lockAnnouncement(
  transaction: Transaction,
  user: AuthenticatedUser,
  id: string,
  strength: 'no key update' | 'share' = 'no key update',
): Promise<Announcement> {
  await transaction
    .select({ id: announcements.id })
    .from(announcements)
    .where(eq(announcements.id, id))
    .for(strength);
  return getAnnouncement(transaction, user, id);
}

function notifyRecipients(
  transaction: Transaction,
  subjectId: string,
  source: NotificationContext,
): Promise<void> {
  const recipientIds = subquery
    .select({ id: enrollments.studentId })
    .from(announcements)
    .innerJoin(enrollments, isRecipient)
    .where(eq(announcements.id, subjectId));
  return recordNotification(transaction, {
    ...source,
    type: 'announcement',
    subjectId,
    recipientIds,
  });
}

export function createAnnouncement(
  { database, clock }: Dependencies,
  user: AuthenticatedUser,
  courseId: string,
  { id, body, enrollmentIds, createdAt }: CreateAnnouncementRequest,
): Promise<CreateResult<Announcement>> {
  return createRecordOnce(database, {
    id,
    findRecord: (transaction, announcementId) =>
      findAnnouncement(transaction, user, announcementId),
    matchesRequest: (announcement) => announcement.courseId === courseId,
    async insertRecord(transaction, announcementId) {
      await lockCourse(transaction, courseId);
      await transaction.insert(announcements).values({
        id: announcementId,
        courseId,
        authorId: user.id,
        body,
        isCourseWide: !enrollmentIds,
        createdAt: resolveEditTime(clock, createdAt),
      });
      if (enrollmentIds) {
        await transaction.execute(sql`
          insert into ${announcementRecipients} (announcement_id, student_id)
          select ${announcementId}, ${users.id} from ${users}
          where ${inArray(users.id, selectStudentIds(courseId, enrollmentIds))}`);
      }
      await notifyRecipients(transaction, announcementId, {
        courseId,
        actorId: user.id,
        createdAt: clock.now(),
      });
      return getAnnouncement(transaction, user, announcementId);
    },
  });
}

/** A correction is new to every recipient, including those who have seen the earlier text. */
export function updateAnnouncement(
  { database, clock }: Dependencies,
  user: AuthenticatedUser,
  id: string,
  request: UpdateAnnouncementRequest,
): Promise<Announcement> {
  return database.transaction(async (transaction) => {
    const announcement = await lockAnnouncement(transaction, user, id);
    const { body = announcement.body } = checkExpectedValues(
      announcement,
      request,
      updateAnnouncementSchema,
    );
    if (body === announcement.body) return announcement;

    const { courseId, version } = announcement;
    await transaction
      .update(announcements)
      .set({ body, version: version + 1 })
      .where(eq(announcements.id, id));
    await deleteNotifications(transaction, { type: 'announcement', subjectId: id });
    await notifyRecipients(transaction, id, { courseId, actorId: user.id, createdAt: clock.now() });
    return getAnnouncement(transaction, user, id);
  });
}

export function deleteAnnouncement(
  { database }: Dependencies,
  user: AuthenticatedUser,
  id: string,
  request: DeleteRequest,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const announcement = await lockAnnouncement(transaction, user, id);
    checkExpectedValues(announcement, request, updateAnnouncementSchema);
    await transaction.delete(announcements).where(eq(announcements.id, id));
    await deleteNotifications(transaction, { type: 'announcement', subjectId: id });
  });
}

/** Ignores a request that was queued for an earlier version. */
export function markAnnouncementSeen(
  { database }: Dependencies,
  user: AuthenticatedUser,
  id: string,
  seenVersion: number,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const { version } = await lockAnnouncement(transaction, user, id, 'share');
    if (seenVersion !== version) return;
    await transaction
      .insert(announcementRecipients)
      .values({ announcementId: id, studentId: user.id, seenVersion })
      .onConflictDoUpdate({
        target: [announcementRecipients.announcementId, announcementRecipients.studentId],
        set: { seenVersion },
      });
  });
}
