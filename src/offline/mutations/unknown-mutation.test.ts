import { updateProfile } from '@/queries/profile/profile.mutations';
import { createTestStudent } from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { openStudentSession, openTestSession } from '@dev/testing/open-test-session';
import { runQueues } from '@dev/testing/queue-fixtures';

const archiveProject = {
  ...updateProfile,
  type: 'archiveProject',
  getTargets: () => ({ recordId: 'project' }),
};

/** Stores an `archiveProject` edit offline, and restarts without that definition. */
async function openWithUnknownEdit() {
  const api = createTestApi();
  const user = createTestStudent(api);
  const { device, mutationQueue, close } = await openTestSession({
    api,
    user,
    definitions: [archiveProject],
  });
  device.setNetwork('offline');
  await mutationQueue.enqueueMutation(archiveProject, {});
  await close();
  return openTestSession({ api, device });
}

it('refuses to store an edit whose type has no definition', async () => {
  const { mutationQueue } = (await openStudentSession()).session;

  await expect(mutationQueue.enqueueMutation(archiveProject, {})).rejects.toThrow(
    'mutation type archiveProject is not in mutationDefinitions',
  );

  expect(mutationQueue.listMutations()).toEqual([]);
});

it('applies no cache update for a stored edit of an unknown type', async () => {
  const { mutationQueue } = await openWithUnknownEdit();

  expect(mutationQueue.listCacheUpdates()).toEqual([]);
});

it('marks a stored edit of an unknown type as failed and sends the next edit', async () => {
  const { device, mutationQueue } = await openWithUnknownEdit();
  await mutationQueue.enqueueMutation(updateProfile, {
    changes: { bio: 'Natural fibres' },
    expectedValues: {},
  });

  device.setNetwork('wifi');
  await runQueues();

  expect(mutationQueue.listMutations()).toMatchObject([
    { type: 'archiveProject', errorCode: 'unknown' },
  ]);
});
