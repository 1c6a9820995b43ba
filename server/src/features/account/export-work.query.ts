import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { files } from '../../db/schema/files.ts';
import { portfolios } from '../../db/schema/portfolios.ts';
import { projects, workItems } from '../../db/schema/projects.ts';
import { layoutColumns } from '../portfolio/portfolio.columns.ts';
import {
  createDirectoryName,
  createExportedFile,
  formatOrdinal,
  type ExportedFile,
} from './exported-file.ts';

export async function readProjects(
  transaction: Transaction,
  userId: string,
): Promise<{ records: object[]; files: ExportedFile[] }> {
  const projectRows = await transaction.query.projects.findMany({
    where: eq(projects.ownerId, userId),
    orderBy: [projects.title, projects.id],
    columns: { ownerId: false },
  });
  const itemRows = await transaction
    .select({ item: workItems, file: files })
    .from(workItems)
    .innerJoin(files, eq(files.key, workItems.fileKey))
    .where(eq(workItems.ownerId, userId))
    .orderBy(workItems.order);

  const workFiles: ExportedFile[] = [];
  const records = projectRows.map((project, projectIndex) => {
    const directory = `projects/${createDirectoryName(projectIndex, project.title)}`;
    const items = itemRows
      .filter(({ item }) => item.projectId === project.id)
      .map(({ item, file }, itemIndex) => {
        const workFile = createExportedFile(file, `${directory}/${formatOrdinal(itemIndex)}`);
        workFiles.push(workFile);
        return { id: item.id, caption: item.caption, file: workFile.path };
      });
    return { ...project, items };
  });
  return { records, files: workFiles };
}

export async function readPortfolio(
  transaction: Transaction,
  userId: string,
): Promise<object | null> {
  const { ownerId, ...columns } = layoutColumns;
  const [portfolio] = await transaction.select(columns).from(portfolios).where(eq(ownerId, userId));
  return portfolio ?? null;
}
