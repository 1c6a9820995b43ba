export const MIME_HEADER_LENGTH = 12;

const MIME_SIGNATURES: [RegExp, string][] = [
  [/^\xff\xd8\xff/, 'image/jpeg'],
  [/^\x89PNG/, 'image/png'],
  [/^%PDF/, 'application/pdf'],
  [/ftyphei[cx]$/, 'image/heic'],
  [/ftypqt {2}$/, 'video/quicktime'],
  [/ftyp(iso.|mp4.)$/, 'video/mp4'],
];

/** The type that the first `MIME_HEADER_LENGTH` bytes of a file identify, if any. */
export function detectMime(bytes: Uint8Array): string | undefined {
  const header = String.fromCharCode(...bytes.subarray(0, MIME_HEADER_LENGTH));
  return MIME_SIGNATURES.find(([signature]) => signature.test(header))?.[1];
}
