import { and, desc, eq, exists, inArray, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../db/database.ts';
import { materials, modules } from '../../db/schema/courses.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import { materialPositions } from '../../db/schema/study.ts';
import { users } from '../../db/schema/users.ts';
import { COVER_SELECTION } from '../courses/format-course.ts';
import { APPROVED_STATUSES } from '../enrollments/enrollments.rules.ts';
import { COMPLETION_RELATIONS } from '../progress/completions.ts';
import { USER_SELECTION } from '../users/users.columns.ts';

const COURSE_SELECTION = {
  columns: {
    id: true,
    title: true,
    discipline: true,
    level: true,
    coverKey: true,
    intakeDate: true,
    durationWeeks: true,
    published: true,
  },
  with: {
    cover: COVER_SELECTION,
    modules: { columns: { id: true, title: true }, orderBy: modules.order },
    milestones: true,
  },
} as const;

const MATERIAL_SELECTION = {
  columns: { moduleId: true, title: true, type: true },
  with: {
    module: { columns: { courseId: true } },
    file: { columns: { pageCount: true, durationSeconds: true } },
  },
} as const;

export const getDashboardQuery = definePreparedQuery((database) =>
  database.query.users
    .findFirst({
      ...USER_SELECTION,
      where: eq(users.id, sql.placeholder('userId')),
      with: {
        enrollments: {
          orderBy: [enrollments.appliedAt, enrollments.id],
          with: { ...COMPLETION_RELATIONS, course: COURSE_SELECTION, grades: true },
        },
        materialPositions: {
          columns: { userId: false },
          where: (position) =>
            exists(
              database
                .select({ id: materials.id })
                .from(materials)
                .innerJoin(modules, eq(modules.id, materials.moduleId))
                .innerJoin(enrollments, eq(enrollments.courseId, modules.courseId))
                .where(
                  and(
                    eq(materials.id, position.materialId),
                    eq(enrollments.studentId, position.userId),
                    inArray(enrollments.status, APPROVED_STATUSES),
                  ),
                ),
            ),
          orderBy: desc(materialPositions.viewedAt),
          limit: 1,
          with: { material: MATERIAL_SELECTION },
        },
      },
    })
    .prepare('get_dashboard'),
);

export type DashboardRow = NonNullable<
  Awaited<ReturnType<ReturnType<typeof getDashboardQuery>['execute']>>
>;
