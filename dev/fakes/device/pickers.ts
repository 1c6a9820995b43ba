import { readFileSync, rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import type { PickedFile, Pickers } from '@/device/pickers';
import { readTemporaryFile, writeTemporaryFile, type FakeFileContent } from './temporary-files';

/** `mime` is the type of the bytes; `declaredMime` is what the picker reports. */
type FakeSelection = Partial<
  FakeFileContent & { name: string; declaredMime: string; durationSeconds: number }
>[];

export interface FakePickers extends Pickers {
  /** Sets what the user chooses in the next picker. Without it, they cancel. */
  selectFiles(selection: FakeSelection): PickedFile[];
  /** The next picker never resolves, and `selection` is recovered after a restart. */
  selectFilesAfterRestart(selection: FakeSelection): void;
  /** The next picker never resolves, and after a restart the photo is only in the cache. */
  leavePhotoInCache(): void;
  /** The pickers that were opened, in order. */
  openedPickers: ('camera' | 'library' | 'files')[];
}

export function createFakePickers(directory: string): FakePickers {
  const openedPickers: FakePickers['openedPickers'] = [];
  let selectedFiles: PickedFile[] = [];
  let recoverableFiles: PickedFile[] = [];
  let cachedPhoto: PickedFile | undefined;

  function createFiles(selection: FakeSelection): PickedFile[] {
    return selection.map(
      ({ name = 'toile.jpg', declaredMime, durationSeconds = null, ...content }) => ({
        uri: writeTemporaryFile(directory, content),
        name,
        mime: declaredMime ?? content.mime ?? 'image/jpeg',
        durationSeconds,
      }),
    );
  }

  async function openPicker(name: (typeof openedPickers)[number]): Promise<PickedFile[]> {
    openedPickers.push(name);
    const isInterrupted = recoverableFiles.length > 0 || cachedPhoto !== undefined;
    return isInterrupted ? new Promise(() => undefined) : selectedFiles.splice(0);
  }

  return {
    openedPickers,
    selectFiles(selection) {
      selectedFiles = createFiles(selection);
      return [...selectedFiles];
    },
    selectFilesAfterRestart(selection) {
      recoverableFiles = createFiles(selection);
    },
    leavePhotoInCache() {
      [cachedPhoto] = createFiles([{}]);
    },
    takePhoto: () => openPicker('camera'),
    pickMedia: () => openPicker('library'),
    pickDocuments: () => openPicker('files'),
    recoverFiles: async () => recoverableFiles.splice(0),
    findCameraPhoto: async () => cachedPhoto ?? null,
    inspectFile: async (uri, headerLength) => ({
      sizeBytes: readTemporaryFile(uri).sizeBytes,
      header: readFileSync(fileURLToPath(uri)).subarray(0, headerLength),
    }),
    deleteFile: async (uri) => rmSync(fileURLToPath(uri), { force: true }),
  };
}
