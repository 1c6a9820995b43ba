export interface ReceivedRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  /** Names are in lower case. */
  headers: Record<string, string>;
  /** Parsed JSON, the fields of a form, or the bytes of a chunk. */
  body: unknown;
}

async function parseBody(request: Request): Promise<unknown> {
  const contentType = request.headers.get('Content-Type') ?? '';
  if (contentType.includes('json')) return request.json();
  if (contentType.includes('octet-stream')) return request.blob();
  if (!contentType.includes('form')) return undefined;
  return Object.fromEntries((await request.formData()) as unknown as Iterable<[string, unknown]>);
}

export async function parseRequest(request: Request): Promise<ReceivedRequest> {
  const url = new URL(request.url);
  return {
    method: request.method,
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    headers: Object.fromEntries(request.headers),
    body: await parseBody(request),
  };
}
