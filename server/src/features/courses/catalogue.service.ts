import { and, or, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../db/database.ts';
import type { JsonText } from '../../db/json-text.ts';
import { selectJsonObjects } from '../../db/json.ts';
import { buildChangedList, buildRowVersion, startListRead } from '../../db/list-cache.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { courses } from '../../db/schema/courses.ts';
import { subquery } from '../../db/subquery.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import type { AuthenticatedUser } from '../../http/authenticate.ts';
import { buildJsonPage, NIL_ID, parseCursor, type Page } from '../../http/pagination.ts';
import { buildSearchPatterns } from '../search/search-patterns.ts';
import { normalizeSearchText } from '../search/search.rules.ts';
import { courseColumns } from './courses.columns.ts';
import { DISCIPLINES } from './courses.rules.ts';
import { courseSortKeySchema, type Course, type CourseQuery } from './courses.schemas.ts';

const INITIAL_SORT_KEY = ['', NIL_ID] as const;

const { id, searchText } = courses;

const isListed = and(
  or(courses.published, sql.placeholder('includesUnpublished')),
  sql`${courses.discipline} = any(${sql.placeholder('disciplines')})`,
  // For a bare `like`, the planner expects one match and sorts every course instead of using the index.
  sql`coalesce(${searchText} like all(${sql.placeholder('searchPatterns')}), true)`,
  sql`(${searchText}, ${id}) > (${sql.placeholder('cursorText')}, ${sql.placeholder('cursorId')})`,
);

const pageCourses = selectJsonObjects(courseColumns)
  .from(courses)
  .where(isListed)
  .orderBy(searchText, id)
  .limit(sql.placeholder('rowLimit'));

// With `id`, because a course that moves into the page can have the version of the one that left.
// A row of `files` never changes, so the version of the course covers its thumbhash.
const pageVersions = subquery
  .select({ id, version: buildRowVersion(courses), moduleCount: courseColumns.moduleCount })
  .from(courses)
  .where(isListed)
  .orderBy(searchText, id)
  .limit(sql.placeholder('rowLimit'));

const getCatalogueQuery = definePreparedQuery((database) =>
  database
    .select({ changedPage: buildChangedList(pageVersions, pageCourses) })
    // Drizzle has no select without `from`.
    .from(sql`(select) as single_row`)
    .prepare('list_courses'),
);

export async function listCourses(
  { database, catalogueCache }: Dependencies,
  user: AuthenticatedUser | null,
  { discipline, q, visibility, cursor, limit }: CourseQuery,
): Promise<JsonText<Page<Course>>> {
  const includesUnpublished = visibility === 'all';
  if (includesUnpublished && user?.role !== 'staff') {
    throw new ApiError(
      user ? 'forbidden' : 'unauthenticated',
      'visibility all requires role staff',
    );
  }
  const [cursorTitle, cursorId] = parseCursor(cursor, courseSortKeySchema) ?? INITIAL_SORT_KEY;
  const parameters = {
    includesUnpublished,
    disciplines: discipline ? [discipline] : DISCIPLINES,
    searchPatterns: buildSearchPatterns(q),
    cursorText: normalizeSearchText(cursorTitle),
    cursorId,
    rowLimit: limit + 1,
  };
  const cacheKey = JSON.stringify(parameters);
  const { cachedRevision, finishListRead } = startListRead(catalogueCache, cacheKey);
  const rows = await getCatalogueQuery(database).execute({ ...parameters, cachedRevision });
  return buildJsonPage(finishListRead(getOnlyRow(rows).changedPage), limit, ['title', 'id']);
}
