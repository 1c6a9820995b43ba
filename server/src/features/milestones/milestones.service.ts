import { eq } from 'drizzle-orm';
import { createRecordOnce } from '../../db/create-record-once.ts';
import type { Transaction } from '../../db/database.ts';
import { courses, milestones } from '../../db/schema/courses.ts';
import { buildUpdateValues } from '../../db/values.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, requireRecord } from '../../http/api-error.ts';
import type { DeleteRequest } from '../../http/conflict.schemas.ts';
import { checkExpectedValues } from '../../http/conflicts.ts';
import type { CreateResult } from '../../http/responders.ts';
import { lockCourse, lockParentCourse, type CourseRow } from '../courses/course-locks.ts';
import { findModule } from '../modules/modules.service.ts';
import { milestoneColumns } from './milestones.columns.ts';
import {
  updateMilestoneSchema,
  type CreateMilestoneRequest,
  type Milestone,
  type UpdateMilestoneRequest,
} from './milestones.schemas.ts';

async function findMilestone(transaction: Transaction, id: string): Promise<Milestone | undefined> {
  const [milestone] = await transaction
    .select(milestoneColumns)
    .from(milestones)
    .innerJoin(courses, eq(courses.id, milestones.courseId))
    .where(eq(milestones.id, id));
  return milestone;
}

async function getMilestone(transaction: Transaction, id: string): Promise<Milestone> {
  return requireRecord(await findMilestone(transaction, id), 'milestone', id);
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

export function createMilestone(
  { database }: Dependencies,
  courseId: string,
  { id, ...fields }: CreateMilestoneRequest,
): Promise<CreateResult<Milestone>> {
  return createRecordOnce(database, {
    id,
    findRecord: findMilestone,
    matchesRequest: (milestone) => milestone.courseId === courseId,
    async insertRecord(transaction, milestoneId) {
      const course = await lockCourse(transaction, courseId);
      await assertValidMilestone(transaction, course, fields);
      await transaction.insert(milestones).values({ ...fields, id: milestoneId, courseId });
      return getMilestone(transaction, milestoneId);
    },
  });
}

export function updateMilestone(
  { database }: Dependencies,
  id: string,
  request: UpdateMilestoneRequest,
): Promise<Milestone> {
  return database.transaction(async (transaction) => {
    const course = await lockParentCourse(transaction, 'milestone', id);
    const milestone = await getMilestone(transaction, id);
    const changes = checkExpectedValues(milestone, request, updateMilestoneSchema);
    await assertValidMilestone(transaction, course, changes);
    await transaction
      .update(milestones)
      .set(buildUpdateValues(id, changes))
      .where(eq(milestones.id, id));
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
    checkExpectedValues(await getMilestone(transaction, id), request, updateMilestoneSchema);
    await transaction.delete(milestones).where(eq(milestones.id, id));
  });
}
