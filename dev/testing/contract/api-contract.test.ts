import { hash, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createCourse, createEnrolledModule } from '../../../e2e/support/course-factories';
import { registerUser, signInUser } from '../../api-user';
import { createFakeApi } from '../../fakes/api/fake-api';
import { createFakeAuthBrowser } from '../../fakes/device/auth-browser';
import { SERVER_DIRECTORY } from '../../paths';
import { startScratchServer } from '../../processes/scratch-server';
import { STAFF_LOGIN, STUDENT_LOGIN } from '../../seed/logins';
import { createTestStaff } from '../factories';
import { createTemporaryDirectory } from '../temporary-directory';

const PNG_BYTES = readFileSync(
  `${SERVER_DIRECTORY}/test/fixtures/terracotta-display-p3-16-bit.png`,
);
const PROJECT = { title: 'Reading corner', discipline: 'interior' };
/** The real server's setup runs three processes in sequence, and each compiles TypeScript. */
const SETUP_TIMEOUT_MS = 300_000;

function startFakeServer() {
  const api = createFakeApi(createTemporaryDirectory());
  createTestStaff(api, STAFF_LOGIN);
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(api.fetch);
  return { url: api.url, close: () => fetchSpy.mockRestore() };
}

// These cases cover the protocol that the app's queues rely on. The generated types check the
// shape of each response, and the server's tests check its rules.
describe.each([
  ['the fake API', startFakeServer],
  ['the real server', startScratchServer],
])('%s', (_name, startServer) => {
  let server, staff, student, image;

  /** Sends the student's request. `route` is a method and a path. */
  function sendRequest(route, { json, body = JSON.stringify(json), headers } = {}) {
    const [method, path] = route.split(' ');
    return fetch(server.url + path, {
      method,
      body,
      headers: {
        Authorization: `Bearer ${student.accessToken}`,
        ...(json && { 'Content-Type': 'application/json' }),
        ...headers,
      },
    });
  }
  const fetchJson = async (route, options) => (await sendRequest(route, options)).json();
  const fetchImage = (headers) => sendRequest(`GET /files/${image.fileKey}`, { headers });
  const fetchProfile = (accessToken) =>
    fetchJson('GET /me', { headers: { Authorization: `Bearer ${accessToken}` } });

  beforeAll(async () => {
    server = await startServer();
    staff = await signInUser(server.url, STAFF_LOGIN);
    student = await registerUser(server.url, {
      ...STUDENT_LOGIN,
      email: 'mai@example.com',
      programmeInterest: 'fashion',
    });
    image = await student.uploadFile('work', PNG_BYTES);
  }, SETUP_TIMEOUT_MS);
  afterAll(() => server?.close());

  it('exchanges an authorization code for the tokens of its user', async () => {
    const authBrowser = createFakeAuthBrowser(fetch);
    authBrowser.setCredentials(STAFF_LOGIN);
    const { code, codeVerifier, redirectUri } = await authBrowser.requestAuthorization({
      authorizationEndpoint: `${server.url}/auth/authorize`,
      clientId: 'croquis',
    });
    const grant = { code, code_verifier: codeVerifier, redirect_uri: redirectUri };

    const tokens = await fetchJson('POST /auth/token', {
      json: { ...grant, grant_type: 'authorization_code', client_id: 'croquis' },
    });

    expect(await fetchProfile(tokens.access_token)).toEqual(staff.user);
  });

  it('exchanges a refresh token for an access token of its user', async () => {
    const { refreshToken } = student;

    const { accessToken } = await fetchJson('POST /auth/refresh', { json: { refreshToken } });

    expect(await fetchProfile(accessToken)).toEqual(student.user);
  });

  it('rejects an unknown access token', async () => {
    expect(await fetchProfile('unknown')).toMatchObject({ code: 'unauthenticated' });
  });

  it('responds to a repeated create with 200 and the first record', async () => {
    const json = { ...PROJECT, id: randomUUID() };
    const first = await sendRequest('POST /projects', { json });

    const second = await sendRequest('POST /projects', { json: { ...json, title: 'Silk' } });

    expect([first.status, second.status]).toEqual([201, 200]);
    expect(await second.json()).toEqual(await first.json());
  });

  it('responds to a repeated upload with the first file', async () => {
    const body = new FormData();
    body.set('file', new Blob([PNG_BYTES]));

    expect(await fetchJson(`POST /files?fileKey=${image.fileKey}`, { body })).toEqual(image);
  });

  it('responds to a repeated delete with not_found', async () => {
    const { id } = await fetchJson('POST /projects', { json: PROJECT });
    await sendRequest(`DELETE /projects/${id}`);

    expect(await fetchJson(`DELETE /projects/${id}`)).toMatchObject({ code: 'not_found' });
  });

  it('counts a repeated completion once', async () => {
    const { id } = await createEnrolledModule(staff, student, []);
    await sendRequest(`POST /modules/${id}/complete`);

    const enrollment = await fetchJson(`POST /modules/${id}/complete`);

    expect(enrollment).toMatchObject({ status: 'completed', progressPct: 100 });
  });

  it('changes only the fields that are sent', async () => {
    const { id } = await fetchJson('POST /projects', { json: PROJECT });

    const project = await fetchJson(`PATCH /projects/${id}`, { json: { status: 'review' } });

    expect(project).toMatchObject({ ...PROJECT, status: 'review' });
  });

  it('continues a searched list from its cursor', async () => {
    await createCourse(staff, { title: 'Wall Décor' });
    await createCourse(staff, { title: 'decorative stitching' });
    const { nextCursor } = await fetchJson('GET /courses?q=decor&limit=1');

    const page = await fetchJson(`GET /courses?q=decor&cursor=${nextCursor}`);

    expect(page).toMatchObject({ items: [{ title: 'Wall Décor' }], nextCursor: null });
  });

  describe('with the ETag of an earlier response', () => {
    let headers;
    beforeEach(async () => {
      const response = await sendRequest('GET /projects');
      // Without Cache-Control, Node's fetch adds `no-cache`, which disables Express's 304.
      headers = { 'If-None-Match': response.headers.get('ETag'), 'Cache-Control': 'max-age=0' };
    });

    it('responds with 304 while the body is unchanged', async () => {
      expect((await sendRequest('GET /projects', { headers })).status).toBe(304);
    });

    it('responds with 200 after a change', async () => {
      await sendRequest('POST /projects', { json: PROJECT });

      expect((await sendRequest('GET /projects', { headers })).status).toBe(200);
    });
  });

  it('serves bytes with the checksum of the file’s metadata', async () => {
    const response = await fetchImage();

    expect(hash('md5', Buffer.from(await response.arrayBuffer()))).toBe(image.md5);
  });

  it('serves a byte range', async () => {
    const response = await fetchImage({
      Range: 'bytes=1-3',
      'If-Range': `"${image.md5}-original"`,
    });

    expect([response.status, await response.text()]).toEqual([206, 'PNG']);
  });

  it('shortens a range that ends after the file', async () => {
    const { headers } = await fetchImage({ Range: 'bytes=4-9999999' });

    expect(headers.get('Content-Range')).toBe(`bytes 4-${image.sizeBytes - 1}/${image.sizeBytes}`);
  });

  it.each([
    [416, { Range: 'bytes=9999999-' }],
    [200, { Range: 'bytes=1-3', 'If-Range': '"old"' }],
  ])('responds with %i to a file request with %j', async (expectedStatus, headers) => {
    expect((await fetchImage(headers)).status).toBe(expectedStatus);
  });
});
