const MAX_DARK_LUMINANCE = 0.4;
/** Pencil grey shows on white, but not on the matte. */
const MAX_UNIFORM_LUMINANCE = 0.75;

/**
 * The background class on which a PNG's line work shows, in either theme. A thumbhash's first
 * three bytes hold the mean luminance of the visible pixels, its variation and an alpha flag.
 */
export function getBackdropClass(thumbhash: string | null | undefined): string {
  if (!thumbhash) return 'bg-media-matte';
  const header = atob(thumbhash);
  const luminance = (header.charCodeAt(0) & 0x3f) / 0x3f;
  const isUniform = (header.charCodeAt(2) & 0x7c) === 0;
  const hasAlpha = (header.charCodeAt(2) & 0x80) !== 0;

  if (!hasAlpha) return 'bg-muted';
  const maxLuminance = isUniform ? MAX_UNIFORM_LUMINANCE : MAX_DARK_LUMINANCE;
  return luminance <= maxLuminance ? 'bg-white' : 'bg-media-matte';
}
