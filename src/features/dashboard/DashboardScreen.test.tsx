import { act, screen, userEvent } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';
import {
  createTestCourse,
  createTestEnrollment,
  createTestGrade,
  createTestMilestone,
  createTestStudent,
} from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { renderApp } from '@dev/testing/render-app';

/** The course started two weeks ago: week 2 ended yesterday, and week 3 ends in 6 days. */
function createEnrolledStudent(enrollmentValues = {}) {
  const api = createTestApi();
  const user = createTestStudent(api);
  const course = createTestCourse(api, {
    intakeDate: format(subDays(new Date(), 14), 'yyyy-MM-dd'),
    modules: [{ title: 'Grain' }, { title: 'Bodice' }, { title: 'Bias' }],
  });
  const enrollment = createTestEnrollment(api, { student: user, course, ...enrollmentValues });
  return { api, user, course, enrollment };
}

const findButton = (name) => screen.findByRole('button', { name });

it('leads a student without enrollments to the catalogue', async () => {
  const api = createTestApi();
  const app = await renderApp({ api, user: createTestStudent(api) });
  await screen.findByText('You have no enrollments yet. Browse courses.');

  await userEvent.press(await findButton('Browse courses'));

  expect(app.getCurrentRoute().name).toBe('Courses');
});

it.each([
  ['Asha Verma', 'Profile'],
  ['Downloads', 'Downloads'],
])('opens from the header button %s the screen %s', async (name, expectedRoute) => {
  const app = await renderApp(createEnrolledStudent());

  await userEvent.press(await findButton(name));

  expect(app.getCurrentRoute().name).toBe(expectedRoute);
});

it('continues with the first incomplete module', async () => {
  await renderApp(createEnrolledStudent({ completedModuleCount: 1 }));

  await userEvent.press(await findButton('Continue learning'));

  expect(await screen.findByText('Module 2 of 3')).toBeOnTheScreen();
});

describe('enrollment card', () => {
  it('shows progress rounded down', async () => {
    await renderApp(createEnrolledStudent({ completedModuleCount: 2 }));

    expect(await findButton('2 of 3 modules')).toHaveTextContent(/66%/);
  });

  it.each([
    ['applied', 'Applied', 'CourseDetail'],
    ['rejected', 'Not accepted', 'CourseDetail'],
    ['completed', 'Completed', 'CourseOutline'],
  ])('with status %s reads "%s" and opens %s', async (status, label, expectedRoute) => {
    const app = await renderApp(createEnrolledStudent({ status }));

    await userEvent.press(await findButton(label));

    expect(app.getCurrentRoute().name).toBe(expectedRoute);
  });

  it('is absent after a withdrawal', async () => {
    await renderApp(createEnrolledStudent({ status: 'withdrawn' }));

    expect(await findButton('Browse courses')).toBeOnTheScreen();
  });
});

describe('next milestone', () => {
  it('is the upcoming one, with the overdue ones counted', async () => {
    const { api, user, course } = createEnrolledStudent();
    for (const dueWeek of [1, 2, 3, 4]) {
      createTestMilestone(api, { course, dueWeek, title: `Fitting ${dueWeek}` });
    }
    await renderApp({ api, user });

    expect(await findButton('Next milestone · in 6 days')).toHaveTextContent(/Fitting 3/);
    expect(await findButton('2 milestones overdue')).toBeOnTheScreen();
  });

  it('is the overdue one when no later one is open', async () => {
    const { api, user, course } = createEnrolledStudent();
    createTestMilestone(api, { course, dueWeek: 2, title: 'Grain samples' });
    await renderApp({ api, user });

    expect(await findButton('Overdue · yesterday')).toHaveTextContent(/Grain samples/);
  });

  it('opens the course’s milestones when it has no module', async () => {
    const { api, user, course } = createEnrolledStudent();
    createTestMilestone(api, { course, dueWeek: 3, title: 'Studio review' });
    await renderApp({ api, user });

    await userEvent.press(await findButton('Studio review'));

    expect(await screen.findByRole('tab', { name: 'Milestones' })).toBeSelected();
  });
});

describe('grades', () => {
  it('shows a grade with its remarks', async () => {
    const { api, user, enrollment } = createEnrolledStudent();
    createTestGrade(api, { enrollment, grade: 'B', remarks: 'Shorten the waist dart.' });
    await renderApp({ api, user });

    expect(await findButton('Grade: B')).toHaveTextContent(/Shorten the waist dart\./);
  });

  it('shows more than three after Show all', async () => {
    const { api, user, enrollment } = createEnrolledStudent();
    for (const grade of ['A', 'B', 'C', 'Pass']) createTestGrade(api, { enrollment, grade });
    await renderApp({ api, user });

    await userEvent.press(await findButton('Show all'));

    expect(screen.getAllByLabelText(/^Grade: /)).toHaveLength(4);
  });
});

it('loads on Retry after a failed request', async () => {
  const { api, user } = createEnrolledStudent();
  const endFailure = api.failRequests('GET /dashboard');
  await renderApp({ api, user });
  await screen.findByText('Your dashboard didn’t load');
  endFailure();

  await userEvent.press(await findButton('Retry'));

  expect(await findButton('0 of 3 modules')).toBeOnTheScreen();
});

it('shows saved data after an offline restart', async () => {
  const app = await renderApp(createEnrolledStudent());
  await findButton('0 of 3 modules');
  act(() => app.device.setNetwork('offline'));

  await app.restartApp();

  expect(await screen.findByText('Offline — showing saved data.')).toBeOnTheScreen();
  expect(await findButton('0 of 3 modules')).toBeOnTheScreen();
});
