import { act, screen } from '@testing-library/react-native';
import {
  createTestCourse,
  createTestEnrollment,
  createTestGrade,
  createTestMilestone,
  createTestStudent,
} from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { createTestNotification } from '@dev/testing/notification-factories';
import { renderApp } from '@dev/testing/render-app';
import { createStudentInStartedCourse } from '@dev/testing/started-course';
import { findButton, pressButton } from '@dev/testing/user-actions';

function createDecision({ api, user, course, enrollment }, type) {
  createTestNotification(api, { user, course, type, subjectId: enrollment.id });
}

it('opens the catalogue from the empty state', async () => {
  const api = createTestApi();
  const app = await renderApp({ api, user: createTestStudent(api) });
  await screen.findByText('You have no enrollments yet. Browse courses.');

  await pressButton('Browse courses');

  expect(app.getCurrentRoute().name).toBe('Courses');
});

it.each([
  ['interior', ['Studio: Lighting']],
  ['both', ['Studio: Tailoring', 'Studio: Lighting']],
])(
  'suggests courses for the interest %s, open ones first',
  async (programmeInterest, expectedTitles) => {
    const api = createTestApi();
    createTestCourse(api, { title: 'Studio: Lighting', discipline: 'interior' });
    createTestCourse(api, { title: 'Studio: Tailoring', intakeDate: '2099-03-01' });

    await renderApp({ api, user: createTestStudent(api, { programmeInterest }) });

    const titles = await screen.findAllByText(/^Studio/);
    expect(titles.map((title) => title.props.children)).toEqual(expectedTitles);
  },
);

it.each([
  ['Asha Verma', 'Profile'],
  ['Search', 'Search'],
  ['Downloads', 'Downloads'],
])('navigates from the header button %s to the route %s', async (name, expectedRoute) => {
  const app = await renderApp(createStudentInStartedCourse());

  await pressButton(name);

  expect(app.getCurrentRoute().name).toBe(expectedRoute);
});

it('continues with the first incomplete module', async () => {
  await renderApp(createStudentInStartedCourse({ completedModuleCount: 1 }));

  await pressButton('Continue learning');

  expect(await screen.findByText('Module 2 of 3')).toBeOnTheScreen();
});

it('lists an application below the grades of a student with an active course', async () => {
  const { api, user, enrollment } = createStudentInStartedCourse();
  createTestGrade(api, { enrollment });
  createTestEnrollment(api, { student: user, course: createTestCourse(api), status: 'applied' });
  await renderApp({ api, user });

  await findButton('Awaiting a decision');

  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'My courses',
    'Grades',
    'Applications and past courses',
  ]);
});

describe('enrollment card', () => {
  it('shows progress rounded down', async () => {
    await renderApp(createStudentInStartedCourse({ completedModuleCount: 2 }));

    expect(await findButton('2 of 3 modules')).toHaveTextContent(/66%/);
  });

  it.each([
    ['applied', 'Applied', 'CourseDetail'],
    ['rejected', 'Not accepted', 'CourseDetail'],
    ['completed', 'Completed', 'CourseOutline'],
  ])('with status %s reads "%s" and opens %s', async (status, label, expectedRoute) => {
    const app = await renderApp(createStudentInStartedCourse({ status }));

    await pressButton(label);

    expect(app.getCurrentRoute().name).toBe(expectedRoute);
  });

  it.each([
    ['active', 'Just approved', 'enrollment_approved'],
    ['rejected', 'New decision', 'enrollment_rejected'],
  ])('with status %s is marked "%s" until it is opened', async (status, mark, type) => {
    const fixture = createStudentInStartedCourse({ status });
    createDecision(fixture, type);
    await renderApp(fixture);

    await pressButton(mark);
    await pressButton('Back');

    expect(await findButton(/^Draping and Silhouette/)).not.toHaveTextContent(new RegExp(mark));
  });

  it('is absent after a withdrawal', async () => {
    await renderApp(createStudentInStartedCourse({ status: 'withdrawn' }));

    expect(await findButton('Browse courses')).toBeOnTheScreen();
  });
});

