const MAX_DARK_LUMINANCE = 0.4;
const MIN_LIGHT_LUMINANCE = 0.7;

/**
 * The background class on which a PNG's line work shows, in either theme. A thumbhash's first
 * three bytes hold the mean luminance of the visible pixels and an alpha flag.
 */
export function getBackdropClass(thumbhash: string | null | undefined): string {
  if (!thumbhash) return 'bg-media-matte';
  const header = atob(thumbhash);
  const luminance = (header.charCodeAt(0) & 0x3f) / 0x3f;
  const hasAlpha = (header.charCodeAt(2) & 0x80) !== 0;

  if (!hasAlpha) return 'bg-muted';
  if (luminance <= MAX_DARK_LUMINANCE) return 'bg-white';
  // A medium luminance is either pencil grey or a mix of white and black.
  return luminance < MIN_LIGHT_LUMINANCE ? 'bg-media-matte-light' : 'bg-media-matte';
}
