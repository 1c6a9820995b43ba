import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { updatePortfolio } from '@dev/fakes/api/resources/portfolio';
import { addWork, getStoredProject } from '@dev/testing/project-screens';
import { renderPortfolio } from '@dev/testing/render-portfolio';
import { fillFields, pressButtons, pressCheckbox, pullToRefresh } from '@dev/testing/user-actions';

const listTileLabels = () =>
  screen
    .getAllByRole('button', { name: /^(Dress|Jacket|Skirt)$/ })
    .map((tile) => tile.props.accessibilityLabel);
const expectTiles = (expectedLabels) =>
  waitFor(() => expect(listTileLabels()).toEqual(expectedLabels));

describe('selection', () => {
  it('navigates to Projects when the student has no work', async () => {
    const { getCurrentRoute } = await renderPortfolio({ captions: [] });

    await pressButtons('Go to projects');

    expect(getCurrentRoute().name).toBe('Projects');
  });

  it('adds items in selection order', async () => {
    const { project, expectServerPortfolio } = await renderPortfolio({ selectedCaptions: [] });

    await pressButtons('Pick work');
    await pressCheckbox(/^Skirt/);
    await pressCheckbox(/^Dress/);
    await pressButtons('Done');

    await expectTiles(['Skirt', 'Dress']);
    await expectServerPortfolio({ itemIds: [project.items[2].id, project.items[0].id] });
  });

  it('does not offer a file that the server refused', async () => {
    const { api, device, project, openScreen } = await renderPortfolio();
    api.failRequests('POST /files', { code: 'file_too_large' });
    await openScreen('Project', { projectId: project.id });
    await addWork(device, [{}]);
    await waitFor(() => expect(api.listRequests('POST /files')).toHaveLength(1));

    await pressButtons('Back', 'Pick work');

    await waitFor(() => expect(screen.getAllByRole('checkbox')).toHaveLength(3));
  });

  it('refuses a 41st item', async () => {
    const captions = Array.from({ length: 41 }, (_, index) => `Look ${index + 1}`);
    await renderPortfolio({ captions, selectedCaptions: captions.slice(1) });
    await pressButtons('Pick work');

    await pressCheckbox(/^Look 1 /);

    expect(await screen.findByText(/holds at most 40 pieces/)).toBeOnTheScreen();
    expect(screen.getByText('40 of 40 selected')).toBeOnTheScreen();
  });

  it('reorders with the move-down accessibility action', async () => {
    const { project, expectServerPortfolio } = await renderPortfolio();

    fireEvent(screen.getByRole('button', { name: 'Dress' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });

    await expectServerPortfolio({ itemIds: [project.items[1].id, project.items[0].id] });
  });

  it('restores a removed item at its index with Undo', async () => {
    const { project, expectServerPortfolio } = await renderPortfolio();
    const [dress, jacket] = project.items;
    await pressButtons('Dress', 'More options', 'Remove from portfolio');
    await expectServerPortfolio({ itemIds: [jacket.id] });

    await pressButtons('Undo');

    await expectServerPortfolio({ itemIds: [dress.id, jacket.id] });
  });
});

describe('title and bio', () => {
  it('sends only the changed field, without a save button', async () => {
    const { api, expectServerPortfolio } = await renderPortfolio();
    await pressButtons(/^Cloth and Climate/);

    await userEvent.paste(screen.getByLabelText('Bio (optional)'), 'Natural fibres.');

    await expectServerPortfolio({ bio: 'Natural fibres.' });
    expect(api.listRequests('PATCH /portfolio')[0].body).toEqual({
      bio: 'Natural fibres.',
      expectedValues: { bio: '' },
    });
  });

  it('shows a hint when the bio reaches its limit', async () => {
    await renderPortfolio();
    await pressButtons(/^Cloth and Climate/);

    await userEvent.paste(screen.getByLabelText('Bio (optional)'), 'a'.repeat(1000));

    expect(screen.getByText('You’ve reached the limit of 1000 characters.')).toBeOnTheScreen();
  });

  it('shows no limit hint for a bio of 999 emoji', async () => {
    await renderPortfolio();
    await pressButtons(/^Cloth and Climate/);

    await userEvent.paste(screen.getByLabelText('Bio (optional)'), '🧵'.repeat(999));

    expect(screen.queryByText(/reached the limit/)).toBeNull();
  });

  it('shows an error for a blank title', async () => {
    await renderPortfolio();
    await pressButtons(/^Cloth and Climate/);

    await userEvent.clear(screen.getByLabelText('Title'));

    expect(await screen.findByText('Give your portfolio a title.')).toBeOnTheScreen();
  });

  it('keeps the title when the field is left blank', async () => {
    const { expectServerPortfolio } = await renderPortfolio();
    await pressButtons(/^Cloth and Climate/);

    await userEvent.clear(screen.getByLabelText('Title'));
    await userEvent.paste(screen.getByLabelText('Bio (optional)'), 'Natural fibres.');

    await expectServerPortfolio({ title: 'Cloth and Climate', bio: 'Natural fibres.' });
  });
});

describe('contact details', () => {
  it('sends them in their normal form', async () => {
    const { expectServerPortfolio } = await renderPortfolio();
    await pressButtons(/^Cloth and Climate/);

    await fillFields({
      'Email (optional)': ' Asha@Example.com\u200b',
      'Website (optional)': 'example.com/asha ',
    });

    await expectServerPortfolio({
      contactEmail: 'asha@example.com',
      contactUrl: 'https://example.com/asha',
    });
  });

  it('keeps the saved email address while the typed one is invalid', async () => {
    const { expectServerPortfolio } = await renderPortfolio({ contactEmail: 'asha@example.com' });
    await pressButtons(/^Cloth and Climate/);

    await fillFields({ 'Email (optional)': 'asha@', 'Bio (optional)': 'Natural fibres.' });

    await expectServerPortfolio({ contactEmail: 'asha@example.com', bio: 'Natural fibres.' });
  });
});

describe('offline', () => {
  it('prefetches only the selected items at full size', async () => {
    const { api, project } = await renderPortfolio();
    const countOriginalRequests = ({ fileKey }) =>
      api.listRequests(`GET /files/${fileKey}`).filter(({ query }) => !query.variant).length;

    await waitFor(() => expect(project.items.map(countOriginalRequests)).toEqual([1, 1, 0]));
  });

  it('shows the portfolio as private only after the edit has synced', async () => {
    const { device, restartApp, openPortfolio } = await renderPortfolio({
      visibility: 'institute',
    });
    await act(async () => device.setNetwork('offline'));

    await userEvent.press(screen.getByRole('switch'));
    await restartApp();
    await openPortfolio();
    expect(screen.getByText('Private as soon as this syncs')).toBeOnTheScreen();

    await act(async () => device.setNetwork('wifi'));
    expect(await screen.findByText('Only you can see this portfolio')).toBeOnTheScreen();
  });

  it('removes the items of a deleted project at once', async () => {
    const { device, project, openScreen, openPortfolio } = await renderPortfolio();
    await act(async () => device.setNetwork('offline'));

    await openScreen('Project', { projectId: project.id });
    await pressButtons('More options', 'Delete project');
    await screen.findByText('This also removes 2 pieces from your portfolio.');
    await pressButtons('Delete project');
    await openPortfolio();

    expect(await screen.findByText('Show your best work')).toBeOnTheScreen();
  });
});

describe('while a selected item is uploading', () => {
  async function renderWithUpload(values) {
    const app = await renderPortfolio(values);
    const finishUpload = app.api.delayResponses('POST /files');
    await app.openScreen('Project', { projectId: app.project.id });
    await addWork(app.device, [{}]);
    await pressButtons('Back', 'Pick work');
    await pressCheckbox(/^Photo 4/);
    await pressButtons('Done');
    return { ...app, finishUpload };
  }

  it('stops sharing without waiting for the upload', async () => {
    const { expectServerPortfolio } = await renderWithUpload({ visibility: 'institute' });

    await userEvent.press(screen.getByRole('switch'));

    await expectServerPortfolio({ visibility: 'private' });
  });

  it('starts sharing only after the upload', async () => {
    const { api, finishUpload, expectServerPortfolio } = await renderWithUpload();

    await userEvent.press(screen.getByRole('switch'));
    await screen.findByText('Staff will see it once it syncs');
    expect(api.listRequests('PATCH /portfolio')).toEqual([]);
    await act(async () => finishUpload());

    await expectServerPortfolio({ visibility: 'institute' });
  });

  it('adds the item to the server’s portfolio after the upload', async () => {
    const { api, project, finishUpload, expectServerPortfolio } = await renderWithUpload();

    await act(async () => finishUpload());

    await waitFor(() => expect(getStoredProject(api).items).toHaveLength(4));
    const [dress, jacket] = project.items;
    await expectServerPortfolio({
      itemIds: [dress.id, jacket.id, getStoredProject(api).items[3].id],
    });
  });

  it('exports after the upload', async () => {
    const { api, device, finishUpload } = await renderWithUpload();

    await pressButtons('Export as PDF', /^Email/);
    await screen.findByText('Syncing your changes');
    expect(api.listRequests('GET /portfolio/export')).toEqual([]);
    await act(async () => finishUpload());

    await waitFor(() => expect(device.sharing.sharedFiles).toHaveLength(1));
  });
});

it('loads a changed title on pull to refresh', async () => {
  const { api, project } = await renderPortfolio();
  updatePortfolio(api.database, project.ownerId, { title: 'Quiet Rooms' });

  await pullToRefresh();

  expect(await screen.findByText('Quiet Rooms')).toBeOnTheScreen();
});
