import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../db/database.ts';
import {
  buildJsonArray,
  buildJsonTimestamp,
  buildJsonObject,
  buildJsonText,
  selectJsonObjects,
} from '../../db/json.ts';
import { courses, materials, milestones, modules } from '../../db/schema/courses.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import { files } from '../../db/schema/files.ts';
import { materialPositions } from '../../db/schema/study.ts';
import { isUserEnrollment, visibilityColumns } from '../course-access/course-visibility.ts';
import { courseColumns } from '../courses/courses.columns.ts';
import { enrollmentColumns } from '../enrollments/enrollments.columns.ts';
import type { Enrollment } from '../enrollments/enrollments.schemas.ts';
import { materialColumns } from '../materials/materials.columns.ts';
import { studentMilestoneColumns } from '../milestones/milestones.columns.ts';
import { positionColumns } from '../positions/positions.columns.ts';
import { moduleCompletedAt } from '../progress/progress.columns.ts';

const moduleMaterials = selectJsonObjects(materialColumns)
  .from(materials)
  .leftJoin(files, eq(files.key, materials.fileKey))
  .where(eq(materials.moduleId, modules.id))
  .orderBy(materials.order);

const courseModules = selectJsonObjects({
  ...getTableColumns(modules),
  completedAt: buildJsonTimestamp(moduleCompletedAt),
  materials: buildJsonArray(moduleMaterials),
})
  .from(modules)
  .where(eq(modules.courseId, courses.id))
  .orderBy(modules.order);

const courseMilestones = selectJsonObjects(studentMilestoneColumns)
  .from(milestones)
  .where(eq(milestones.courseId, courses.id))
  .orderBy(milestones.dueWeek, milestones.id);

const studentPositions = selectJsonObjects(positionColumns)
  .from(materialPositions)
  .innerJoin(materials, eq(materials.id, materialPositions.materialId))
  .innerJoin(modules, eq(modules.id, materials.moduleId))
  .where(and(eq(materialPositions.userId, enrollments.studentId), eq(modules.courseId, courses.id)))
  .orderBy(materialPositions.viewedAt);

const enrollment = sql<Enrollment | null>`case
  when ${enrollments.id} is not null then ${buildJsonObject(enrollmentColumns)}
end`;

export const getCourseContentQuery = definePreparedQuery((database) =>
  database
    .select({
      ...visibilityColumns,
      content: buildJsonText({
        course: buildJsonObject(courseColumns),
        enrollment,
        modules: buildJsonArray(courseModules),
        milestones: buildJsonArray(courseMilestones),
        positions: buildJsonArray(studentPositions),
      }),
    })
    .from(courses)
    .leftJoin(enrollments, isUserEnrollment)
    .where(eq(courses.id, sql.placeholder('courseId')))
    .prepare('get_course_content'),
);
