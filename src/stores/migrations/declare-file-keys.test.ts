import { enqueuePhoto, openQueueSession } from '@dev/testing/queue-fixtures';

it.each([
  ['drafts', (fileKey) => ({ values: { body: `![Darts](/files/${fileKey})` } })],
  ['preferences', (fileKey) => ({ value: { routes: [{ params: { fileKey } }] } })],
])('keeps only the upload that version 1 %s name', async (scopeName, buildContent) => {
  const { device, session, restartSession } = await openQueueSession();
  await enqueuePhoto(session);
  const fileKey = await enqueuePhoto(session);
  await device.keyValueStorage.setItem(
    `${session.scopes[scopeName]}/lesson`,
    JSON.stringify({ version: 1, value: { id: 'lesson', ...buildContent(fileKey) } }),
  );

  const { uploadQueue } = await restartSession();

  expect(Object.keys(uploadQueue.store.getState())).toEqual([fileKey]);
});
