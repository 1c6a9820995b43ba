import { definePayloadMigration, defineQueryMigration, type Migration } from './migration';

/** In version 1, no note quotes or highlights a passage. */
function addDefaults(note: object): object {
  return { quotation: null, highlight: null, ...note };
}

export const addNoteQuotations: Migration[] = [
  defineQueryMigration<object[]>('notes', (notes) => notes.map(addDefaults)),
  definePayloadMigration('createNote', addDefaults),
];
