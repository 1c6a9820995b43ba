import { and, desc, eq, isNotNull, or, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../db/database.ts';
import {
  buildJsonArray,
  buildJsonTimestamp,
  buildJsonObject,
  buildJsonText,
  selectJsonObjects,
} from '../../db/json.ts';
import { courses, materials, milestones, modules } from '../../db/schema/courses.ts';
import { academicRecords, enrollments } from '../../db/schema/enrollments.ts';
import { files } from '../../db/schema/files.ts';
import { materialPositions } from '../../db/schema/study.ts';
import { users } from '../../db/schema/users.ts';
import { buildAccessCondition } from '../course-access/course-access.ts';
import { courseColumns } from '../courses/courses.columns.ts';
import { enrollmentColumns } from '../enrollments/enrollments.columns.ts';
import { gradeColumns } from '../grades/grades.columns.ts';
import { milestoneOrder, studentMilestoneColumns } from '../milestones/milestones.columns.ts';
import { positionColumns } from '../positions/positions.columns.ts';
import { moduleCompletedAt } from '../progress/progress.columns.ts';
import { userColumns } from '../users/users.columns.ts';
import type { LastMaterialPosition } from './dashboard.schemas.ts';

const userId = sql.placeholder('userId');
const hasAccess = buildAccessCondition(userId);

const { id, title, discipline, level, coverKey, coverThumbhash, intakeDate, durationWeeks } =
  courseColumns;

// Without access to an unpublished course, a student gets only the modules that they completed.
const visibleModules = selectJsonObjects({
  id: modules.id,
  title: modules.title,
  completedAt: buildJsonTimestamp(moduleCompletedAt),
})
  .from(modules)
  .where(
    and(
      eq(modules.courseId, courses.id),
      or(courses.published, hasAccess, isNotNull(moduleCompletedAt)),
    ),
  )
  .orderBy(modules.order);

const studentEnrollments = selectJsonObjects({
  ...enrollmentColumns,
  course: buildJsonObject({
    id,
    title,
    discipline,
    level,
    coverKey,
    coverThumbhash,
    intakeDate,
    durationWeeks,
  }),
  modules: buildJsonArray(visibleModules),
})
  .from(enrollments)
  .innerJoin(courses, eq(courses.id, enrollments.courseId))
  .where(eq(enrollments.studentId, userId))
  .orderBy(enrollments.appliedAt, enrollments.id);

const studentMilestones = selectJsonObjects(studentMilestoneColumns)
  .from(enrollments)
  .innerJoin(courses, eq(courses.id, enrollments.courseId))
  .innerJoin(milestones, eq(milestones.courseId, courses.id))
  .where(hasAccess)
  .orderBy(milestoneOrder);

const studentGrades = selectJsonObjects({
  ...gradeColumns,
  courseId: enrollments.courseId,
})
  .from(enrollments)
  .innerJoin(academicRecords, eq(academicRecords.enrollmentId, enrollments.id))
  .where(eq(enrollments.studentId, userId))
  .orderBy(desc(academicRecords.recordedAt), academicRecords.id);

const lastPosition = selectJsonObjects({
  ...positionColumns,
  moduleId: materials.moduleId,
  courseId: modules.courseId,
  title: materials.title,
  type: materials.type,
  pageCount: files.pageCount,
  durationSeconds: files.durationSeconds,
})
  .from(materialPositions)
  .innerJoin(materials, eq(materials.id, materialPositions.materialId))
  .innerJoin(modules, eq(modules.id, materials.moduleId))
  .innerJoin(enrollments, and(eq(enrollments.courseId, modules.courseId), hasAccess))
  .leftJoin(files, eq(files.key, materials.fileKey))
  .where(eq(materialPositions.userId, userId))
  .orderBy(desc(materialPositions.viewedAt))
  .limit(1);

export const getDashboardQuery = definePreparedQuery((database) =>
  database
    .select({
      dashboard: buildJsonText({
        profile: buildJsonObject(userColumns),
        enrollments: buildJsonArray(studentEnrollments),
        milestones: buildJsonArray(studentMilestones),
        grades: buildJsonArray(studentGrades),
        lastMaterialPosition: sql<LastMaterialPosition | null>`${lastPosition}`,
      }),
    })
    .from(users)
    .where(eq(users.id, userId))
    .prepare('get_dashboard'),
);
