import { createImageElement } from './arrange-figures.rules.ts';
import {
  centerElements,
  fitFrame,
  getBottomEdge,
  getContentFrame,
  moveElements,
  PAGE_MARGIN,
  stackElements,
  type Figure,
  type Frame,
  type PortfolioPage,
  type Size,
} from './elements.rules.ts';
import { fitText } from './text.rules.ts';
import type { Theme } from './themes.rules.ts';

interface CoverContent {
  overline: string;
  title: string;
  fullName: string;
  figure: Figure;
}

/** The largest part of the page's width or height that the image takes. */
const MAX_IMAGE_FRACTION = 0.6;
/** The largest part of the space between the overline and the name that the title takes. */
const MAX_TITLE_FRACTION = 0.75;
const IMAGE_GAP = 32;
const TEXT_GAP = 10;
const MAX_OVERLINE_HEIGHT = 30;
const MAX_NAME_HEIGHT = 44;
const MAX_CAPTION_HEIGHT = 80;

/** The image touches three edges of the page if its proportions allow, and has margins otherwise. */
function splitPage(page: Size, aspectRatio: number): { imageFrame: Frame; textFrame: Frame } {
  const content = getContentFrame(page);
  const maxWidth = page.width * MAX_IMAGE_FRACTION;
  const maxHeight = page.height * MAX_IMAGE_FRACTION;
  const isLandscape = page.width > page.height;
  const fullWidth = { x: 0, y: 0, width: page.width, height: page.width / aspectRatio };
  const spansWidth = fullWidth.height <= (isLandscape ? page.height / 2 : maxHeight);

  if (isLandscape && !spansWidth) {
    const width = page.height * aspectRatio;
    const inset = { ...content, x: page.width - maxWidth, width: maxWidth - PAGE_MARGIN };
    const imageFrame =
      width <= maxWidth
        ? { x: page.width - width, y: 0, width, height: page.height }
        : fitFrame(aspectRatio, inset);
    return { imageFrame, textFrame: { ...content, width: imageFrame.x - IMAGE_GAP - content.x } };
  }

  const inset = fitFrame(aspectRatio, { ...content, height: maxHeight });
  const imageFrame = spansWidth ? fullWidth : { ...inset, y: content.y };
  const y = imageFrame.y + imageFrame.height + IMAGE_GAP;
  return { imageFrame, textFrame: { ...content, y, height: page.height - PAGE_MARGIN - y } };
}

export function createCoverPage(
  { overline, title, fullName, figure }: CoverContent,
  page: Size,
  { colors, styles }: Theme,
): PortfolioPage {
  const { imageFrame, textFrame } = splitPage(page, figure.aspectRatio);
  const { x, y, width, height } = textFrame;

  const header = fitText(overline, styles.overline, { width, height: MAX_OVERLINE_HEIGHT });
  const headerHeight = getBottomEdge(header) + TEXT_GAP;
  const name = fitText(fullName, styles.name, { width, height: MAX_NAME_HEIGHT });
  const caption = fitText(figure.caption, styles.footer, {
    width,
    height: MAX_CAPTION_HEIGHT,
  });
  const footer = stackElements([name, caption], TEXT_GAP / 2);
  const footerY = y + height - getBottomEdge(footer);
  const titleY = y + headerHeight;
  const titleFrame = { x, y: titleY, width, height: footerY - TEXT_GAP - titleY };
  const titleSize = { width, height: titleFrame.height * MAX_TITLE_FRACTION };

  return {
    paperColor: colors.cover,
    bookmark: title,
    elements: [
      ...moveElements(header, x, y),
      ...centerElements(fitText(title, styles.title, titleSize), titleFrame),
      ...moveElements(footer, x, footerY),
      createImageElement(figure, imageFrame),
    ],
  };
}
