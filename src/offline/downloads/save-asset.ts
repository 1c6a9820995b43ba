import { AppError } from '@/lib/app-error';
import { getSavedPath, saveFile } from '../files/saved-files';
import { fetchLessons } from '../lessons/lesson-bodies';
import {
  getLessonPath,
  saveLessons,
  type LessonContext,
  type LessonVersion,
} from '../lessons/lesson-files';
import type { TransferContext } from '../transfer-scheduler';
import type { Asset } from './asset';
import type { RemoteFile } from './download';
import { fetchChunks } from './fetch-chunks';

interface AssetTransfer extends TransferContext {
  materialId: string;
}

export function getAssetPath(context: LessonContext, asset: Asset): string {
  if (asset.kind === 'lesson') return getLessonPath(context, asset.courseId, asset);
  return getSavedPath(context, { variant: 'original', ...asset });
}

/** Uses `Range` chunks, so that a link that keeps dropping still completes a large image. */
async function saveOriginal(
  context: LessonContext,
  file: RemoteFile,
  { materialId, signal, resetRetryCount }: AssetTransfer,
): Promise<void> {
  const { api, scopes } = context;
  const { fileSystem } = context.device;
  const { fileKey, md5 } = file;
  const partialPath = `${scopes.temporary}/${fileKey}_${materialId}.part`;
  await fetchChunks({ api, fileSystem, file, partialPath, signal, onChunk: resetRetryCount });
  if ((await fileSystem.calculateMd5(partialPath)) !== md5) {
    await fileSystem.deleteFile(partialPath);
    throw new AppError('file_corrupt', `file ${fileKey} does not match MD5 ${md5}`);
  }
  await fileSystem.moveFile(partialPath, getSavedPath(context, { fileKey, variant: 'original' }));
}

async function saveLesson(
  context: LessonContext,
  courseId: string,
  { id, bodyHash }: LessonVersion,
  signal: AbortSignal,
): Promise<void> {
  const lessons = await fetchLessons(context, courseId, [id], signal);
  await saveLessons(context, courseId, lessons);
  if (lessons[0]?.bodyHash !== bodyHash) {
    throw new AppError('file_not_found', `lesson ${id} no longer has bodyHash ${bodyHash}`);
  }
}

/** Resolves once `asset` is at `getAssetPath`. */
export async function saveAsset(
  context: LessonContext,
  asset: Asset,
  transfer: AssetTransfer,
): Promise<void> {
  if ((await context.device.fileSystem.getFileSize(getAssetPath(context, asset))) !== null) return;
  if (asset.kind === 'lesson') await saveLesson(context, asset.courseId, asset, transfer.signal);
  else if (asset.kind === 'original') await saveOriginal(context, asset, transfer);
  else await saveFile(context, asset, transfer.signal);
  transfer.resetRetryCount();
}
