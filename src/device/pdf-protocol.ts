// The messages between the app and the viewer page in pdf-viewer/. Each is serialized as JSON.

export interface PdfFile {
  uri: string;
  sizeBytes: number;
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
  | { type: 'goToPage'; pageNumber: number }
  /** Searches from the current page on. An empty `query` removes the highlights. */
  | { type: 'find'; query: string; staysOnPage: boolean }
  | { type: 'goToMatch'; direction: MatchDirection };

/** From the page to the app. */
export type PdfEvent =
  /** The page has started with no document, at first or after a restart of its process. */
  | { type: 'ready' }
  | { type: 'opened'; pageCount: number }
  | { type: 'failed'; reason: PdfFailureReason }
  | { type: 'pageChanged'; pageNumber: number }
  | { type: 'findUpdated'; query: string; result: FindResult }
  | { type: 'linkPressed'; url: string };
