import { ApiError } from '@server/http/api-error';
import { createControls, type FakeApiControls } from './controls';
import { FakeDatabase } from './database';
import { createInterceptorList } from './interceptors';
import { parseRequest, type ReceivedRequest } from './received-request';
import { applyEtag, createErrorResponse } from './responses';
import { ROUTES } from './routes';

/**
 * The API's routes over memory, reached through `fetch`. It does not authorize, validate or compute
 * reports: a test states such a response with `failRequests` or `stubResponses`.
 */
interface FakeApi extends FakeApiControls {
  url: string;
  database: FakeDatabase;
  fetch(input: string | Request, init?: RequestInit): Promise<Response>;
  /** Fails the requests in flight, as a lost connection does. */
  closeConnections(): void;
}

async function routeRequest(database: FakeDatabase, request: ReceivedRequest): Promise<Response> {
  try {
    for (const route of ROUTES) {
      const response = await route(database, request);
      if (response) return response;
    }
    throw new Error(`the fake API has no route for ${request.method} ${request.path}`);
  } catch (error) {
    if (error instanceof ApiError) return createErrorResponse(error);
    // The app treats a rejection as a network failure, so only the console error fails the test.
    console.error(error);
    throw error;
  }
}

export function createFakeApi(mediaDirectory: string): FakeApi {
  const database = new FakeDatabase(mediaDirectory);
  const { addInterceptor, takeInterceptor } = createInterceptorList();
  const requests: ReceivedRequest[] = [];
  const abortCallbacks = new Set<() => void>();

  async function handleRequest(httpRequest: Request): Promise<Response> {
    const request = await parseRequest(httpRequest);
    requests.push(request);
    const runRoute = (): Promise<Response> => routeRequest(database, request);
    return applyEtag(request, await (takeInterceptor(request) ?? runRoute)(request, runRoute));
  }

  return {
    ...createControls(database, requests, addInterceptor),
    url: 'https://api.croquis.test',
    database,
    fetch: (input, init) =>
      new Promise((resolve, reject) => {
        const abortRequest = (): void => reject(new TypeError('Network request was aborted'));
        if (init?.signal?.aborted) return abortRequest();
        init?.signal?.addEventListener('abort', abortRequest);
        abortCallbacks.add(abortRequest);
        void handleRequest(new Request(input, init))
          .then(resolve, reject)
          .finally(() => abortCallbacks.delete(abortRequest));
      }),
    closeConnections: () => abortCallbacks.forEach((abortRequest) => abortRequest()),
  };
}
