import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import compression from 'compression';
import type { RequestHandler, Response } from 'express';

const MIN_BODY_BYTES = 1024;
/** Each chunk of output costs a round trip to the thread pool. Most responses fit in one. */
const CHUNK_BYTES = 32 * 1024;

// On the API's JSON, the default levels take 2 to 4 times the CPU time to save 10% of the bytes.
const BROTLI_OPTIONS = { chunkSize: CHUNK_BYTES, params: { [constants.BROTLI_PARAM_QUALITY]: 1 } };
const GZIP_OPTIONS = { chunkSize: CHUNK_BYTES, level: constants.Z_BEST_SPEED };

/** In order of preference. */
const ENCODERS = [
  { name: 'br', compressBody: promisify(brotliCompress), options: BROTLI_OPTIONS },
  { name: 'gzip', compressBody: promisify(gzip), options: GZIP_OPTIONS },
];

/** For files and pages, which a handler or `express.static` writes to the response itself. */
export function createStreamCompression(): RequestHandler {
  return compression({ ...GZIP_OPTIONS, brotli: BROTLI_OPTIONS, threshold: MIN_BODY_BYTES });
}

/** Compresses `body` in one step, which takes less CPU time than the middleware's stream. */
export async function sendCompressedBody(response: Response, body: Buffer): Promise<void> {
  const encoder = ENCODERS.find(({ name }) => response.req.acceptsEncodings(name));
  response.vary('Accept-Encoding');
  if (encoder && body.length >= MIN_BODY_BYTES) {
    const compressedBody = await encoder.compressBody(body, encoder.options);
    response.set('Content-Encoding', encoder.name).send(compressedBody);
  } else {
    response.send(body);
  }
}
