import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createTestCourse, createTestStaff } from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

it('adds a tutor offline, and sends the edit on reconnection', async () => {
  const api = createTestApi();
  const { id: userId } = createTestStaff(api, { fullName: 'Marco Bellini' });
  const params = { courseId: createTestCourse(api).id, section: 'details' };
  const route = { name: 'CourseEditor', params };
  const { device } = await renderApp({ api, user: createTestStaff(api), route });
  await pressButton(/^Tutors/);
  const tutorSwitch = await screen.findByRole('switch', { name: 'Marco Bellini' });
  device.setNetwork('offline');

  await userEvent.press(tutorSwitch);
  await screen.findByRole('switch', { name: 'Marco Bellini', checked: true });
  device.setNetwork('wifi');

  await waitFor(() => expect(api.database.tutors.listRows()).toMatchObject([{ userId }]));
});
