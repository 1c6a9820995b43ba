import { createRequire } from 'node:module';
import { openSync, type Font } from 'fontkit';
import type { FontName } from '../layout/elements.rules.ts';

type FontWeight = Exclude<FontName, 'serif'>;

export interface Typeface {
  paths: Record<FontWeight, string>;
  /** The regular weight. Every weight has the same characters. */
  font: Font;
}

const { resolve: resolveModule } = createRequire(import.meta.url);

function loadTypeface(regular: string, bold = regular, extraBold = bold): Typeface {
  const paths = {
    regular: resolveModule(regular),
    bold: resolveModule(bold),
    extraBold: resolveModule(extraBold),
  };
  return { paths, font: openSync(paths.regular) as Font };
}

export const APP_TYPEFACE = loadTypeface(
  '@expo-google-fonts/be-vietnam-pro/400Regular/BeVietnamPro_400Regular.ttf',
  '@expo-google-fonts/be-vietnam-pro/700Bold/BeVietnamPro_700Bold.ttf',
  '@expo-google-fonts/be-vietnam-pro/800ExtraBold/BeVietnamPro_800ExtraBold.ttf',
);

const SERIF_TYPEFACE = loadTypeface(
  '@expo-google-fonts/fraunces/400Regular/Fraunces_400Regular.ttf',
);

const NOTO_SANS_SUBSETS = [
  'latin',
  'latin-ext',
  'vietnamese',
  'cyrillic',
  'cyrillic-ext',
  'greek',
  'greek-ext',
  'devanagari',
];

/** Each of these scripts has a Noto Sans family of its own. */
const NOTO_SCRIPTS = [
  'arabic',
  'armenian',
  'bengali',
  'ethiopic',
  'georgian',
  'gujarati',
  'gurmukhi',
  'hebrew',
  'kannada',
  'khmer',
  'lao',
  'malayalam',
  'myanmar',
  'oriya',
  'sinhala',
  'tamil',
  'telugu',
  'thai',
];

const FALLBACK_FILES = [
  ...NOTO_SANS_SUBSETS.map(
    (subset) => `@fontsource/noto-sans/files/noto-sans-${subset}-400-normal.woff`,
  ),
  ...NOTO_SCRIPTS.map(
    (script) =>
      `@fontsource/noto-sans-${script}/files/noto-sans-${script}-${script}-400-normal.woff`,
  ),
];

/** Noto Sans SC also has the traditional and Japanese characters. */
const SINGLE_WEIGHT_FILES = [
  '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
  '@expo-google-fonts/noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf',
  '@fontsource/noto-emoji/files/noto-emoji-emoji-400-normal.woff',
  '@fontsource/noto-sans-symbols/files/noto-sans-symbols-symbols-400-normal.woff',
  '@fontsource/noto-sans-symbols-2/files/noto-sans-symbols-2-symbols-400-normal.woff',
  '@fontsource/noto-sans-math/files/noto-sans-math-latin-400-normal.woff',
];

/** In order of preference. */
const TYPEFACES = [
  APP_TYPEFACE,
  ...FALLBACK_FILES.map((file) => loadTypeface(file, file.replace('-400', '-700'))),
  ...SINGLE_WEIGHT_FILES.map((file) => loadTypeface(file)),
];

/** Joiners, direction marks and variation selectors affect layout and need no glyph. */
const IGNORABLE_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;

function hasGlyphs({ font }: Typeface, text: string): boolean {
  return Array.from(text.replace(IGNORABLE_PATTERN, '')).every((character) =>
    font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
  );
}

export function findTypeface(grapheme: string): Typeface | undefined {
  return TYPEFACES.find((typeface) => hasGlyphs(typeface, grapheme));
}

/** Text that the serif font lacks is set in the regular weight of its own `typeface`. */
export function getFontPath(typeface: Typeface, font: FontName, text: string): string {
  if (font !== 'serif') return typeface.paths[font];
  return (hasGlyphs(SERIF_TYPEFACE, text) ? SERIF_TYPEFACE : typeface).paths.regular;
}
