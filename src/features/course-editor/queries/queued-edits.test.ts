import { applyCacheUpdates } from '@/offline/cache/cache-update';
import { createTestCourse, createTestStaff } from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { openTestSession } from '@dev/testing/open-test-session';
import { enqueuePhoto, runQueues, UPLOAD_ROUTE } from '@dev/testing/queue-fixtures';
import { deleteCourse, duplicateCourse, updateCourse } from './courses.mutations';
import { createMaterial, deleteMaterial, replaceMaterialSource } from './materials.mutations';
import { STAFF_COURSES_KEY } from './staff-courses';

let api, course, courseEdit, lesson, session;

beforeEach(async () => {
  api = createTestApi();
  course = createTestCourse(api, { modules: [{ materials: [{ title: 'Darts', body: 'Old' }] }] });
  const [{ id: moduleId, materials }] = course.modules;
  courseEdit = { courseId: course.id, title: course.title };
  lesson = { id: materials[0].id, courseId: course.id, moduleId, title: 'Darts' };
  session = await openTestSession({ api, user: createTestStaff(api) });
  api.dropRequests('GET /files/{key}');
  session.device.setNetwork('offline');
});

const enqueueMutation = (...args) => session.mutationQueue.enqueueMutation(...args);
const rewriteLesson = (body) =>
  enqueueMutation(replaceMaterialSource, { ...lesson, changes: { body }, expectedValues: {} });
const changeCourse = (changes) =>
  enqueueMutation(updateCourse, { ...courseEdit, changes, expectedValues: course });
const listVisibleCourses = () =>
  applyCacheUpdates(STAFF_COURSES_KEY, [course], session.mutationQueue.listCacheUpdates());

function enqueueCopy() {
  const fields = { id: 'copy', title: 'Spring intake', intakeDate: '2027-04-05' };
  return enqueueMutation(duplicateCourse, { source: course, fields });
}

async function reconnectDevice() {
  session.device.setNetwork('wifi');
  await runQueues();
}

function listCopiedMaterials() {
  const { id: moduleId } = api.database.modules.findRow({ courseId: 'copy' });
  return api.database.materials.listRows({ moduleId });
}

describe('the copy of a course', () => {
  it('has a lesson that is deleted while the copy waits for an upload', async () => {
    const finishUpload = api.delayResponses(UPLOAD_ROUTE);
    const source = { fileKey: await enqueuePhoto(session) };
    const handbook = { ...lesson, id: 'handbook', type: 'pdf', title: 'Handbook', source };
    await enqueueMutation(createMaterial, handbook);
    await enqueueCopy();
    await enqueueMutation(deleteMaterial, lesson);

    await reconnectDevice();
    finishUpload();
    await runQueues();

    expect(listCopiedMaterials()).toMatchObject([{ title: 'Darts' }, { title: 'Handbook' }]);
  });

  it.each([
    ['deleted', () => enqueueMutation(deleteMaterial, lesson)],
    ['rewritten again', () => rewriteLesson('Newer')],
  ])('has the rewritten text of a lesson that is then %s', async (_title, makeLaterEdit) => {
    await rewriteLesson('New');
    await enqueueCopy();
    await makeLaterEdit();

    await reconnectDevice();

    expect(listCopiedMaterials()).toMatchObject([{ body: 'New' }]);
  });
});

describe('a refused deletion of a course', () => {
  beforeEach(async () => {
    api.failRequests('DELETE /courses/{id}', { code: 'course_has_enrollments' });
    await changeCourse({ description: 'Bias cutting' });
    await enqueueMutation(deleteCourse, courseEdit);
    await reconnectDevice();
  });

  it('keeps the earlier edit', () => {
    expect(api.database.courses.getRow(course.id).description).toBe('Bias cutting');
  });

  it('shows the course again', () => {
    expect(listVisibleCourses()).toMatchObject([{ id: course.id, published: true }]);
  });

  it('does not block a later edit', async () => {
    await changeCourse({ title: 'Draping' });
    await runQueues();

    expect(api.database.courses.getRow(course.id).title).toBe('Draping');
  });
});

describe('a refused seat limit', () => {
  beforeEach(async () => {
    api.failRequests('PATCH /courses/{id}', { code: 'seat_limit_too_low', count: 1 });
    await changeCourse({ seatLimit: 3, description: 'Bias cutting' });
    await reconnectDevice();
  });

  it('is not shown, unlike the text of the same edit', () => {
    expect(listVisibleCourses()).toMatchObject([{ seatLimit: 16, description: 'Bias cutting' }]);
  });

  it('is not sent again with the next edit', async () => {
    await changeCourse({ title: 'Draping' });
    await runQueues();

    expect(api.database.courses.getRow(course.id)).toMatchObject({
      title: 'Draping',
      description: 'Bias cutting',
      seatLimit: 16,
    });
  });
});
