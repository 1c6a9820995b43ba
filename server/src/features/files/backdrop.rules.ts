const MAX_DARK_LUMINANCE = 0.4;
const MIN_LIGHT_LUMINANCE = 0.7;

/**
 * The background on which a PNG's line work shows. A thumbhash's first three bytes hold the mean
 * luminance of the visible pixels and an alpha flag.
 */
export function getBackdropTone(thumbhash: string): 'none' | 'light' | 'medium' | 'dark' {
  const header = atob(thumbhash);
  const luminance = (header.charCodeAt(0) & 0x3f) / 0x3f;
  const hasAlpha = (header.charCodeAt(2) & 0x80) !== 0;

  if (!hasAlpha) return 'none';
  if (luminance <= MAX_DARK_LUMINANCE) return 'light';
  // A medium luminance is either pencil grey or a mix of white and black.
  return luminance < MIN_LIGHT_LUMINANCE ? 'medium' : 'dark';
}
