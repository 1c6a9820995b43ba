import { definePayloadMigration, defineQueryMigration } from './migration';

const addTags = (value) => ({ ...value, tags: [] });

it.each([
  ['users/asha/queries/course', { tags: [] }],
  ['users/asha/queries/course.draping', { tags: [] }],
  ['users/asha/queries/course.draping.json', { tags: [] }],
  ['users/asha/queries/course-content.draping', {}],
  ['users/asha/drafts/course', {}],
])('applies a migration of the query "course" to %s with the result %j', (location, expected) => {
  expect(defineQueryMigration('course', addTags)({}, location)).toEqual(expected);
});

it.each([
  ['createNote', { tags: [] }],
  ['deleteNote', {}],
])('applies a migration of createNote to the payload of %s with the result %j', (type, payload) => {
  const migrateValue = definePayloadMigration('createNote', addTags);

  expect(migrateValue({ type, payload: {} }, 'users/asha/mutations/1')).toEqual({ type, payload });
});
