import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { definePreparedQuery, type QueryExecutor } from '../../db/database.ts';
import { buildJsonArray, selectJsonObjects } from '../../db/json.ts';
import { files } from '../../db/schema/files.ts';
import { projects, workItems } from '../../db/schema/projects.ts';
import type { Project } from './projects.schemas.ts';
import { workItemColumns } from './work-items.columns.ts';

const projectItems = selectJsonObjects(workItemColumns)
  .from(workItems)
  .innerJoin(files, eq(files.key, workItems.fileKey))
  .where(eq(workItems.projectId, projects.id))
  .orderBy(workItems.order, workItems.id);

const projectColumns = { ...getTableColumns(projects), items: buildJsonArray(projectItems) };

export const getProjectListQuery = definePreparedQuery((database) =>
  database
    .select(projectColumns)
    .from(projects)
    .where(
      and(
        eq(projects.ownerId, sql.placeholder('ownerId')),
        sql`(${projects.updatedAt}, ${projects.id}) < (${sql.placeholder('cursorTimestamp')}, ${sql.placeholder('cursorId')})`,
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
