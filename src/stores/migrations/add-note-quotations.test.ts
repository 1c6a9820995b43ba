import { parseStoredValue } from '../stored-format';

it('gives a version 1 note no quotation and no highlight', () => {
  const json = JSON.stringify({ version: 1, value: [{ body: 'Pin first.' }] });

  expect(parseStoredValue(json, 'users/asha/queries/notes')).toEqual([
    { body: 'Pin first.', quotation: null, highlight: null },
  ]);
});
