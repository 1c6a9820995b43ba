import { screen } from '@testing-library/react-native';
import { createFakePdf } from '@dev/fakes/device/pdf-viewer-page';
import { FILE_ROUTE } from '@dev/testing/download-fixtures';
import { createTestFile } from '@dev/testing/factories';
import { renderModuleWithMaterials } from '@dev/testing/render-material';
import { pressButton } from '@dev/testing/user-actions';

/** Starts the app on a module whose first material is a PDF of 2 MB and 12 pages. */
function renderModule() {
  return renderModuleWithMaterials([
    { type: 'pdf', title: 'Bias cutting handbook', file: { sizeBytes: 2_000_000 } },
    { type: 'text', title: 'Hanging', body: 'Hang the toile overnight.' },
  ]);
}

/** Downloads the PDF, then replaces it on the server while the new file's responses are delayed. */
async function renderOutdatedCopy() {
  const { api, module, openMaterial, restartApp } = await renderModule();
  await openMaterial();
  await screen.findByText('Text of page 1');
  const bytes = createFakePdf({ pageTexts: ['Revised cover', 'Revised contents'] });
  api.database.materials.updateRow(module.materials[0].id, {
    fileKey: createTestFile(api, { bytes }).fileKey,
  });
  const releaseResponses = api.delayResponses(FILE_ROUTE);
  await restartApp();
  await openMaterial({ position: 2 });
  await screen.findByText('This copy is outdated');
  return releaseResponses;
}

it('downloads and shows the PDF when it is opened', async () => {
  const { openMaterial } = await renderModule();

  await openMaterial();

  expect(await screen.findByText('Text of page 1')).toBeVisible();
});

it('shows the progress of the download', async () => {
  const { api, openMaterial } = await renderModule();
  api.delayResponses(FILE_ROUTE);

  await openMaterial();

  expect(
    await screen.findByRole('progressbar', { name: 'Download of Bias cutting handbook' }),
  ).toBeVisible();
});

it('opens on reconnection', async () => {
  const { device, openMaterial } = await renderModule();
  device.setNetwork('offline');
  await openMaterial();
  await screen.findByText('This isn’t on your phone yet');

  device.setNetwork('cellular');

  expect(await screen.findByText('Text of page 1')).toBeVisible();
});

it('reports an unreachable server after the first attempt', async () => {
  const { api, openMaterial } = await renderModule();
  api.dropRequests(FILE_ROUTE);

  await openMaterial();
  await screen.findByRole('heading', { name: 'Trying again…' });

  expect(screen.getByText('The institute’s server can’t be reached.')).toBeVisible();
});

it('opens after a failed download is retried', async () => {
  const { api, openMaterial } = await renderModule();
  api.failRequests(FILE_ROUTE, { code: 'file_not_found', count: 1 });
  await openMaterial();

  await pressButton('Retry');

  expect(await screen.findByText('Text of page 1')).toBeVisible();
});

it('reports insufficient free space', async () => {
  const { device, openMaterial } = await renderModule();
  device.fileSystem.setFreeBytes(500_000);

  await openMaterial();

  expect(await screen.findByText(/^Not enough space\. Free up/)).toBeVisible();
});

it('opens an outdated copy while the new file downloads', async () => {
  await renderOutdatedCopy();

  expect(await screen.findByText('Text of page 2')).toBeVisible();
});

it('keeps the page when the new file replaces an outdated copy', async () => {
  const releaseResponses = await renderOutdatedCopy();

  releaseResponses();

  expect(await screen.findByText('Revised contents')).toBeVisible();
});

it('opens the next material from the menu', async () => {
  const { openMaterial } = await renderModule();
  await openMaterial();
  await screen.findByText('1 / 12');

  await pressButton('More options');
  await pressButton('Next material: Hanging');

  expect(await screen.findByText('Hang the toile overnight.')).toBeVisible();
});

it.each([
  [11, 0],
  [12, 1],
])('shows the next material on page %i of 12 in %i buttons', async (position, expectedCount) => {
  const { openMaterial } = await renderModule();

  await openMaterial({ position });
  await screen.findByText(`${position} / 12`);

  expect(screen.queryAllByText('Next material: Hanging')).toHaveLength(expectedCount);
});
