import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { getStoredProject, renderProject } from '@dev/testing/project-screens';
import { fillField, pressButtons, pullToRefresh } from '@dev/testing/user-actions';

const listSentChanges = (api) => api.listRequests('PATCH /projects/{id}').map(({ body }) => body);

it('sends only the status when it changes', async () => {
  const { api } = await renderProject();

  await userEvent.press(screen.getByRole('radio', { name: 'In progress' }));

  await waitFor(() =>
    expect(listSentChanges(api)).toEqual([
      { status: 'in_progress', expectedValues: { status: 'idea' } },
    ]),
  );
});

it('saves the description when typing pauses', async () => {
  const { api } = await renderProject();
  await pressButtons('Edit details');

  await fillField('Description (optional)', 'Six pieces');

  await waitFor(() =>
    expect(listSentChanges(api)).toEqual([
      { description: 'Six pieces', expectedValues: { description: null } },
    ]),
  );
});

it('saves the title when the student goes back at once', async () => {
  await renderProject();
  await pressButtons('Edit details');

  await fillField('Title', 'Silk capsule');
  await pressButtons('Back');

  expect(await screen.findByRole('heading', { name: 'Silk capsule' })).toBeOnTheScreen();
});

it('counts an emoji as one of the title’s 80 characters', async () => {
  const { api } = await renderProject();
  await pressButtons('Edit details');

  await fillField('Title', '🧵'.repeat(81));

  await waitFor(() => expect(getStoredProject(api).title).toBe('🧵'.repeat(80)));
});

describe.each([
  ['blank', ' ', 'Give your project a title.'],
  ['too long after normalization', '\u095b'.repeat(41), /^This title is too long/],
])('with a title that is %s', (_description, text, expectedMessage) => {
  let api;
  beforeEach(async () => {
    ({ api } = await renderProject());
    await pressButtons('Edit details');
    await fillField('Title', text);
  });

  it('shows a field error', async () => {
    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('keeps the previous title when another field is saved', async () => {
    await fillField('Description (optional)', 'Six pieces');

    await waitFor(() => expect(getStoredProject(api).description).toBe('Six pieces'));
    expect(getStoredProject(api).title).toBe('Linen capsule');
  });
});

it('reorders with the move action of a screen reader', async () => {
  const { api } = await renderProject({ items: [{ caption: 'Suit' }, { caption: 'Dress' }] });

  fireEvent(await screen.findByRole('button', { name: 'Dress' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });

  await waitFor(() =>
    expect(getStoredProject(api).items).toMatchObject([{ caption: 'Dress' }, { caption: 'Suit' }]),
  );
});

it('counts the items in the deletion confirmation', async () => {
  await renderProject({ items: [{}, {}] });

  await pressButtons('More options', 'Delete project');

  expect(
    await screen.findByText('“Linen capsule” and its 2 pieces will be deleted for good.'),
  ).toBeOnTheScreen();
});

it('deletes the project after a confirmation', async () => {
  const { api } = await renderProject();
  await pressButtons('More options', 'Delete project');
  await screen.findByText('Delete this project?');

  await pressButtons('Delete project');

  await waitFor(() => expect(api.database.projects.listRows()).toEqual([]));
});

it('shows a not-found state for a project deleted on another phone', async () => {
  const { api, project, restartApp, openScreen } = await renderProject();
  api.database.projects.deleteRows();

  await restartApp();
  await openScreen('Project', { projectId: project.id });

  expect(await screen.findByText('This project has been deleted')).toBeOnTheScreen();
});

it('does not request a thumbnail again after a token refresh', async () => {
  const { api } = await renderProject({ items: [{}] });
  await waitFor(() => expect(api.listRequests('GET /files/{key}')).toHaveLength(1));
  api.expireAccessTokens();

  await userEvent.press(screen.getByRole('radio', { name: 'Done' }));
  await waitFor(() => expect(getStoredProject(api).status).toBe('done'));
  await screen.findByText('Saved');

  expect(api.listRequests('GET /files/{key}')).toHaveLength(1);
});

it('loads a changed title on pull to refresh', async () => {
  const { api, project } = await renderProject();
  api.database.projects.updateRow(project.id, { title: 'Silk capsule' });

  await pullToRefresh();

  expect(await screen.findByText('Silk capsule')).toBeOnTheScreen();
});

it('expands a long description', async () => {
  const description = 'Linen, cut on the bias.'.repeat(20);
  await renderProject({ description });
  expect(screen.getByText(description)).toHaveProp('numberOfLines', 4);

  await pressButtons('Show more');

  expect(screen.getByText(description).props.numberOfLines).toBeUndefined();
});
