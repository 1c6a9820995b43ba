import express, { type NextFunction, type RequestHandler } from 'express';
import { ApiError } from './api-error.ts';

/** Express's parsers report an oversized body only after all of it has arrived. */
function createBodyParser(type: 'json' | 'urlencoded', maxBytes: number): RequestHandler {
  const parseBody = express[type]({ limit: maxBytes });
  const createSizeError = (): ApiError =>
    new ApiError('body_too_large', `body exceeds the limit of ${maxBytes} bytes`);

  return (request, response, next) => {
    if (!request.is(type)) return next();
    if (Number(request.get('Content-Length')) > maxBytes) return next(createSizeError());

    let isFinished = false;
    let sizeBytes = 0;
    const finishParsing: NextFunction = (error?: unknown) => {
      if (isFinished) return;
      isFinished = true;
      next(error);
    };
    parseBody(request, response, finishParsing);
    request.on('data', (chunk: Buffer) => {
      sizeBytes += chunk.length;
      if (sizeBytes > maxBytes) finishParsing(createSizeError());
    });
  };
}

export const parseJsonBody = createBodyParser('json', 1024 * 1024);
export const parseFormBody = createBodyParser('urlencoded', 16 * 1024);
