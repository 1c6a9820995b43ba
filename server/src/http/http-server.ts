import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { Express } from 'express';
import type { Config } from '../config.ts';

const SERVER_OPTIONS = {
  // A slow 1 GB upload exceeds any total request timeout, so only idle sockets time out.
  requestTimeout: 0,
  headersTimeout: 60_000,
  // Above a proxy's usual 60 seconds, so that it never reuses a connection that is being closed.
  keepAliveTimeout: 65_000,
};

export async function startHttpServer(config: Config, app: Express): Promise<Server> {
  const server = createServer(SERVER_OPTIONS, app);
  server.setTimeout(config.IDLE_TIMEOUT_SECONDS * 1000);
  await once(server.listen(config.PORT, config.HOST), 'listening');
  return server;
}

/** Waits for the requests in flight, for at most SHUTDOWN_TIMEOUT_SECONDS. */
export async function stopHttpServer(config: Config, server: Server): Promise<void> {
  // `close` ends only the connections that are idle now; the others would keep accepting requests.
  server.keepAliveTimeout = 1;
  server.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  const timeoutMs = config.SHUTDOWN_TIMEOUT_SECONDS * 1000;
  const timer = setTimeout(() => server.closeAllConnections(), timeoutMs);
  await once(server.close(), 'close');
  clearTimeout(timer);
}
