import { createReadStream, type ReadStream } from 'node:fs';
import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';
import type { FileStorage } from '../../media/file-storage.ts';
import { hasErrorCode } from '../../system-errors.ts';
import type { AccountExport } from './export.service.ts';

/** Streams a ZIP archive at the speed of `destination`, with one file open at a time. */
export async function writeExportArchive(
  fileStorage: FileStorage,
  { records, files }: AccountExport,
  destination: Writable,
): Promise<void> {
  const archive = new ZipFile();
  let openFile: ReadStream | undefined;

  archive.addBuffer(Buffer.from(JSON.stringify(records, null, 2)), 'data.json');
  for (const { path, storageId, createdAt } of files) {
    // Images and PDFs are already compressed.
    archive.addReadStreamLazy(path, { compress: false, mtime: createdAt }, (provideStream) => {
      openFile = createReadStream(fileStorage.getPaths(storageId).original);
      openFile.on('error', (error) => archive.emit('error', error));
      provideStream(null, openFile);
    });
  }
  archive.end();

  try {
    // yazl reports a failure on the archive, and leaves its output stream open.
    await new Promise((resolve, reject) => {
      archive.on('error', reject);
      pipeline(archive.outputStream, destination).then(resolve, reject);
    });
  } catch (error) {
    const hasClientDisconnected = hasErrorCode(error, 'ERR_STREAM_PREMATURE_CLOSE');
    if (!hasClientDisconnected) throw error;
  } finally {
    openFile?.destroy();
  }
}
