import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { TONES } from './tones';

const SURFACES = ['background', 'card', 'muted'];
const BACKGROUNDS_BY_TEXT_COLOR = [
  ['foreground', SURFACES],
  ['primary-foreground', ['primary', 'primary-start', 'primary-end']],
  ['primary-subtle', ['foreground']],
  ['on-media', ['media-shade']],
  ['on-media-accent', ['media-shade']],
  ...Object.values(TONES).map(({ color, backgroundClass }) => [
    color,
    [...SURFACES, backgroundClass.replace('bg-', '')],
  ]),
];

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const value = parseInt(digits, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  it.each(BACKGROUNDS_BY_TEXT_COLOR)(
    'gives %s text a contrast of 4.5 on %j',
    (textColor, backgrounds) => {
      const failingBackgrounds = backgrounds.filter(
        (background) => calculateContrast(colors[textColor], colors[background]) < 4.5,
      );

      expect(failingBackgrounds).toEqual([]);
    },
  );
});
