/** Neither is a dash, which would read as a minus before a number. */
export const BULLETS = { outer: '•', inner: '◦' };

export interface Span {
  text: string;
  isBold?: boolean;
  isItalic?: boolean;
  isStruck?: boolean;
  isCode?: boolean;
  url?: string;
}

export interface TextContent {
  type: 'text';
  /** From 1 to 6. A paragraph has none. */
  headingLevel?: number;
  spans: Span[];
}

export interface ImageContent {
  type: 'image';
  fileKey: string;
  alt: string;
}

export interface TableColumn {
  alignment: 'left' | 'center' | 'right';
  /** The character count of the column's longest cell. */
  maxLength: number;
}

export interface TableContent {
  type: 'table';
  columns: TableColumn[];
  /** The header row, then the body's rows. A row has one list of spans per cell. */
  rows: Span[][][];
}

export type BlockContent =
  TextContent | ImageContent | TableContent | { type: 'code'; text: string } | { type: 'rule' };

export interface Checkbox {
  /** Counts the document's checkboxes from 0, so an edit to other text does not change it. */
  index: number;
  isChecked: boolean;
}

/** A quote or list item around a block. */
export interface BlockContainer {
  /** A list item's bullet, or its number, letter or sign as typed. A quote has none. */
  marker?: string;
  checkbox?: Checkbox;
  /** True for the first block in the container. */
  isStart: boolean;
}

/** A document is a flat list of blocks, so that a long nested list is virtualised like the rest. */
export interface Block {
  content: BlockContent;
  /** Outermost first. */
  containers: BlockContainer[];
  /** Where the block starts in the source, as a fraction of its length. */
  position: number;
}

export function isBullet(marker: string): boolean {
  return marker === BULLETS.outer || marker === BULLETS.inner;
}

/** Returns the numbers, letters and signs that show before the content of a block. */
export function getTypedMarkers({ containers }: Block): string[] {
  return containers.flatMap(({ marker, isStart }) =>
    isStart && marker && !isBullet(marker) ? marker : [],
  );
}

export function joinSpans(spans: Span[]): string {
  return spans.map((span) => span.text).join('');
}

/** Empty for an image, a table, code or a rule. */
export function getBlockText({ content }: Block): string {
  return content.type === 'text' ? joinSpans(content.spans) : '';
}
