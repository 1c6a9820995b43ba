import { screen, userEvent } from '@testing-library/react-native';
import { createFakePdf } from '@dev/fakes/device/pdf-viewer-page';
import {
  createTestCourse,
  createTestEnrollment,
  createTestFile,
  createTestStudent,
} from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { renderApp } from '@dev/testing/render-app';

const FILE_ROUTE = 'GET /files/{key}';

/** Starts the app on a module whose first material is a PDF of 2 MB and 12 pages. */
async function renderModule() {
  const api = createTestApi();
  const student = createTestStudent(api);
  const materials = [
    { type: 'pdf', title: 'Bias cutting handbook', file: { sizeBytes: 2_000_000 } },
    { type: 'text', body: 'Hang the toile overnight.' },
  ];
  const course = createTestCourse(api, { modules: [{ materials }] });
  createTestEnrollment(api, { student, course });
  const [module] = course.modules;
  const [material] = module.materials;
  const route = { name: 'Module', params: { courseId: course.id, moduleId: module.id } };
  const app = await renderApp({ api, user: student, route });
  await screen.findByText('Bias cutting handbook');

  const openPdf = (params) =>
    app.openScreen('Material', { courseId: course.id, materialId: material.id, ...params });
  return { ...app, material, openPdf };
}

/** Downloads the PDF, then replaces it on the server while the new file's responses are delayed. */
async function renderOutdatedCopy() {
  const { api, material, openPdf, restartApp } = await renderModule();
  await openPdf();
  await screen.findByText('Text of page 1');
  const bytes = createFakePdf({ pageTexts: ['Revised cover', 'Revised contents'] });
  api.database.materials.updateRow(material.id, {
    fileKey: createTestFile(api, { bytes }).fileKey,
  });
  const releaseResponses = api.delayResponses(FILE_ROUTE);
  await restartApp();
  await openPdf({ position: 2 });
  await screen.findByText('This copy is outdated');
  return releaseResponses;
}

it('downloads and shows the PDF when it is opened', async () => {
  const { openPdf } = await renderModule();

  await openPdf();

  expect(await screen.findByText('Text of page 1')).toBeVisible();
});

it('shows the progress of the download', async () => {
  const { api, openPdf } = await renderModule();
  api.delayResponses(FILE_ROUTE);

  await openPdf();

  expect(
    await screen.findByRole('progressbar', { name: 'Download of Bias cutting handbook' }),
  ).toBeVisible();
});

it('waits offline and opens when the connection returns', async () => {
  const { device, openPdf } = await renderModule();
  device.setNetwork('offline');
  await openPdf();
  await screen.findByText('This isn’t on your phone yet');

  device.setNetwork('cellular');

  expect(await screen.findByText('Text of page 1')).toBeVisible();
});

it('opens after a failed download is retried', async () => {
  const { api, openPdf } = await renderModule();
  api.failRequests(FILE_ROUTE, { code: 'file_not_found', count: 1 });
  await openPdf();

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Text of page 1')).toBeVisible();
});

it('says when the phone has too little space', async () => {
  const { device, openPdf } = await renderModule();
  device.fileSystem.setFreeBytes(500_000);

  await openPdf();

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

it('opens the next material from the scrubber', async () => {
  const { openPdf } = await renderModule();
  await openPdf();
  await screen.findByText('1 / 12');

  await userEvent.press(screen.getByRole('button', { name: 'Next' }));

  expect(await screen.findByText('Hang the toile overnight.')).toBeVisible();
});
