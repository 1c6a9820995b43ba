import { screen, waitFor } from '@testing-library/react-native';
import {
  createTestCourse,
  createTestEnrollment,
  createTestMilestone,
  createTestStudent,
} from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { runQueues } from '@dev/testing/queue-fixtures';
import { renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

const COMPLETION_ROUTE = 'POST /modules/{id}/complete';
const TEN_DAYS_MS = 10 * 24 * 60 * 60 * 1000;

async function renderDashboard() {
  const api = createTestApi();
  const student = createTestStudent(api);
  const course = createTestCourse(api, {
    modules: [
      {
        title: 'Grain',
        materials: [{ type: 'text' }, { type: 'pdf', title: 'Week 1/2: 50% #3 é' }],
      },
      { title: 'Bodice' },
    ],
  });
  createTestMilestone(api, { course, moduleId: course.modules[0].id });
  createTestEnrollment(api, { student, course });
  const app = await renderApp({ api, user: student });
  await screen.findByText('0%');
  await runQueues();

  async function completeModule() {
    await app.openScreen('Module', { courseId: course.id, moduleId: course.modules[0].id });
    await pressButton('Mark module complete');
    await runQueues();
  }
  return { ...app, student, course, completeModule };
}

afterEach(() => jest.restoreAllMocks());

it('opens a lesson that was never read, in flight mode 10 days later', async () => {
  const { course, device, openScreen, restartApp } = await renderDashboard();
  device.setNetwork('offline');
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + TEN_DAYS_MS);

  await restartApp();
  await openScreen('Module', { courseId: course.id, moduleId: course.modules[0].id });
  await pressButton(/Preparing the form/);

  expect(await screen.findByText('Pin the calico along the centre front.')).toBeOnTheScreen();
});

it('opens a downloaded PDF with reserved characters in its title, in flight mode 10 days later', async () => {
  const { course, device, openScreen, restartApp } = await renderDashboard();
  const params = { courseId: course.id, materialId: course.modules[0].materials[1].id };
  await openScreen('Material', params);
  await screen.findByText(/^Text of page 1/);
  device.setNetwork('offline');
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + TEN_DAYS_MS);

  await restartApp();
  await openScreen('Material', params);

  expect(await screen.findByText(/^Text of page 1/)).toBeOnTheScreen();
});

it.each([
  ['Tabs', '1 of 2 modules'],
  ['CourseOutline', 'Continue module 2'],
  ['Schedule', 'Done · 1'],
])('shows a completion on %s as "%s" before the server answers', async (name, expectedText) => {
  const { api, course, completeModule, openScreen } = await renderDashboard();
  api.delayResponses('*');
  await completeModule();
  await pressButton('Next: Bodice');

  await openScreen(name, { courseId: course.id });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows the saved dashboard on Wi-Fi while the server does not answer', async () => {
  const { api, restartApp } = await renderDashboard();
  api.delayResponses('*');

  await restartApp();

  expect(await screen.findByText('0%')).toBeOnTheScreen();
});

it('offers Retry when the refresh of the saved dashboard fails', async () => {
  const { api, restartApp } = await renderDashboard();
  api.delayResponses('*');

  await restartApp();
  await screen.findByText('0%');
  api.closeConnections();

  expect(await screen.findByRole('button', { name: /Couldn’t refresh/ })).toHaveTextContent(
    /Retry/,
  );
});

it('applies an edit once when the app was killed while it was in flight', async () => {
  const { api, completeModule, restartApp } = await renderDashboard();
  api.delayResponses(COMPLETION_ROUTE, { count: 1 });
  await completeModule();

  await restartApp();

  await waitFor(() => expect(api.listRequests(COMPLETION_ROUTE)).toHaveLength(2));
  expect(api.database.completions.listRows()).toHaveLength(1);
});

it.each(['dropRequests', 'dropResponses'])(
  'counts a queued completion once over a refetch, during %s',
  async (fault) => {
    const { api, course, completeModule, restartApp } = await renderDashboard();
    api[fault](COMPLETION_ROUTE);
    await completeModule();
    api.database.courses.updateRow(course.id, { title: 'Advanced Draping' });

    await restartApp();
    await screen.findAllByText('Advanced Draping');

    expect(screen.getByRole('button', { name: 'Not synced yet' })).toHaveTextContent(/50%/);
  },
);

describe('an edit whose refresh is rejected', () => {
  async function renderSignIn() {
    const app = await renderDashboard();
    app.api.interceptRequests(
      COMPLETION_ROUTE,
      (_request, runRoute) => {
        app.api.revokeSessions();
        return runRoute();
      },
      { count: 1 },
    );
    await app.completeModule();
    await screen.findByText(/has expired/);
    return app;
  }

  it('returns the user to its screen after they sign in again', async () => {
    const { device, student } = await renderSignIn();
    device.authBrowser.setCredentials(student);

    await pressButton('Sign in');

    expect(await screen.findByText('Module 1 of 2')).toBeOnTheScreen();
  });

  it('is sent after the user signs in again', async () => {
    const { api, device, student } = await renderSignIn();
    device.authBrowser.setCredentials(student);

    await pressButton('Sign in');

    await waitFor(() => expect(api.database.completions.listRows()).toHaveLength(1));
  });

  it('is neither shown nor sent for a classmate on the same phone', async () => {
    const { api, device, course } = await renderSignIn();
    const classmate = createTestStudent(api);
    createTestEnrollment(api, { student: classmate, course });
    device.authBrowser.setCredentials(classmate);

    await pressButton('Use another account');

    expect(await screen.findByText('0%')).toBeOnTheScreen();
    expect(api.database.completions.listRows()).toEqual([]);
  });
});
