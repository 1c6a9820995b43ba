import type { FileSystem } from '@/device/file-system';
import type { Sharing } from '@/device/sharing';

export interface FakeSharing extends Sharing {
  /** `md5` is the file's checksum at the time that it was shared. */
  sharedFiles: { path: string; mime: string; md5: string }[];
  sharedTexts: string[];
  copiedTexts: string[];
}

export function createFakeSharing(fileSystem: FileSystem): FakeSharing {
  const sharedFiles: FakeSharing['sharedFiles'] = [];
  const sharedTexts: string[] = [];
  const copiedTexts: string[] = [];
  return {
    sharedFiles,
    sharedTexts,
    copiedTexts,
    async shareFile(file) {
      sharedFiles.push({ ...file, md5: await fileSystem.calculateMd5(file.path) });
    },
    async shareText(text) {
      sharedTexts.push(text);
    },
    async copyText(text) {
      copiedTexts.push(text);
    },
  };
}
