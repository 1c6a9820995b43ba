import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';
import { PREVIEW_BUILD_DIRECTORY } from '../paths';

/** Serves the output of `npm run build:preview` on a free loopback port. */
export async function startPreviewServer(): Promise<{ url: string; close(): void }> {
  const server = createServer(sirv(PREVIEW_BUILD_DIRECTORY, { single: true, dev: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
