import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { definePreparedQuery, type QueryExecutor } from '../../db/database.ts';
import { buildJsonObject } from '../../db/json-object.ts';
import { files } from '../../db/schema/files.ts';
import { projects, workItems } from '../../db/schema/projects.ts';
import { subquery } from '../../db/subquery.ts';
import type { Project } from './projects.schemas.ts';
import { workItemColumns } from './work-items.columns.ts';
import type { WorkItem } from './work-items.schemas.ts';

const itemJson = buildJsonObject(workItemColumns);

const itemsJson = subquery
  .select({
    items: sql`json_agg(${itemJson} order by ${workItems.order}, ${workItems.id})`,
  })
  .from(workItems)
  .innerJoin(files, eq(files.key, workItems.fileKey))
  .where(eq(workItems.projectId, projects.id));

const projectColumns = {
  ...getTableColumns(projects),
  items: sql<WorkItem[]>`coalesce(${itemsJson}, '[]')`,
};

export const getProjectListQuery = definePreparedQuery((database) =>
  database
    .select(projectColumns)
    .from(projects)
    .where(
      and(
        eq(projects.ownerId, sql.placeholder('ownerId')),
        sql`(${projects.updatedAt}, ${projects.id}) < (${sql.placeholder('cursorInstant')}, ${sql.placeholder('cursorId')})`,
      ),
    )
    .orderBy(desc(projects.updatedAt), desc(projects.id))
    .limit(sql.placeholder('rowLimit'))
    .prepare('list_projects'),
);

export async function findProject(
  executor: QueryExecutor,
  id: string,
): Promise<Project | undefined> {
  const [project] = await executor.select(projectColumns).from(projects).where(eq(projects.id, id));
  return project;
}
