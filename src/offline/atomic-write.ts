import type { FileSystem } from '@/device/file-system';

/** Writes through a temporary file, so that an interrupted write never truncates `path`. */
export async function writeFileAtomically(
  fileSystem: FileSystem,
  path: string,
  content: string | Uint8Array,
): Promise<void> {
  await fileSystem.writeFile(`${path}.tmp`, content);
  await fileSystem.moveFile(`${path}.tmp`, path);
}
