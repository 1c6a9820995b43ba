import type {
  FindResult,
  PdfEvent,
  PdfFailureReason,
  PdfLocation,
  PdfOutline,
  PdfSelection,
} from '@/device/pdf-protocol';

type DocumentState =
  | { status: 'loading' }
  | { status: 'open'; pageCount: number }
  | { status: 'failed'; reason: PdfFailureReason };

/** What the viewer page has reported since it last started. */
export interface ViewerState {
  document: DocumentState;
  outline: PdfOutline;
  /** -1 outside any of `outline.sections`. */
  sectionIndex: number;
  selection: PdfSelection | null;
  findUpdate: { query: string; result: FindResult } | null;
  /** Where each jump started, oldest first. */
  jumpOrigins: PdfLocation[];
  /** The page at which the last jump or return ended. */
  jumpPageNumber: number;
}

type ViewerAction = PdfEvent | { type: 'reset' } | { type: 'returned' };

/** Further than this from the end of a jump, the reader has read on and needs no way back. */
const MAX_RETURN_PAGE_DISTANCE = 3;

export const INITIAL_VIEWER_STATE: ViewerState = {
  document: { status: 'loading' },
  outline: { sections: [], pageLabels: [] },
  sectionIndex: -1,
  selection: null,
  findUpdate: null,
  jumpOrigins: [],
  jumpPageNumber: 0,
};

/** True for the second tap of a double tap, which starts and ends on the last jump's page. */
function isRepeatedJump(state: ViewerState, origin: PdfLocation, pageNumber: number): boolean {
  return (
    state.jumpOrigins.length > 0 &&
    origin.pageNumber === pageNumber &&
    state.jumpPageNumber === pageNumber
  );
}

export function reduceViewerState(state: ViewerState, action: ViewerAction): ViewerState {
  const { jumpOrigins } = state;
  switch (action.type) {
    case 'ready':
    case 'reset':
      return INITIAL_VIEWER_STATE;
    case 'opened':
      return { ...state, document: { status: 'open', pageCount: action.pageCount } };
    case 'failed':
      return { ...INITIAL_VIEWER_STATE, document: { status: 'failed', reason: action.reason } };
    case 'outlineLoaded':
      return { ...state, outline: action.outline };
    case 'sectionChanged':
      return { ...state, sectionIndex: action.sectionIndex };
    case 'selectionChanged':
      return { ...state, selection: action.selection };
    case 'findUpdated':
      return { ...state, findUpdate: action };
    case 'jumped':
      if (isRepeatedJump(state, action.origin, action.pageNumber)) return state;
      return {
        ...state,
        jumpOrigins: [...jumpOrigins, action.origin],
        jumpPageNumber: action.pageNumber,
      };
    case 'returned':
      return {
        ...state,
        jumpOrigins: jumpOrigins.slice(0, -1),
        jumpPageNumber: jumpOrigins.at(-1)?.pageNumber ?? 0,
      };
    case 'pageChanged':
      return Math.abs(action.pageNumber - state.jumpPageNumber) > MAX_RETURN_PAGE_DISTANCE
        ? { ...state, jumpOrigins: [] }
        : state;
    default:
      return state;
  }
}
