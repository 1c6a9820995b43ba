// The messages between the app and the viewer page in pdf-viewer/. Each is serialized as JSON.

import type { HighlightRectangle } from '@server/features/notes/notes.rules';

export interface PdfFile {
  uri: string;
  sizeBytes: number;
}

export interface PdfLocation {
  pageNumber: number;
  /** The distance below the top of the displayed page, as a fraction of its height. */
  offset: number;
}

/** A bookmark. `depth` is 0 at the top level. */
export interface PdfSection {
  title: string;
  depth: number;
  location: PdfLocation;
}

export interface PdfOutline {
  sections: PdfSection[];
  /** By page index. Empty when the PDF defines no labels. */
  pageLabels: string[];
}

export interface PdfSelection {
  text: string;
  rectangles: HighlightRectangle[];
}

export interface DrawnHighlight {
  id: string;
  rectangles: HighlightRectangle[];
}

export type MatchDirection = 'previous' | 'next';

export type PdfFailureReason = 'password' | 'damaged' | 'missing' | 'unknown';

/**
 * `matchCount` grows while later pages are searched. `noText` means that no page has any text, and
 * `notHighlighted` that a find with `staysOnPage` has no match on its page.
 */
export type FindResult =
  | { status: 'found'; matchNumber: number; matchCount: number; pageNumber: number }
  | { status: 'notFound' }
  | { status: 'noText' | 'notHighlighted' };

/** From the app to the page. Page numbers start at 1 and are clamped to the document. */
export type PdfCommand =
  /** Valid once after each `ready` event. */
  | { type: 'open'; file: PdfFile; pageNumber: number }
  /** `bottomInset` is the height that the app's controls cover, in points. */
  | { type: 'setAppearance'; backgroundColor: string; bottomInset: number }
  | { type: 'goToPage'; pageNumber: number; offset?: number }
  /** A `goToPage` that first reports its origin. */
  | { type: 'jump'; location: PdfLocation }
  /** Searches from the current page on. An empty `query` removes the highlights. */
  | { type: 'find'; query: string; staysOnPage: boolean }
  | { type: 'goToMatch'; direction: MatchDirection }
  | { type: 'setHighlights'; highlights: DrawnHighlight[] }
  | { type: 'clearSelection' }
  | { type: 'requestThumbnail' | 'cancelThumbnail'; pageNumber: number };

/** From the page to the app. */
export type PdfEvent =
  /** The page has started with no document, at first or after a restart of its process. */
  | { type: 'ready' }
  | { type: 'opened'; pageCount: number }
  | { type: 'failed'; reason: PdfFailureReason }
  | { type: 'pageChanged'; pageNumber: number }
  | { type: 'findUpdated'; query: string; result: FindResult }
  | { type: 'linkPressed'; url: string }
  | { type: 'internalLinkPressed'; location: PdfLocation }
  | { type: 'jumped'; origin: PdfLocation; pageNumber: number }
  /** Follows the first rendered page. */
  | { type: 'outlineLoaded'; outline: PdfOutline }
  /** `sectionIndex` is -1 before the first section. */
  | { type: 'sectionChanged'; sectionIndex: number }
  | { type: 'selectionChanged'; selection: PdfSelection | null }
  | { type: 'highlightPressed'; id: string }
  /** `uri` is a JPEG data URL. */
  | { type: 'thumbnailRendered'; pageNumber: number; uri: string };
