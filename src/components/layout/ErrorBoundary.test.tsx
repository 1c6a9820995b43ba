import '@/i18n/i18n';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { nativeFontScaling } from '@/device/expo/font-scaling';
import { SessionProvider } from '@/providers/SessionProvider';
import { FontScalingContext } from '@/theme/font-scaling';
import { prepareFakes } from '@dev/testing/fakes';
import { renderApp } from '@dev/testing/render-app';
import { createStudentInStartedCourse } from '@dev/testing/started-course';
import { pressButton, pullToRefresh } from '@dev/testing/user-actions';
import { ErrorBoundary } from './ErrorBoundary';

function Wrapper({ children }) {
  return (
    <FontScalingContext value={nativeFontScaling}>
      <ErrorBoundary>{children}</ErrorBoundary>
    </FontScalingContext>
  );
}

function FailingScreen() {
  throw new Error('render failed');
}

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation();
});

it('replaces a screen that throws with the fallback', () => {
  render(<FailingScreen />, { wrapper: Wrapper });

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('starts the app on Restart after its storage failed to open', async () => {
  const { device, dependencies } = await prepareFakes();
  jest.spyOn(device.keyValueStorage, 'getAllKeys').mockRejectedValueOnce(new Error('SQLITE_BUSY'));
  render(
    <SessionProvider dependencies={dependencies}>
      <Text>Welcome</Text>
    </SessionProvider>,
    { wrapper: Wrapper },
  );

  await pressButton('Restart');

  expect(await screen.findByText('Welcome')).toBeOnTheScreen();
});

it('replaces a saved response that crashed a screen on Restart', async () => {
  const { api } = await renderApp(createStudentInStartedCourse());
  await screen.findByRole('button', { name: 'Start learning' });
  const endFault = api.interceptRequests('GET /dashboard', () =>
    Response.json({ enrollments: [] }),
  );
  await pullToRefresh();
  await screen.findByText('Something went wrong');
  endFault();

  await pressButton('Restart');

  expect(await screen.findByRole('button', { name: 'Start learning' })).toBeOnTheScreen();
});
