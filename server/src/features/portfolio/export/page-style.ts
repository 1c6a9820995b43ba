import type { TextStyle } from './text-block.ts';

interface Size {
  width: number;
  height: number;
}

/** Lengths are in points. */
export const PAGE_MARGIN = 48;

export const COLORS = { text: '#09090B', mutedText: '#63636C', accent: '#047857', rule: '#D9D9DE' };

export const TEXT_STYLES = {
  overline: { weight: 'bold', size: 9, lineHeight: 1.8, tracking: 0.12, color: COLORS.accent },
  title: { weight: 'extraBold', size: 42, lineHeight: 1.16, tracking: -0.03, color: COLORS.text },
  name: { weight: 'bold', size: 17, lineHeight: 1.4, tracking: -0.01, color: COLORS.text },
  bio: { weight: 'regular', size: 11.5, lineHeight: 1.6, color: COLORS.mutedText },
  caption: { weight: 'regular', size: 11, lineHeight: 1.5, color: COLORS.text },
  itemNumber: { weight: 'bold', size: 11, lineHeight: 1.5, color: COLORS.accent },
  footer: {
    weight: 'regular',
    size: 8,
    lineHeight: 1.5,
    color: COLORS.mutedText,
    isAlignedRight: false,
  },
} satisfies Record<string, TextStyle>;

/** Scales `image` to fit `frame` uncropped. The scale is at most one point per pixel. */
export function fitImage(image: Size, frame: Size): Size {
  const scale = Math.min(frame.width / image.width, frame.height / image.height, 1);
  return { width: image.width * scale, height: image.height * scale };
}
