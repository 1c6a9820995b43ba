import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createTestCourse,
  createTestEnrollment,
  createTestFile,
  createTestStudent,
} from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { createTestProject } from '@dev/testing/project-factories';
import { renderApp } from '@dev/testing/render-app';
import { fillField, pressButtons } from '@dev/testing/user-actions';

/** Two enrolled courses that have saved their own PDF and lesson image, and one PDF in common. */
async function renderSavedCourses() {
  const api = createTestApi();
  const student = createTestStudent(api);
  const createPdf = () => createTestFile(api, { pageTexts: ['Hem it.'] }).fileKey;
  const sharedKey = createPdf();
  const courses = ['Draping', 'Tailoring'].map((title) => {
    const [pdfKey, imageKey] = [createPdf(), createTestFile(api, { kind: 'image' }).fileKey];
    const materials = [
      { type: 'pdf', fileKey: sharedKey },
      { type: 'pdf', fileKey: pdfKey },
      { body: `![Dart](/files/${imageKey})` },
    ];
    const course = createTestCourse(api, { title, modules: [{ materials }] });
    const fileNames = [`${pdfKey}.text`, `${pdfKey}.folded`, `${imageKey}.original`];
    return { fileNames, enrollment: createTestEnrollment(api, { student, course }) };
  });
  const app = await renderApp({ api, user: student });
  const filterSaved = (fileNames) =>
    fileNames.filter((name) =>
      app.device.fileSystem.listAllPaths().some((path) => path.endsWith(name)),
    );
  for (const { fileNames } of courses) {
    await waitFor(() => expect(filterSaved(fileNames)).toEqual(fileNames));
  }
  return { ...app, courses, sharedKey, filterSaved };
}

/** Restarts after a withdrawal, which the app receives before it has read that course's content. */
async function withdrawWhileClosed({ api, device, restartApp }, { id, courseId }) {
  api.database.enrollments.updateRow(id, { status: 'withdrawn' });
  const { getItem } = device.keyValueStorage;
  jest
    .spyOn(device.keyValueStorage, 'getItem')
    .mockImplementation((key) => (key.endsWith(courseId) ? new Promise(() => {}) : getItem(key)));
  await restartApp();
}

it('removes the files of a course whose enrollment ended while the app was closed', async () => {
  const app = await renderSavedCourses();
  const [{ enrollment, fileNames }] = app.courses;

  await withdrawWhileClosed(app, enrollment);

  await waitFor(() => expect(app.filterSaved(fileNames)).toEqual([]));
});

it('keeps the files that another course uses', async () => {
  const app = await renderSavedCourses();
  const [endedCourse, otherCourse] = app.courses;
  app.api.dropRequests('GET /files/{key}');

  await withdrawWhileClosed(app, endedCourse.enrollment);
  await waitFor(() => expect(app.filterSaved(endedCourse.fileNames)).toEqual([]));

  const expectedNames = [...otherCourse.fileNames, `${app.sharedKey}.text`];
  expect(app.filterSaved(expectedNames)).toEqual(expectedNames);
});

it('keeps a project’s thumbnail after an offline restart with a queued new project', async () => {
  const api = createTestApi();
  const owner = createTestStudent(api);
  const { items } = createTestProject(api, { owner, items: [{}] });
  const route = { name: 'Tabs', params: { screen: 'Projects' } };
  const { device, restartApp, openScreen } = await renderApp({ api, user: owner, route });
  const thumbnailPath = expect.stringContaining(`${items[0].fileKey}.thumbnail`);
  await waitFor(() => expect(device.fileSystem.listAllPaths()).toContainEqual(thumbnailPath));
  act(() => device.setNetwork('offline'));
  await pressButtons('New project');
  await fillField('Title', 'Wool coat');
  await pressButtons('Create project');
  await screen.findByRole('button', { name: 'Add work' });

  await restartApp();
  await openScreen(route.name, route.params);
  await screen.findByText('Linen capsule');

  expect(device.fileSystem.listAllPaths()).toContainEqual(thumbnailPath);
});
