import { eq } from 'drizzle-orm';
import type { Response } from 'express';
import { files } from '../../../db/schema/files.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { ApiError } from '../../../http/api-error.ts';
import type { AuthenticatedUser } from '../../../http/authenticate.ts';
import { getReadableFile } from '../../files/file-access.service.ts';

const PREVIEW_LIMITS = { longEdgePixels: 960, maxBytes: 100_000 };

export async function sendPagePreview(
  dependencies: Dependencies,
  user: AuthenticatedUser,
  { key, pageNumber }: { key: string; pageNumber: number },
  response: Response,
): Promise<void> {
  const { database, fileStorage, imageRenderer } = dependencies;
  const { storageId } = await getReadableFile(dependencies, user, key);
  const [file] = await database.select().from(files).where(eq(files.key, key));
  if (file?.purpose !== 'work' || pageNumber > (file.pageCount ?? 0)) {
    throw new ApiError('file_not_found', `file ${key} is not a work PDF with page ${pageNumber}`);
  }

  const path = fileStorage.getPaths(storageId).original;
  const jpeg = await imageRenderer.renderPdfPage({ path, pageNumber, ...PREVIEW_LIMITS });
  response.set('Cache-Control', 'no-store').type('jpeg').send(jpeg);
}
