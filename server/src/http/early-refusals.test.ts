import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { MULTIPART_TYPE, openRequest } from '../../test/support/open-requests.ts';
import { startTestServer } from '../../test/support/test-server.ts';
import { createTestStudent } from '../../test/support/user-factories.ts';

const JSON_TYPE = 'application/json';
const FORM_TYPE = 'application/x-www-form-urlencoded';

const server = await startTestServer();

/** Like a phone's HTTP client, reads the response only after it has written the whole body. */
async function sendBeforeReading(path, headers) {
  const body = Buffer.alloc(30_000_000);
  const headerLines = Object.entries({ ...headers, 'Content-Length': body.length }).map(
    ([name, value]) => `${name}: ${value}\r\n`,
  );
  const socket = connect(server.httpServer.address().port, '127.0.0.1').pause();
  onTestFinished(() => socket.destroy());
  socket.write(`POST ${path} HTTP/1.1\r\nHost: localhost\r\n${headerLines.join('')}\r\n`);
  socket.write(body);
  await once(socket, 'drain');
  const [chunk] = await once(socket.resume(), 'data');
  return Number(chunk.toString().split(' ')[1]);
}

it.each([JSON_TYPE, FORM_TYPE])('refuses %s from Content-Length alone', async (contentType) => {
  const headers = { 'Content-Type': contentType, 'Content-Length': 5_000_000_000 };

  const { result } = openRequest(`${server.url}/auth/login`, headers);

  expect(await result).toMatchObject({ status: 413, body: { code: 'body_too_large' } });
});

it.each([JSON_TYPE, FORM_TYPE])('refuses chunked %s before the body ends', async (contentType) => {
  const headers = { 'Content-Type': contentType };
  const { request, result } = openRequest(`${server.url}/auth/login`, headers);

  request.write(Buffer.alloc(1_100_000, ' '));

  expect(await result).toMatchObject({ status: 413, body: { code: 'body_too_large' } });
});

it.each([
  { path: '/projects', contentType: JSON_TYPE, expectedStatus: 413 },
  { path: '/files', contentType: MULTIPART_TYPE, expectedStatus: 413 },
  { path: '/files?purpose=unknown', contentType: MULTIPART_TYPE, expectedStatus: 400 },
  { path: '/files', contentType: MULTIPART_TYPE, accessToken: 'expired', expectedStatus: 401 },
])(
  'delivers the $expectedStatus of $path to a client that sends Connection: close',
  async ({ path, contentType, accessToken, expectedStatus }) => {
    const student = await createTestStudent(server);

    const status = await sendBeforeReading(path, {
      Authorization: `Bearer ${accessToken ?? student.accessToken}`,
      Connection: 'close',
      'Content-Type': contentType,
    });

    expect(status).toBe(expectedStatus);
  },
);
