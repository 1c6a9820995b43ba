import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createTestCourse } from '../../../test/support/course-factories.ts';
import { waitForBlockedQueries } from '../../../test/support/database-locks.ts';
import { createTestFile, listMediaFiles } from '../../../test/support/file-factories.ts';
import { findUndeclaredForeignKeys } from '../../../test/support/foreign-keys.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff, createTestStudent } from '../../../test/support/user-factories.ts';
import { files } from '../../db/schema/files.ts';
import { users } from '../../db/schema/users.ts';
import { attachFile, releaseFiles } from './file-references.service.ts';
import { FILE_REFERENCES } from './file-references.ts';

const server = await startTestServer();
const { database } = server;

function runAttachFile(file, user, purpose = 'cover') {
  return database.transaction((transaction) =>
    attachFile(transaction, { fileKey: file.key, userId: user.id, purpose }),
  );
}

function runReleaseFiles(fileKeys) {
  return database.transaction((transaction) => releaseFiles(transaction, fileKeys));
}

describe('attachFile', () => {
  it('returns the file to its uploader', async () => {
    const staff = await createTestStaff(server);
    const file = await createTestFile(server, { uploaderId: staff.id });

    expect(await runAttachFile(file, staff)).toEqual(file);
  });

  it('lets other staff attach a file that a course uses', async () => {
    const file = await createTestFile(server);
    await createTestCourse(server, { coverKey: file.key });

    expect(await runAttachFile(file, await createTestStaff(server))).toEqual(file);
  });

  it.each([
    ['staff an unattached file', createTestStaff, () => undefined],
    [
      'staff a profile photo',
      createTestStaff,
      (photoKey) => createTestStudent(server, { photoKey }),
    ],
    ['a student a cover', createTestStudent, (coverKey) => createTestCourse(server, { coverKey })],
  ])('refuses %s of another uploader', async (_case, createUser, createReference) => {
    const file = await createTestFile(server);
    await createReference(file.key);

    const result = runAttachFile(file, await createUser(server));

    await expect(result).rejects.toMatchObject({ code: 'file_not_found' });
  });

  it.each([
    ['cover', 'file_type_unsupported'],
    ['work', 'file_too_large'],
  ])('refuses a 50 MB PDF as %s with %s', async (purpose, code) => {
    const staff = await createTestStaff(server);
    const values = { uploaderId: staff.id, mime: 'application/pdf', sizeBytes: 50_000_000 };

    const result = runAttachFile(await createTestFile(server, values), staff, purpose);

    await expect(result).rejects.toMatchObject({ code });
  });
});

describe('releaseFiles', () => {
  it('deletes the row and the bytes of a file without references', async () => {
    const file = await createTestFile(server);

    await runReleaseFiles([null, file.key]);
    await server.runPendingJobs();

    expect(await database.$count(files)).toBe(0);
    expect(await listMediaFiles(server)).toEqual([]);
  });

  it('keeps a file that has another reference', async () => {
    const file = await createTestFile(server);
    await createTestCourse(server, { coverKey: file.key });

    await runReleaseFiles([file.key]);

    expect(await database.$count(files)).toBe(1);
  });

  it('keeps a file that a concurrent transaction is attaching', async () => {
    const { id: userId } = await createTestStudent(server);
    const { key: fileKey } = await createTestFile(server, { uploaderId: userId });

    const { pendingRelease } = await database.transaction(async (transaction) => {
      await attachFile(transaction, { fileKey, userId, purpose: 'photo' });
      const pendingRelease = runReleaseFiles([fileKey]);
      await waitForBlockedQueries(server, 1);
      await transaction.update(users).set({ photoKey: fileKey }).where(eq(users.id, userId));
      return { pendingRelease };
    });
    await pendingRelease;

    expect(await database.$count(files)).toBe(1);
  });
});

describe('DELETE /files/:key', () => {
  it("deletes the uploader's unattached file", async () => {
    const { id, client } = await createTestStudent(server);
    const file = await createTestFile(server, { uploaderId: id });

    const response = await client.delete(`/files/${file.key}`);
    await server.runPendingJobs();

    expect(response.status).toBe(204);
    expect(await listMediaFiles(server)).toEqual([]);
  });

  it("returns 404 for another user's file", async () => {
    const file = await createTestFile(server, { uploaderId: (await createTestStudent(server)).id });
    const { client } = await createTestStaff(server);

    const response = await client.delete(`/files/${file.key}`);

    expect(response.status).toBe(404);
  });

  it('returns 409 for an attached file', async () => {
    const { id, client } = await createTestStaff(server);
    const file = await createTestFile(server, { uploaderId: id });
    await createTestCourse(server, { coverKey: file.key });

    const response = await client.delete(`/files/${file.key}`);

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('file_in_use');
  });
});

it('declares every foreign key to files in FILE_REFERENCES', () => {
  const declaredColumns = FILE_REFERENCES.map(({ column }) => column);

  expect(findUndeclaredForeignKeys(files, declaredColumns)).toEqual([]);
});
