import { constants } from 'node:zlib';
import compression from 'compression';
import type { RequestHandler } from 'express';

/** Each chunk of output costs a round trip to the thread pool. Most responses fit in one. */
const CHUNK_BYTES = 32 * 1024;

/** On the API's JSON, the default levels take 2 to 4 times the CPU time to save 10% of the bytes. */
export function createCompression(): RequestHandler {
  return compression({
    level: constants.Z_BEST_SPEED,
    chunkSize: CHUNK_BYTES,
    brotli: { chunkSize: CHUNK_BYTES, params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
  });
}
