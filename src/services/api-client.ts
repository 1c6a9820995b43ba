import createClient, { type Client } from 'openapi-fetch';
import type { Dependencies } from '@/device/device';
import { getErrorCode } from '@/lib/app-error';
import { createResponseError, parseResponseBody } from './api-response';
import type { paths } from './generated/api';
import { readBodyChunks, readBodyText, sendHttpRequest, type HttpRequest } from './http';
import { revalidateResponse, type ResponseStorage } from './revalidate-response';

type AuthHeaders = Record<string, string>;

/** Resolves to a usable access token. Passing `rejectedToken` forces its replacement. */
export type AccessTokenProvider = (rejectedToken?: string) => Promise<string>;

type GetOptions = Partial<Pick<HttpRequest, 'headers' | 'signal' | 'timeoutMs'>>;

type BodyReader<Result> = (response: Response, restartTimeout: () => void) => Promise<Result>;

interface BytesResponse {
  status: number;
  headers: Headers;
  bytes: Uint8Array;
}

/** The typed methods (`GET`, `POST`…) reject with an `AppError` unless the API reports success. */
export interface ApiClient extends Client<paths> {
  /** Runs `sendRequest`, and once more with a refreshed token if the server rejects the first. */
  runAuthorized<Result>(sendRequest: (headers: AuthHeaders) => Promise<Result>): Promise<Result>;
  /** Check the length: on Android, a dropped connection resolves to the bytes received so far. */
  fetchBytes(path: string, options?: GetOptions): Promise<BytesResponse>;
  /** Resolves to the body's media type. `timeoutMs` applies to each chunk. */
  streamBytes(
    path: string,
    onChunk: (bytes: Uint8Array) => Promise<void>,
    options?: GetOptions,
  ): Promise<string>;
  /** Calls `listener` after each request that the API answered with success. Returns `unsubscribe`. */
  subscribeToSuccess(listener: () => void): () => void;
}

/** Returns the body of a typed request: `readData(api.GET('/dashboard'))`. */
export async function readData<Data>(request: Promise<{ data?: Data }>): Promise<Data> {
  return (await request).data as Data;
}

function getMediaType(response: Response): string | undefined {
  return response.headers.get('Content-Type')?.split(';')[0];
}

/** Without `getAccessToken`, the client sends requests as a visitor. */
export function createApiClient(
  dependencies: Dependencies,
  getAccessToken?: AccessTokenProvider,
  responseStorage?: ResponseStorage,
): ApiClient {
  const successListeners = new Set<() => void>();

  const subscribeToSuccess: ApiClient['subscribeToSuccess'] = (listener) => {
    successListeners.add(listener);
    return () => void successListeners.delete(listener);
  };

  async function sendAndNotify<Result>(
    request: HttpRequest,
    readBody: BodyReader<Result>,
  ): Promise<Result> {
    const result = await sendHttpRequest(dependencies, request, readBody);
    successListeners.forEach((listener) => listener());
    return result;
  }

  const runAuthorized: ApiClient['runAuthorized'] = async (sendRequest) => {
    if (!getAccessToken) return sendRequest({});
    const accessToken = await getAccessToken();
    try {
      return await sendRequest({ Authorization: `Bearer ${accessToken}` });
    } catch (error) {
      if (getErrorCode(error) !== 'unauthenticated') throw error;
      return sendRequest({ Authorization: `Bearer ${await getAccessToken(accessToken)}` });
    }
  };

  async function fetchJson(request: Request): Promise<Response> {
    const { url, method, signal } = request;
    const body = (await request.text()) || undefined;
    return runAuthorized((authHeaders) => {
      const headers = { ...Object.fromEntries(request.headers), ...authHeaders };
      const httpRequest = { url, method, headers, body, signal };
      return sendAndNotify(httpRequest, async (response, restartTimeout) => {
        const { status } = response;
        if (status === 304 && request.headers.has('If-None-Match'))
          return new Response(null, { status });
        const text = await readBodyText(response, restartTimeout);
        parseResponseBody(status, text);
        const etag = response.headers.get('ETag');
        return new Response(text || null, { status, headers: etag ? { etag } : {} });
      });
    });
  }

  function fetchFile<Result>(
    path: string,
    options: GetOptions,
    readBody: BodyReader<Result>,
  ): Promise<Result> {
    return runAuthorized((authHeaders) => {
      const headers = { ...authHeaders, ...options.headers };
      const request = { ...options, url: dependencies.apiUrl + path, method: 'GET', headers };
      return sendAndNotify(request, async (response, restartTimeout) => {
        // The API sends no file as HTML, but a captive portal responds with a page and status 200.
        if (!response.ok || getMediaType(response) === 'text/html') {
          throw createResponseError(response.status, await response.text());
        }
        return readBody(response, restartTimeout);
      });
    });
  }

  const fetchBytes: ApiClient['fetchBytes'] = (path, options = {}) =>
    fetchFile(path, options, async (response) => {
      const bytes = new Uint8Array(await response.arrayBuffer());
      return { status: response.status, headers: response.headers, bytes };
    });

  const streamBytes: ApiClient['streamBytes'] = (path, onChunk, options = {}) =>
    fetchFile(path, options, async (response, restartTimeout) => {
      const mime = getMediaType(response);
      if (!mime) throw createResponseError(response.status, await response.text());
      await readBodyChunks(response, (bytes) => {
        restartTimeout();
        return onChunk(bytes);
      });
      return mime;
    });

  const typedClient = createClient<paths>({
    baseUrl: dependencies.apiUrl,
    fetch: (request) =>
      responseStorage
        ? revalidateResponse(request, responseStorage, fetchJson)
        : fetchJson(request),
  });
  return { ...typedClient, runAuthorized, fetchBytes, streamBytes, subscribeToSuccess };
}
