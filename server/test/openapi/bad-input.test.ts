import { afterAll, describe, expect, it } from 'vitest';
import { uploadTestFile } from '../support/file-factories.ts';
import { createTestPdf, readFixture } from '../support/media-fixtures.ts';
import { listOrphanPaths, waitForEmptyJobQueue } from '../support/deployment-state.ts';
import { startTestDeployment } from '../support/test-deployment.ts';
import { BAD_CURSORS } from './bad-values.ts';
import { buildRequest } from './build-request.ts';
import { generateMutations } from './generate-mutations.ts';
import { operations } from './operations.ts';
import { createRecords } from './records.ts';
import { sendRequest } from './send-request.ts';

/** Each operation gets one request for each seed. */
const SEED_COUNT = Number(process.env.BAD_INPUT_SEED_COUNT ?? 10);

const deployment = await startTestDeployment();
const instance = await deployment.startInstance();
let records = await createRecords(deployment);

/** True for an operation whose success consumes a record or a credential. */
function consumesRecords({ method, path }) {
  return (
    method === 'DELETE' ||
    (method !== 'GET' && /^\/(auth|me|pages|enrollments)|\/items$/.test(path))
  );
}

async function sendMutatedRequest(operation, mutations) {
  const { status } = await sendRequest(
    instance,
    operation,
    buildRequest(operation, records, mutations),
  );
  if (status < 400 && consumesRecords(operation)) records = await createRecords(deployment);
  return status;
}

// A chunk needs an open upload and the tus headers. `resumable-uploads.test.ts` has its bad input.
describe.each(operations.filter(({ id }) => id !== 'appendUploadChunk'))(
  '$method $path',
  (operation) => {
    afterAll(async () => {
      if (operation.method !== 'GET') records = await createRecords(deployment);
    });

    it('accepts the request without mutations', async () => {
      expect(await sendMutatedRequest(operation, [])).toBeLessThan(400);
    });

    it('returns no 5xx for generated bad input', async () => {
      for (let seed = 0; seed < SEED_COUNT; seed += 1) {
        const mutations = generateMutations(operation, records, seed);

        const status = await sendMutatedRequest(operation, mutations);

        expect
          .soft(status, `seed ${seed}: ${JSON.stringify(mutations).slice(0, 300)}`)
          .toBeLessThan(500);
      }
    });
  },
);

it.each(operations.filter(({ fields }) => fields.some(({ name }) => name === 'cursor')))(
  'returns no 5xx for a malformed cursor of $path',
  async (operation) => {
    for (const value of BAD_CURSORS) {
      const status = await sendMutatedRequest(operation, [
        { location: 'query', name: 'cursor', value },
      ]);

      expect.soft(status, Buffer.from(value, 'base64url').toString()).toBeLessThan(500);
    }
  },
);

it.each([
  ['JPEG', readFixture('room-with-gps.jpg')],
  ['PNG', readFixture('terracotta-display-p3-16-bit.png')],
  ['HEIC', readFixture('portrait-rotated.heic')],
  ['PDF', await createTestPdf()],
  ['MP4', readFixture('video-with-audio.mp4')],
  ['MOV', readFixture('portrait-with-location.mov')],
])('refuses a truncated %s and stores nothing', async (_type, content) => {
  const client = instance.createClient(records.staff);

  for (const length of [0, 3, 12, 40, 150, Math.floor(content.length / 3)]) {
    const { status } = await uploadTestFile(client, content.subarray(0, length), {
      purpose: 'material',
    });

    expect.soft(status, `first ${length} bytes`).toBe(415);
  }
  await waitForEmptyJobQueue(deployment);
  expect(await listOrphanPaths(deployment)).toEqual([]);
});
