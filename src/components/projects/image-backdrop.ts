import { getBackdropTone } from '@server/features/files/backdrop.rules';

const BACKDROP_CLASSES = {
  none: 'bg-muted',
  light: 'bg-white',
  medium: 'bg-media-matte-light',
  dark: 'bg-media-matte',
};

/** The background class on which a PNG's line work shows, in either theme. */
export function getBackdropClass(thumbhash: string | null | undefined): string {
  return BACKDROP_CLASSES[thumbhash ? getBackdropTone(thumbhash) : 'dark'];
}
