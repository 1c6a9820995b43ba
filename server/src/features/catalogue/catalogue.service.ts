import { and, or, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../db/database.ts';
import { courses } from '../../db/schema/courses.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import type { AuthenticatedUser } from '../../http/authenticate.ts';
import { buildPage, NIL_ID, parseCursor, type Page } from '../../http/pagination.ts';
import { courseColumns } from '../courses/courses.columns.ts';
import { DISCIPLINES } from '../courses/courses.rules.ts';
import type { Course } from '../courses/courses.schemas.ts';
import { buildSearchPatterns } from '../search/search-patterns.ts';
import { normalizeSearchText } from '../search/search.rules.ts';
import { courseSortKeySchema, type CourseQuery } from './catalogue.schemas.ts';

const INITIAL_SORT_KEY = ['', NIL_ID] as const;

const { id, searchText } = courses;

const isListed = and(
  or(courses.published, sql.placeholder('includesUnpublished')),
  sql`${courses.discipline} = any(${sql.placeholder('disciplines')})`,
  // For a bare `like`, the planner expects one match and sorts every course instead of using the index.
  sql`coalesce(${searchText} like all(${sql.placeholder('searchPatterns')}), true)`,
  sql`(${searchText}, ${id}) > (${sql.placeholder('cursorText')}, ${sql.placeholder('cursorId')})`,
);

const getCatalogueQuery = definePreparedQuery((database) =>
  database
    .select(courseColumns)
    .from(courses)
    .where(isListed)
    .orderBy(searchText, id)
    .limit(sql.placeholder('rowLimit'))
    .prepare('list_courses'),
);

export async function listCourses(
  { database }: Dependencies,
  user: AuthenticatedUser | null,
  { discipline, q, visibility, cursor, limit }: CourseQuery,
): Promise<Page<Course>> {
  const includesUnpublished = visibility === 'all';
  if (includesUnpublished && user?.role !== 'staff') {
    throw new ApiError(
      user ? 'forbidden' : 'unauthenticated',
      'visibility all requires role staff',
    );
  }
  const [cursorTitle, cursorId] = parseCursor(cursor, courseSortKeySchema) ?? INITIAL_SORT_KEY;
  const rows = await getCatalogueQuery(database).execute({
    includesUnpublished,
    disciplines: discipline ? [discipline] : DISCIPLINES,
    searchPatterns: buildSearchPatterns(q),
    cursorText: normalizeSearchText(cursorTitle),
    cursorId,
    rowLimit: limit + 1,
  });
  return buildPage(rows, limit, (course) => [course.title, course.id]);
}
