import type { ColorName } from './colors';

/** Pairs of a tinted background and a text colour with a contrast of at least 4.5:1. */
export const TONES = {
  neutral: { color: 'muted-foreground', backgroundClass: 'bg-muted' },
  primary: { color: 'primary', backgroundClass: 'bg-primary-subtle' },
  fashion: { color: 'fashion', backgroundClass: 'bg-fashion-subtle' },
  interior: { color: 'interior', backgroundClass: 'bg-interior-subtle' },
  warning: { color: 'warning', backgroundClass: 'bg-warning-subtle' },
  danger: { color: 'danger', backgroundClass: 'bg-danger-subtle' },
} as const satisfies Record<string, { color: ColorName; backgroundClass: string }>;

export type Tone = keyof typeof TONES;
