import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { files, type FileRow } from '../../db/schema/files.ts';
import { portfolioItems, portfolios } from '../../db/schema/portfolios.ts';
import { projects, workItems } from '../../db/schema/projects.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { requireRecord } from '../../http/api-error.ts';
import { getFileExtension } from '../files/files.rules.ts';
import { userSelection } from '../users/users.columns.ts';
import { readStudyRecords } from './export-study.query.ts';

/** A directory name holds 255 bytes, and a character takes up to 4. */
const MAX_DIRECTORY_TITLE_LENGTH = 60;

export interface ExportedFile extends Pick<FileRow, 'storageId' | 'createdAt'> {
  /** The path inside the archive. */
  path: string;
}

export interface AccountExport {
  records: object;
  files: ExportedFile[];
}

function formatOrdinal(index: number): string {
  return String(index + 1).padStart(2, '0');
}

/** Letters and digits are valid on every file system, and the ordinal keeps equal titles apart. */
function createDirectoryName(index: number, title: string): string {
  const characters = Array.from(title.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ').trim());
  return `${formatOrdinal(index)} ${characters.slice(0, MAX_DIRECTORY_TITLE_LENGTH).join('')}`.trim();
}

function createExportedFile({ storageId, createdAt, mime }: FileRow, name: string): ExportedFile {
  return { storageId, createdAt, path: `${name}.${getFileExtension(mime)}` };
}

async function readProjects(transaction: Transaction, userId: string): Promise<AccountExport> {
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

async function readPortfolio(transaction: Transaction, userId: string): Promise<object | null> {
  const portfolio = await transaction.query.portfolios.findFirst({
    where: eq(portfolios.ownerId, userId),
    columns: { ownerId: false },
  });
  if (!portfolio) return null;
  const items = await transaction.query.portfolioItems.findMany({
    where: eq(portfolioItems.portfolioId, portfolio.id),
    orderBy: portfolioItems.order,
  });
  return { ...portfolio, itemIds: items.map(({ itemId }) => itemId) };
}

async function readAccount(transaction: Transaction, userId: string): Promise<AccountExport> {
  const [account] = await transaction
    .select({ profile: userSelection, photo: files })
    .from(users)
    .leftJoin(files, eq(files.key, users.photoKey))
    .where(eq(users.id, userId));
  const { profile, photo } = requireRecord(account, 'user', userId);
  const work = await readProjects(transaction, userId);
  return {
    records: {
      profile,
      ...(await readStudyRecords(transaction, userId)),
      projects: work.records,
      portfolio: await readPortfolio(transaction, userId),
    },
    files: photo ? [createExportedFile(photo, 'profile-photo'), ...work.files] : work.files,
  };
}

/** Reads from one snapshot, so that the records agree with each other. */
export function readAccountExport(
  { database }: Dependencies,
  userId: string,
): Promise<AccountExport> {
  return database.transaction((transaction) => readAccount(transaction, userId), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
}
