import { describe, expect, it } from 'vitest';
import { createTestCourse } from '../../test/support/course-factories.ts';
import { startTestServer } from '../../test/support/test-server.ts';

const server = await startTestServer();

function requestPath(path, acceptEncoding) {
  return server.visitorClient.get(path).set('Accept-Encoding', acceptEncoding);
}

describe('a JSON body of 2 KB', () => {
  const description = 'Crêpe de Chine. '.repeat(120);

  it.each([
    ['zstd, br, gzip', 'br'],
    ['gzip, deflate, br', 'br'],
    ['gzip, br;q=0', 'gzip'],
    ['identity', undefined],
  ])('with Accept-Encoding "%s" has Content-Encoding %s', async (acceptEncoding, expected) => {
    await createTestCourse(server, { description });

    const response = await requestPath('/courses', acceptEncoding);

    expect(response.headers['content-encoding']).toBe(expected);
  });

  it.each(['br', 'gzip'])('decodes from %s to the same text', async (acceptEncoding) => {
    await createTestCourse(server, { description });

    const response = await requestPath('/courses', acceptEncoding);

    expect(response.body.items[0].description).toBe(description);
  });

  it('is replaced by a 304 when its ETag matches', async () => {
    await createTestCourse(server, { description });
    const { headers } = await requestPath('/courses', 'br');

    const response = await requestPath('/courses', 'br').set('If-None-Match', headers.etag);

    expect(response.status).toBe(304);
  });
});

it('does not compress a body under 1 KB', async () => {
  const response = await requestPath('/health', 'br');

  expect(response.headers['content-encoding']).toBeUndefined();
});

it('compresses a font of the hosted pages', async () => {
  const response = await requestPath('/assets/fonts/BeVietnamPro_400Regular.ttf', 'gzip');

  expect(response.headers['content-encoding']).toBe('gzip');
});
