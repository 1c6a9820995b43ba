import type { FileSystem } from '@/device/file-system';
import { createFailureLogger, logFailure } from '@/lib/logger';
import type { ResponseStorage, SavedResponse } from '@/services/revalidate-response';
import { parseStoredValue, serializeStoredValue } from '@/stores/stored-format';
import { writeFileAtomically } from '../atomic-write';

/** Cursors and dates give one path ever new URLs, so only its latest responses are kept. */
const MAX_RESPONSES_PER_PATH = 20;
/** Two URLs that share a name only cost a transfer, because an ETag is a hash of the body. */
const MAX_QUERY_LENGTH = 120;

const escapeName = (text: string): string => text.replace(/[^\w-]/g, '_');
const getPathPrefix = (url: URL): string => `${escapeName(url.pathname)}.`;
const getUrlSuffix = (url: URL): string =>
  `.${escapeName(url.search).slice(0, MAX_QUERY_LENGTH)}.response`;

/** One file per response, named `<path>.<time of writing>.<query>.response`. */
export async function openResponseStorage(
  fileSystem: FileSystem,
  directory: string,
  runWrite: (writeData: () => Promise<unknown>) => Promise<void>,
): Promise<ResponseStorage> {
  const fileNames = new Set(await fileSystem.listFileNames(directory));

  const listPathFiles = (url: URL): string[] =>
    [...fileNames].filter((name) => name.startsWith(getPathPrefix(url))).sort();
  const listUrlFiles = (url: URL): string[] =>
    listPathFiles(url).filter((name) => name.endsWith(getUrlSuffix(url)));

  async function deleteFiles(names: string[]): Promise<void> {
    for (const name of names) {
      fileNames.delete(name);
      await fileSystem.deleteFile(`${directory}/${name}`);
    }
  }

  return {
    async readResponse(url) {
      const [name] = listUrlFiles(url);
      if (!name) return undefined;
      try {
        const text = await fileSystem.readText(`${directory}/${name}`);
        return text ? (parseStoredValue(text, directory) as SavedResponse) : undefined;
      } catch (error) {
        logFailure('read a saved response', error);
        return undefined;
      }
    },

    writeResponse: (url, response) =>
      runWrite(async () => {
        await deleteFiles(listUrlFiles(url));
        await deleteFiles(listPathFiles(url).slice(0, 1 - MAX_RESPONSES_PER_PATH));
        const name = getPathPrefix(url) + Date.now() + getUrlSuffix(url);
        await writeFileAtomically(
          fileSystem,
          `${directory}/${name}`,
          serializeStoredValue(response),
        );
        fileNames.add(name);
        // On a full disk, the next request is merely unconditional.
      }).catch(() => undefined),

    removeResponses: (path) =>
      runWrite(() =>
        deleteFiles([...fileNames].filter((name) => name.includes(escapeName(path)))),
      ).catch(createFailureLogger('remove saved responses')),
  };
}
