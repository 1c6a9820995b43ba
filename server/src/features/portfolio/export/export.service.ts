import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { eq } from 'drizzle-orm';
import type { Response } from 'express';
import { getOnlyRow } from '../../../db/rows.ts';
import { files } from '../../../db/schema/files.ts';
import { portfolios } from '../../../db/schema/portfolios.ts';
import { workItems } from '../../../db/schema/projects.ts';
import { users } from '../../../db/schema/users.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { convertDiskFullError } from '../../../system-errors.ts';
import { buildItemsColumn } from '../portfolio.columns.ts';
import { DEFAULT_PORTFOLIO_TITLE } from '../portfolio.rules.ts';
import { assertExportable, type ExportContent } from './export-content.ts';

const itemsColumn = buildItemsColumn({
  storageId: files.storageId,
  mime: files.mime,
  pageCount: files.pageCount,
  caption: workItems.caption,
});

export async function getExportContent(
  { database, fileStorage, clock }: Dependencies,
  ownerId: string,
): Promise<ExportContent> {
  const rows = await database
    .select({
      fullName: users.fullName,
      programmeInterest: users.programmeInterest,
      title: portfolios.title,
      bio: portfolios.bio,
      items: itemsColumn,
    })
    .from(users)
    .leftJoin(portfolios, eq(portfolios.ownerId, users.id))
    .where(eq(users.id, ownerId));
  const { title, items, ...fields } = getOnlyRow(rows);
  return {
    ...fields,
    title: title ?? DEFAULT_PORTFOLIO_TITLE,
    year: clock.now().getUTCFullYear(),
    items: items.map(({ storageId, ...item }) => ({
      ...item,
      path: fileStorage.getPaths(storageId).original,
    })),
  };
}

/** The PDF goes through a file, so a slow client holds no worker and a failure has a status. */
export async function sendPortfolioPdf(
  dependencies: Dependencies,
  ownerId: string,
  response: Response,
): Promise<void> {
  const { fileStorage, portfolioExporter } = dependencies;
  const disconnection = new AbortController();
  response.once('close', () => disconnection.abort());

  const content = await getExportContent(dependencies, ownerId);
  assertExportable(content);

  // The entry is never committed, so the clean-up job deletes it if the process ends first.
  const storageId = randomUUID();
  const outputPath = fileStorage.getPaths(storageId).original;
  try {
    await fileStorage.createEntry(storageId);
    await portfolioExporter.writePdf({ content, outputPath }, disconnection.signal);
    const { size } = await stat(outputPath);
    response.attachment('portfolio.pdf').set('Content-Length', String(size));
    await pipeline(createReadStream(outputPath), response);
  } catch (error) {
    if (!disconnection.signal.aborted) throw convertDiskFullError(error);
  } finally {
    await fileStorage.deleteEntry(storageId);
  }
}
