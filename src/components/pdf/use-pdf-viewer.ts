import { useEffect, useRef, useState, type RefObject } from 'react';
import type { PdfHostHandle } from '@/device/pdf-host';
import type { FindResult, MatchDirection, PdfEvent, PdfFailureReason } from '@/device/pdf-protocol';
import { useOpenUrl } from '@/hooks/use-open-url';
import { useSession } from '@/session/session-context';

/** A WebView that is too old to run the page sends no event at all. */
const OPEN_TIMEOUT_MS = 45_000;
/** A document cannot start another app through that app's own URL scheme. */
const ALLOWED_LINK = /^(https?|mailto|tel):/i;

type DocumentState =
  | { status: 'loading' }
  | { status: 'open'; pageCount: number }
  | { status: 'failed'; reason: PdfFailureReason };

export type FindState = FindResult | { status: 'empty' | 'searching' };

interface PdfViewerOptions {
  path: string;
  startPageNumber: number;
  query: string;
  /** Keeps the current page even when `query` matches only on others. */
  staysOnPage: boolean;
  backgroundColor: string;
  bottomInset: number;
  onPageChange?(pageNumber: number): void;
  onMatch?(pageNumber: number): void;
}

interface PdfViewer {
  document: DocumentState;
  pageNumber: number;
  findState: FindState;
  goToPage(pageNumber: number): void;
  goToMatch(direction: MatchDirection): void;
  retryOpening(): void;
  handleEvent(event: PdfEvent): void;
}

/** The app's side of the viewer protocol. A restarted page or a new `path` keeps the page number. */
export function usePdfViewer(
  hostRef: RefObject<PdfHostHandle | null>,
  options: PdfViewerOptions,
): PdfViewer {
  const { path, query, staysOnPage, backgroundColor, bottomInset } = options;
  const { fileSystem } = useSession().device;
  const openUrl = useOpenUrl();
  const [document, setDocument] = useState<DocumentState>({ status: 'loading' });
  const [documentPath, setDocumentPath] = useState(path);
  const [pageNumber, setPageNumber] = useState(options.startPageNumber);
  const [findUpdate, setFindUpdate] = useState<{ query: string; result: FindResult } | null>(null);
  const matchPageNumberRef = useRef<number>(null);
  const { status } = document;

  if (documentPath !== path) {
    setDocumentPath(path);
    setDocument({ status: 'loading' });
  }

  useEffect(() => {
    if (status !== 'loading') return undefined;
    const timer = setTimeout(
      () => setDocument({ status: 'failed', reason: 'unknown' }),
      OPEN_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [status]);

  useEffect(() => {
    if (status === 'open')
      hostRef.current?.sendCommand({ type: 'setAppearance', backgroundColor, bottomInset });
  }, [hostRef, status, backgroundColor, bottomInset]);

  useEffect(() => {
    matchPageNumberRef.current = null;
    if (status === 'open') hostRef.current?.sendCommand({ type: 'find', query, staysOnPage });
  }, [hostRef, status, query, staysOnPage]);

  async function openFile(): Promise<void> {
    setDocument({ status: 'loading' });
    const sizeBytes = await fileSystem.getFileSize(path);
    if (!sizeBytes) throw new Error(`file ${path} is missing or empty`);
    const file = { uri: await fileSystem.getUri(path), sizeBytes };
    hostRef.current?.sendCommand({ type: 'open', file, pageNumber });
  }

  /** Skips the updates that only raise `matchCount`, with which the page does not change. */
  function reportMatch(result: FindResult): void {
    if (result.status !== 'found' || result.pageNumber === matchPageNumberRef.current) return;
    matchPageNumberRef.current = result.pageNumber;
    options.onMatch?.(result.pageNumber);
  }

  function handleEvent(event: PdfEvent): void {
    switch (event.type) {
      case 'ready':
        openFile().catch(() => setDocument({ status: 'failed', reason: 'missing' }));
        break;
      case 'opened':
        setDocument({ status: 'open', pageCount: event.pageCount });
        break;
      case 'failed':
        setDocument({ status: 'failed', reason: event.reason });
        break;
      case 'pageChanged':
        setPageNumber(event.pageNumber);
        options.onPageChange?.(event.pageNumber);
        break;
      case 'findUpdated':
        setFindUpdate(event);
        reportMatch(event.result);
        break;
      case 'linkPressed':
        if (ALLOWED_LINK.test(event.url)) openUrl(event.url);
    }
  }

  function getFindState(): FindState {
    if (query === '') return { status: 'empty' };
    return findUpdate?.query === query ? findUpdate.result : { status: 'searching' };
  }

  return {
    document,
    pageNumber,
    findState: getFindState(),
    goToPage(nextPageNumber) {
      if (status === 'open')
        hostRef.current?.sendCommand({ type: 'goToPage', pageNumber: nextPageNumber });
      else setPageNumber(nextPageNumber);
    },
    goToMatch: (direction) => hostRef.current?.sendCommand({ type: 'goToMatch', direction }),
    retryOpening: () => setDocument({ status: 'loading' }),
    handleEvent,
  };
}
