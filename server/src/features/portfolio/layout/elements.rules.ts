/** What a portfolio's pages consist of. Lengths are in points, from a page's top left corner. */
import type { PORTFOLIO_ORIENTATIONS } from '../portfolio.rules.ts';

export interface Size {
  width: number;
  height: number;
}

export interface Frame extends Size {
  x: number;
  y: number;
}

export type FontName = 'regular' | 'bold' | 'extraBold' | 'serif';

export interface TextStyle {
  font: FontName;
  size: number;
  /** A multiple of `size`, like `tracking`. */
  lineHeight: number;
  tracking: number;
  color: string;
  isAlignedRight?: boolean;
}

interface PanelElement {
  type: 'panel';
  frame: Frame;
  color: string;
}

/** Its frame is an estimate. A renderer wraps the text, and shrinks it if it does not fit. */
export interface TextElement {
  type: 'text';
  frame: Frame;
  text: string;
  style: TextStyle;
  url?: string;
}

/** A PDF's frame has the proportions of its first page. A renderer centres another page in it. */
export interface ImageElement {
  type: 'image';
  frame: Frame;
  itemId: string;
  /** The page of a PDF, from 1. Null for an image. */
  pageNumber: number | null;
}

export type PageElement = PanelElement | TextElement | ImageElement;

export interface PortfolioPage {
  paperColor: string;
  /** The page's entry in the PDF's outline. */
  bookmark?: string;
  elements: PageElement[];
}

/** One image, or one page of a PDF, before it has a position. */
export interface Figure extends Pick<ImageElement, 'itemId' | 'pageNumber'> {
  aspectRatio: number;
  caption: string;
  hasOwnPage: boolean;
}

/** A4. */
export const PAGE_SIZES: Record<(typeof PORTFOLIO_ORIENTATIONS)[number], Size> = {
  landscape: { width: 842, height: 595 },
  portrait: { width: 595, height: 842 },
};

export const PAGE_MARGIN = 48;
const FOOTER_GAP = 4;

export function getContentFrame({ width, height }: Size): Frame {
  return {
    x: PAGE_MARGIN,
    y: PAGE_MARGIN,
    width: width - 2 * PAGE_MARGIN,
    height: height - 2 * PAGE_MARGIN - FOOTER_GAP,
  };
}

/** The largest frame of `aspectRatio` in the centre of `bounds`. */
export function fitFrame(aspectRatio: number, bounds: Frame): Frame {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  const height = width / aspectRatio;
  return {
    x: bounds.x + (bounds.width - width) / 2,
    y: bounds.y + (bounds.height - height) / 2,
    width,
    height,
  };
}

export function moveElements(elements: PageElement[], x: number, y: number): PageElement[] {
  return elements.map((element) => ({
    ...element,
    frame: { ...element.frame, x: element.frame.x + x, y: element.frame.y + y },
  }));
}

/** The `y` at which the lowest of `elements` ends, or 0. */
export function getBottomEdge(elements: PageElement[]): number {
  return Math.max(0, ...elements.map(({ frame }) => frame.y + frame.height));
}

/** Moves `elements`, which start at the origin, to the vertical centre of `bounds`. */
export function centerElements(elements: PageElement[], bounds: Frame): PageElement[] {
  return moveElements(elements, bounds.x, bounds.y + (bounds.height - getBottomEdge(elements)) / 2);
}

/** Puts each of `groups`, which start at the origin, below the previous one. */
export function stackElements(groups: PageElement[][], gap: number): PageElement[] {
  return groups.reduce((stack, group) => {
    const y = stack.length === 0 ? 0 : getBottomEdge(stack) + gap;
    return [...stack, ...moveElements(group, 0, y)];
  }, []);
}
