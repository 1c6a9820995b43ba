import { screen, waitFor } from '@testing-library/react-native';
import { createTestCourse, createTestStudent } from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { readStoredText } from '@dev/testing/read-stored-text';
import { renderApp } from '@dev/testing/render-app';
import { fillFields, pressButton, pressLastButton } from '@dev/testing/user-actions';

describe('a visitor who leaves Register', () => {
  let app;
  beforeEach(async () => {
    const api = createTestApi();
    const params = { courseId: createTestCourse(api).id };
    app = await renderApp({ api, route: { name: 'CourseDetail', params } });
    await pressButton('Apply to enroll');
    await fillFields({ 'Full name': 'Mai Trần' });
    await pressLastButton('Back');
  });

  it('leaves an empty form', async () => {
    await app.openScreen('Register');

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('');
  });

  it('leaves no intended course', async () => {
    await waitFor(async () =>
      expect(await readStoredText(app.device)).not.toContain('intended-course'),
    );
  });
});

it.each([
  ['visitor', () => undefined],
  ['student', createTestStudent],
])('offers a %s the known address after a mistyped one', async (_role, createUser) => {
  const api = createTestApi();
  const route = { name: 'ForgotPassword', params: { email: 'asha@example.com' } };
  const app = await renderApp({ api, user: createUser(api), route });
  await fillFields({ Email: 'ahsa@example.com' });
  await pressLastButton('Back');

  await app.openScreen(route.name, route.params);

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('asha@example.com');
});
