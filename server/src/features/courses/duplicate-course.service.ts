import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { createRecordOnce } from '../../db/create-record-once.ts';
import type { Transaction } from '../../db/database.ts';
import { courseTutors } from '../../db/schema/course-tutors.ts';
import {
  courses,
  materialImages,
  materials,
  milestoneImages,
  milestones,
  modules,
} from '../../db/schema/courses.ts';
import type { Dependencies } from '../../dependencies.ts';
import { requireRecord } from '../../http/api-error.ts';
import type { CreateResult } from '../../http/responders.ts';
import { normalizeSearchText } from '../search/search.rules.ts';
import { lockCourse } from './course-locks.ts';
import type { Course, DuplicateCourseRequest } from './courses.schemas.ts';
import { findCourse } from './courses.service.ts';
import { updateDeadlines } from './update-deadlines.ts';

/** The copies refer to the same files, whose deletion the lock on the source course prevents. */
async function copyContent(
  transaction: Transaction,
  sourceId: string,
  courseId: string,
): Promise<void> {
  const sourceModules = await transaction.query.modules.findMany({
    where: eq(modules.courseId, sourceId),
    with: { materials: { with: { images: true } } },
  });
  const sourceMilestones = await transaction.query.milestones.findMany({
    where: eq(milestones.courseId, sourceId),
    with: { images: true },
  });
  const moduleIdBySourceId = new Map<string | null, string>();

  for (const { materials: sourceMaterials, ...module } of sourceModules) {
    const moduleId = randomUUID();
    moduleIdBySourceId.set(module.id, moduleId);
    const materialRows = sourceMaterials.map((row) => ({ ...row, id: randomUUID(), moduleId }));
    const imageRows = materialRows.flatMap(({ id, images }) =>
      images.map(({ fileKey }) => ({ materialId: id, fileKey })),
    );
    await transaction.insert(modules).values({ ...module, id: moduleId, courseId });
    if (materialRows.length > 0) await transaction.insert(materials).values(materialRows);
    if (imageRows.length > 0) await transaction.insert(materialImages).values(imageRows);
  }

  const milestoneRows = sourceMilestones.map(({ moduleId, ...milestone }) => ({
    ...milestone,
    id: randomUUID(),
    courseId,
    moduleId: moduleIdBySourceId.get(moduleId),
  }));
  const imageRows = milestoneRows.flatMap(({ id, images }) =>
    images.map(({ fileKey }) => ({ milestoneId: id, fileKey })),
  );
  if (milestoneRows.length > 0) await transaction.insert(milestones).values(milestoneRows);
  if (imageRows.length > 0) await transaction.insert(milestoneImages).values(imageRows);
  await updateDeadlines(transaction, eq(milestones.courseId, courseId));
}

/** `userId` tutors the copy of a course that has no tutors. */
async function copyTutors(
  transaction: Transaction,
  sourceId: string,
  { courseId, userId }: typeof courseTutors.$inferInsert,
): Promise<void> {
  const sourceTutors = await transaction.query.courseTutors.findMany({
    where: eq(courseTutors.courseId, sourceId),
  });
  const tutors = sourceTutors.length > 0 ? sourceTutors : [{ userId }];
  await transaction.insert(courseTutors).values(tutors.map((tutor) => ({ ...tutor, courseId })));
}

export function duplicateCourse(
  { database, clock }: Dependencies,
  userId: string,
  sourceId: string,
  request: DuplicateCourseRequest,
): Promise<CreateResult<Course>> {
  return createRecordOnce(database, {
    id: request.id,
    findRecord: findCourse,
    matchesRequest: (course) => course.createdBy === userId && course.id !== sourceId,
    async insertRecord(transaction, courseId) {
      const { seatsLeft, ...source } = await lockCourse(transaction, sourceId);
      const { title = source.title, intakeDate } = request;
      await transaction.insert(courses).values({
        ...source,
        id: courseId,
        title,
        searchText: normalizeSearchText(title),
        intakeDate,
        seatsTaken: 0,
        published: false,
        createdBy: userId,
        createdAt: clock.now(),
      });
      await copyContent(transaction, sourceId, courseId);
      await copyTutors(transaction, sourceId, { courseId, userId });
      return requireRecord(await findCourse(transaction, courseId), 'course', courseId);
    },
  });
}
