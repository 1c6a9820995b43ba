import { act, screen } from '@testing-library/react-native';
import { createTestMilestone } from '@dev/testing/factories';
import { renderApp } from '@dev/testing/render-app';
import { createStudentInStartedCourse } from '@dev/testing/started-course';

it('marks today’s milestone as overdue when midnight passes on the open schedule', async () => {
  const now = new Date(2027, 0, 8, 23, 50);
  jest.useFakeTimers({ now, advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });
  const { api, user, course } = createStudentInStartedCourse();
  createTestMilestone(api, { course, dueWeek: 2 });
  api.database.courses.updateRow(course.id, { intakeDate: '2026-12-26' });
  await renderApp({ api, user, route: { name: 'Schedule' } });
  await screen.findByText('Next 7 days');

  await act(() => jest.advanceTimersByTimeAsync(10 * 60_000));

  expect(screen.getByRole('heading', { name: 'Overdue' })).toBeOnTheScreen();
});
