import '@/i18n/i18n';
import { groupNotesByModule } from './note-groups';

const CONTENT = {
  course: { id: 'draping' },
  modules: [
    { id: 'form', title: 'Preparing the form', materials: [{ id: 'taping', title: 'Taping' }] },
    { id: 'grain', title: 'Grain and balance', materials: [{ id: 'weave', title: 'Weave' }] },
    {
      id: 'bias',
      title: 'Working on the bias',
      materials: [
        { id: 'handbook', title: 'Handbook' },
        { id: 'workbook', title: 'Workbook' },
      ],
    },
  ],
};

function createNote(materialId, pageNumber, courseId = 'draping') {
  const id = `${materialId} ${pageNumber}`;
  return { id, courseId, materialId, materialTitle: 'Saved title', pageNumber };
}

const listGroupTitles = (notes) => groupNotesByModule(CONTENT, notes).map(({ title }) => title);

it('lists the modules that have notes in course order, then the removed materials', () => {
  const notes = [createNote(null, 1), createNote('handbook', 1), createNote('taping', 1)];

  expect(listGroupTitles(notes)).toEqual([
    'Module 1 · Preparing the form',
    'Module 3 · Working on the bias',
    'No longer in the course',
  ]);
});

it('orders a module’s notes by material, then by position', () => {
  const notes = [createNote('workbook', 1), createNote('handbook', 12), createNote('handbook', 3)];

  const [group] = groupNotesByModule(CONTENT, notes);

  expect(group.notes.map(({ id }) => id)).toEqual(['handbook 3', 'handbook 12', 'workbook 1']);
});

it('omits the notes of another course', () => {
  expect(listGroupTitles([createNote(null, 1, 'lighting')])).toEqual([]);
});
