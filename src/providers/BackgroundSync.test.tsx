import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fetchCourseContent } from '@/queries/courses/fetch-course-content';
import {
  createTestCourse,
  createTestEnrollment,
  createTestStaff,
  createTestStudent,
} from '@dev/testing/factories';
import { createTestApi, createTestDevice } from '@dev/testing/fakes';
import { openTestSession } from '@dev/testing/open-test-session';
import { renderApp } from '@dev/testing/render-app';
import { fillField, pressButton } from '@dev/testing/user-actions';

const BODY = 'Let the skirt hang.';
const MATERIALS = [
  { type: 'text', title: 'Bias', body: BODY },
  { type: 'pdf', title: 'Handbook', file: { pageTexts: ['Fold the selvedge.'] } },
];

let api, device, student, course, enrollment, params;

const listPaths = (pattern) =>
  device.fileSystem.listAllPaths().filter((path) => pattern.test(path));
const waitForPaths = (pattern, count) =>
  waitFor(() => expect(listPaths(pattern)).toHaveLength(count));
const waitForLessons = (count) => waitForPaths(/\.md$/, count);
const startApp = (options) => renderApp({ api, device, user: student, ...options });

async function reopenOffline(app, screenName) {
  act(() => device.setNetwork('offline'));
  await app.restartApp();
  await app.openScreen(screenName, params);
}

beforeEach(() => {
  api = createTestApi();
  device = createTestDevice(api);
  device.setNetwork('cellular');
  student = createTestStudent(api);
  course = createTestCourse(api, { modules: [{ materials: MATERIALS }] });
  enrollment = createTestEnrollment(api, { student, course });
  const [{ id: materialId, moduleId }] = course.modules[0].materials;
  params = { courseId: course.id, moduleId, materialId, type: 'text' };
});

it('saves lessons on mobile data, also after dropped requests', async () => {
  api.dropRequests('GET /courses/{id}/outline', { count: 1 });
  api.dropRequests('GET /courses/{id}/lessons', { count: 1 });
  const app = await startApp();
  await waitForPaths(/outline.*response$/, 1);
  await waitForLessons(1);

  await reopenOffline(app, 'Material');

  expect(await screen.findByText(BODY)).toBeOnTheScreen();
});

it('saves projects and the portfolio after dropped requests', async () => {
  api.dropRequests('GET /projects', { count: 1 });
  api.dropRequests('GET /portfolio', { count: 1 });

  await startApp();

  await waitForPaths(/_(projects|portfolio)\..*response$/, 2);
});

it('requests no notes while an opened course is loading', async () => {
  api.delayResponses('GET /courses/{id}/outline');

  await startApp({ route: { name: 'CourseOutline', params } });
  await waitForPaths(/state.*response$/, 1);

  expect(api.listRequests('GET /notes')).toEqual([]);
});

it('leaves PDF text until Wi-Fi, also with Search open', async () => {
  await startApp({ route: { name: 'Search' } });
  await screen.findByText(/1 PDF isn’t searchable yet/);
  expect(api.listRequests('GET /files/{key}')).toEqual([]);

  act(() => device.setNetwork('wifi'));
  fireEvent.changeText(screen.getByRole('searchbox'), 'selvedge');

  expect(await screen.findByText('Handbook')).toBeOnTheScreen();
});

it('keeps a lesson’s earlier body until the edited one arrives', async () => {
  const app = await startApp();
  await waitForLessons(1);
  api.database.materials.updateRow(params.materialId, { body: 'Level the hem.' });
  api.dropRequests('GET /courses/{id}/lessons');
  await app.restartApp();
  await waitFor(() => expect(api.listRequests('GET /courses/{id}/lessons')[1]).toBeDefined());

  await reopenOffline(app, 'Material');

  expect(await screen.findByText(BODY)).toBeOnTheScreen();
});

it('deletes a course’s lessons and responses when access ends', async () => {
  const app = await startApp();
  await waitForLessons(1);
  api.database.enrollments.updateRow(enrollment.id, { status: 'withdrawn' });

  await app.restartApp();

  await waitForPaths(new RegExp(course.id), 0);
});

it('sends a tutor’s offline edit with the body that they saw', async () => {
  const app = await startApp({
    user: createTestStaff(api),
    route: { name: 'CourseEditor', params },
  });
  await waitForLessons(1);
  await reopenOffline(app, 'MaterialEditor');
  await fillField('Lesson', 'Level the hem.');
  await pressButton('Save');

  act(() => device.setNetwork('cellular'));

  await waitFor(() =>
    expect(api.listRequests('PATCH /materials/{id}')).toMatchObject([
      { body: { body: 'Level the hem.', expectedValues: { body: BODY } } },
    ]),
  );
});

describe('a course that release 1.1.0 saved', () => {
  beforeEach(async () => {
    const otherSession = await openTestSession({ api, user: student });
    const value = await fetchCourseContent(otherSession.api, course.id);
    const [{ bodyHash, wordCount, ...lesson }] = value.modules[0].materials;
    value.modules[0].materials = [{ ...lesson, body: BODY }];
    const path = `users/${student.id}/queries/course-content.${course.id}.json`;
    await device.fileSystem.writeFile(path, JSON.stringify({ version: 1, value }));
  });

  it('opens its lessons offline right after the upgrade', async () => {
    device.setNetwork('offline');

    await startApp({ route: { name: 'Material', params } });

    expect(await screen.findByText(BODY)).toBeOnTheScreen();
  });

  it('keeps its lessons when the connection ends after the first outline', async () => {
    api.dropRequests('GET /courses/{id}/lessons');
    const app = await startApp();
    await waitForPaths(/course-content.*json$/, 0);

    await reopenOffline(app, 'Material');

    expect(await screen.findByText(BODY)).toBeOnTheScreen();
  });
});
