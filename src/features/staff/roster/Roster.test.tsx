import { act, screen, userEvent } from '@testing-library/react-native';
import {
  createTestCourse,
  createTestEnrollment,
  createTestMilestone,
  createTestStaff,
  createTestStudent,
} from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

let api, course;

beforeEach(() => {
  api = createTestApi();
  course = createTestCourse(api, { intakeDate: '2020-03-01', seatLimit: 200, modules: [{}, {}] });
});

const searchStudents = async (text) =>
  userEvent.paste(await screen.findByLabelText('Search students'), text);

function enrollStudent(fullName, values) {
  return createTestEnrollment(api, {
    student: createTestStudent(api, { fullName }),
    course,
    ...values,
  });
}

function renderRoster() {
  const route = { name: 'CourseEditor', params: { courseId: course.id, section: 'students' } };
  return renderApp({ api, user: createTestStaff(api), route });
}

it('shows an empty state for a course without students', async () => {
  await renderRoster();

  expect(await screen.findByText('No students yet')).toBeOnTheScreen();
});

it('shows each student’s progress and overdue milestones', async () => {
  createTestMilestone(api, { course, moduleId: course.modules[1].id });
  enrollStudent('Rohan Shah', { completedModuleCount: 1 });
  enrollStudent('Nia Kamau', { status: 'completed' });

  await renderRoster();

  expect(await screen.findByRole('button', { name: /Rohan Shah/ })).toHaveTextContent(
    /1 overdue50%/,
  );
  expect(screen.getByRole('button', { name: /Nia Kamau/ })).toHaveTextContent(/Completed100%/);
});

it('searches the saved roster offline, ignoring accents', async () => {
  enrollStudent('Tomás Brito');
  enrollStudent('Nia Kamau');
  const { device } = await renderRoster();
  await screen.findByText('Nia Kamau');
  await act(async () => device.setNetwork('offline'));

  await searchStudents('tomas');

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

  await pressButton('Withdraw from course');
  await pressButton('Withdraw student');

  expect(await screen.findByText('No students yet')).toBeOnTheScreen();
  expect(api.database.enrollments.getRow(id).status).toBe('withdrawn');
});

it('needs a connection to export', async () => {
  const { device } = await renderRoster();
  await screen.findByText('No students yet');
  await act(async () => device.setNetwork('offline'));

  await pressButton('Export as CSV');

  expect(await screen.findByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
});
