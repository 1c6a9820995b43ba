import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Text, TextInput } from 'react-native';
import { useDashboard } from '@/queries/dashboard/dashboard';
import { useSession } from '@/session/session-context';
import { createAuthResult } from '@dev/fakes/api/resources/auth';
import { createTestStudent } from '@dev/testing/factories';
import { createTestApi, prepareFakes } from '@dev/testing/fakes';
import { SessionProvider } from './SessionProvider';

let api, dependencies;

function StudentScreen({ onRender }) {
  const fullName = useDashboard().data?.profile.fullName;
  onRender({ session: useSession(), fullName });
  return (
    <>
      <Text>{fullName ?? 'No profile'}</Text>
      <TextInput aria-label="Note" />
    </>
  );
}

/** Returns a list that gains an entry at each render of the screen. */
async function renderStudentScreen() {
  const renders = [];
  render(
    <SessionProvider dependencies={dependencies}>
      <StudentScreen onRender={(entry) => renders.push(entry)} />
    </SessionProvider>,
  );
  await screen.findByText('Asha Verma');
  return renders;
}

async function signInSecondStudent({ auth }) {
  const student = createTestStudent(api, { fullName: 'Mai Trần' });
  await act(() => auth.saveSignIn(createAuthResult(api.database, student)));
  await screen.findByText('Mai Trần');
}

beforeEach(async () => {
  api = createTestApi();
  ({ dependencies } = await prepareFakes({ api, user: createTestStudent(api) }));
});

it('has the saved dashboard in the first render of an offline restart 10 days later', async () => {
  await renderStudentScreen();
  await screen.unmountAsync();
  dependencies.device.setNetwork('offline');
  jest.useFakeTimers({ now: Date.now() + 10 * 86_400_000 });

  const [firstRender] = await renderStudentScreen();

  expect(firstRender.fullName).toBe('Asha Verma');
});

it('switches to the visitor’s session when the server rejects the refresh', async () => {
  const [{ session }] = await renderStudentScreen();
  api.revokeSessions();

  await session.cache.queryClient.refetchQueries();

  expect(await screen.findByText('No profile')).toBeOnTheScreen();
});

it('never renders the first user’s data for the second user', async () => {
  const renders = await renderStudentScreen();

  await signInSecondStudent(renders[0].session);

  const secondUserRenders = renders.filter(
    ({ session }) => session.account.fullName === 'Mai Trần',
  );
  expect(new Set(secondUserRenders.map(({ fullName }) => fullName))).toEqual(
    new Set([undefined, 'Mai Trần']),
  );
});

it('discards component state when the user changes', async () => {
  const [{ session }] = await renderStudentScreen();
  await userEvent.paste(screen.getByLabelText('Note'), 'Private note');

  await signInSecondStudent(session);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});
