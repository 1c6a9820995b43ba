import { createTestCourse, createTestEnrollment, createTestStudent } from '@dev/testing/factories';
import { prepareFakes } from '@dev/testing/fakes';
import { openTestSession } from '@dev/testing/open-test-session';
import { runQueues } from '@dev/testing/queue-fixtures';
// What the first release leaves on a phone. A later format adds a migration and never edits this file.
import fixture from '@dev/testing/stored-values-version-1.json';
import { parseStoredValue, serializeStoredValue } from './stored-format';

async function installFixture() {
  const { api, device } = await prepareFakes();
  await device.tokenStorage.writeValue(JSON.stringify(fixture.tokens));
  for (const [key, value] of Object.entries(fixture.rows))
    await device.keyValueStorage.setItem(key, JSON.stringify(value));
  for (const [path, text] of Object.entries(fixture.files))
    await device.fileSystem.writeFile(path, text);
  return { api, device };
}

it('opens the sign-in, preferences, drafts and queries of version 1', async () => {
  const fakes = await installFixture();
  fakes.device.setNetwork('offline');

  const { account, cache, devicePreferences, drafts } = await openTestSession(fakes);
  await cache.restoreQueries([]);

  expect([
    account.fullName,
    devicePreferences.getRecord('appearance').value,
    drafts.getRecord('work').values.caption,
    cache.queryClient.getQueryData(['example', fixture.ids.courseId]).title,
  ]).toEqual(['Asha Verma', 'dark', 'Sleeve study', 'Draping and Silhouette']);
});

it('sends the edits and uploads of version 1', async () => {
  const { api, device } = await installFixture();
  const { userId, courseId, moduleId, fileKey } = fixture.ids;
  const student = api.database.users.insertRow({ ...createTestStudent(api), id: userId });
  const course = createTestCourse(api, { id: courseId, modules: [{ id: moduleId }] });
  createTestEnrollment(api, { student, course });

  await openTestSession({ api, device, user: student });
  await runQueues();

  expect(api.database.completions.listRows()).toMatchObject([{ recordId: moduleId }]);
  expect(api.database.files.listRows()).toMatchObject([{ id: fileKey }]);
});

it.each([
  ['row', ({ keyValueStorage }, key, text) => keyValueStorage.setItem(key, text)],
  ['file', ({ fileSystem }, key, text) => fileSystem.writeFile(`${key}.json`, text)],
])('migrates a version 1 response that is stored as a %s', async (_kind, storeText) => {
  const fakes = await installFixture();
  fakes.device.setNetwork('offline');
  const enrollments = [{ course: {}, modules: [] }];
  const value = { profile: {}, enrollments, milestones: [], grades: [] };
  const key = `users/${fixture.ids.userId}/queries/dashboard`;
  await storeText(fakes.device, key, JSON.stringify({ version: 1, value }));

  const { cache } = await openTestSession(fakes);
  await cache.restoreQueries(['dashboard']);

  expect(cache.queryClient.getQueryData(['dashboard']).enrollments).toMatchObject([
    { withdrawnByStaffAt: null },
  ]);
});

it('does not migrate a value of the current version', () => {
  const value = { enrollments: [{}] };

  expect(parseStoredValue(serializeStoredValue(value), 'users/asha/queries/dashboard')).toEqual(
    value,
  );
});

it('refuses a value that a newer release wrote', () => {
  expect(() => parseStoredValue('{"version":99,"value":{}}')).toThrow('version 99 is newer');
});
