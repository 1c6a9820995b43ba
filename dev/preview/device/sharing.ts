import type { Sharing } from '@/device/sharing';
import { readBlob } from './file-system';

function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

/** A browser download replaces the share sheet. */
export const browserSharing: Sharing = {
  async shareFile({ path, mime }) {
    downloadBlob(
      new Blob([await readBlob(path)], { type: mime }),
      path.slice(path.lastIndexOf('/') + 1),
    );
  },
  shareText: async (text) => downloadBlob(new Blob([text]), 'shared-text.txt'),
  copyText: (text) => navigator.clipboard.writeText(text),
};
