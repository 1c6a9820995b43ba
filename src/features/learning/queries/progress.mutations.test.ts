import { createTestCourse, createTestEnrollment } from '@dev/testing/factories';
import { openStudentSession } from '@dev/testing/open-test-session';
import { runQueues } from '@dev/testing/queue-fixtures';
import { setModuleCompletion } from './progress.mutations';

const COMPLETED_AT = '2027-01-05T10:00:00.000Z';

async function completeModule({ api, session, student }) {
  const course = createTestCourse(api, { modules: [{ id: 'darts' }] });
  createTestEnrollment(api, { student, course });
  const completion = { courseId: course.id, moduleId: 'darts', completedAt: COMPLETED_AT };
  await session.mutationQueue.enqueueMutation(setModuleCompletion, completion);
  await runQueues();
}

it('sends the time at which the student completed the module', async () => {
  const fixture = await openStudentSession();

  await completeModule(fixture);

  expect(fixture.api.database.completions.listRows()).toMatchObject([
    { completedAt: COMPLETED_AT },
  ]);
});

it('does not show a refused completion', async () => {
  const fixture = await openStudentSession();
  fixture.api.failRequests('POST /modules/{id}/complete', { code: 'not_enrolled' });

  await completeModule(fixture);

  expect(fixture.session.mutationQueue.listMutations()).toMatchObject([
    { errorCode: 'not_enrolled' },
  ]);
  expect(fixture.session.mutationQueue.listCacheUpdates()).toEqual([]);
});
