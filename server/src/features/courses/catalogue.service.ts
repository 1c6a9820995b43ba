import { and, eq, getTableColumns, or, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../db/database.ts';
import { buildJsonObject } from '../../db/json-object.ts';
import { courses, modules } from '../../db/schema/courses.ts';
import { files } from '../../db/schema/files.ts';
import { subquery } from '../../db/subquery.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import type { AuthenticatedUser } from '../../http/authenticate.ts';
import { buildPage, NIL_ID, parseCursor, type Page } from '../../http/pagination.ts';
import { buildSearchPatterns } from '../search/search-patterns.ts';
import { normalizeSearchText } from '../search/search.rules.ts';
import { DISCIPLINES } from './courses.rules.ts';
import { courseSortKeySchema, type Course, type CourseQuery } from './courses.schemas.ts';

const INITIAL_SORT_KEY = ['', NIL_ID] as const;

// A join would read the cover of every matching course; a subquery runs for one page of them.
const coverThumbhash = subquery
  .select({ thumbhash: files.thumbhash })
  .from(files)
  .where(eq(files.key, courses.coverKey));

const getCatalogueQuery = definePreparedQuery((database) => {
  const { searchText, createdAt, ...courseColumns } = getTableColumns(courses);
  return database
    .select({
      course: buildJsonObject({
        ...courseColumns,
        coverThumbhash: sql<string | null>`${coverThumbhash}`,
        moduleCount: database.$count(modules, eq(modules.courseId, courses.id)),
      }),
    })
    .from(courses)
    .where(
      and(
        or(courses.published, sql.placeholder('includesUnpublished')),
        sql`${courses.discipline} = any(${sql.placeholder('disciplines')})`,
        sql`${searchText} like all(${sql.placeholder('searchPatterns')})`,
        sql`(${searchText}, ${courses.id}) > (${sql.placeholder('cursorText')}, ${sql.placeholder('cursorId')})`,
      ),
    )
    .orderBy(searchText, courses.id)
    .limit(sql.placeholder('rowLimit'))
    .prepare('list_courses');
});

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
  return buildPage(
    rows.map(({ course }) => course),
    limit,
    ({ title, id }) => [title, id],
  );
}
