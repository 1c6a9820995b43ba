import type { paths } from '@/services/generated/api';
import { authenticateRequest, type AuthenticatedUser } from './auth-sessions';
import type { FakeDatabase } from './database';
import { matchRoute } from './match-route';
import type { ReceivedRequest } from './received-request';

type RoutePattern = `${'GET' | 'HEAD' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} ${keyof paths}`;

type Lookup<Source, Key> = NonNullable<Source>[Key & keyof NonNullable<Source>];
type Content<Message> = Message extends { content: infer Types } ? Types[keyof Types] : never;
type OperationPart<Pattern, Part> = Pattern extends `${infer Method} ${infer Path}`
  ? Lookup<Lookup<Lookup<paths, Path>, Lowercase<Method>>, Part>
  : never;
type RouteParameters<Pattern, Location> = NonNullable<
  Lookup<OperationPart<Pattern, 'parameters'>, Location>
>;

interface RouteInput<Pattern> {
  params: RouteParameters<Pattern, 'path'>;
  query: { [Name in keyof RouteParameters<Pattern, 'query'>]: string };
  headers: ReceivedRequest['headers'];
  body: Content<OperationPart<Pattern, 'requestBody'>>;
}

/** A handler's result that is sent with status 201. */
export class Created<Body> {
  constructor(readonly body: Body) {}
}

type RouteResult<Responses, Body = Content<Lookup<Responses, 200 | 201>>> =
  // eslint-disable-next-line @typescript-eslint/no-invalid-void-type -- a 204 handler returns void
  Body | Created<Body> | Response | (204 extends keyof Responses ? void : never);

type RouteHandler<Pattern, Input, Result = RouteResult<OperationPart<Pattern, 'responses'>>> = (
  database: FakeDatabase,
  input: RouteInput<Pattern> & Input,
) => Result | Promise<Result>;

/** Resolves to null for a request that belongs to another route. */
export type Route = (database: FakeDatabase, request: ReceivedRequest) => Promise<Response | null>;

function createResponse(result: unknown): Response {
  if (result instanceof Response) return result;
  if (result instanceof Created) return Response.json(result.body, { status: 201 });
  return result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
}

/** A route that needs no access token. It still rejects an invalid one. */
export function definePublicRoute<Pattern extends RoutePattern>(
  pattern: Pattern,
  handleRequest: RouteHandler<Pattern, unknown>,
): Route {
  return async (database, request) => {
    const params = matchRoute(pattern, request);
    if (!params) return null;
    if (request.headers.authorization) authenticateRequest(database, request.headers);
    return createResponse(await handleRequest(database, { ...request, params } as never));
  };
}

/** A route for any signed-in user. The generated types of `pattern` check the input and result. */
export function defineRoute<Pattern extends RoutePattern>(
  pattern: Pattern,
  handleRequest: RouteHandler<Pattern, { user: AuthenticatedUser }>,
): Route {
  return definePublicRoute(pattern, (database, input) =>
    handleRequest(database, { ...input, user: authenticateRequest(database, input.headers) }),
  );
}
