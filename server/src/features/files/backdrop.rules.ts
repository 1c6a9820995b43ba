const MAX_DARK_LUMINANCE = 0.4;
const MIN_LIGHT_LUMINANCE = 0.7;

/** Both white and black lines show on the two greys. */
const BACKDROP_COLORS = { light: '#FFFFFF', medium: '#BFBFC4', dark: '#8E8E93' };

/**
 * The background on which a PNG's line work shows, or undefined for an opaque image. A thumbhash's
 * first three bytes hold the mean luminance of the visible pixels and an alpha flag.
 */
export function getBackdropColor(thumbhash: string | null | undefined): string | undefined {
  if (!thumbhash) return BACKDROP_COLORS.dark;
  const header = atob(thumbhash);
  const luminance = (header.charCodeAt(0) & 0x3f) / 0x3f;
  const hasAlpha = (header.charCodeAt(2) & 0x80) !== 0;

  if (!hasAlpha) return undefined;
  if (luminance <= MAX_DARK_LUMINANCE) return BACKDROP_COLORS.light;
  // A medium luminance is either pencil grey or a mix of white and black.
  return luminance < MIN_LIGHT_LUMINANCE ? BACKDROP_COLORS.medium : BACKDROP_COLORS.dark;
}
