import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { merge } from 'es-toolkit/object';
import { updatePortfolio } from '@dev/fakes/api/resources/portfolio';
import { createTestCourse, createTestEnrollment, createTestStaff } from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { renderApp } from '@dev/testing/render-app';
import { createTestPortfolio } from '@dev/testing/render-portfolio';
import { pressButtons } from '@dev/testing/user-actions';

let api, owner;

beforeEach(() => {
  api = createTestApi();
  ({ owner } = createTestPortfolio(api, { visibility: 'institute', bio: 'Natural fibres.' }));
});

const openList = async () =>
  userEvent.press(await screen.findByRole('tab', { name: 'Portfolios' }));
const stopSharing = () => updatePortfolio(api.database, owner.id, { visibility: 'private' });

async function renderList() {
  const app = await renderApp({ api, user: createTestStaff(api) });
  await openList();
  await screen.findByText('Asha Verma');
  return app;
}

async function renderGradeEntry(rosterEntry) {
  api.stubResponses('GET /courses/{id}/roster', (roster) =>
    merge(roster, { items: [rosterEntry] }),
  );
  const course = createTestCourse(api);
  const { id } = createTestEnrollment(api, { student: owner, course });
  const params = { courseId: course.id, courseTitle: '', enrollmentId: id, searchText: '' };
  await renderApp({ api, user: createTestStaff(api), route: { name: 'GradeEntry', params } });
  await screen.findByLabelText('Assessment');
}

it('shows a shared portfolio without the title of any project', async () => {
  await renderList();

  await pressButtons(/Cloth and Climate · 2 pieces/);

  expect(await screen.findByText(/^FASHION DESIGN/)).toBeOnTheScreen();
  expect(await screen.findByText('Jacket')).toBeOnTheScreen();
  expect(screen.queryByText(/Linen capsule/, { includeHiddenElements: true })).toBeNull();
});

it('opens an item in the viewer', async () => {
  await renderList();

  await pressButtons(/Asha Verma/, 'Jacket');

  expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
});

it('searches by the student’s name', async () => {
  createTestPortfolio(api, { visibility: 'institute', profile: { fullName: 'Tomás Brito' } });
  await renderList();

  await userEvent.paste(screen.getByRole('searchbox'), ' tomas ');

  await waitFor(() => expect(screen.queryByText('Asha Verma')).not.toBeOnTheScreen());
  expect(await screen.findByText('Tomás Brito')).toBeOnTheScreen();
});

it('shows the private state when sharing ended after the list loaded', async () => {
  await renderList();
  stopSharing();

  await pressButtons(/Asha Verma/);

  expect(await screen.findByText('This portfolio is private')).toBeOnTheScreen();
});

it('does not persist the portfolios across a restart', async () => {
  const { device, restartApp } = await renderList();

  await act(async () => device.setNetwork('offline'));
  await restartApp();
  await openList();

  expect(await screen.findByText('Portfolios didn’t load')).toBeOnTheScreen();
});

it('opens a shared portfolio from the grade screen', async () => {
  await renderGradeEntry({ hasSharedPortfolio: true });

  await pressButtons('Open portfolio');

  expect(await screen.findByText('Natural fibres.')).toBeOnTheScreen();
});

it('has no button for a private portfolio on the grade screen', async () => {
  await renderGradeEntry({ hasSharedPortfolio: false });

  expect(screen.queryByRole('button', { name: 'Open portfolio' })).toBeNull();
});

it('has no search field while no portfolio is shared', async () => {
  stopSharing();
  await renderApp({ api, user: createTestStaff(api) });

  await openList();

  await screen.findByText('No shared portfolios yet');
  expect(screen.queryByLabelText('Search by name or email')).toBeNull();
});

describe('after a portfolio has become private', () => {
  it('removes its card from the list', async () => {
    await renderList();
    stopSharing();

    await pressButtons(/Asha Verma/);
    await screen.findByText('This portfolio is private');
    await pressButtons('Back');

    expect(await screen.findByText('No shared portfolios yet')).toBeOnTheScreen();
  });

  it('closes its viewer', async () => {
    await renderList();
    await pressButtons(/Asha Verma/);
    await screen.findByText('Jacket');
    stopSharing();

    await pressButtons('Jacket');

    expect(await screen.findByText('This portfolio is private')).toBeOnTheScreen();
  });
});
