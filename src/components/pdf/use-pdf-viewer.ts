import { useCallback, useEffect, useReducer, useRef, useState, type RefObject } from 'react';
import type { PdfHostHandle } from '@/device/pdf-host';
import type {
  DrawnHighlight,
  FindResult,
  MatchDirection,
  PdfCommand,
  PdfEvent,
  PdfLocation,
} from '@/device/pdf-protocol';
import { useOpenUrl } from '@/hooks/use-open-url';
import { useSession } from '@/session/session-context';
import { useThumbnailSource, type RequestThumbnail } from './use-thumbnail-source';
import { INITIAL_VIEWER_STATE, reduceViewerState, type ViewerState } from './viewer-state';

/** A WebView that is too old to run the page sends no event at all. */
const OPEN_TIMEOUT_MS = 45_000;
/** A document cannot start another app through that app's own URL scheme. */
const ALLOWED_LINK = /^(https?|mailto|tel):/i;

export type FindState = FindResult | { status: 'empty' | 'searching' };

export interface PdfDocumentOptions {
  /** A PDF in the app's storage. */
  path: string;
  startPageNumber?: number;
  /** Sent to the page again whenever the array's identity changes. */
  highlights?: DrawnHighlight[];
  onHighlightPress?(id: string): void;
  onPageChange?(pageNumber: number): void;
  /** Precedes the `onPageChange` of a match, a link, a bookmark, a thumbnail or a return. */
  onLookup?(pageNumber: number): void;
}

interface PdfViewerOptions extends PdfDocumentOptions {
  query: string;
  /** Keeps the current page even when `query` matches only on others. */
  staysOnPage: boolean;
  backgroundColor: string;
  bottomInset: number;
}

export interface PdfViewer extends ViewerState {
  pageNumber: number;
  findState: FindState;
  goToPage(pageNumber: number): void;
  /** Adds the current location to `jumpOrigins`. */
  jumpToLocation(location: PdfLocation): void;
  returnFromJump(): void;
  goToMatch(direction: MatchDirection): void;
  clearSelection(): void;
  requestThumbnail: RequestThumbnail;
  retryOpening(): void;
  handleEvent(event: PdfEvent): void;
}

/** The app's side of the viewer protocol. A restarted page or a new `path` keeps the page number. */
export function usePdfViewer(
  hostRef: RefObject<PdfHostHandle | null>,
  options: PdfViewerOptions,
): PdfViewer {
  const { path, highlights, query, staysOnPage, backgroundColor, bottomInset } = options;
  const { fileSystem } = useSession().device;
  const openUrl = useOpenUrl();
  const [state, dispatch] = useReducer(reduceViewerState, INITIAL_VIEWER_STATE);
  const [documentPath, setDocumentPath] = useState(path);
  const [pageNumber, setPageNumber] = useState(options.startPageNumber ?? 1);
  const matchPageNumberRef = useRef<number>(null);
  const sendCommand = useCallback(
    (command: PdfCommand) => hostRef.current?.sendCommand(command),
    [hostRef],
  );
  const { requestThumbnail, receiveThumbnail } = useThumbnailSource(sendCommand);
  const { status } = state.document;

  if (documentPath !== path) {
    setDocumentPath(path);
    dispatch({ type: 'reset' });
  }

  useEffect(() => {
    if (status !== 'loading') return undefined;
    const timer = setTimeout(
      () => dispatch({ type: 'failed', reason: 'unknown' }),
      OPEN_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [status]);

  useEffect(() => {
    if (status === 'open') sendCommand({ type: 'setAppearance', backgroundColor, bottomInset });
  }, [sendCommand, status, backgroundColor, bottomInset]);

  useEffect(() => {
    if (status === 'open' && highlights) sendCommand({ type: 'setHighlights', highlights });
  }, [sendCommand, status, highlights]);

  useEffect(() => {
    matchPageNumberRef.current = null;
    if (status === 'open') sendCommand({ type: 'find', query, staysOnPage });
  }, [sendCommand, status, query, staysOnPage]);

  async function openFile(): Promise<void> {
    const sizeBytes = await fileSystem.getFileSize(path);
    if (!sizeBytes) throw new Error(`file ${path} is missing or empty`);
    const file = { uri: await fileSystem.getUri(path), sizeBytes };
    sendCommand({ type: 'open', file, pageNumber });
  }

  /** Skips the updates that only raise `matchCount`, with which the page does not change. */
  function reportMatch(result: FindResult): void {
    if (result.status !== 'found' || result.pageNumber === matchPageNumberRef.current) return;
    matchPageNumberRef.current = result.pageNumber;
    options.onLookup?.(result.pageNumber);
  }

  function jumpToLocation(location: PdfLocation): void {
    options.onLookup?.(location.pageNumber);
    sendCommand({ type: 'jump', location });
  }

  function returnFromJump(): void {
    const origin = state.jumpOrigins.at(-1);
    if (!origin) return;
    dispatch({ type: 'returned' });
    options.onLookup?.(origin.pageNumber);
    sendCommand({ type: 'goToPage', ...origin });
  }

  function handleEvent(event: PdfEvent): void {
    dispatch(event);
    switch (event.type) {
      case 'ready':
        openFile().catch(() => dispatch({ type: 'failed', reason: 'missing' }));
        break;
      case 'pageChanged':
        setPageNumber(event.pageNumber);
        options.onPageChange?.(event.pageNumber);
        break;
      case 'findUpdated':
        reportMatch(event.result);
        break;
      case 'thumbnailRendered':
        receiveThumbnail(event);
        break;
      case 'highlightPressed':
        options.onHighlightPress?.(event.id);
        break;
      case 'internalLinkPressed':
        jumpToLocation(event.location);
        break;
      case 'linkPressed':
        if (ALLOWED_LINK.test(event.url)) openUrl(event.url);
    }
  }

  function getFindState(): FindState {
    if (query === '') return { status: 'empty' };
    return state.findUpdate?.query === query ? state.findUpdate.result : { status: 'searching' };
  }

  return {
    ...state,
    pageNumber,
    findState: getFindState(),
    goToPage(nextPageNumber) {
      if (status === 'open') sendCommand({ type: 'goToPage', pageNumber: nextPageNumber });
      else setPageNumber(nextPageNumber);
    },
    jumpToLocation,
    returnFromJump,
    goToMatch: (direction) => sendCommand({ type: 'goToMatch', direction }),
    clearSelection() {
      // The page reports this after a delay, during which a second press would repeat an action.
      dispatch({ type: 'selectionChanged', selection: null });
      sendCommand({ type: 'clearSelection' });
    },
    requestThumbnail,
    retryOpening: () => dispatch({ type: 'reset' }),
    handleEvent,
  };
}
