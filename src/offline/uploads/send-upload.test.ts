import { hash, randomBytes } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import {
  installQueueTimers,
  openQueueSession,
  recordRequestSeconds,
} from '@dev/testing/queue-fixtures';
import { isRefusedUpload } from './upload';

const OPEN_ROUTE = 'POST /uploads';
const CHUNK_ROUTE = 'PATCH /uploads/{id}';
const CHUNK_OFFSETS = ['0', '2097152', '4194304'];

beforeEach(installQueueTimers);

const runUploads = (api, durationSeconds = 20) =>
  recordRequestSeconds(api, OPEN_ROUTE, durationSeconds);
const getUpload = ({ uploadQueue }) => Object.values(uploadQueue.store.getState())[0];
const listSentOffsets = (api) =>
  api.listRequests(CHUNK_ROUTE).map(({ headers }) => headers['upload-offset']);

/** Queues a PDF of three chunks that a draft declares, and returns its MD5. */
async function enqueueLargePdf({ device, drafts, uploadQueue }) {
  const [file] = device.pickers.selectFiles([{ mime: 'application/pdf' }]);
  const bytes = randomBytes(4_200_000);
  writeFileSync(fileURLToPath(file.uri), bytes);
  const fileKey = await uploadQueue.enqueueUpload({ ...file, purpose: 'material' });
  await drafts.putRecord({ id: 'material', values: {}, fileKeys: [fileKey] });
  return hash('md5', bytes);
}

it('sends each chunk once when every response to a chunk is lost', async () => {
  const { api, session } = await openQueueSession();
  api.dropResponses(CHUNK_ROUTE);

  const md5 = await enqueueLargePdf(session);
  await runUploads(api);

  expect(listSentOffsets(api)).toEqual(CHUNK_OFFSETS);
  expect(api.database.files.listRows()).toMatchObject([{ metadata: { md5 } }]);
});

it('resumes after a restart', async () => {
  const { api, session, restartSession } = await openQueueSession();
  api.delayResponses(CHUNK_ROUTE, { count: 1 });
  await enqueueLargePdf(session);
  await runUploads(api);

  const nextSession = await restartSession();
  await runUploads(api);

  expect(listSentOffsets(api)).toEqual(CHUNK_OFFSETS);
  expect(getUpload(nextSession).status).toBe('uploaded');
});

it('repeats only the chunk whose access token was rejected', async () => {
  const { api, session } = await openQueueSession();
  const expireTokens = (_request, runRoute) => runRoute().finally(api.expireAccessTokens);
  api.interceptRequests(CHUNK_ROUTE, expireTokens, { count: 1 });

  await enqueueLargePdf(session);
  await runUploads(api);

  expect(listSentOffsets(api)).toEqual(['0', '2097152', '2097152', '4194304']);
});

it('waits for 300 s of processing without sending a chunk', async () => {
  const { api, session } = await openQueueSession();
  api.stubResponses(OPEN_ROUTE, { status: 'processing' });

  await enqueueLargePdf(session);
  await runUploads(api, 300);

  expect(listSentOffsets(api)).toEqual([]);
  expect(getUpload(session).status).toBe('pending');
});

it('doubles the interval between its requests during processing', async () => {
  const { api, session } = await openQueueSession();
  api.stubResponses(OPEN_ROUTE, { status: 'processing' });

  await enqueueLargePdf(session);

  expect(await runUploads(api, 40)).toEqual([0, 2, 6, 14, 30]);
});

it.each([
  ['pdf_password_protected', true],
  ['storage_limit_reached', false],
])('records %s, for which isRefusedUpload is %s', async (code, expectedResult) => {
  const { api, session } = await openQueueSession();
  api.failRequests(OPEN_ROUTE, { code });

  await enqueueLargePdf(session);
  await runUploads(api);

  expect(getUpload(session)).toMatchObject({ status: 'failed', errorCode: code });
  expect(isRefusedUpload(getUpload(session))).toBe(expectedResult);
});
