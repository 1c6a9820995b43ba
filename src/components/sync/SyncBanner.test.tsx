import { screen } from '@testing-library/react-native';
import {
  EDIT_ROUTE,
  enqueuePhoto,
  openQueueSession,
  UPLOAD_ROUTE,
} from '@dev/testing/queue-fixtures';
import { enqueueEdit } from '@dev/testing/queue-simulation/edits';
import { renderComponent } from '@dev/testing/render-component';
import { pressButton } from '@dev/testing/user-actions';
import { SyncBanner } from './SyncBanner';

const EDIT = { type: 'update', id: 'linen', text: 'Six pieces for a hot climate' };

async function renderBanner() {
  const fixture = await openQueueSession();
  await renderComponent(
    <SyncBanner hasRefreshError={false} onRetry={jest.fn()} />,
    fixture.session,
  );
  return fixture;
}

describe('an edit that was made offline', () => {
  async function openSheet() {
    const { api, device, session } = await renderBanner();
    device.setNetwork('offline');
    await enqueueEdit(session, { ...EDIT, fileKey: await enqueuePhoto(session) });
    await pressButton(/1 to sync/);
    await screen.findByText('waiting for connection');
    return { api, device };
  }

  it('shows the progress of its upload', async () => {
    const { api, device } = await openSheet();
    api.delayResponses(UPLOAD_ROUTE);

    device.setNetwork('wifi');

    expect(
      await screen.findByRole('progressbar', { name: 'Uploading toile.jpg' }),
    ).toHaveAccessibilityValue({ now: 50 });
  });

  it('cannot be discarded while its request is in flight', async () => {
    const { api, device } = await openSheet();
    api.interceptRequests(EDIT_ROUTE, () => new Promise(() => undefined));

    device.setNetwork('wifi');
    await screen.findByText('Sending…');

    expect(screen.getByRole('button', { name: 'Discard' })).toBeDisabled();
  });

  it('has no Retry once its file is refused', async () => {
    const { api, device } = await openSheet();
    api.failRequests(UPLOAD_ROUTE, { code: 'file_corrupt' });

    device.setNetwork('wifi');
    await screen.findByText('This file is damaged and can’t be opened.');

    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('is discarded after a confirmation', async () => {
    await openSheet();

    await pressButton('Discard');
    await pressButton('Discard for good');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });
});

describe('an edit that was made while the server is unreachable', () => {
  beforeEach(async () => {
    const { api, session } = await renderBanner();
    api.dropRequests('*');
    await enqueueEdit(session, EDIT);
    await pressButton(/1 change is waiting to sync/);
  });

  it('shows the network error', async () => {
    expect(await screen.findByText('The institute’s server can’t be reached.')).toBeOnTheScreen();
  });

  it('shows its text', async () => {
    expect(await screen.findByText('Six pieces for a hot climate')).toBeOnTheScreen();
  });
});

it.each([
  ['Retry', ['linen'], /1 change wasn’t saved/],
  ['Retry all', ['linen', 'silk'], /2 changes weren’t saved/],
])('sends failed edits on %s', async (label, ids, bannerText) => {
  const { api, session } = await renderBanner();
  api.failRequests(EDIT_ROUTE, { code: 'forbidden', count: ids.length });
  for (const id of ids) await enqueueEdit(session, { ...EDIT, id });
  await pressButton(bannerText);

  await pressButton(label);

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

describe('edits whose files were refused', () => {
  beforeEach(async () => {
    const { api, session } = await renderBanner();
    api.failRequests(UPLOAD_ROUTE, { code: 'file_corrupt' });
    for (const id of ['linen', 'silk'])
      await enqueueEdit(session, { ...EDIT, id, fileKey: await enqueuePhoto(session) });
    await pressButton(/2 changes weren’t saved/);
  });

  it('show their file names', () => {
    expect(screen.getAllByText('toile.jpg')).toHaveLength(2);
  });

  it('have no Retry all', () => {
    expect(screen.queryByRole('button', { name: 'Retry all' })).toBeNull();
  });
});
