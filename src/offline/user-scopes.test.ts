import { createTestCourse, createTestFile, createTestStudent } from '@dev/testing/factories';
import { openTestSession } from '@dev/testing/open-test-session';
import { enqueuePhoto, openQueueSession, runQueues } from '@dev/testing/queue-fixtures';
import { EDIT_DEFINITIONS, enqueueEdit } from '@dev/testing/queue-simulation/edits';
import { saveFile } from './files/saved-files';

/** Leaves one of each kind of data on the phone, then has the server reject the refresh. */
async function expireSignIn() {
  const { api, device, session, listSentEdits } = await openQueueSession();
  const image = { fileKey: createTestFile(api, { kind: 'image' }).fileKey, variant: 'original' };
  createTestCourse(api, { coverKey: image.fileKey });
  await saveFile(session, image);
  await session.cache.queryClient.fetchQuery({ queryKey: ['grades'], queryFn: () => ['A'] });
  await session.drafts.putRecord({ id: 'profile', values: { bio: 'Natural fibres' } });
  api.revokeSessions();
  await enqueueEdit(session, {
    type: 'create',
    id: 'sleeve',
    fileKey: await enqueuePhoto(session),
  });
  await runQueues();
  await session.close();

  async function signInUser(user) {
    const nextSession = await openTestSession({
      api,
      device,
      user,
      definitions: Object.values(EDIT_DEFINITIONS),
    });
    await runQueues();
    return nextSession;
  }
  return { api, image, firstUser: session.account, listSentEdits, signInUser };
}

it('restores the draft when the same user signs in after another', async () => {
  const { api, firstUser, signInUser } = await expireSignIn();
  await (await signInUser(createTestStudent(api))).close();

  const { drafts } = await signInUser(firstUser);

  expect(drafts.getRecord('profile').values).toEqual({ bio: 'Natural fibres' });
});

it('sends the photo when the same user signs in after another', async () => {
  const { api, firstUser, listSentEdits, signInUser } = await expireSignIn();
  await (await signInUser(createTestStudent(api))).close();

  await signInUser(firstUser);

  expect(listSentEdits()).toEqual(['create sleeve']);
});

it('gives a second user no query, draft, edit or upload of the first', async () => {
  const { api, listSentEdits, signInUser } = await expireSignIn();

  const { cache, drafts, mutationQueue, uploadQueue } = await signInUser(createTestStudent(api));

  expect([drafts, mutationQueue, uploadQueue].map(({ store }) => store.getState())).toEqual([
    {},
    {},
    {},
  ]);
  expect(cache.listSavedKeys([])).toEqual([]);
  expect(listSentEdits()).toEqual([]);
});

it('does not give a second user an image that the first saved', async () => {
  const { api, image, signInUser } = await expireSignIn();
  const session = await signInUser(createTestStudent(api));
  session.device.setNetwork('offline');

  await expect(saveFile(session, image)).rejects.toMatchObject({ code: 'offline' });
});
