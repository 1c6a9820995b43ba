import { act, screen, userEvent } from '@testing-library/react-native';
import { merge } from 'es-toolkit/object';
import {
  createTestCourse,
  createTestEnrollment,
  createTestStaff,
  createTestStudent,
} from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

let api, course;

beforeEach(() => {
  api = createTestApi();
  course = createTestCourse(api, { intakeDate: '2020-03-01', seatLimit: 200 });
});

const searchStudents = async (text) =>
  userEvent.paste(await screen.findByLabelText('Search students'), text);

function enrollStudent(fullName) {
  return createTestEnrollment(api, { student: createTestStudent(api, { fullName }), course });
}

function renderRoster() {
  const route = { name: 'CourseEditor', params: { courseId: course.id, section: 'students' } };
  return renderApp({ api, user: createTestStaff(api), route });
}

it('shows an empty state for a course without students', async () => {
  await renderRoster();

  expect(await screen.findByText('No students yet')).toBeOnTheScreen();
});

it.each([
  ['progress', { progressPct: 50 }, /50%/],
  ['overdue milestone count', { overdueMilestoneTitles: ['First toile'] }, /1 overdue/],
  ['completed status', { status: 'completed' }, /Completed/],
])('shows a student’s %s', async (_name, entry, expectedText) => {
  api.stubResponses('GET /courses/{id}/roster', (roster) => merge(roster, { items: [entry] }));
  enrollStudent('Rohan Shah');

  await renderRoster();

  expect(await screen.findByRole('button', { name: /Rohan Shah/ })).toHaveTextContent(expectedText);
});

it.each(['Tomás', 'tomas'])('searches the cached roster offline for %s', async (searchText) => {
  enrollStudent('Tomás Brito');
  enrollStudent('Nia Kamau');
  const { device } = await renderRoster();
  await screen.findByText('Nia Kamau');
  await act(async () => device.setNetwork('offline'));

  await searchStudents(searchText);

  expect(screen.getByText('Tomás Brito')).toBeOnTheScreen();
  expect(screen.queryByText('Nia Kamau')).toBeNull();
});

it('opens a student whom the search found beyond the first page', async () => {
  for (let number = 100; number < 200; number += 1) enrollStudent(`Student ${number}`);
  enrollStudent('Zoe Park');
  await renderRoster();
  await searchStudents('zoe');

  await userEvent.press(await screen.findByText('Zoe Park'));

  expect(await screen.findByRole('heading', { name: 'Zoe Park' })).toBeOnTheScreen();
});

it('withdraws a student after confirmation', async () => {
  const { id } = enrollStudent('Rohan Shah');
  await renderRoster();
  await pressButton(/Rohan Shah/);

  await pressButton('More actions');
  await pressButton('Withdraw from course');
  await pressButton('Withdraw student');

  expect(await screen.findByText('No students yet')).toBeOnTheScreen();
  expect(api.database.enrollments.getRow(id).status).toBe('withdrawn');
});

it('confirms a withdrawal that the server has already stored', async () => {
  const { id } = enrollStudent('Rohan Shah');
  await renderRoster();
  await pressButton(/Rohan Shah/);
  await pressButton('More actions');
  await pressButton('Withdraw from course');
  api.database.enrollments.updateRow(id, { status: 'withdrawn' });
  api.failRequests('PATCH /enrollments/{id}', { code: 'enrollment_not_open' });

  await pressButton('Withdraw student');

  expect(await screen.findByText('No students yet')).toBeOnTheScreen();
});

it('requires a connection to export', async () => {
  const { device } = await renderRoster();
  await screen.findByText('No students yet');
  await act(async () => device.setNetwork('offline'));

  await pressButton('Export as CSV');

  expect(await screen.findByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
});
