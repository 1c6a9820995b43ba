import type { FileKind, FilePurpose } from '../features/files/files.rules.ts';
import type { StoragePaths } from './file-storage.ts';

/** Processing reads `paths.upload` and writes the variants that `kind` has. */
export interface MediaTask {
  kind: FileKind;
  purpose: FilePurpose;
  paths: StoragePaths;
}

export interface MediaProperties {
  mime: string;
  width?: number;
  height?: number;
  pageCount?: number;
  durationSeconds?: number;
  thumbhash?: string;
}

export interface ProcessedMedia extends MediaProperties {
  sizeBytes: number;
  md5: string;
}
