import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestProject } from '@dev/testing/project-factories';
import { addWork } from '@dev/testing/project-screens';
import { refreshQueries } from '@dev/testing/refresh-queries';
import { renderApp } from '@dev/testing/render-app';
import { createSubmittingStudent, selectItems, submitItems } from '@dev/testing/submitting-student';
import { doubleTapButton, fillField, pressButtons } from '@dev/testing/user-actions';

const CREATION_ROUTE = 'POST /milestones/{id}/submissions';
const NOTE_LABEL = 'Note for your tutor (optional)';

let api, user, project, route;

beforeEach(() => {
  ({ api, user, project, route } = createSubmittingStudent());
});

const listStoredCaptions = () =>
  api.database.submissions.listRows().map(({ items }) => items.map(({ caption }) => caption));
const waitForReceipt = () => screen.findByText(/^Received \d/);

async function renderForm() {
  const app = await renderApp({ api, user, route });
  await pressButtons('Hand in work');
  await screen.findByRole('button', { name: 'Add work' });
  return { ...app, setNetwork: (network) => act(async () => app.device.setNetwork(network)) };
}

it('submits three existing photos with six taps from Home', async () => {
  await renderApp({ api, user });

  await pressButtons(/First toile/, 'Hand in work');
  await selectItems('Hem', 'Front', 'Side');
  await pressButtons('Hand in 3 pieces');

  await waitForReceipt();
  expect(listStoredCaptions()).toEqual([['Hem', 'Front', 'Side']]);
});

it('starts from a project and combines items of two projects', async () => {
  const { id } = createTestProject(api, {
    owner: user,
    title: 'Sketches',
    items: [{ caption: 'Cowl' }],
  });
  await renderApp({ api, user, route: { name: 'Project', params: { projectId: id } } });

  await pressButtons('More options', 'Hand in work', /First toile/);
  await selectItems('Cowl');
  fireEvent.press(screen.getByRole('radio', { name: 'Linen capsule' }));
  await selectItems('Front');
  await pressButtons('Hand in 2 pieces');

  await waitForReceipt();
  expect(listStoredCaptions()).toEqual([['Cowl', 'Front']]);
});

it('creates one project for the course when files are added in the form', async () => {
  api.database.projects.updateRow(project.id, { courseId: null });
  const { device } = await renderForm();

  await addWork(device, [{}, {}]);
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Hand in 2 pieces' })).toBeEnabled(),
  );

  await waitFor(() => expect(api.database.workItems.listRows()).toHaveLength(5));
  expect(api.database.projects.listRows({ courseId: route.params.courseId })).toMatchObject([
    { title: 'Draping and Silhouette' },
  ]);
});

it('creates one version for a double tap', async () => {
  await renderForm();
  await selectItems('Front');

  await doubleTapButton('Hand in 1 piece');

  await waitForReceipt();
  await screen.findByText('Handed in');
  expect(listStoredCaptions()).toEqual([['Front']]);
});

it('creates one version when the response is lost', async () => {
  const { restartApp } = await renderForm();
  await selectItems('Front');
  api.dropResponses(CREATION_ROUTE, { count: 1 });

  await pressButtons('Hand in 1 piece');
  await waitFor(() => expect(listStoredCaptions()).toHaveLength(1));
  await restartApp();

  await waitForReceipt();
  expect(listStoredCaptions()).toEqual([['Front']]);
});

it('keeps a note that is too long in the form', async () => {
  await renderForm();
  await selectItems('Front');
  await fillField(NOTE_LABEL, 'a'.repeat(2001));

  await pressButtons('Hand in 1 piece');

  expect(await screen.findByText('Shorten your note to 2000 characters.')).toBeOnTheScreen();
});

it('numbers a second submission as version 2', async () => {
  await renderApp({ api, user, route });
  await submitItems('Front');
  await waitForReceipt();

  await submitItems('Side', 'Hem');

  expect(await screen.findByText('Version 2 · 2 pieces')).toBeOnTheScreen();
});

describe('offline, with a new photo', () => {
  async function submitOffline() {
    const app = await renderForm();
    await app.setNetwork('offline');
    await selectItems('Front');
    await addWork(app.device, [{}]);
    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Hand in 2 pieces' })).toBeEnabled(),
    );
    await pressButtons('Hand in 2 pieces');
    await screen.findByText('Waiting for connection');
    return app;
  }

  it('shows no receipt on Home after a restart', async () => {
    const { restartApp } = await submitOffline();

    await restartApp();

    expect(await screen.findByText('Waiting for connection')).toBeOnTheScreen();
    expect(screen.queryByText(/^Received/)).toBeNull();
  });

  it('counts the file that is being sent', async () => {
    const { setNetwork } = await submitOffline();
    api.delayResponses('POST /files');

    await setNetwork('wifi');

    expect(await screen.findByText('Sending 2 of 2')).toBeOnTheScreen();
  });

  it('delivers both items after their project is deleted', async () => {
    const { openScreen, setNetwork } = await submitOffline();
    await openScreen('Project', { projectId: project.id });
    await pressButtons('More options', 'Delete project');
    await screen.findByText('The copies you handed in stay with your tutor.');
    await pressButtons('Delete project');
    await screen.findByText('Not received yet');

    await setNetwork('wifi');

    await waitFor(() => expect(api.database.projects.listRows()).toEqual([]));
    expect(listStoredCaptions()).toEqual([['Front', null]]);
  });

  it('delivers the unsent photo after it is deleted and the app restarts', async () => {
    const { openScreen, restartApp, setNetwork } = await submitOffline();
    await openScreen('Project', { projectId: project.id });
    await pressButtons(/^Photo 4/, 'More options', 'Delete piece');
    await screen.findByText('The copy you handed in stays with your tutor.');
    await pressButtons('Delete piece');
    await screen.findByText('3 of 3');
    await restartApp();

    await setNetwork('wifi');

    await waitForReceipt();
    expect(listStoredCaptions()).toEqual([['Front', null]]);
  });
});

describe('after a refusal', () => {
  beforeEach(async () => {
    await renderForm();
    api.failRequests(CREATION_ROUTE, { code: 'not_enrolled', count: 1 });
    await selectItems('Side');
    await fillField(NOTE_LABEL, 'The hem dropped.');
    await pressButtons('Hand in 1 piece');
    await screen.findByText('You’re not enrolled in this course.');
  });

  it('still shows the note', () => {
    expect(screen.getByText('The hem dropped.')).toBeOnTheScreen();
  });

  it('still shows the note once the milestone is gone', async () => {
    api.database.milestones.deleteRow(route.params.milestoneId);

    await refreshQueries();

    await screen.findByText('This milestone has been removed');
    expect(screen.getByText('The hem dropped.')).toBeOnTheScreen();
  });

  it('is replaced by a new submission with the same content', async () => {
    await pressButtons('Hand in work', 'Hand in 1 piece');

    await screen.findByText('Handed in');
    expect(api.database.submissions.listRows()).toMatchObject([
      { note: 'The hem dropped.', items: [{ caption: 'Side' }] },
    ]);
  });
});
