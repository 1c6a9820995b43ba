/** Long enough to reach past a colour profile, to the chunks that mark animation and alpha. */
export const MIME_HEADER_LENGTH = 16 * 1024;

const SIGNATURE_LENGTH = 12;
const MIME_SIGNATURES: [RegExp, string][] = [
  [/^\xff\xd8\xff/, 'image/jpeg'],
  [/^\x89PNG/, 'image/png'],
  [/^GIF8/, 'image/gif'],
  [/^%PDF/, 'application/pdf'],
  [/WEBP$/, 'image/webp'],
  [/ftypavi[fs]$/, 'image/avif'],
  [/ftyphei[cx]$/, 'image/heic'],
  [/ftypqt {2}$/, 'video/quicktime'],
  [/ftyp(iso.|mp4.)$/, 'video/mp4'],
];
const OPAQUE_MIME_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];

function decodeHeader(bytes: Uint8Array): string {
  return Array.from(bytes.subarray(0, MIME_HEADER_LENGTH), (byte) =>
    String.fromCharCode(byte),
  ).join('');
}

/** The type that the first `MIME_HEADER_LENGTH` bytes of a file identify, if any. */
export function detectMime(bytes: Uint8Array): string | undefined {
  const header = decodeHeader(bytes);
  const signature = header.slice(0, SIGNATURE_LENGTH);
  const mime = MIME_SIGNATURES.find(([pattern]) => pattern.test(signature))?.[1];
  return mime === 'image/png' && /acTL|IDAT/.exec(header)?.[0] === 'acTL' ? 'image/apng' : mime;
}

/** False only when the type or the header of an image rules transparency out. */
export function canHaveAlpha(mime: string, bytes: Uint8Array): boolean {
  if (mime === 'image/webp') return /VP8[ L]|ALPH/.exec(decodeHeader(bytes))?.[0] !== 'VP8 ';
  if (mime === 'image/avif') return decodeHeader(bytes).includes('auxiliary:alpha');
  return !OPAQUE_MIME_TYPES.includes(mime);
}
