import type { paths } from '@/services/generated/api';
import { authenticateRequest, type Access, type AuthenticatedUser } from './auth-sessions';
import type { FakeDatabase } from './database';
import { matchRoute } from './match-route';
import type { ReceivedRequest } from './received-request';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

type Awaitable<Value> = Value | Promise<Value>;
type Lookup<Source, Key> = NonNullable<Source>[Key & keyof NonNullable<Source>];
type Content<Message> = Message extends { content: infer Types } ? Types[keyof Types] : never;
type RouteParameters<Operation, Location> = NonNullable<
  Lookup<Lookup<Operation, 'parameters'>, Location>
>;

interface RouteInput<Operation, RouteAccess extends Access> {
  user: RouteAccess extends 'public' | 'optional' ? AuthenticatedUser | null : AuthenticatedUser;
  params: RouteParameters<Operation, 'path'>;
  query: { [Name in keyof RouteParameters<Operation, 'query'>]: string };
  headers: ReceivedRequest['headers'];
  body: Content<Lookup<Operation, 'requestBody'>>;
}

/** A handler's result that is sent with status 201. */
export class Created<Body> {
  constructor(readonly body: Body) {}
}

type SuccessBody<Operation> = Content<Lookup<Lookup<Operation, 'responses'>, 200 | 201>>;
type RouteResult<Operation> = SuccessBody<Operation> | Created<SuccessBody<Operation>> | Response;

/** Resolves to null for a request that belongs to another route. */
export type Route = (database: FakeDatabase, request: ReceivedRequest) => Promise<Response | null>;

export function createEmptyResponse(): Response {
  return new Response(null, { status: 204 });
}

/** The generated types of `method` and `path` check the handler's input and result. */
export function defineRoute<
  RouteMethod extends Method,
  Path extends keyof paths,
  RouteAccess extends Access,
>(
  method: RouteMethod,
  path: Path,
  access: RouteAccess,
  handleRequest: (
    database: FakeDatabase,
    input: RouteInput<Lookup<paths[Path], Lowercase<RouteMethod>>, RouteAccess>,
  ) => Awaitable<RouteResult<Lookup<paths[Path], Lowercase<RouteMethod>>>>,
): Route {
  return async (database, request) => {
    const params = matchRoute(`${method} ${path}`, request);
    if (!params) return null;
    const user = authenticateRequest(database, request.headers.authorization, access);
    const result = await handleRequest(database, { ...request, params, user } as never);
    if (result instanceof Response) return result;
    return result instanceof Created
      ? Response.json(result.body, { status: 201 })
      : Response.json(result);
  };
}
