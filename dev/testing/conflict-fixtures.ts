import { replaceMaterialSource } from '@/features/course-editor/queries/materials.mutations';
import {
  createTestCourse,
  createTestMaterial,
  createTestModule,
  createTestStaff,
} from './factories';
import { createTestApi } from './fakes';
import { openTestSession } from './open-test-session';

/** Opens a tutor's session offline, in a course whose only module has a lesson with text `body`. */
export async function openLessonSession(body) {
  const api = createTestApi();
  const course = createTestCourse(api);
  const module = createTestModule(api, { course, title: 'Bias' });
  const { id, title } = createTestMaterial(api, { module, title: 'Hems', body });
  const lesson = { id, title, courseId: course.id, moduleId: module.id };
  const session = await openTestSession({ api, user: createTestStaff(api) });
  const { device, mutationQueue } = session;
  device.setNetwork('offline');

  /** Connects, and resolves when the queue is empty, has a failed edit or waits to retry. */
  function sendEdits() {
    return new Promise<void>((resolve) => {
      mutationQueue.errorStore.subscribe((errorCode) => errorCode && resolve());
      mutationQueue.store.subscribe(
        () => mutationQueue.listMutations()[0]?.errorCode !== null && resolve(),
      );
      device.setNetwork('wifi');
    });
  }

  return {
    api,
    device,
    lesson,
    mutationQueue,
    session,
    sendEdits,
    getSavedBody: () => api.database.materials.findRow({ id })?.body,
    setSavedBody: (savedBody) => api.database.materials.updateRow(id, { body: savedBody }),
    editBody: (expectedBody, newBody) =>
      mutationQueue.enqueueMutation(replaceMaterialSource, {
        ...lesson,
        changes: { body: newBody },
        expectedValues: { body: expectedBody },
      }),
  };
}
