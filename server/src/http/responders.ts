import type { Response } from 'express';
import type { z } from 'zod';
import type { ZodOpenApiResponseObject, ZodOpenApiResponsesObject } from 'zod-openapi';
import { JsonText } from '../db/json-text.ts';

/** Helmet's headers that only affect a page. They would be half the bytes of each 304 exchange. */
const PAGE_ONLY_HEADERS = [
  'Content-Security-Policy',
  'Cross-Origin-Opener-Policy',
  'Origin-Agent-Cluster',
  'Referrer-Policy',
  'X-DNS-Prefetch-Control',
  'X-Download-Options',
  'X-Permitted-Cross-Domain-Policies',
  'X-XSS-Protection',
];

/** How a route sends its handler's result, and how OpenAPI describes that. */
export interface Responder<Result> {
  responses: ZodOpenApiResponsesObject;
  sendResult(response: Response, result: Result): Promise<void> | void;
}

/** `isCreated` is false when a repeated request found the record by its client-generated id. */
export interface CreateResult<Body> {
  record: Body;
  isCreated: boolean;
}

export function describeJson(description: string, schema: z.ZodType): ZodOpenApiResponseObject {
  return { description, content: { 'application/json': { schema } } };
}

function sendJson(response: Response, body: unknown): void {
  for (const name of PAGE_ONLY_HEADERS) response.removeHeader(name);
  if (body instanceof JsonText) response.type('json').send(body.text);
  else response.json(body);
}

export function respondWithJson<Body>(schema: z.ZodType<Body>): Responder<Body | JsonText<Body>> {
  return {
    responses: { 200: describeJson('OK', schema) },
    sendResult: sendJson,
  };
}

export function respondWithCreated<Body>(schema: z.ZodType<Body>): Responder<CreateResult<Body>> {
  return {
    responses: {
      200: describeJson('The record with this id already exists', schema),
      201: describeJson('Created', schema),
    },
    sendResult: (response, { record, isCreated }) =>
      sendJson(response.status(isCreated ? 201 : 200), record),
  };
}

/** For a create that takes no client-generated id. */
export function respondWithCreatedJson<Body>(schema: z.ZodType<Body>): Responder<Body> {
  return {
    responses: { 201: describeJson('Created', schema) },
    sendResult: (response, body) => sendJson(response.status(201), body),
  };
}

export function respondWithNoContent(): Responder<void> {
  return {
    responses: { 204: { description: 'No content' } },
    sendResult: (response) => void response.status(204).end(),
  };
}

/** For pages, redirects and streams: the handler writes to `response` itself. */
export function respondInHandler(responses: ZodOpenApiResponsesObject): Responder<void> {
  return { responses, sendResult: () => undefined };
}
