import { screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  createTestCourse,
  createTestEnrollment,
  createTestStaff,
  createTestStudent,
} from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

const CONFLICT_MESSAGE = 'This changed in the meantime. Check it and try again.';

let api, course, student, enrollment;

const getStatus = () => api.database.enrollments.getRow(enrollment.id).status;
const setStatus = (status) => api.database.enrollments.updateRow(enrollment.id, { status });
const getCourse = () => api.database.courses.getRow(course.id);

/** Runs `changeRecord` just before the next request to `pattern` reaches its route. */
function changeBeforeRequest(pattern, changeRecord) {
  api.interceptRequests(
    pattern,
    (_request, runRoute) => {
      changeRecord();
      return runRoute();
    },
    { count: 1 },
  );
}

beforeEach(() => {
  api = createTestApi();
  student = createTestStudent(api);
  course = createTestCourse(api, { seatLimit: 1 });
  enrollment = createTestEnrollment(api, { student, course, status: 'applied' });
});

it('tells a student who withdraws an application that it was approved', async () => {
  await renderApp({
    api,
    user: student,
    route: { name: 'CourseDetail', params: { courseId: course.id } },
  });
  await pressButton('Withdraw');
  changeBeforeRequest('PATCH /enrollments/{id}', () => setStatus('active'));

  await pressButton('Withdraw application');

  expect(
    await screen.findByText('You’ve been accepted, so nothing was withdrawn.'),
  ).toBeOnTheScreen();
  expect(getStatus()).toBe('active');
});

it('offers the seat limit that a colleague saved instead of overwriting it', async () => {
  createTestEnrollment(api, { student: createTestStudent(api), course });
  api.failRequests('PATCH /enrollments/{id}', { code: 'course_full', count: 1 });
  await renderApp({ api, user: createTestStaff(api) });
  await userEvent.press(await screen.findByRole('tab', { name: /^Applications · / }));
  await pressButton(/^Approve /);
  await pressButton(/Edit seats/);
  changeBeforeRequest('PATCH /courses/{id}', () =>
    api.database.courses.updateRow(course.id, { seatLimit: 10 }),
  );

  await pressButton('Save and approve');
  await screen.findByText('Someone has just changed the seats to 10.');
  await pressButton('Save and approve');

  await waitFor(() => expect(getStatus()).toBe('active'));
  expect(getCourse().seatLimit).toBe(10);
});

it('keeps the new application of a student whom staff withdraw', async () => {
  setStatus('active');
  const route = {
    name: 'Student',
    params: { courseId: course.id, enrollmentId: enrollment.id, searchText: '' },
  };
  await renderApp({ api, user: createTestStaff(api), route });
  await pressButton('More actions');
  await pressButton('Withdraw from course');
  changeBeforeRequest('PATCH /enrollments/{id}', () => setStatus('applied'));

  await pressButton('Withdraw student');

  expect(await screen.findByText(CONFLICT_MESSAGE)).toBeOnTheScreen();
  expect(getStatus()).toBe('applied');
});

it('does not publish details that the tutor has not seen', async () => {
  api.database.courses.updateRow(course.id, { published: false });
  const route = { name: 'CourseEditor', params: { courseId: course.id, section: 'modules' } };
  await renderApp({ api, user: createTestStaff(api), route });
  changeBeforeRequest('PATCH /courses/{id}', () =>
    api.database.courses.updateRow(course.id, { title: 'Working title' }),
  );

  await userEvent.press(await screen.findByRole('switch', { name: 'Publish' }));

  expect(await screen.findByText(CONFLICT_MESSAGE)).toBeOnTheScreen();
  expect(getCourse().published).toBe(false);
});
