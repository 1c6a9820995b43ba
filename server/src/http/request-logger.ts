import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the path alone: headers, query strings and bodies can hold credentials. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return ({ method, path }, response, next) => {
    const startTime = performance.now();
    response.on('close', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info({ method, path, status: response.statusCode, durationMs }, 'request');
    });
    next();
  };
}
