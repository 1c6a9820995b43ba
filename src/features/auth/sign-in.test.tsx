import { screen } from '@testing-library/react-native';
import { createTestCourse, createTestStaff, createTestStudent } from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { setLaunchUrl } from '@dev/testing/launch-url';
import { renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

const findSelectedTab = () => screen.findByRole('tab', { selected: true });

describe('from Welcome', () => {
  it.each([
    ['Home', createTestStudent],
    ['Profile', createTestStaff],
  ])('signs in to the tabs that include %s', async (name, createUser) => {
    const { api, device } = await renderApp();
    device.authBrowser.setCredentials(createUser(api));

    await pressButton('Sign in');

    expect(await screen.findByRole('tab', { name })).toBeOnTheScreen();
  });

  it('shows no error when the user closes the hosted page', async () => {
    await renderApp();

    await pressButton('Sign in');

    expect(await screen.findByRole('button', { name: 'Sign in', busy: false })).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('does not open the hosted page offline', async () => {
    const { device } = await renderApp();
    device.setNetwork('offline');

    await pressButton('Sign in');

    expect(await screen.findByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
    expect(device.authBrowser.requests).toEqual([]);
  });

  it('shows an error for a refused authorization code', async () => {
    const { api, device } = await renderApp();
    device.authBrowser.setCredentials(createTestStudent(api));
    api.failRequests('POST /auth/token', { code: 'invalid_grant' });

    await pressButton('Sign in');

    expect(await screen.findByText('That sign-in took too long. Try again.')).toBeOnTheScreen();
  });
});

describe('after a rejected refresh', () => {
  async function renderExpiredSignIn() {
    const api = createTestApi();
    const student = createTestStudent(api, { email: 'asha@example.com' });
    const app = await renderApp({ api, user: student });
    await screen.findByText('You have no enrollments yet. Browse courses.');
    api.revokeSessions();
    await app.openScreen('CourseDetail', { courseId: createTestCourse(api).id });
    await screen.findByText('Your sign-in has expired.');
    return { ...app, student };
  }

  it('shows the expired account’s email', async () => {
    await renderExpiredSignIn();

    expect(screen.getByText('asha@example.com')).toBeOnTheScreen();
  });

  it('shows the notice about unsent work after a restart', async () => {
    const app = await renderExpiredSignIn();

    await app.restartApp();

    expect(screen.getByText(/^Your work is kept on this phone/)).toBeOnTheScreen();
  });

  it.each([
    ['Sign in', 'asha@example.com'],
    ['Use another account', undefined],
  ])('"%s" passes the login hint %s', async (name, expectedHint) => {
    const { device } = await renderExpiredSignIn();

    await pressButton(name);

    expect(device.authBrowser.requests.map(({ loginHint }) => loginHint)).toEqual([expectedHint]);
  });

  it('returns the same user to the screen that they left', async () => {
    const { device, student } = await renderExpiredSignIn();
    device.authBrowser.setCredentials(student);

    await pressButton('Sign in');

    expect(await screen.findByRole('heading', { name: 'Curriculum' })).toBeOnTheScreen();
  });

  it('starts another user on the dashboard', async () => {
    const { api, device } = await renderExpiredSignIn();
    device.authBrowser.setCredentials(createTestStudent(api));

    await pressButton('Use another account');

    expect(await findSelectedTab()).toHaveTextContent('Home');
  });
});

it('shows no expiry message when Sign in opens without an expired account', async () => {
  await renderApp({ route: { name: 'SignIn' } });

  expect(screen.getByRole('heading', { name: 'Welcome back' })).toBeOnTheScreen();
  expect(screen.queryByText(/expired|kept/)).toBeNull();
});

it('does not reopen the launch link after signing in', async () => {
  const api = createTestApi();
  setLaunchUrl(`croquis://courses/${createTestCourse(api).id}`);
  const { device } = await renderApp({ api });
  await screen.findByRole('heading', { name: 'Curriculum' });
  device.authBrowser.setCredentials(createTestStudent(api));

  await pressButton('Sign in');

  expect(await findSelectedTab()).toHaveTextContent('Home');
});

it('finishes a sign-in during which the app was terminated', async () => {
  const app = await renderApp();
  const { authBrowser } = app.device;
  await pressButton('Sign in');
  authBrowser.setCredentials(createTestStudent(app.api));
  const grant = await authBrowser.requestAuthorization(authBrowser.requests[0]);
  jest.spyOn(authBrowser, 'recoverAuthorization').mockResolvedValueOnce(grant);

  await app.restartApp();

  expect(await findSelectedTab()).toHaveTextContent('Home');
});
