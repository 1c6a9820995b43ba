import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createDownloadFixture,
  FILE_ROUTE,
  flushTransfers,
  openTestDownloadQueue,
} from '@dev/testing/download-fixtures';
import { createTestStaff } from '@dev/testing/factories';
import { renderApp } from '@dev/testing/render-app';
import { pressButton, pullToRefresh } from '@dev/testing/user-actions';

let fixture;
beforeEach(() => {
  fixture = createDownloadFixture();
});

/** Requests `target` in an earlier run of the app. */
async function prepareDownloads(target) {
  const { queue, session } = await openTestDownloadQueue(fixture);
  await queue.enqueueDownloads(target);
  await flushTransfers();
  await session.close();
  jest.useRealTimers();
}

function openDownloads() {
  const { api, device, user } = fixture;
  return renderApp({ api, device, user, route: { name: 'Downloads' } });
}

it('opens the dashboard from the empty state', async () => {
  const app = await openDownloads();

  await pressButton('Go to my courses');

  await waitFor(() => expect(app.getCurrentRoute().name).toBe('Home'));
});

describe('the storage summary', () => {
  beforeEach(async () => {
    await prepareDownloads(fixture.courseTarget);
    await openDownloads();
  });

  it('shows the size of each course', async () => {
    expect(await screen.findByText('Whole course · 602 KB')).toBeOnTheScreen();
  });

  it('shows the size of each file type', () => {
    expect(screen.getByText('Video 500 KB')).toBeOnTheScreen();
    expect(screen.getByText('PDF 102 KB')).toBeOnTheScreen();
  });

  it('shows the free space', async () => {
    expect(await screen.findByText('16 GB free on this phone')).toBeOnTheScreen();
  });
});

describe('Pause all', () => {
  let releaseResponses;
  beforeEach(async () => {
    releaseResponses = fixture.api.delayResponses(FILE_ROUTE);
    await prepareDownloads(fixture.courseTarget);
    await openDownloads();
    await pressButton('Pause all');
  });

  it('pauses each transfer', async () => {
    await waitFor(() => expect(screen.getAllByText('Paused')).toHaveLength(3));
  });

  it('is reverted by Resume all', async () => {
    await screen.findByText('Resume all');
    releaseResponses();

    await pressButton('Resume all');

    expect(await screen.findByText('Whole course · 602 KB')).toBeOnTheScreen();
  });
});

it('removes the previewed files of a deleted draft', async () => {
  fixture.user = createTestStaff(fixture.api);
  await prepareDownloads(fixture.getTarget(fixture.pdf));
  fixture.api.database.courses.deleteRow(fixture.course.id);

  await openDownloads();

  expect(await screen.findByText('Nothing downloaded yet')).toBeOnTheScreen();
});

it('counts a partial file until its transfer is cancelled', async () => {
  fixture.api.delayResponses(FILE_ROUTE, { skipCount: 1 });
  await prepareDownloads(fixture.getTarget(fixture.video));
  await openDownloads();
  expect(await screen.findByText('Video 66 KB')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('66 of 500 KB'));
  await pressButton('Cancel download');

  expect(await screen.findByText('0 KB')).toBeOnTheScreen();
});

describe('Use mobile data', () => {
  beforeEach(async () => {
    fixture.device.setNetwork('cellular');
    await prepareDownloads(fixture.courseTarget);
    await openDownloads();
    await pressButton(/Use mobile data/);
  });

  it('completes the waiting transfers', async () => {
    expect(await screen.findByText('Whole course · 602 KB')).toBeOnTheScreen();
  });

  it('does not change the Wi-Fi preference', async () => {
    await screen.findByText(/^Whole course/);

    expect(screen.getByRole('switch', { name: 'Download on Wi-Fi only' })).toBeChecked();
  });
});

describe('a transfer that failed for lack of space', () => {
  beforeEach(async () => {
    fixture.device.fileSystem.setFreeBytes(5_500_000);
    await prepareDownloads(fixture.getTarget(fixture.video));
    await openDownloads();
  });

  it('shows the space that it needs', async () => {
    expect(
      await screen.findByText('Not enough space. Free up 15 MB on this phone.'),
    ).toBeOnTheScreen();
  });

  it('completes on Retry once space is free', async () => {
    await screen.findByRole('button', { name: 'Retry Cowl neck' });
    fixture.device.fileSystem.setFreeBytes(21_000_000);

    await pressButton('Retry Cowl neck');

    expect(await screen.findByText('1 of 3 files · 500 KB')).toBeOnTheScreen();
  });
});

it('offers to update an outdated file', async () => {
  await prepareDownloads(fixture.getTarget(fixture.pdf));
  fixture.replaceFile(fixture.pdf);
  await openDownloads();
  await screen.findByText('A newer version is available');

  await pressButton('Update Bias handbook');

  expect(await screen.findByText('1 of 3 files · 120 KB')).toBeOnTheScreen();
});

it('downloads a course’s replaced file on pull to refresh', async () => {
  await prepareDownloads(fixture.courseTarget);
  await openDownloads();
  await screen.findByText('Whole course · 602 KB');
  fixture.replaceFile(fixture.pdf);

  await pullToRefresh();

  expect(await screen.findByText('Whole course · 622 KB')).toBeOnTheScreen();
});

it.each([
  ['Remove Cowl neck', /This frees 500 KB/, 2],
  ['Remove all', /This frees 602 KB/, 0],
])('confirms "%s" among a course’s files', async (buttonName, expectedText, expectedCount) => {
  await prepareDownloads(fixture.courseTarget);
  await openDownloads();
  await pressButton(/Whole course/);

  await pressButton(buttonName);
  await screen.findByText(expectedText);
  await pressButton('Remove from this phone');

  await waitFor(async () => expect(await fixture.listStoredNames()).toHaveLength(expectedCount));
});

it('lists a course’s files under their modules', async () => {
  await prepareDownloads(fixture.courseTarget);
  await openDownloads();

  await pressButton(/Whole course/);

  const texts = await screen.findAllByText(/^(Module \d|Bias handbook|Cowl neck|Flare chart)/);
  expect(texts.map((text) => text.props.children)).toEqual([
    'Module 1 · Working on the bias',
    'Bias handbook',
    'Cowl neck',
    'Module 2 · Skirts',
    'Flare chart',
  ]);
});
