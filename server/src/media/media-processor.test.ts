import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { createTestJpeg, createTestPdf } from '../../test/support/media-fixtures.ts';
import { createDiskFileStorage } from './file-storage.ts';
import { createMediaProcessor } from './media-processor.ts';

const mediaDirectory = await mkdtemp(join(tmpdir(), 'croquis-media-'));
const fileStorage = createDiskFileStorage(mediaDirectory);
const mediaProcessor = createMediaProcessor({ image: 1, pdf: 60_000, video: 60_000 });
const largePhoto = await createTestJpeg({ width: 4032, height: 3024 });

afterAll(async () => {
  await mediaProcessor.close();
  await rm(mediaDirectory, { recursive: true });
});

async function processContent(kind, content) {
  const storageId = randomUUID();
  const paths = fileStorage.getPaths(storageId);
  await fileStorage.createEntry(storageId);
  await writeFile(paths.upload, content);
  return mediaProcessor.processMedia({ kind, purpose: 'work', paths });
}

it('refuses a file whose processing exceeds the timeout', async () => {
  await expect(processContent('image', largePhoto)).rejects.toThrow(
    'image processing exceeded 1 ms',
  );
});

it('processes the next file after a timeout', async () => {
  await Promise.allSettled([processContent('image', largePhoto)]);

  const { pageCount } = await processContent('pdf', await createTestPdf());

  expect(pageCount).toBe(1);
});
