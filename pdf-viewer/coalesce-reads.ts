/** Reads the bytes from `start` up to, but not including, `end`. */
export type RangeReader = (start: number, end: number) => Promise<ArrayBuffer>;

/** Reading this many unneeded bytes costs less than another request. */
const MAX_GAP_BYTES = 128 * 1024;
const MAX_REQUEST_BYTES = 2 * 1024 * 1024;

interface RangeRequest {
  start: number;
  end: number;
  bytes: Promise<ArrayBuffer>;
}

function canExtendRequest(request: RangeRequest, start: number, end: number): boolean {
  return (
    start >= request.start &&
    start - request.end <= MAX_GAP_BYTES &&
    end - request.start <= MAX_REQUEST_BYTES
  );
}

/**
 * Serves nearby reads that arrive together from one request. pdf.js requests a dictionary of every
 * page at once when it opens a document.
 */
export function coalesceReads(readRange: RangeReader): RangeReader {
  let unsentRequest: RangeRequest | null = null;

  function scheduleRequest(start: number, end: number): RangeRequest {
    const bytes = new Promise((resolve) => setTimeout(resolve)).then(() => {
      unsentRequest = null;
      return readRange(start, request.end);
    });
    const request: RangeRequest = { start, end, bytes };
    return request;
  }

  return async (start, end) => {
    if (!unsentRequest || !canExtendRequest(unsentRequest, start, end))
      unsentRequest = scheduleRequest(start, end);
    const request = unsentRequest;
    request.end = Math.max(request.end, end);
    return (await request.bytes).slice(start - request.start, end - request.start);
  };
}
