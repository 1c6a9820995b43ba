import { screen, waitFor } from '@testing-library/react-native';
import { createTestCourse, createTestEnrollment, createTestStudent } from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { renderApp } from '@dev/testing/render-app';
import { pressButtons } from '@dev/testing/user-actions';

it('offers Retry instead of Apply when the student’s enrollments did not load', async () => {
  const api = createTestApi();
  const course = createTestCourse(api);
  const student = createTestStudent(api);
  createTestEnrollment(api, { student, course });
  api.failRequests('GET /dashboard', { code: 'internal_error' });

  await renderApp({
    api,
    user: student,
    route: { name: 'CourseDetail', params: { courseId: course.id } },
  });

  expect(await screen.findByRole('button', { name: /Retry/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Apply/ })).toBeNull();
});

it('removes a course from the catalogue when its page answers 404', async () => {
  const api = createTestApi();
  const { id } = createTestCourse(api, { title: 'Millinery' });
  createTestCourse(api, { title: 'Tailoring' });
  await renderApp({ api, route: { name: 'Catalogue' } });
  await screen.findByText('Millinery');
  api.database.courses.deleteRow(id);

  await pressButtons(/Millinery/);
  await screen.findByText('This course isn’t available');
  await pressButtons('Back');

  await screen.findByText('Tailoring');
  await waitFor(() => expect(screen.queryByText('Millinery')).not.toBeOnTheScreen());
});
