import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { merge } from 'es-toolkit/object';
import { formatCalendarDate } from '@/lib/dates';
import { createTestCourse, createTestStaff } from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

const OVERVIEW_ROUTE = 'GET /console/overview';
let api;

beforeEach(() => {
  api = createTestApi();
});

const getDate = (dayOffset) => formatCalendarDate(addDays(new Date(), dayOffset));
const renderConsole = () => renderApp({ api, user: createTestStaff(api) });

it('leads to New course when the catalogue is empty', async () => {
  await renderConsole();

  await pressButton('Create your first course');

  expect(await screen.findByLabelText('Title')).toBeOnTheScreen();
});

it('shows a course’s week and next deadline from one request', async () => {
  createTestCourse(api, { intakeDate: getDate(-7), durationWeeks: 12 });
  const nextMilestone = { title: 'Critique', dueDate: getDate(1) };
  api.stubResponses(OVERVIEW_ROUTE, (overview) =>
    merge(overview, { courses: [{ nextMilestone }] }),
  );

  await renderConsole();

  expect(await screen.findByText('Week 2 of 12 · Critique due tomorrow')).toBeOnTheScreen();
  expect(api.listRequests(OVERVIEW_ROUTE)).toHaveLength(1);
});

it.each([
  ['Work to review', 'Nothing to review'],
  ['Open questions', 'No open questions'],
  ['Students behind', 'Nobody is behind'],
])('opens the list %s', async (title, expectedText) => {
  createTestCourse(api);
  await renderConsole();

  await pressButton(new RegExp(title));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('opens the Applications tab from its row', async () => {
  createTestCourse(api);
  await renderConsole();

  await pressButton(/Applications/);

  expect(await screen.findByText('No applications waiting')).toBeOnTheScreen();
});

it('groups the Courses tab by state', async () => {
  createTestCourse(api, { title: 'Course A', intakeDate: getDate(-7), durationWeeks: 1 });
  createTestCourse(api, { title: 'Course B', published: false });
  createTestCourse(api, { title: 'Course C', intakeDate: getDate(1) });
  createTestCourse(api, { title: 'Course D', intakeDate: getDate(-6), durationWeeks: 1 });
  await renderConsole();

  await pressButton('See all courses');

  const rows = await screen.findAllByText(/^(Running|Upcoming|Drafts|Ended|Course .)$/);
  expect(rows.map(({ props }) => props.children).join(', ')).toBe(
    'Running, Course D, Upcoming, Course C, Drafts, Course B, Ended, Course A',
  );
});
