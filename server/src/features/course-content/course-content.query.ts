import { and, eq, getTableColumns, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import {
  buildJsonArray,
  buildJsonTimestamp,
  buildJsonObject,
  buildJsonText,
  selectJsonObjects,
  type Columns,
} from '../../db/json.ts';
import { courses, materials, milestones, modules } from '../../db/schema/courses.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import { files } from '../../db/schema/files.ts';
import { materialPositions } from '../../db/schema/study.ts';
import { courseColumns } from '../courses/courses.columns.ts';
import { enrollmentColumns } from '../enrollments/enrollments.columns.ts';
import type { Enrollment } from '../enrollments/enrollments.schemas.ts';
import { materialColumns, outlineMaterialColumns } from '../materials/materials.columns.ts';
import {
  milestoneColumns,
  milestoneOrder,
  studentMilestoneColumns,
} from '../milestones/milestones.columns.ts';
import { positionColumns } from '../positions/positions.columns.ts';
import { milestoneCompletedAt, moduleCompletedAt } from '../progress/progress.columns.ts';
import { buildTutorArray } from '../tutors/tutors.columns.ts';
import { defineCourseQuery } from './define-course-query.ts';

type JsonArray<Fields> = SQL<SelectResultFields<Fields>[]>;

function buildMaterialArray<Fields extends Columns>(columns: Fields): JsonArray<Fields> {
  return buildJsonArray(
    selectJsonObjects(columns)
      .from(materials)
      .leftJoin(files, eq(files.key, materials.fileKey))
      .where(eq(materials.moduleId, modules.id))
      .orderBy(materials.order),
  );
}

function buildModuleArray<Fields extends Columns>(
  columns: Fields,
  filter?: SQL,
): JsonArray<Fields> {
  return buildJsonArray(
    selectJsonObjects(columns)
      .from(modules)
      .where(and(eq(modules.courseId, courses.id), filter))
      .orderBy(modules.order),
  );
}

function buildMilestoneArray<Fields extends Columns>(
  columns: Fields,
  filter?: SQL,
): JsonArray<Fields> {
  return buildJsonArray(
    selectJsonObjects(columns)
      .from(milestones)
      .where(and(eq(milestones.courseId, courses.id), filter))
      .orderBy(milestoneOrder),
  );
}

const studentPositions = selectJsonObjects(positionColumns)
  .from(materialPositions)
  .innerJoin(materials, eq(materials.id, materialPositions.materialId))
  .innerJoin(modules, eq(modules.id, materials.moduleId))
  .where(and(eq(materialPositions.userId, enrollments.studentId), eq(modules.courseId, courses.id)))
  .orderBy(materialPositions.viewedAt);

const enrollment = sql<Enrollment | null>`case
  when ${enrollments.id} is not null then ${buildJsonObject(enrollmentColumns)}
end`;

const requestedLessons = selectJsonObjects({
  id: materials.id,
  bodyHash: sql<string>`${materials.bodyHash}`,
  body: sql<string>`${materials.body}`,
})
  .from(materials)
  .innerJoin(modules, eq(modules.id, materials.moduleId))
  .where(
    and(
      sql`${materials.id} = any(${sql.placeholder('materialIds')})`,
      eq(modules.courseId, courses.id),
      isNotNull(materials.body),
    ),
  )
  .orderBy(modules.order, materials.order);

const completedAt = buildJsonTimestamp(moduleCompletedAt);

export const getCourseContentQuery = defineCourseQuery(
  'get_course_content',
  buildJsonText({
    course: buildJsonObject(courseColumns),
    enrollment,
    modules: buildModuleArray({
      ...getTableColumns(modules),
      completedAt,
      materials: buildMaterialArray(materialColumns),
    }),
    milestones: buildMilestoneArray({ ...milestoneColumns, ...studentMilestoneColumns }),
    tutors: buildTutorArray(),
    positions: buildJsonArray(studentPositions),
  }),
);

export const getCourseOutlineQuery = defineCourseQuery(
  'get_course_outline',
  buildJsonText({
    modules: buildModuleArray({
      ...getTableColumns(modules),
      materials: buildMaterialArray(outlineMaterialColumns),
    }),
    milestones: buildMilestoneArray(milestoneColumns),
    tutors: buildTutorArray(),
  }),
);

export const getCourseStateQuery = defineCourseQuery(
  'get_course_state',
  buildJsonText({
    course: buildJsonObject(courseColumns),
    enrollment,
    completedModules: buildModuleArray(
      { id: modules.id, completedAt },
      isNotNull(moduleCompletedAt),
    ),
    completedMilestones: buildMilestoneArray(
      { id: milestones.id, completedAt: studentMilestoneColumns.completedAt },
      isNotNull(milestoneCompletedAt),
    ),
    positions: buildJsonArray(studentPositions),
  }),
);

export const listLessonsQuery = defineCourseQuery(
  'list_lessons',
  buildJsonText({ items: buildJsonArray(requestedLessons) }),
);
