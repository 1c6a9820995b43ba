import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { ZodOpenApiOperationObject } from 'zod-openapi';
import type { Dependencies } from '../dependencies.ts';
import { authenticateRequest, type Access, type AuthenticatedUser } from './authenticate.ts';
import { parseInput } from './parse-input.ts';
import type { Responder } from './responders.ts';

type UserFor<RouteAccess extends Access> = RouteAccess extends 'public' | 'optional'
  ? AuthenticatedUser | null
  : AuthenticatedUser;

interface RouteDeclaration<RouteAccess extends Access, Params, Query, Body, Result> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  access: RouteAccess;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  responder: Responder<Result>;
  /** Replaces parts of the generated operation, such as a request body that is not JSON. */
  openApi?: Partial<ZodOpenApiOperationObject>;
}

interface RouteInput<User, Params, Query, Body> {
  user: User;
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  response: Response;
}

export interface Route extends RouteDeclaration<Access, unknown, unknown, unknown, unknown> {
  handleRequest(dependencies: Dependencies, request: Request, response: Response): Promise<void>;
}

/** An empty value, as in `?discipline=&limit=`, is equivalent to an absent parameter. */
function omitEmptyParameters(query: Request['query']): Request['query'] {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));
}

/** One declaration yields a route's access check, validation, handler types and OpenAPI entry. */
export function defineRoute<RouteAccess extends Access, Params, Query, Body, Result>(
  route: RouteDeclaration<RouteAccess, Params, Query, Body, Result> & {
    handler(
      dependencies: Dependencies,
      input: RouteInput<UserFor<RouteAccess>, Params, Query, Body>,
    ): Promise<NoInfer<Result>>;
  },
): Route {
  return {
    ...route,
    async handleRequest(dependencies, request, response) {
      const input = {
        user: await authenticateRequest(dependencies, request, route.access),
        params: route.params && parseInput(route.params, request.params),
        query: route.query && parseInput(route.query, omitEmptyParameters(request.query)),
        body: route.body && parseInput(route.body, request.body ?? {}),
        request,
        response,
      } as RouteInput<UserFor<RouteAccess>, Params, Query, Body>;
      await route.responder.sendResult(response, await route.handler(dependencies, input));
    },
  };
}
