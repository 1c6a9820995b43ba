import { arrangeFigures } from './arrange-figures.rules.ts';
import {
  centerElements,
  getBottomEdge,
  moveElements,
  PAGE_MARGIN,
  stackElements,
  type Figure,
  type Frame,
  type PageElement,
  type Size,
} from './elements.rules.ts';
import { fitText } from './text.rules.ts';
import type { Theme } from './themes.rules.ts';

interface Introduction {
  overline: string;
  heading: string;
  body: string | null;
}

const TEXT_GAP = 12;
const MAX_HEADING_HEIGHT = 96;
const SIDE_TEXT_WIDTH = 300;
const TOP_TEXT_SIZE = { width: 440, height: 280 };
/** From this aspect ratio, an image is larger below the text than beside it. */
const PANORAMA_RATIO = 2;

export function createIntroduction(
  { overline, heading, body }: Introduction,
  { width, height }: Size,
  { styles }: Theme,
): PageElement[] {
  const header = stackElements(
    [
      fitText(overline, styles.overline, { width, height }),
      fitText(heading, styles.heading, { width, height: MAX_HEADING_HEIGHT }),
    ],
    TEXT_GAP,
  );
  const bodySize = { width, height: height - getBottomEdge(header) - TEXT_GAP };
  return stackElements([header, fitText(body, styles.body, bodySize)], TEXT_GAP);
}

/** The first page of a section: its introduction beside or above its first figure. */
export function createSectionElements(
  introduction: Introduction,
  figure: Figure,
  bounds: Frame,
  theme: Theme,
): PageElement[] {
  const arrangeFigure = (frame: Frame): PageElement[] =>
    arrangeFigures([figure], frame, theme.styles.caption)?.elements ?? [];

  if (bounds.width > bounds.height && figure.aspectRatio < PANORAMA_RATIO) {
    const text = createIntroduction(introduction, { ...bounds, width: SIDE_TEXT_WIDTH }, theme);
    const offset = SIDE_TEXT_WIDTH + PAGE_MARGIN;
    return [
      ...centerElements(text, bounds),
      ...arrangeFigure({ ...bounds, x: bounds.x + offset, width: bounds.width - offset }),
    ];
  }

  const text = createIntroduction(introduction, TOP_TEXT_SIZE, theme);
  const offset = getBottomEdge(text) + 2 * TEXT_GAP;
  return [
    ...moveElements(text, bounds.x, bounds.y),
    ...arrangeFigure({ ...bounds, y: bounds.y + offset, height: bounds.height - offset }),
  ];
}
