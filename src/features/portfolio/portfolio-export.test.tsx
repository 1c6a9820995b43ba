import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { addWork } from '@dev/testing/project-screens';
import { renderPortfolio } from '@dev/testing/render-portfolio';
import { pressButtons } from '@dev/testing/user-actions';

async function waitForSharedFile({ sharing }) {
  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
  return sharing.sharedFiles[0];
}

it('shares a PDF that is named after the student and the portfolio', async () => {
  const { device } = await renderPortfolio();

  await pressButtons('Preview', 'Export as PDF', /^Email/);

  expect(await waitForSharedFile(device)).toMatchObject({
    path: expect.stringMatching(/\/Asha Verma - Cloth and Climate\.pdf$/),
    mime: 'application/pdf',
  });
});

it.each([
  [/^Email/, 'email'],
  [/^Print/, 'print'],
])('requests the quality of the option %s', async (optionName, quality) => {
  const { api, device } = await renderPortfolio();

  await pressButtons('Export as PDF', optionName);

  await waitForSharedFile(device);
  expect(api.listRequests('GET /portfolio/export')).toMatchObject([{ query: { quality } }]);
});

describe('after the upload of a selected photo has failed', () => {
  async function renderWithFailedUpload(fault) {
    const { api, device, project, openScreen } = await renderPortfolio();
    api.failRequests('POST /files', { code: 'storage_limit_reached', ...fault });
    await openScreen('Project', { projectId: project.id });
    await addWork(device, [{ name: 'toile.jpg' }]);
    await screen.findByRole('button', { name: /^Photo 4.*Retry/ });
    await pressButtons('Back', 'Pick work');
    await userEvent.press(await screen.findByRole('checkbox', { name: /^Photo 4/ }));
    await pressButtons('Done');
    return device;
  }

  it('retries the upload and exports', async () => {
    const device = await renderWithFailedUpload({ count: 1 });

    await pressButtons('Export as PDF', /^Email/);

    expect(await waitForSharedFile(device)).toMatchObject({ mime: 'application/pdf' });
  });

  it('names the photo when the upload fails again', async () => {
    await renderWithFailedUpload();

    await pressButtons('Export as PDF', /^Email/);

    expect(await screen.findByText(/^Piece 3, “toile.jpg”, didn’t upload/)).toBeOnTheScreen();
  });
});

it('exports without a section’s photo whose file was refused after its selection', async () => {
  const sections = [{ id: 'tailoring', title: 'Tailoring', description: null }];
  const { api, device, project, openScreen } = await renderPortfolio({ sections });
  api.failRequests('POST /files', { code: 'file_too_large' });
  await act(async () => device.setNetwork('offline'));
  await openScreen('Project', { projectId: project.id });
  await addWork(device, [{}]);
  await pressButtons('Back', 'Pick work · Tailoring');
  await userEvent.press(await screen.findByRole('checkbox', { name: /^Photo 4/ }));
  await pressButtons('Done');
  await screen.findByText(/^3 of 40 ·/);
  await act(async () => device.setNetwork('wifi'));
  await screen.findByText(/^2 of 40 ·/);

  await pressButtons('Export as PDF', /^Email/);

  expect(await waitForSharedFile(device)).toMatchObject({ mime: 'application/pdf' });
});

it('sends a queued deletion before exporting', async () => {
  const { api, device, project, openScreen } = await renderPortfolio();
  const endFault = api.dropRequests('DELETE /items/{id}');
  await openScreen('WorkItem', { projectId: project.id, itemId: project.items[0].id });
  await pressButtons('More options', 'Delete piece');
  await screen.findByText('This also removes it from your portfolio.');
  await pressButtons('Delete piece', 'Back');
  endFault();

  await pressButtons('Export as PDF', /^Email/);

  const { path } = await waitForSharedFile(device);
  expect(await device.fileSystem.readText(path)).toBe('%PDF-1.7\nCloth and Climate\nJacket');
});

describe('offline', () => {
  let device;
  beforeEach(async () => {
    ({ device } = await renderPortfolio());
    await act(async () => device.setNetwork('offline'));
    await pressButtons('Export as PDF', /^Email/);
  });

  it('shows the offline error', async () => {
    expect(await screen.findByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
  });

  it('succeeds on Retry after reconnection', async () => {
    await screen.findByRole('button', { name: 'Retry' });
    await act(async () => device.setNetwork('wifi'));

    await pressButtons('Retry');

    expect(await waitForSharedFile(device)).toMatchObject({ mime: 'application/pdf' });
  });
});

it('shares nothing from a cancelled export', async () => {
  const { api, device } = await renderPortfolio();
  const sendResponses = api.delayResponses('GET /portfolio/export');
  await pressButtons('Export as PDF', /^Email/);
  await screen.findByText('Making your PDF');

  await pressButtons('Cancel');
  await act(async () => sendResponses());

  await waitFor(() => expect(screen.queryByText('Making your PDF')).not.toBeOnTheScreen());
  expect(device.sharing.sharedFiles).toEqual([]);
});

it('shows the page limit in its error', async () => {
  const { api } = await renderPortfolio();
  api.failRequests('GET /portfolio/export', { code: 'portfolio_too_long' });

  await pressButtons('Export as PDF', /^Email/);

  expect(await screen.findByText(/at most 200 pages/)).toBeOnTheScreen();
});

it('lists each text with characters that cannot be printed', async () => {
  const { api } = await renderPortfolio();
  const items = [
    { field: 'bio', characters: 'ไหม' },
    { field: 'caption', itemIndex: 1, characters: 'משי' },
  ];
  api.failRequests('GET /portfolio/export', { code: 'text_unprintable' });
  api.interceptRequests('GET /portfolio/unprintable-texts', () => Response.json({ items }));

  await pressButtons('Export as PDF', /^Email/);

  expect(await screen.findByText('Bio: ไหม')).toBeOnTheScreen();
  expect(screen.getByText('Caption of piece 2: משי')).toBeOnTheScreen();
});
