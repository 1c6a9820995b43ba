import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { clamp } from 'es-toolkit/math/clamp';
import type { PdfCommand, PdfEvent, PdfFailureReason } from '@/device/pdf-protocol';

const FAKE_PDF_PREFIX = '%FAKE-PDF ';
const DEFAULT_DOCUMENT = {
  pageTexts: Array.from({ length: 12 }, (_, index) => `Text of page ${index + 1}`),
};

type FakePdf = { pageTexts: string[] } | { failureReason: PdfFailureReason };

/** The bytes of a file that the fake page opens as `document`. Any other file has 12 pages. */
export function createFakePdf(document: FakePdf): Uint8Array {
  return Buffer.from(FAKE_PDF_PREFIX + JSON.stringify(document));
}

function readFakePdf(uri: string): FakePdf {
  const content = readFileSync(fileURLToPath(uri), 'utf8');
  return content.startsWith(FAKE_PDF_PREFIX)
    ? (JSON.parse(content.slice(FAKE_PDF_PREFIX.length)) as FakePdf)
    : DEFAULT_DOCUMENT;
}

interface FakeViewerPage {
  /** Returns the events that `command` causes. Find counts one match per page. */
  runCommand(command: PdfCommand): PdfEvent[];
  getVisibleText(): string | undefined;
}

export function createFakeViewerPage(): FakeViewerPage {
  let pageTexts: string[] = [];
  let pageNumber = 1;
  let query = '';

  function goToPage(nextPageNumber: number): PdfEvent {
    pageNumber = clamp(nextPageNumber, 1, pageTexts.length);
    return { type: 'pageChanged', pageNumber };
  }

  function openDocument(document: FakePdf, startPageNumber: number): PdfEvent[] {
    if ('failureReason' in document) return [{ type: 'failed', reason: document.failureReason }];
    pageTexts = document.pageTexts;
    return [goToPage(startPageNumber), { type: 'opened', pageCount: pageTexts.length }];
  }

  /** `offset` counts from the first match on or after the current page. */
  function goToMatch(offset: number): PdfEvent[] {
    const matchingPages = pageTexts.flatMap((text, index) =>
      text.includes(query) ? [index + 1] : [],
    );
    const matchCount = matchingPages.length;
    const earlierCount = matchingPages.filter((number) => number < pageNumber).length;
    const matchIndex = (earlierCount + offset + matchCount) % matchCount;
    const matchingPage = matchingPages[matchIndex];
    if (!matchingPage) {
      const status = pageTexts.some(Boolean) ? 'notFound' : 'noText';
      return [{ type: 'findUpdated', query, result: { status } }];
    }
    const result = {
      status: 'found',
      matchNumber: matchIndex + 1,
      matchCount,
      pageNumber: matchingPage,
    } as const;
    return [{ type: 'findUpdated', query, result }, goToPage(matchingPage)];
  }

  return {
    getVisibleText: () => pageTexts[pageNumber - 1],
    runCommand(command) {
      switch (command.type) {
        case 'open':
          return openDocument(readFakePdf(command.file.uri), command.pageNumber);
        case 'goToPage':
          return [goToPage(command.pageNumber)];
        case 'jump': {
          const origin = { pageNumber, offset: 0 };
          const pageChange = goToPage(command.location.pageNumber);
          return [{ type: 'jumped', origin, pageNumber }, pageChange];
        }
        case 'find':
          query = command.query;
          if (command.staysOnPage && !pageTexts[pageNumber - 1]?.includes(query)) {
            return [{ type: 'findUpdated', query, result: { status: 'notHighlighted' } }];
          }
          return query ? goToMatch(0) : [];
        case 'goToMatch':
          return goToMatch(command.direction === 'next' ? 1 : -1);
        default:
          return [];
      }
    },
  };
}
