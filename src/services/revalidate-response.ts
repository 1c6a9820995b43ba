import { getErrorCode, isAccessErrorCode } from '@/lib/app-error';

/** Keeps the response to a GET off the phone's storage. */
export const NO_STORE_HEADERS = { 'Cache-Control': 'no-store' };

export interface SavedResponse {
  etag: string;
  text: string;
}

/** The server's last JSON for each URL. No method rejects. */
export interface ResponseStorage {
  readResponse(url: URL): Promise<SavedResponse | undefined>;
  writeResponse(url: URL, response: SavedResponse): Promise<void>;
  /** Removes the responses whose path contains `path`. */
  removeResponses(path: string): Promise<void>;
}

function isStorable({ method, headers }: Request, url: URL): boolean {
  const isSearch = Boolean(url.searchParams.get('q'));
  return method === 'GET' && !isSearch && headers.get('Cache-Control') !== 'no-store';
}

/**
 * Sends a GET with the ETag of its saved response, and replaces a 304 with that response. Edits on
 * the phone change queries but never these responses, so the result is always the server's data.
 */
export async function revalidateResponse(
  request: Request,
  storage: ResponseStorage,
  fetchJson: (request: Request) => Promise<Response>,
): Promise<Response> {
  const url = new URL(request.url);
  if (!isStorable(request, url)) return fetchJson(request);

  const savedResponse = await storage.readResponse(url);
  if (savedResponse) request.headers.set('If-None-Match', savedResponse.etag);
  try {
    const response = await fetchJson(request);
    if (savedResponse && response.status === 304) return new Response(savedResponse.text);
    const etag = response.headers.get('ETag');
    const text = await response.text();
    if (etag) void storage.writeResponse(url, { etag, text });
    return new Response(text);
  } catch (error) {
    if (isAccessErrorCode(getErrorCode(error))) void storage.removeResponses(url.pathname);
    throw error;
  }
}
