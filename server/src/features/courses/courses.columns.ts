import { count, eq, getTableColumns, sql } from 'drizzle-orm';
import { courses, modules } from '../../db/schema/courses.ts';
import { files } from '../../db/schema/files.ts';
import { subquery } from '../../db/subquery.ts';

const { searchText, createdAt, ...publicColumns } = getTableColumns(courses);

// A join would read the cover of every matching course; a subquery runs for one page of them.
const coverThumbhash = subquery
  .select({ thumbhash: files.thumbhash })
  .from(files)
  .where(eq(files.key, courses.coverKey));

const moduleCount = subquery
  .select({ moduleCount: count() })
  .from(modules)
  .where(eq(modules.courseId, courses.id));

/** The fields of a `Course`. */
export const courseColumns = {
  ...publicColumns,
  coverThumbhash: sql<string | null>`${coverThumbhash}`,
  moduleCount: sql`${moduleCount}`.mapWith(Number),
};