describe('withdrawal notice', () => {
  const NOTICE_TEXT = /^The institute has withdrawn you/;

  /** Withdraws a student who has already seen their approval. */
  async function renderWithdrawal(withdrawnByStaffAt) {
    const fixture = createStudentInStartedCourse();
    const { api, user, enrollment } = fixture;
    createDecision(fixture, 'enrollment_approved');
    const app = await renderApp({ api, user });
    await pressButton('Just approved');
    if (withdrawnByStaffAt) createDecision(fixture, 'enrollment_withdrawn');
    api.database.enrollments.updateRow(enrollment.id, { status: 'withdrawn', withdrawnByStaffAt });
    await app.restartApp();
    await findButton('Browse courses');
    return app;
  }

  it('shows the date of a withdrawal by staff', async () => {
    await renderWithdrawal('2020-03-05T12:00:00');

    expect(screen.getByText('Withdrawn 5 Mar 2020')).toBeOnTheScreen();
  });

  it('stays dismissed after a restart', async () => {
    const app = await renderWithdrawal(new Date().toISOString());
    await pressButton('Dismiss');

    await app.restartApp();
    await findButton('Browse courses');

    expect(screen.queryByText(NOTICE_TEXT)).toBeNull();
  });

  it('is absent after the student’s own withdrawal', async () => {
    await renderWithdrawal(null);

    expect(screen.queryByText(NOTICE_TEXT)).toBeNull();
  });

  it('is absent from a version 1.0.0 dashboard, which has no withdrawnByStaffAt', async () => {
    await renderApp(
      createStudentInStartedCourse({ status: 'withdrawn', withdrawnByStaffAt: undefined }),
    );
    await findButton('Browse courses');

    expect(screen.queryByText(NOTICE_TEXT)).toBeNull();
  });
});

describe('next milestone', () => {
  async function renderWeeklyMilestones() {
    const { api, user, course } = createStudentInStartedCourse();
    for (const dueWeek of [1, 2, 3, 4]) {
      createTestMilestone(api, { course, dueWeek, title: `Fitting ${dueWeek}` });
    }
    await renderApp({ api, user });
  }

  it('is the earliest one that is not overdue', async () => {
    await renderWeeklyMilestones();

    expect(await findButton('Next milestone · in 6 days')).toHaveTextContent(/Fitting 3/);
  });

  it('has the count of overdue milestones beside it', async () => {
    await renderWeeklyMilestones();

    expect(await findButton('2 overdue')).toBeOnTheScreen();
  });

  it('is the overdue one when no later one is open', async () => {
    const { api, user, course } = createStudentInStartedCourse();
    createTestMilestone(api, { course, dueWeek: 2, title: 'Grain samples' });
    await renderApp({ api, user });

    expect(await findButton('Overdue · yesterday')).toHaveTextContent(/Grain samples/);
  });

  it('opens on its own screen', async () => {
    const { api, user, course } = createStudentInStartedCourse();
    createTestMilestone(api, { course, dueWeek: 3, title: 'Studio review' });
    await renderApp({ api, user });

    await pressButton('Studio review');

    expect(await screen.findByRole('heading', { name: 'Studio review' })).toBeOnTheScreen();
  });
});

describe('grades', () => {
  it('shows a grade with its remarks', async () => {
    const { api, user, enrollment } = createStudentInStartedCourse();
    createTestGrade(api, { enrollment, grade: 'B', remarks: 'Shorten the waist dart.' });
    await renderApp({ api, user });

    expect(await findButton('Grade: B')).toHaveTextContent(/Shorten the waist dart\./);
  });

  it('shows more than three after See all', async () => {
    const { api, user, enrollment } = createStudentInStartedCourse();
    for (const number of [1, 2, 3, 4])
      createTestGrade(api, { enrollment, label: `Toile ${number}` });
    await renderApp({ api, user });

    await pressButton('See all grades');

    expect(screen.getAllByText(/^Toile \d/)).toHaveLength(4);
  });
});

it('loads on Retry after a failed request', async () => {
  const { api, user } = createStudentInStartedCourse();
  const endFailure = api.failRequests('GET /dashboard');
  await renderApp({ api, user });
  await screen.findByText('Home didn’t load');
  endFailure();

  await pressButton('Retry');

  expect(await findButton('0 of 3 modules')).toBeOnTheScreen();
});

it('shows saved data after an offline restart', async () => {
  const app = await renderApp(createStudentInStartedCourse());
  await findButton('0 of 3 modules');
  act(() => app.device.setNetwork('offline'));

  await app.restartApp();

  expect(await screen.findByText('Offline — showing saved data.')).toBeOnTheScreen();
  expect(await findButton('0 of 3 modules')).toBeOnTheScreen();
});
