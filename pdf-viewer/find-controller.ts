import {
  FindState,
  PDFFindController,
  type EventBus,
  type PDFViewer,
} from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import type { FindResult, MatchDirection } from '@/device/pdf-protocol';
import { sendEvent } from './bridge';
import type { FindLinkService } from './find-link-service';
import { findMatches } from './find-matches';
import { clampScrollToPage } from './page-views';

/** pdf.js scrolls a match to 400 px from the left edge, which is off a phone's screen. */
const MATCH_SCROLL_CORRECTION = 340;

interface FindUpdate {
  state?: number;
  matchesCount: { current: number; total: number };
}

/** Matches whatever the app's search does, and reports each result to the app. */
export class FindController extends PDFFindController {
  readonly #eventBus: EventBus;
  readonly #linkService: FindLinkService;
  #query = '';
  #hasText = false;

  constructor(options: { eventBus: EventBus; linkService: FindLinkService }) {
    super(options);
    this.#eventBus = options.eventBus;
    this.#linkService = options.linkService;
    for (const eventName of ['updatefindcontrolstate', 'updatefindmatchescount']) {
      this.#eventBus.on(eventName, (update: FindUpdate) => {
        const result = this.#getResult(update);
        if (result) sendEvent({ type: 'findUpdated', query: this.#query, result });
      });
    }
  }

  /** With `lockedPageNumber`, a match on another page is not scrolled to. */
  findText(query: string, lockedPageNumber?: number): void {
    this.#linkService.lockedPageNumber = lockedPageNumber;
    this.#query = query;
    this.#eventBus.dispatch(query ? 'find' : 'findbarclose', { query, highlightAll: true });
  }

  goToMatch(direction: MatchDirection): void {
    this.#linkService.lockedPageNumber = undefined;
    this.#eventBus.dispatch('find', {
      type: 'again',
      query: this.#query,
      highlightAll: true,
      findPrevious: direction === 'previous',
    });
  }

  override match(
    query: string | string[],
    pageText: string,
    pageIndex: number,
  ): ReturnType<PDFFindController['match']> {
    this.#hasText ||= pageText.trim() !== '';
    const matches = findMatches(String(query), pageText);
    // pdf.js also finds a lone hyphen, and ignores Arabic and Hebrew vowel marks.
    return matches.length > 0 ? matches : super.match(query, pageText, pageIndex);
  }

  override scrollMatchIntoView(
    match: Parameters<PDFFindController['scrollMatchIntoView']>[0],
  ): void {
    if (!this.#linkService.allowsPage(match.pageIndex + 1)) return;
    const viewer = this.#linkService.pdfViewer as PDFViewer;
    const previousScrollTop = viewer.container.scrollTop;
    super.scrollMatchIntoView({
      ...match,
      selectedLeft: match.selectedLeft + MATCH_SCROLL_CORRECTION,
    });
    // pdf.js scrolls a match to the top, which can make the next page the current one.
    const { lockedPageNumber } = this.#linkService;
    if (lockedPageNumber && viewer.container.scrollTop !== previousScrollTop) {
      clampScrollToPage(viewer, lockedPageNumber);
    }
  }

  #getResult({ state, matchesCount: { current, total } }: FindUpdate): FindResult | null {
    if (state === FindState.NOT_FOUND) {
      if (this.#linkService.lockedPageNumber) return { status: 'notHighlighted' };
      return { status: this.#hasText ? 'notFound' : 'noText' };
    }
    if (state === FindState.PENDING || total === 0 || !this.selected) return null;
    const pageNumber = this.selected.pageIdx + 1;
    if (!this.#linkService.allowsPage(pageNumber)) return { status: 'notHighlighted' };
    return { status: 'found', matchNumber: current, matchCount: total, pageNumber };
  }
}
