import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { act, screen, waitFor } from '@testing-library/react-native';
import { addWork, getStoredProject, renderProject } from '@dev/testing/project-screens';
import { installQueueTimers, runQueues, UPLOAD_ROUTE } from '@dev/testing/queue-fixtures';
import { pressButtons } from '@dev/testing/user-actions';

const MAX_SECONDS = 300;

/** Advances the fake clock until `text` is on the screen. */
async function runQueuesUntil(text) {
  for (let second = 0; second < MAX_SECONDS && !screen.queryByText(text); second += 2) {
    await act(async () => {
      jest.advanceTimersByTime(2000);
      await runQueues();
    });
  }
  expect(screen.getByText(text)).toBeOnTheScreen();
}

function dropEveryFifthResponse(api) {
  let requestCount = 0;
  api.interceptRequests('*', async (_request, runRoute) => {
    const response = await runRoute();
    requestCount += 1;
    if (requestCount % 5 === 0) throw new TypeError('Network request failed');
    return response;
  });
}

/** Resolves when the import reaches `file`, whose first conversion never ends. */
function suspendImport({ imageResizer }, file) {
  const { measureImage } = imageResizer;
  return new Promise((resolve) => {
    imageResizer.measureImage = (uri) => {
      if (uri !== file.uri) return measureImage(uri);
      imageResizer.measureImage = measureImage;
      resolve();
      return new Promise(() => undefined);
    };
  });
}

it('uploads a photo on Retry after its automatic retries failed', async () => {
  const { api, device } = await renderProject();
  await act(async () => device.setNetwork('offline'));
  await addWork(device, [{}]);
  await screen.findByText('waiting for connection');
  api.dropRequests(UPLOAD_ROUTE, { count: 4 });
  installQueueTimers();
  await act(async () => device.setNetwork('wifi'));
  await runQueuesUntil('Upload failed');

  await pressButtons(/Photo 1.*Retry/);
  await runQueuesUntil('Saved');

  expect(getStoredProject(api).items).toHaveLength(1);
});

it('shares a copy of a photo whose project was deleted on another phone', async () => {
  const { api, device } = await renderProject();
  api.failRequests('POST /projects/{id}/items', { code: 'not_found' });
  await addWork(device, [{}], 'Take a photo');

  await pressButtons(/wasn’t saved/, 'Save a copy');

  await waitFor(() => expect(device.sharing.sharedFiles).toMatchObject([{ mime: 'image/jpeg' }]));
});

it.each([
  [1_000_000_000, /\/Sleeve study\.jpg$/],
  [0, /\/uploads\//],
])('with %i free bytes saves a copy from the path %s', async (freeBytes, expectedPath) => {
  const { api, device } = await renderProject();
  api.failRequests('POST /projects/{id}/items', { code: 'not_found' });
  await addWork(device, [{ name: 'Sleeve study.HEIC', mime: 'image/heic' }]);
  await pressButtons(/wasn’t saved/);
  device.fileSystem.setFreeBytes(freeBytes);

  await pressButtons('Save a copy');

  await waitFor(() => expect(device.sharing.sharedFiles[0].path).toMatch(expectedPath));
});

it('stores 60 offline photos once each and in order, despite a restart and lost responses', async () => {
  const { api, device, restartApp } = await renderProject();
  await act(async () => device.setNetwork('offline'));
  const files = device.pickers.selectFiles(
    Array.from({ length: 60 }, (_, index) => ({ width: 1000 + index })),
  );
  const expectedChecksums = files.map(({ uri }) => hash('md5', readFileSync(fileURLToPath(uri))));
  const suspension = suspendImport(device, files[30]);
  await pressButtons('Add work', 'Choose from gallery');
  await suspension;

  await restartApp();
  await waitFor(() => expect(screen.getByText(/^60 of 60/)).toBeOnTheScreen());
  dropEveryFifthResponse(api);
  installQueueTimers();
  await act(async () => device.setNetwork('wifi'));
  await runQueuesUntil('Saved');

  const checksums = getStoredProject(api).items.map(
    ({ fileKey }) => api.database.files.getRow(fileKey).metadata.md5,
  );
  expect(checksums).toEqual(expectedChecksums);
  expect(api.database.files.listRows()).toHaveLength(60);
});
