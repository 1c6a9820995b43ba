import type { Course } from '@/services/generated/api';
import { COURSE_LIMITS } from '@server/features/courses/courses.rules';
import { hasCourseAccess } from '@server/features/enrollments/enrollments.rules';
import { matchesSearchQuery, normalizeSearchText } from '@server/features/search/search.rules';
import { ApiError } from '@server/http/api-error';
import { createRecordOnce } from '../create-once';
import type { CourseRow, FakeDatabase } from '../database';
import { defineRoute } from '../define-route';
import { paginateItems } from '../paginate';
import { assertWithinLimits } from '../validate-fields';
import { getVisibleCourse } from './course-access';
import { listModules } from './modules';

export function formatCourse(database: FakeDatabase, row: CourseRow): Course {
  const enrollments = database.enrollments.listRows({ courseId: row.id });
  const seatsTaken = enrollments.filter(({ status }) => hasCourseAccess(status)).length;
  return {
    ...row,
    coverThumbhash: row.coverKey && database.files.getRow(row.coverKey).metadata.thumbhash,
    seatsTaken,
    seatsLeft: row.seatLimit - seatsTaken,
    moduleCount: listModules(database, row.id).length,
  };
}

function compareTitles(first: CourseRow, second: CourseRow): number {
  return normalizeSearchText(first.title).localeCompare(normalizeSearchText(second.title));
}

export const courseRoutes = [
  defineRoute('GET', '/courses', 'optional', (database, { user, query }) => {
    if (query.visibility === 'all' && user?.role !== 'staff') {
      throw new ApiError(user ? 'forbidden' : 'unauthenticated', 'visibility all requires staff');
    }
    const courses = database.courses
      .listRows(query.visibility === 'all' ? {} : { published: true })
      .filter(({ discipline }) => !query.discipline || discipline === query.discipline)
      .filter(({ title }) => matchesSearchQuery(title, query.q ?? ''))
      .sort(compareTitles)
      .map((row) => formatCourse(database, row));
    return paginateItems(courses, query);
  }),

  defineRoute('GET', '/courses/{id}', 'optional', (database, { user, params }) => ({
    ...formatCourse(database, getVisibleCourse(database, user, params.id)),
    modules: listModules(database, params.id),
  })),

  defineRoute('POST', '/courses', 'staff', (database, { user, body }) => {
    assertWithinLimits(body, COURSE_LIMITS);
    const values = { description: '', coverKey: null, published: false, ...body };
    return createRecordOnce(database.courses, {
      id: body.id,
      owner: { createdBy: user.id },
      insertRow: (id) => database.courses.insertRow({ ...values, id, createdBy: user.id }),
      formatRow: (row) => formatCourse(database, row),
    });
  }),
];
