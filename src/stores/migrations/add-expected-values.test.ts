import { mutationDefinitions } from '@/providers/mutation-definitions';
import { VERSION_1_MIGRATIONS } from './version-1';

const IDS = { id: 'record', courseId: 'course', moduleId: 'module', projectId: 'project' };

it.each([
  ['updateCourse', { ...IDS, changes: { seatLimit: 4 } }, { seatLimit: 4 }],
  ['updateGrade', { record: IDS, changes: { grade: 'A' } }, { grade: 'A' }],
  ['updateMilestone', { ...IDS, changes: { dueWeek: 2 } }, { dueWeek: 2 }],
  ['updateModule', { ...IDS, changes: { title: 'Bias' } }, { title: 'Bias' }],
  ['updateProject', { ...IDS, changes: { title: 'Bias' } }, { title: 'Bias' }],
  ['renameMaterial', { ...IDS, title: 'Hems' }, { title: 'Hems' }],
  ['replaceMaterialSource', { ...IDS, title: 'Hems', source: { body: 'Pin' } }, { body: 'Pin' }],
  ['setCourseCover', { ...IDS, coverKey: null }, { coverKey: null }],
  ['setProfilePhoto', { photoKey: 'key' }, { photoKey: 'key' }],
  ['setWorkItemCaption', { ...IDS, caption: 'Toile' }, { caption: 'Toile' }],
  ['updateNote', { ...IDS, body: 'Pin' }, { body: 'Pin' }],
  ['updateProfile', { bio: 'Knitwear' }, { bio: 'Knitwear' }],
])('sends a version 1 %s unconditionally', async (type, payload, expectedChanges) => {
  const api = { PATCH: jest.fn() };
  const entry = VERSION_1_MIGRATIONS.reduce(
    (value, migrateValue) => migrateValue(value, 'users/user/mutations/entry'),
    { type, payload },
  );

  await mutationDefinitions
    .find((definition) => definition.type === type)
    .sendRequest(api, entry.payload);

  expect(api.PATCH.mock.calls[0][1].body).toEqual({ ...expectedChanges, expectedValues: {} });
});
