import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { FileSystem } from '@/device/file-system';

const DEFAULT_CAPACITY_BYTES = 16_000_000_000;

export interface FakeFileSystem extends FileSystem {
  /** Later writes consume this space, and one that does not fit rejects. */
  setFreeBytes(freeBytes: number): void;
  /** Changes the absolute location of every file, as an app update does on iOS. */
  moveRoot(): void;
  /** The relative path of every file, sorted. */
  listAllPaths(): string[];
}

/** Keeps its files under `parentDirectory`. The calls are synchronous so that fake timers work. */
export function createFakeFileSystem(parentDirectory: string): FakeFileSystem {
  let rootDirectory = fs.mkdtempSync(join(parentDirectory, 'documents-'));
  let capacityBytes = DEFAULT_CAPACITY_BYTES;

  const resolvePath = (path: string): string => join(rootDirectory, path);
  const readFile = (path: string): Buffer => fs.readFileSync(resolvePath(path));

  function getFileSize(path: string): number | null {
    const stats = fs.statSync(resolvePath(path), { throwIfNoEntry: false });
    return stats?.isFile() ? stats.size : null;
  }

  function listAllPaths(): string[] {
    const paths = fs.readdirSync(rootDirectory, { recursive: true, encoding: 'utf8' });
    return paths.filter((path) => getFileSize(path) !== null).sort();
  }

  function countUsedBytes(): number {
    return listAllPaths().reduce((sum, path) => sum + (getFileSize(path) ?? 0), 0);
  }

  function prepareTargetFile(path: string, addedBytes: number): string {
    if (addedBytes > capacityBytes - countUsedBytes()) {
      throw new Error(`ENOSPC: no space left on device for ${addedBytes} bytes in ${path}`);
    }
    fs.mkdirSync(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  async function writeFile(path: string, content: string | Uint8Array): Promise<void> {
    const addedBytes = Buffer.byteLength(content) - (getFileSize(path) ?? 0);
    fs.writeFileSync(prepareTargetFile(path, addedBytes), content);
  }

  return {
    readText: async (path) => (getFileSize(path) === null ? null : readFile(path).toString()),
    writeFile,
    appendBytes: async (path, bytes) =>
      fs.appendFileSync(prepareTargetFile(path, bytes.length), bytes),
    importFile: async (sourceUri, path) =>
      writeFile(path, fs.readFileSync(fileURLToPath(sourceUri))),
    moveFile: async (sourcePath, targetPath) =>
      fs.renameSync(resolvePath(sourcePath), prepareTargetFile(targetPath, 0)),
    deleteFile: async (path) => fs.rmSync(resolvePath(path), { force: true }),
    deleteDirectory: async (path) => fs.rmSync(resolvePath(path), { force: true, recursive: true }),
    listFileNames: async (path) =>
      fs.existsSync(resolvePath(path)) ? fs.readdirSync(resolvePath(path)) : [],
    getFileSize: async (path) => getFileSize(path),
    calculateMd5: async (path) => createHash('md5').update(readFile(path)).digest('hex'),
    getUri: async (path) => pathToFileURL(resolvePath(path)).href,
    getFreeBytes: async () => capacityBytes - countUsedBytes(),
    setFreeBytes(freeBytes) {
      capacityBytes = countUsedBytes() + freeBytes;
    },
    moveRoot() {
      fs.renameSync(rootDirectory, `${rootDirectory}-moved`);
      rootDirectory = `${rootDirectory}-moved`;
    },
    listAllPaths,
  };
}
