import { eq, inArray, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../db/database.ts';
import { buildJsonObject } from '../../db/json-object.ts';
import { courses, materials, modules } from '../../db/schema/courses.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import { files } from '../../db/schema/files.ts';
import { subquery } from '../../db/subquery.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { AuthenticatedUser } from '../../http/authenticate.ts';
import { createNotEnrolledError } from '../enrollments/course-access.ts';
import { hasCourseAccess } from '../enrollments/enrollments.rules.ts';
import { formatEnrollment } from '../enrollments/format-enrollment.ts';
import { materialColumns } from '../materials/materials.columns.ts';
import { formatStudentMilestone } from '../milestones/format-milestone.ts';
import { compareMilestones } from '../milestones/milestones.rules.ts';
import { COMPLETION_RELATIONS, findModuleCompletedAt } from '../progress/completions.ts';
import type { CourseContent } from './course-content.schemas.ts';
import { requireVisibleCourse } from './course-detail.service.ts';
import { COVER_SELECTION, formatCourse } from './format-course.ts';

const courseMaterialIds = subquery
  .select({ id: materials.id })
  .from(materials)
  .innerJoin(modules, eq(modules.id, materials.moduleId))
  .where(eq(modules.courseId, sql.placeholder('courseId')));

const getCourseContentQuery = definePreparedQuery((database) =>
  database.query.courses
    .findFirst({
      where: eq(courses.id, sql.placeholder('courseId')),
      with: {
        cover: COVER_SELECTION,
        modules: { orderBy: modules.order },
        milestones: true,
        enrollments: {
          where: eq(enrollments.studentId, sql.placeholder('userId')),
          with: {
            ...COMPLETION_RELATIONS,
            student: {
              columns: {},
              with: {
                materialPositions: {
                  columns: { userId: false },
                  where: (position) => inArray(position.materialId, courseMaterialIds),
                  orderBy: (position) => position.viewedAt,
                },
              },
            },
          },
        },
      },
    })
    .prepare('get_course_content'),
);

// A separate statement, because nesting would copy each text body at every level.
const getCourseMaterialsQuery = definePreparedQuery((database) =>
  database
    .select({ material: buildJsonObject(materialColumns) })
    .from(materials)
    .innerJoin(modules, eq(modules.id, materials.moduleId))
    .leftJoin(files, eq(files.key, materials.fileKey))
    .where(eq(modules.courseId, sql.placeholder('courseId')))
    .orderBy(materials.order)
    .prepare('get_course_materials'),
);

export async function getCourseContent(
  { database }: Dependencies,
  user: AuthenticatedUser,
  courseId: string,
): Promise<CourseContent> {
  const row = await getCourseContentQuery(database).execute({ courseId, userId: user.id });
  const { modules, milestones, enrollments, ...course } = requireVisibleCourse(row, user, courseId);
  const [enrollment] = enrollments;
  if (user.role !== 'staff' && !hasCourseAccess(enrollment?.status)) {
    throw createNotEnrolledError(courseId);
  }
  const materialRows = await getCourseMaterialsQuery(database).execute({ courseId });
  const materials = materialRows.map(({ material }) => material);
  return {
    course: formatCourse(course, modules.length),
    enrollment: enrollment ? formatEnrollment(enrollment) : null,
    modules: modules.map((module) => ({
      ...module,
      completedAt: findModuleCompletedAt(enrollment, module.id),
      materials: materials.filter(({ moduleId }) => moduleId === module.id),
    })),
    milestones: milestones
      .map((milestone) => formatStudentMilestone(milestone, course, enrollment))
      .sort(compareMilestones),
    positions: enrollment?.student?.materialPositions ?? [],
  };
}
