import { deleteMaterial } from '@/features/course-editor/queries/materials.mutations';
import { deleteModule } from '@/features/course-editor/queries/modules.mutations';
import { openLessonSession } from '@dev/testing/conflict-fixtures';

it('deletes a module after the unsent deletion of its lesson', async () => {
  const { api, lesson, mutationQueue, sendEdits } = await openLessonSession('base');
  await mutationQueue.enqueueMutation(deleteMaterial, lesson);
  await mutationQueue.enqueueMutation(deleteModule, {
    id: lesson.moduleId,
    courseId: lesson.courseId,
    title: 'Bias',
    moduleCount: 0,
    expectedChildIds: [],
  });

  await sendEdits();

  expect(api.database.modules.listRows()).toEqual([]);
});

it.each([
  ['deletes a lesson that only the user has edited', 'base', undefined],
  ['keeps a lesson that another author has also edited', 'rewritten', 'rewritten'],
])('%s', async (_name, savedBody, expectedBody) => {
  const { editBody, getSavedBody, lesson, mutationQueue, sendEdits } =
    await openLessonSession(savedBody);
  await editBody('base', 'own');
  await mutationQueue.enqueueMutation(deleteMaterial, {
    ...lesson,
    expectedValues: { body: 'own' },
  });

  await sendEdits();

  expect(getSavedBody()).toBe(expectedBody);
});
