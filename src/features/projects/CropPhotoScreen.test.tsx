import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readStoredFile } from '@dev/fakes/api/resources/file-storage';
import { createTestFile } from '@dev/testing/factories';
import { addWork, getStoredProject, renderProject } from '@dev/testing/project-screens';
import { UPLOAD_ROUTE } from '@dev/testing/queue-fixtures';
import { renderApp } from '@dev/testing/render-app';
import { createSubmittingStudent, submitItems } from '@dev/testing/submitting-student';
import { pressButtons } from '@dev/testing/user-actions';

const bytes = Buffer.from('\xff\xd8\xff{"width":1600,"height":1200,"isDecodable":true}', 'latin1');

function readImage(api, item = getStoredProject(api).items[0]) {
  const text = Buffer.from(readStoredFile(api.database, item.fileKey)).toString();
  return JSON.parse(text.slice(text.indexOf('{')));
}

async function rotatePhoto(label) {
  await pressButtons(label, 'Crop and rotate', 'Rotate', 'Save');
  await screen.findByRole('button', { name: 'Crop and rotate' });
}

it('crops a photo to the moved corner', async () => {
  const { api } = await renderProject({ items: [{ bytes }] });
  await pressButtons('Photo 1', 'Crop and rotate');

  fireEvent(await screen.findByLabelText('Top left corner'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await pressButtons('Save');

  await waitFor(() => expect(readImage(api)).toMatchObject({ width: 1520, height: 1140 }));
});

it('sends a photo that was added and rotated offline, after a restart', async () => {
  const { api, device, restartApp } = await renderProject();
  await act(async () => device.setNetwork('offline'));
  await addWork(device, [{}]);
  await rotatePhoto(/^Photo 1/);

  await restartApp();
  await act(async () => device.setNetwork('wifi'));

  await waitFor(() => expect(readImage(api)).toMatchObject({ width: 1200, height: 1600 }));
});

it('submits a photo as it was when the submission was queued', async () => {
  const { project, route, ...student } = createSubmittingStudent();
  const { api, device, openScreen } = await renderApp({ ...student, route });
  await screen.findByRole('button', { name: 'Hand in work' });
  await openScreen('Project', { projectId: project.id });
  await screen.findByRole('button', { name: 'Add work' });
  await act(async () => device.setNetwork('offline'));
  await addWork(device, [{}]);
  await screen.findByText('waiting for connection');
  await pressButtons('Back');
  await submitItems(/^Photo 4/);
  await screen.findByRole('heading', { name: 'First toile' });
  await openScreen('Project', { projectId: project.id });

  await rotatePhoto(/^Photo 4/);
  await act(async () => device.setNetwork('wifi'));

  await waitFor(() => expect(readImage(api, getStoredProject(api).items[3]).width).toBe(1200));
  expect(readImage(api, api.database.submissions.listRows()[0].items[0]).width).toBe(1600);
});

it('shows the previous photo when the server refuses the cropped one', async () => {
  const { api } = await renderProject({ items: [{ bytes }] });
  api.failRequests(UPLOAD_ROUTE, { code: 'file_corrupt' });

  await rotatePhoto('Photo 1');
  await pressButtons('Back');

  await screen.findByRole('button', { name: /wasn’t saved/ });
  expect(screen.getByRole('button', { name: 'Photo 1' })).toHaveTextContent('Cover');
});

describe('a photo that another phone has cropped meanwhile', () => {
  let api, savedKey;
  beforeEach(async () => {
    const app = await renderProject({ items: [{ bytes }] });
    api = app.api;
    savedKey = createTestFile(api, { kind: 'image' }).fileKey;
    await pressButtons('Photo 1', 'Crop and rotate', 'Rotate');
    api.database.workItems.updateRow(app.project.items[0].id, { fileKey: savedKey });
    await pressButtons('Save');
    await screen.findByRole('heading', { name: 'This piece changed while you edited it' });
  });

  it('is called a photo in the conflict sheet', () => {
    expect(screen.getByText(/^Choose which photo to keep/)).toBeOnTheScreen();
  });

  it('is replaced with Use mine', async () => {
    await pressButtons('Use mine');

    await waitFor(() => expect(readImage(api)).toMatchObject({ width: 1200, height: 1600 }));
  });

  it('is unchanged with Keep saved', async () => {
    await pressButtons('Keep saved', 'Back');

    await screen.findByText('Saved');
    expect(getStoredProject(api).items[0].fileKey).toBe(savedKey);
  });
});

it('cannot save offline when the original is not on the phone', async () => {
  const { device } = await renderProject({ items: [{ bytes }] });
  await act(async () => device.setNetwork('offline'));

  await pressButtons('Photo 1', 'Crop and rotate', 'Rotate');

  await screen.findByText(/^The full-size photo isn’t on this phone/);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('does not offer to crop a PDF', async () => {
  await renderProject({ items: [{ kind: 'pdf' }] });

  await pressButtons('PDF 1');

  await screen.findByRole('button', { name: 'Open PDF' });
  expect(screen.queryByRole('button', { name: 'Crop and rotate' })).toBeNull();
});
