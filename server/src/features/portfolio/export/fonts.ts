import { createRequire } from 'node:module';
import { openSync, type Font } from 'fontkit';

export type FontWeight = 'regular' | 'bold' | 'extraBold';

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
  'bengali',
  'gujarati',
  'gurmukhi',
  'hebrew',
  'kannada',
  'malayalam',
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
  '@openfonts/noto-sans-sc_chinese-simplified/files/noto-sans-sc-chinese-simplified-400.woff',
  '@openfonts/noto-sans-jp_japanese/files/noto-sans-jp-japanese-400.woff',
  '@openfonts/noto-sans-kr_korean/files/noto-sans-kr-korean-400.woff',
];

/** Used in one weight. */
const SYMBOL_FILES = [
  '@fontsource/noto-emoji/files/noto-emoji-emoji-400-normal.woff',
  '@fontsource/noto-sans-symbols/files/noto-sans-symbols-symbols-400-normal.woff',
  '@fontsource/noto-sans-symbols-2/files/noto-sans-symbols-2-symbols-400-normal.woff',
  '@fontsource/noto-sans-math/files/noto-sans-math-latin-400-normal.woff',
];

/** In order of preference. */
const TYPEFACES = [
  APP_TYPEFACE,
  ...FALLBACK_FILES.map((file) => loadTypeface(file, file.replace('-400', '-700'))),
  ...SYMBOL_FILES.map((file) => loadTypeface(file)),
];

/** Joiners, direction marks and variation selectors affect layout and need no glyph. */
const IGNORABLE_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;

export function findTypeface(grapheme: string): Typeface | undefined {
  const codePoints = Array.from(
    grapheme.replace(IGNORABLE_PATTERN, ''),
    (character) => character.codePointAt(0) ?? 0,
  );
  return TYPEFACES.find(({ font }) =>
    codePoints.every((codePoint) => font.hasGlyphForCodePoint(codePoint)),
  );
}
