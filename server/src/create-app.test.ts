import { expect, it } from 'vitest';
import { startTestServer } from '../test/support/test-server.ts';

const ALLOWED_ORIGIN = 'http://localhost:8081';

const { visitorClient } = await startTestServer({ CORS_ORIGINS: ALLOWED_ORIGIN });

it('reports health when PostgreSQL responds', async () => {
  const response = await visitorClient.get('/health');

  expect(response.body).toEqual({ status: 'ok' });
});

it('returns 304 for a JSON GET with a matching ETag', async () => {
  const { headers } = await visitorClient.get('/health');

  const response = await visitorClient.get('/health').set('If-None-Match', headers.etag);

  expect(response.status).toBe(304);
});

it('returns 304 for a conditional request with the no-cache header that fetch adds', async () => {
  const { headers } = await visitorClient.get('/health');

  const response = await visitorClient
    .get('/health')
    .set({ 'If-None-Match': headers.etag, 'Cache-Control': 'no-cache' });

  expect(response.status).toBe(304);
});

it('allows If-None-Match in a cross-origin request', async () => {
  const response = await visitorClient.options('/health').set({
    Origin: ALLOWED_ORIGIN,
    'Access-Control-Request-Method': 'GET',
    'Access-Control-Request-Headers': 'if-none-match',
  });

  expect(response.headers['access-control-allow-headers']).toBe('if-none-match');
});

it('exposes ETag to a cross-origin request', async () => {
  const response = await visitorClient.get('/health').set('Origin', ALLOWED_ORIGIN);

  expect(response.headers['access-control-expose-headers']).toContain('ETag');
});

it('ignores query parameters that have an empty value', async () => {
  const response = await visitorClient.get('/courses?discipline=&q=&cursor=&limit=');

  expect(response.body).toEqual({ items: [], nextCursor: null });
});

it('returns a JSON 404 for an unknown route', async () => {
  const response = await visitorClient.get('/unknown');

  expect(response.status).toBe(404);
  expect(response.body.code).toBe('not_found');
});

it('returns 400 for malformed JSON', async () => {
  const response = await visitorClient.post('/auth/login').type('json').send('{"email":');

  expect(response.status).toBe(400);
  expect(response.body.code).toBe('invalid_input');
});

it('returns 413 for a JSON body over 1 MB', async () => {
  const response = await visitorClient.post('/auth/login').send({ email: 'a'.repeat(1_100_000) });

  expect(response.status).toBe(413);
  expect(response.body.code).toBe('body_too_large');
});
