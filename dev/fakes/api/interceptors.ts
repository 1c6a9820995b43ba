import { matchRoute } from './match-route';
import type { ReceivedRequest } from './received-request';

/** `runRoute` lets the API handle the request. A rejection is a network failure to the caller. */
export type Interceptor = (
  request: ReceivedRequest,
  runRoute: () => Promise<Response>,
) => Response | Promise<Response>;

export interface InterceptOptions {
  /** How many matching requests to intercept. The default is all of them. */
  count?: number;
  /** How many matching requests to let through first. */
  skipCount?: number;
}

export type RemoveInterceptor = () => void;

export interface InterceptorList {
  addInterceptor(
    pattern: string,
    interceptor: Interceptor,
    options?: InterceptOptions,
  ): RemoveInterceptor;
  /** Returns the newest interceptor that applies to `request`, and counts the request. */
  takeInterceptor(request: ReceivedRequest): Interceptor | undefined;
}

export function createInterceptorList(): InterceptorList {
  const entries = new Set<
    { pattern: string; interceptor: Interceptor } & Required<InterceptOptions>
  >();

  return {
    addInterceptor(pattern, interceptor, { count = Infinity, skipCount = 0 } = {}) {
      const entry = { pattern, interceptor, count, skipCount };
      entries.add(entry);
      return () => void entries.delete(entry);
    },
    takeInterceptor(request) {
      for (const entry of [...entries].reverse()) {
        if (entry.count === 0 || !matchRoute(entry.pattern, request)) continue;
        if (entry.skipCount === 0) {
          entry.count -= 1;
          return entry.interceptor;
        }
        entry.skipCount -= 1;
      }
      return undefined;
    },
  };
}
