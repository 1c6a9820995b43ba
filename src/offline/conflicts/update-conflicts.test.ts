import { openLessonSession } from '@dev/testing/conflict-fixtures';
import { listFieldConflicts, resolveField } from './update-conflicts';

it('merges an edit with a change that another author made to a different line', async () => {
  const { editBody, getSavedBody, sendEdits, setSavedBody } = await openLessonSession('a\nb');
  await editBody('a\nb', 'A\nb');
  setSavedBody('a\nB');

  await sendEdits();

  expect(getSavedBody()).toBe('A\nB');
});

it('keeps both values when two authors changed the same line', async () => {
  const { editBody, getSavedBody, mutationQueue, sendEdits } = await openLessonSession('saved');
  await editBody('base', 'own');

  await sendEdits();

  expect(getSavedBody()).toBe('saved');
  expect(mutationQueue.listMutations()).toMatchObject([
    {
      errorCode: 'edit_conflict',
      payload: { changes: { body: 'own' } },
      currentRecord: { body: 'saved' },
    },
  ]);
});

it('expects the first value of consecutive edits that were merged', async () => {
  const { editBody, getSavedBody, sendEdits } = await openLessonSession('first');
  await editBody('first', 'second');
  await editBody('second', 'third');

  await sendEdits();

  expect(getSavedBody()).toBe('third');
});

it.each(['dropResponses', 'dropRequests'])(
  'applies an edit that follows one affected by %s',
  async (fault) => {
    const { api, device, editBody, getSavedBody, sendEdits } = await openLessonSession('first');
    const endFault = api[fault]('PATCH /materials/{id}');
    await editBody('first', 'second');
    await sendEdits();
    device.setNetwork('offline');
    await editBody('second', 'third');
    endFault();

    await sendEdits();

    expect(getSavedBody()).toBe('third');
  },
);

it('applies an edit whose expected value the server has trimmed', async () => {
  const { editBody, getSavedBody, sendEdits } = await openLessonSession('first');
  await editBody('first ', 'second');

  await sendEdits();

  expect(getSavedBody()).toBe('second');
});

it('keeps the saved value when the user has undone their own edit', async () => {
  const { editBody, getSavedBody, mutationQueue, sendEdits } = await openLessonSession('saved');
  await editBody('base', 'own');
  await editBody('own', 'base');

  await sendEdits();

  expect(getSavedBody()).toBe('saved');
  expect(mutationQueue.listMutations()).toEqual([]);
});

it('keeps a resolved text when the next edit is based on the earlier one', async () => {
  const { device, editBody, getSavedBody, mutationQueue, sendEdits } =
    await openLessonSession('saved\n\nB');
  await editBody('a\n\nb', 'own\n\nb');
  await sendEdits();
  device.setNetwork('offline');
  const [edit] = mutationQueue.listMutations();
  const [conflict] = listFieldConflicts(edit.payload, edit.currentRecord);
  await mutationQueue.resolveConflict(edit, resolveField(edit.payload, conflict, 'own\n\nB'));
  await editBody('own\n\nb', 'next\n\nb');

  await sendEdits();

  expect(getSavedBody()).toBe('next\n\nB');
});
