import {
  centerElements,
  getBottomEdge,
  moveElements,
  stackElements,
  type Figure,
  type Frame,
  type ImageElement,
  type PageElement,
  type TextStyle,
} from './elements.rules.ts';
import { fitText } from './text.rules.ts';

export interface Arrangement {
  elements: PageElement[];
  /** The fraction of the frame that images cover. */
  coverage: number;
}

const FIGURE_GAP = 16;
const CAPTION_GAP = 8;
const MAX_CAPTION_HEIGHT = 120;
/** The caption of a single narrow image extends past the image to this width. */
const SINGLE_CAPTION_WIDTH = 220;
/** An image that shares its page is at least this wide, and covers this fraction of the frame. */
const MIN_SHARED_WIDTH = 130;
const MIN_SHARED_COVERAGE = 0.09;
const SHRINK_FACTOR = 0.99;

export function createImageElement({ itemId, pageNumber }: Figure, frame: Frame): ImageElement {
  return { type: 'image', frame, itemId, pageNumber };
}

/** Every way to break `figures` into consecutive rows. */
function listRowSplits(figures: Figure[]): Figure[][][] {
  if (figures.length === 0) return [[]];
  return figures.flatMap((_, index) =>
    listRowSplits(figures.slice(index + 1)).map((rows) => [figures.slice(0, index + 1), ...rows]),
  );
}

/** Scales `figures` to one height, so that they span `width`, each above its caption. */
function createRow(figures: Figure[], width: number, captionStyle: TextStyle): PageElement[] {
  const ratioSum = figures.reduce((sum, { aspectRatio }) => sum + aspectRatio, 0);
  const height = (width - FIGURE_GAP * (figures.length - 1)) / ratioSum;
  const minCaptionWidth = figures.length === 1 ? SINGLE_CAPTION_WIDTH : MIN_SHARED_WIDTH;

  let x = 0;
  return figures.flatMap((figure) => {
    const frame = { x, y: 0, width: height * figure.aspectRatio, height };
    x += frame.width + FIGURE_GAP;
    const caption = fitText(figure.caption, captionStyle, {
      width: Math.max(frame.width, minCaptionWidth),
      height: MAX_CAPTION_HEIGHT,
    });
    return [
      createImageElement(figure, frame),
      ...moveElements(caption, frame.x, height + CAPTION_GAP),
    ];
  });
}

/** Narrows `rows` until they fit `bounds`. Returns nothing if an image becomes too small to share. */
function fitRows(
  rows: Figure[][],
  bounds: Frame,
  captionStyle: TextStyle,
  width = bounds.width,
): Arrangement[] {
  const elements = stackElements(
    rows.map((row) => createRow(row, width, captionStyle)),
    FIGURE_GAP,
  );
  const frames = elements.filter(({ type }) => type === 'image').map(({ frame }) => frame);
  const getCoverage = (frame: Frame): number =>
    (frame.width * frame.height) / (bounds.width * bounds.height);
  const isTooSmall = (frame: Frame): boolean =>
    frame.width < MIN_SHARED_WIDTH || getCoverage(frame) < MIN_SHARED_COVERAGE;
  if (frames.length > 1 && frames.some(isTooSmall)) return [];

  const scale = bounds.height / getBottomEdge(elements);
  if (scale < 1) return fitRows(rows, bounds, captionStyle, width * Math.min(scale, SHRINK_FACTOR));

  const rightEdge = Math.max(...elements.map(({ frame }) => frame.x + frame.width));
  const x = bounds.x + (bounds.width - rightEdge) / 2;
  const coverage = frames.reduce((sum, frame) => sum + getCoverage(frame), 0);
  return [{ elements: centerElements(elements, { ...bounds, x }), coverage }];
}

/** The rows in which `figures` cover most of `bounds`. A single figure always has an arrangement. */
export function arrangeFigures(
  figures: Figure[],
  bounds: Frame,
  captionStyle: TextStyle,
): Arrangement | undefined {
  return listRowSplits(figures)
    .flatMap((rows) => fitRows(rows, bounds, captionStyle))
    .sort((first, second) => second.coverage - first.coverage)[0];
}
