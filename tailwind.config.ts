import path from 'node:path';
import type { Config } from 'tailwindcss';
import { LIGHT_COLORS } from './src/theme/colors';

const SPACING_STEPS = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20, 24, 28, 32, 36, 40, 44,
  48, 56, 64,
];

export default {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module types
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: {
    // On a phone each weight is its own font family.
    fontWeight: false,
    // These declare CSS variables, and NativeWind remounts a view that gains one.
    backgroundOpacity: false,
    borderOpacity: false,
    textOpacity: false,
    boxShadow: false,
  },
  theme: {
    colors: {
      transparent: 'transparent',
      white: '#FFFFFF',
      black: '#000000',
      // Tailwind's base styles give placeholders this colour in a browser.
      gray: { 400: 'var(--muted-foreground)' },
      ...Object.fromEntries(Object.keys(LIGHT_COLORS).map((name) => [name, `var(--${name})`])),
    },
    spacing: {
      px: '1px',
      ...Object.fromEntries(SPACING_STEPS.map((step) => [step, `${step * 4}px`])),
    },
    fontSize: {
      display: ['2.25rem', { lineHeight: '2.625rem', letterSpacing: '-1.2px' }],
      title: ['1.75rem', { lineHeight: '2.125rem', letterSpacing: '-0.85px' }],
      heading: ['1.25rem', { lineHeight: '1.625rem', letterSpacing: '-0.5px' }],
      subheading: ['1rem', { lineHeight: '1.375rem', letterSpacing: '-0.25px' }],
      input: '1rem',
      body: ['0.9375rem', { lineHeight: '1.375rem' }],
      control: ['0.875rem', { lineHeight: '1.25rem' }],
      caption: ['0.8125rem', { lineHeight: '1.125rem' }],
      badge: ['0.75rem', { lineHeight: '1rem' }],
      overline: ['0.6875rem', { lineHeight: '1rem', letterSpacing: '1px' }],
    },
    extend: {
      fontFamily: {
        normal: 'BeVietnamPro_400Regular',
        semibold: 'BeVietnamPro_600SemiBold',
        bold: 'BeVietnamPro_700Bold',
        extrabold: 'BeVietnamPro_800ExtraBold',
      },
      borderRadius: { tile: '16px', thumbnail: '18px', input: '20px', card: '28px', sheet: '36px' },
    },
  },
} satisfies Config;
