import {
  FindState,
  PDFFindController,
  type EventBus,
  type PDFLinkService,
} from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import type { FindResult, MatchDirection } from '@/device/pdf-protocol';
import { sendEvent } from './bridge';

/** pdf.js scrolls a match to 400 px from the left edge, which is off a phone's screen. */
const MATCH_SCROLL_CORRECTION = 340;

interface FindUpdate {
  state?: number;
  matchesCount: { current: number; total: number };
}

/** Searches without regard to case or accents, and reports each result to the app. */
export class FindController extends PDFFindController {
  readonly #eventBus: EventBus;
  #query = '';
  #hasText = false;

  constructor(options: { eventBus: EventBus; linkService: PDFLinkService }) {
    super(options);
    this.#eventBus = options.eventBus;
    for (const eventName of ['updatefindcontrolstate', 'updatefindmatchescount']) {
      this.#eventBus.on(eventName, (update: FindUpdate) => {
        const result = this.#getResult(update);
        if (result) sendEvent({ type: 'findUpdated', query: this.#query, result });
      });
    }
  }

  findText(query: string): void {
    this.#query = query;
    this.#eventBus.dispatch(query ? 'find' : 'findbarclose', { query, highlightAll: true });
  }

  goToMatch(direction: MatchDirection): void {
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
    return super.match(query, pageText, pageIndex);
  }

  override scrollMatchIntoView(
    match: Parameters<PDFFindController['scrollMatchIntoView']>[0],
  ): void {
    super.scrollMatchIntoView({
      ...match,
      selectedLeft: match.selectedLeft + MATCH_SCROLL_CORRECTION,
    });
  }

  #getResult({ state, matchesCount: { current, total } }: FindUpdate): FindResult | null {
    if (state === FindState.NOT_FOUND) return { status: this.#hasText ? 'notFound' : 'noText' };
    if (state === FindState.PENDING || total === 0 || !this.selected) return null;
    const pageNumber = this.selected.pageIdx + 1;
    return { status: 'found', matchNumber: current, matchCount: total, pageNumber };
  }
}
