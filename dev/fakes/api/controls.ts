import { ApiError } from '@server/http/api-error';
import type { ErrorCode, FieldErrors } from '@server/http/error.rules';
import type { FakeDatabase } from './database';
import type {
  InterceptOptions,
  Interceptor,
  InterceptorList,
  RemoveInterceptor,
} from './interceptors';
import { matchRoute } from './match-route';
import type { ReceivedRequest } from './received-request';
import { createErrorResponse } from './responses';

type Fault = (pattern: string, options?: InterceptOptions) => RemoveInterceptor;

/** A `pattern` is `*` or a route such as `GET /courses/{id}`. A fault returns a function that ends it. */
export interface FakeApiControls {
  interceptRequests: InterceptorList['addInterceptor'];
  /** Responds with an API error, by default `internal_error`. The route does not run. */
  failRequests(
    pattern: string,
    options?: InterceptOptions & { code?: ErrorCode; fieldErrors?: FieldErrors },
  ): RemoveInterceptor;
  /** Responds with the JSON `body`. A function receives the route's own JSON and returns the body. */
  stubResponses(pattern: string, body: object, options?: InterceptOptions): RemoveInterceptor;
  /** The connection fails before the route runs. */
  dropRequests: Fault;
  /** The connection fails after the route has run. */
  dropResponses: Fault;
  /** The route runs at once, and its response arrives when the fault ends. */
  delayResponses: Fault;
  /** Responds with a Wi-Fi login page and status 200. */
  simulateCaptivePortal: Fault;
  expireAccessTokens(): void;
  revokeSessions(): void;
  listRequests(pattern?: string): ReceivedRequest[];
}

const dropRequest = (): Promise<never> => Promise.reject(new TypeError('Network request failed'));
const dropResponse: Interceptor = (_request, runRoute) => runRoute().then(dropRequest);
const sendCaptivePortalPage: Interceptor = () =>
  new Response('<!doctype html><title>Sign in to Wi-Fi</title>', {
    headers: { 'Content-Type': 'text/html' },
  });

export function createControls(
  database: FakeDatabase,
  requests: ReceivedRequest[],
  interceptRequests: InterceptorList['addInterceptor'],
): FakeApiControls {
  return {
    interceptRequests,
    failRequests(pattern, { code = 'internal_error', fieldErrors, ...options } = {}) {
      const error = new ApiError(code, `simulated ${code}`, { fieldErrors });
      return interceptRequests(pattern, () => createErrorResponse(error), options);
    },
    stubResponses(pattern, body, options) {
      const sendBody: Interceptor = async (_request, runRoute) =>
        Response.json(typeof body === 'function' ? body(await (await runRoute()).json()) : body);
      return interceptRequests(pattern, sendBody, options);
    },
    dropRequests: (pattern, options) => interceptRequests(pattern, dropRequest, options),
    dropResponses: (pattern, options) => interceptRequests(pattern, dropResponse, options),
    delayResponses(pattern, options) {
      let releaseResponses: () => void;
      const release = new Promise<void>((resolve) => (releaseResponses = resolve));
      const delayResponse: Interceptor = (_request, runRoute) => runRoute().finally(() => release);
      const removeInterceptor = interceptRequests(pattern, delayResponse, options);
      return () => {
        removeInterceptor();
        releaseResponses();
      };
    },
    simulateCaptivePortal: (pattern, options) =>
      interceptRequests(pattern, sendCaptivePortalPage, options),
    expireAccessTokens: () => database.accessTokens.deleteRows(),
    revokeSessions: () => database.authSessions.deleteRows(),
    listRequests: (pattern = '*') => requests.filter((request) => matchRoute(pattern, request)),
  };
}
