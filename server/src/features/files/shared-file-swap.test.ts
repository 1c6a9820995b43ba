import { afterEach, expect, it, vi } from 'vitest';
import {
  createTestCourse,
  createTestMaterial,
  createTestModule,
} from '../../../test/support/course-factories.ts';
import { acquireLock, waitForBlockedQueries } from '../../../test/support/database-locks.ts';
import { createTestFile } from '../../../test/support/file-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff } from '../../../test/support/user-factories.ts';

const server = await startTestServer();

afterEach(() => vi.restoreAllMocks());

async function createCourseWithCover(coverKey) {
  return `/courses/${(await createTestCourse(server, { coverKey })).id}`;
}

async function createCourseWithMaterial(fileKey) {
  const module = await createTestModule(server, { course: await createTestCourse(server) });
  return `/materials/${(await createTestMaterial(server, { module, type: 'pdf', fileKey })).id}`;
}

it.each([
  { field: 'coverKey', mime: 'image/jpeg', createRecord: createCourseWithCover },
  { field: 'fileKey', mime: 'application/pdf', createRecord: createCourseWithMaterial },
])(
  'swaps a $field between two courses without a deadlock',
  async ({ field, mime, createRecord }) => {
    const { client } = await createTestStaff(server);
    const files = [await createTestFile(server, { mime }), await createTestFile(server, { mime })];
    const keys = files.map(({ key }) => key);
    // Each file has a second reference, so that neither swap deletes it.
    const paths = await Promise.all([...keys, ...keys].map(createRecord));
    const logWarning = vi.spyOn(server.logger, 'warn');
    const releaseLock = await acquireLock(server, 'lock table courses, materials in share mode');

    const responses = Promise.all([
      client.patch(paths[0]).send({ [field]: keys[1] }),
      client.patch(paths[1]).send({ [field]: keys[0] }),
    ]);
    await waitForBlockedQueries(server, 2);
    await releaseLock();

    expect((await responses).map(({ status }) => status)).toEqual([200, 200]);
    expect(logWarning).not.toHaveBeenCalled();
  },
);
