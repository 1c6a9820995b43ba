import { and, eq } from 'drizzle-orm';
import { courseTutors } from '../../db/schema/course-tutors.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, requireRecord } from '../../http/api-error.ts';
import { lockCourse } from '../courses/course-locks.ts';

export function addTutor(
  { database }: Dependencies,
  courseId: string,
  userId: string,
): Promise<void> {
  return database.transaction(async (transaction) => {
    await lockCourse(transaction, courseId);
    // The lock makes a concurrent deactivation wait, and then remove this row too.
    const [member] = await transaction
      .select({ isActive: users.isActive })
      .from(users)
      .where(and(eq(users.id, userId), eq(users.role, 'staff')))
      .for('share');
    if (!requireRecord(member, 'staff member', userId).isActive) {
      throw new ApiError('staff_member_inactive', `staff member ${userId} is deactivated`);
    }
    await transaction.insert(courseTutors).values({ courseId, userId }).onConflictDoNothing();
  });
}

export async function removeTutor(
  { database }: Dependencies,
  courseId: string,
  userId: string,
): Promise<void> {
  await database
    .delete(courseTutors)
    .where(and(eq(courseTutors.courseId, courseId), eq(courseTutors.userId, userId)));
}
