import { eq } from 'drizzle-orm';
import { createRecordOnce } from '../../db/create-record-once.ts';
import type { QueryExecutor, Transaction } from '../../db/database.ts';
import { courses, milestones } from '../../db/schema/courses.ts';
import { submissions } from '../../db/schema/submissions.ts';
import { buildUpdateValues } from '../../db/values.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, requireRecord } from '../../http/api-error.ts';
import type { DeleteRequest } from '../../http/conflict.schemas.ts';
import { checkExpectedValues } from '../../http/conflicts.ts';
import type { CreateResult } from '../../http/responders.ts';
import { lockCourse, lockParentCourse, type CourseRow } from '../courses/course-locks.ts';
import { updateDeadlines } from '../courses/update-deadlines.ts';
import { releaseFiles } from '../files/file-references.service.ts';
import { findModule } from '../modules/modules.service.ts';
import { readDeadlines, recordDeadlineChanges } from '../notifications/deadline-changes.ts';
import { milestoneColumns } from './milestones.columns.ts';
import {
  updateMilestoneSchema,
  type CreateMilestoneRequest,
  type Milestone,
  type UpdateMilestoneRequest,
} from './milestones.schemas.ts';
import { replaceMilestoneImages } from './replace-milestone-images.ts';

async function findMilestone(executor: QueryExecutor, id: string): Promise<Milestone | undefined> {
  const [milestone] = await executor
    .select(milestoneColumns)
    .from(milestones)
    .innerJoin(courses, eq(courses.id, milestones.courseId))
    .where(eq(milestones.id, id));
  return milestone;
}

export async function getMilestone(executor: QueryExecutor, id: string): Promise<Milestone> {
  return requireRecord(await findMilestone(executor, id), 'milestone', id);
}

async function assertValidMilestone(
  transaction: Transaction,
  course: CourseRow,
  { dueWeek, moduleId }: UpdateMilestoneRequest,
): Promise<void> {
  if (dueWeek && dueWeek > course.durationWeeks) {
    throw new ApiError(
      'due_week_out_of_range',
      `dueWeek ${dueWeek} is greater than durationWeeks ${course.durationWeeks}`,
      { fieldErrors: { dueWeek: 'due_week_out_of_range' } },
    );
  }
  if (moduleId && (await findModule(transaction, moduleId))?.courseId !== course.id) {
    throw new ApiError('invalid_input', `moduleId ${moduleId} is not in course ${course.id}`, {
      fieldErrors: { moduleId: 'invalid' },
    });
  }
}

async function applyFallbackTimeZone(
  transaction: Transaction,
  course: CourseRow,
  timeZone: string | undefined,
): Promise<void> {
  if (course.timeZone || !timeZone) return;
  await transaction.update(courses).set({ timeZone }).where(eq(courses.id, course.id));
}

async function assertNoSubmissions(transaction: Transaction, id: string): Promise<void> {
  // The lock waits for a submission that is being created.
  await transaction.select().from(milestones).where(eq(milestones.id, id)).for('update');
  if ((await transaction.$count(submissions, eq(submissions.milestoneId, id))) === 0) return;
  throw new ApiError('milestone_has_submissions', `milestone ${id} has submissions`);
}

export function createMilestone(
  { database }: Dependencies,
  userId: string,
  courseId: string,
  { id, fallbackTimeZone, ...fields }: CreateMilestoneRequest,
): Promise<CreateResult<Milestone>> {
  return createRecordOnce(database, {
    id,
    findRecord: findMilestone,
    matchesRequest: (milestone) => milestone.courseId === courseId,
    async insertRecord(transaction, milestoneId) {
      const course = await lockCourse(transaction, courseId);
      await assertValidMilestone(transaction, course, fields);
      await applyFallbackTimeZone(transaction, course, fallbackTimeZone);
      await transaction.insert(milestones).values({ ...fields, id: milestoneId, courseId });
      await updateDeadlines(transaction, eq(milestones.id, milestoneId));
      if (fields.instructions) {
        await replaceMilestoneImages(transaction, { milestoneId, userId }, fields.instructions);
      }
      return getMilestone(transaction, milestoneId);
    },
  });
}

export function updateMilestone(
  { database, clock }: Dependencies,
  userId: string,
  id: string,
  { fallbackTimeZone, ...request }: UpdateMilestoneRequest,
): Promise<Milestone> {
  return database.transaction(async (transaction) => {
    const course = await lockParentCourse(transaction, 'milestone', id);
    const milestone = await getMilestone(transaction, id);
    const changes = checkExpectedValues(milestone, request, updateMilestoneSchema);
    await assertValidMilestone(transaction, course, changes);
    if (changes.requiresSubmission === false) await assertNoSubmissions(transaction, id);
    await applyFallbackTimeZone(transaction, course, fallbackTimeZone);
    const oldDeadlines = await readDeadlines(transaction, course.id);
    await transaction
      .update(milestones)
      .set(buildUpdateValues(id, changes))
      .where(eq(milestones.id, id));
    await updateDeadlines(transaction, eq(milestones.id, id));
    const context = { actorId: userId, courseId: course.id, createdAt: clock.now() };
    await recordDeadlineChanges(transaction, context, oldDeadlines);
    if (changes.instructions !== undefined) {
      await replaceMilestoneImages(transaction, { milestoneId: id, userId }, changes.instructions);
    }
    return getMilestone(transaction, id);
  });
}

export function deleteMilestone(
  { database }: Dependencies,
  id: string,
  request: DeleteRequest,
): Promise<void> {
  return database.transaction(async (transaction) => {
    await lockParentCourse(transaction, 'milestone', id);
    const milestone = await getMilestone(transaction, id);
    await assertNoSubmissions(transaction, id);
    checkExpectedValues(milestone, request, updateMilestoneSchema);
    await transaction.delete(milestones).where(eq(milestones.id, id));
    const imageKeys = milestone.images.map(({ fileKey }) => fileKey);
    await releaseFiles(transaction, imageKeys);
  });
}
