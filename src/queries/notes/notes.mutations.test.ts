import { createNote, updateNote } from './notes.mutations';

const EDITED_AT = '2027-01-05T10:00:00.000Z';

it('sends the time at which a note was written', async () => {
  const api = { POST: jest.fn() };

  await createNote.sendRequest(api, { id: 'note', courseId: 'course', createdAt: EDITED_AT });

  expect(api.POST.mock.lastCall[1].body.createdAt).toBe(EDITED_AT);
});

it('sends the time at which a note was changed', async () => {
  const api = { PATCH: jest.fn() };
  const edit = { changes: { body: 'Pin first' }, expectedValues: {} };

  await updateNote.sendRequest(api, { id: 'note', updatedAt: EDITED_AT, ...edit });

  expect(api.PATCH.mock.lastCall[1].body.updatedAt).toBe(EDITED_AT);
});
