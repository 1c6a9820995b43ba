import { createFakeKeyValueStorage } from '@dev/fakes/device/key-value-storage';
import { openPersistedCollection } from './persisted-collection';

let storage, notes;

async function listStoredRecords(scope = 'notes') {
  return (await openPersistedCollection(storage, scope)).listRecords();
}

beforeEach(async () => {
  storage = createFakeKeyValueStorage();
  notes = await openPersistedCollection(storage, 'notes');
  await notes.putRecord({ id: 'note-1', text: 'Bias', page: 1 });
});

it('keeps both of two concurrent patches', async () => {
  await Promise.all([
    notes.patchRecord('note-1', { text: 'Grain' }),
    notes.patchRecord('note-1', { page: 2 }),
  ]);

  expect(await listStoredRecords()).toEqual([{ id: 'note-1', text: 'Grain', page: 2 }]);
});

it('does not recreate a record that is removed before its patch', async () => {
  await Promise.all([notes.removeRecords(['note-1']), notes.patchRecord('note-1', { page: 2 })]);

  expect(await listStoredRecords()).toEqual([]);
});

it('accepts an empty list of ids to remove', async () => {
  await expect(notes.removeRecords([])).resolves.toBeUndefined();
});

it('does not read a scope whose name has the same prefix', async () => {
  expect(await listStoredRecords('note')).toEqual([]);
});

it('does not show a record that could not be stored', async () => {
  await expect(notes.putRecord({ id: 'note-2', text: 'a'.repeat(7_000_000) })).rejects.toThrow(
    'SQLITE_FULL',
  );

  expect(notes.getRecord('note-2')).toBeUndefined();
});

it('refuses a record in the format of a newer release', async () => {
  await storage.setItem('notes/note-2', JSON.stringify({ version: 99, value: {} }));

  await expect(listStoredRecords()).rejects.toThrow('stored format version 99 is newer');
});
