import type { Course } from '@/services/generated/api';
import { hasCourseAccess } from '@server/features/enrollments/enrollments.rules';
import { matchesSearchQuery, normalizeSearchText } from '@server/features/search/search.rules';
import { assertExpectedChildren } from '@server/http/conflicts';
import { createRowOnce } from '../create-once';
import type { CourseRow, FakeDatabase } from '../database';
import { definePublicRoute, defineRoute } from '../define-route';
import { paginateItems } from '../paginate';
import { listModules } from './modules';
import { listTutors } from './people';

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
  definePublicRoute('GET /courses', (database, { query }) => {
    const courses = database.courses
      .listRows(query.visibility === 'all' ? {} : { published: true })
      .filter(({ discipline }) => !query.discipline || discipline === query.discipline)
      .filter(({ title }) => matchesSearchQuery(title, query.q ?? ''))
      .sort(compareTitles)
      .map((row) => formatCourse(database, row));
    return paginateItems(courses, query);
  }),

  definePublicRoute('GET /courses/{id}', (database, { params }) => ({
    ...formatCourse(database, database.courses.getRow(params.id)),
    modules: listModules(database, params.id),
    tutors: listTutors(database, params.id),
  })),

  defineRoute('POST /courses', (database, { user, body }) => {
    const defaults = {
      description: '',
      coverKey: null,
      timeZone: null,
      published: false,
      createdBy: user.id,
    };
    return createRowOnce(database.courses, { ...defaults, ...body }, (row) =>
      formatCourse(database, row),
    );
  }),

  defineRoute('PATCH /courses/{id}', (database, { params, body }) =>
    formatCourse(database, database.courses.updateRow(params.id, body)),
  ),

  defineRoute('DELETE /courses/{id}', (database, { params: { id: courseId }, body }) => {
    const modules = database.modules.listRows({ courseId });
    const materials = modules.flatMap(({ id }) => database.materials.listRows({ moduleId: id }));
    const children = [...modules, ...materials, ...database.milestones.listRows({ courseId })];
    assertExpectedChildren(database.courses.getRow(courseId), children, { ...body });
    database.courses.deleteRow(courseId);
  }),
];
