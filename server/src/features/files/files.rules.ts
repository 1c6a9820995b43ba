export const FILE_PURPOSES = ['work', 'photo', 'cover', 'material', 'captions'] as const;
export type FilePurpose = (typeof FILE_PURPOSES)[number];

export const FILE_VARIANTS = ['original', 'thumbnail', 'text'] as const;
export type FileVariant = (typeof FILE_VARIANTS)[number];

export type FileKind = 'image' | 'pdf' | 'video' | 'captions';

export const WEBVTT_MIME = 'text/vtt';
export const SRT_MIME = 'application/x-subrip';

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_IMAGE_BYTES = 20 * BYTES_PER_MEGABYTE;
export const MAX_IMAGE_EDGE_PIXELS = 2560;
export const MAX_IMAGE_PIXEL_COUNT = 120_000_000;

/** With `Upload-Offset`, the headers of a chunk of a resumable upload. */
export const CHUNK_HEADERS = {
  'Content-Type': 'application/offset+octet-stream',
  'Tus-Resumable': '1.0.0',
} as const;

const FILE_TYPES: { mime: string; kind: FileKind; extension: string }[] = [
  { mime: 'image/jpeg', kind: 'image', extension: 'jpg' },
  { mime: 'image/png', kind: 'image', extension: 'png' },
  { mime: 'image/heic', kind: 'image', extension: 'heic' },
  { mime: 'image/heif', kind: 'image', extension: 'heif' },
  { mime: 'application/pdf', kind: 'pdf', extension: 'pdf' },
  { mime: 'video/mp4', kind: 'video', extension: 'mp4' },
  { mime: 'video/x-m4v', kind: 'video', extension: 'm4v' },
  { mime: 'video/quicktime', kind: 'video', extension: 'mov' },
  { mime: WEBVTT_MIME, kind: 'captions', extension: 'vtt' },
  { mime: SRT_MIME, kind: 'captions', extension: 'srt' },
];

const MAX_BYTES_BY_PURPOSE: Record<FilePurpose, Partial<Record<FileKind, number>>> = {
  work: { image: MAX_IMAGE_BYTES, pdf: 20 * BYTES_PER_MEGABYTE },
  photo: { image: MAX_IMAGE_BYTES },
  cover: { image: MAX_IMAGE_BYTES },
  material: {
    image: MAX_IMAGE_BYTES,
    pdf: 100 * BYTES_PER_MEGABYTE,
    video: 1024 * BYTES_PER_MEGABYTE,
  },
  captions: { captions: 5 * BYTES_PER_MEGABYTE },
};

export function getFileKind(mime: string): FileKind | undefined {
  return FILE_TYPES.find((type) => type.mime === mime)?.kind;
}

/** The extension without its dot, or `bin` for a type that no purpose accepts. */
export function getFileExtension(mime: string): string {
  return FILE_TYPES.find((type) => type.mime === mime)?.extension ?? 'bin';
}

/** The size limit of `mime`, or undefined when `purpose` does not accept that type. */
export function getMaxFileBytes(purpose: FilePurpose, mime: string): number | undefined {
  const kind = getFileKind(mime);
  return kind && MAX_BYTES_BY_PURPOSE[purpose][kind];
}

/** The highest size limit among the types that `purpose` accepts. */
export function getMaxUploadBytes(purpose: FilePurpose): number {
  return Math.max(...Object.values(MAX_BYTES_BY_PURPOSE[purpose]));
}

export function getAcceptedMimeTypes(purpose: FilePurpose): string[] {
  return FILE_TYPES.map(({ mime }) => mime).filter((mime) => getMaxFileBytes(purpose, mime));
}

export function isStaffPurpose(purpose: FilePurpose): boolean {
  return purpose === 'cover' || purpose === 'material' || purpose === 'captions';
}
