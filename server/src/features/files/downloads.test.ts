import { expect, it } from 'vitest';
import { createTestFile } from '../../../test/support/file-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStudent } from '../../../test/support/user-factories.ts';

const server = await startTestServer({ CORS_ORIGINS: 'http://localhost:8081' });

async function createDownload(content = '0123456789') {
  const { id, client } = await createTestStudent(server);
  const file = await createTestFile(server, { uploaderId: id, mime: 'application/pdf', content });
  return (variant) => client.get(`/files/${file.key}`).query({ variant }).responseType('blob');
}

it('sends the bytes with their type and length', async () => {
  const requestFile = await createDownload();

  const response = await requestFile();

  expect(response.body.toString()).toBe('0123456789');
  expect(response.headers).toMatchObject({
    'accept-ranges': 'bytes',
    'content-length': '10',
    'content-type': 'application/pdf',
    'x-content-type-options': 'nosniff',
  });
});

it('forbids caching', async () => {
  const requestFile = await createDownload();

  const { headers } = await requestFile();

  expect(headers['cache-control']).toBe('no-store, no-transform');
});

it.each([
  ['bytes=2-4', '234', 'bytes 2-4/10'],
  ['bytes=7-99', '789', 'bytes 7-9/10'],
  ['bytes=-2', '89', 'bytes 8-9/10'],
])('returns 206 for Range %s', async (range, expectedBody, expectedContentRange) => {
  const requestFile = await createDownload();

  const response = await requestFile().set('Range', range);

  expect(response.status).toBe(206);
  expect(response.body.toString()).toBe(expectedBody);
  expect(response.headers['content-range']).toBe(expectedContentRange);
});

it('returns 416 for a range after the end', async () => {
  const requestFile = await createDownload();

  const response = await requestFile().set('Range', 'bytes=10-');

  expect(response.status).toBe(416);
  expect(response.headers['content-range']).toBe('bytes */10');
});

it('sends the range when If-Range has the current ETag', async () => {
  const requestFile = await createDownload();
  const { headers } = await requestFile();

  const response = await requestFile().set({ Range: 'bytes=5-', 'If-Range': headers.etag });

  expect(response.body.toString()).toBe('56789');
});

it('sends the whole file when If-Range has another ETag', async () => {
  const requestFile = await createDownload();

  const response = await requestFile().set({ Range: 'bytes=5-', 'If-Range': '"other"' });

  expect(response.body.toString()).toBe('0123456789');
});

it('returns 304 when If-None-Match has the current ETag', async () => {
  const requestFile = await createDownload();
  const { headers } = await requestFile();

  const response = await requestFile().set('If-None-Match', headers.etag);

  expect(response.status).toBe(304);
});

it('does not compress a range', async () => {
  const requestFile = await createDownload('a'.repeat(10_000));

  const response = await requestFile().set({ Range: 'bytes=0-4999', 'Accept-Encoding': 'gzip' });

  expect(response.headers['content-length']).toBe('5000');
});

it('exposes Content-Range to an allowed origin', async () => {
  const requestFile = await createDownload();

  const { headers } = await requestFile().set({
    Range: 'bytes=0-',
    Origin: 'http://localhost:8081',
  });

  expect(headers['access-control-allow-origin']).toBe('http://localhost:8081');
  expect(headers['access-control-expose-headers']).toContain('Content-Range');
});

it('returns 404 for a variant that the file does not have', async () => {
  const requestFile = await createDownload();

  const response = await requestFile('text');

  expect(response.status).toBe(404);
});

it('returns 400 for an unknown variant', async () => {
  const requestFile = await createDownload();

  const response = await requestFile('upload');

  expect(response.status).toBe(400);
});
