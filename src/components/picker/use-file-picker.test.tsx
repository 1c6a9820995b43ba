import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { act, screen, waitFor } from '@testing-library/react-native';
import { openStudentSession } from '@dev/testing/open-test-session';
import { renderComponent } from '@dev/testing/render-component';
import { doubleTapButton, pressButtons } from '@dev/testing/user-actions';
import { Button } from '../ui/Button';
import { FilePickerSheets } from './FilePickerSheets';
import { PreparingVideoStatus } from './PreparingVideoStatus';
import { useFilePicker } from './use-file-picker';

const WORK_OPTIONS = {
  target: 'project/1',
  purpose: 'work',
  kinds: ['image', 'pdf'],
  limit: { remainingCount: 3, message: 'A project holds at most 60 pieces.' },
};

function AddButton({ options }) {
  const picker = useFilePicker(options);
  return (
    <>
      <Button label="Add" onPress={picker.openPicker} />
      <PreparingVideoStatus picker={picker} />
      <FilePickerSheets picker={picker} title="Add work" />
    </>
  );
}

async function renderPicker(options = {}) {
  const { session, device } = await openStudentSession();
  const files = [];
  device.setNetwork('offline');
  const onFile = (file) => files.push(file);
  await renderComponent(<AddButton options={{ ...WORK_OPTIONS, onFile, ...options }} />, session);
  return { session, device, files };
}

function chooseFromGallery(device, selection) {
  device.pickers.selectFiles(selection);
  return pressButtons('Add', 'Choose from gallery');
}

it.each([
  [
    'resizes a 12-megapixel photo',
    { width: 3024, height: 4032 },
    { mime: 'image/jpeg', width: 1920, height: 2560 },
  ],
  [
    'resizes a photo over 20 MB',
    { width: 8000, height: 6000, sizeBytes: 30_000_000 },
    { sizeBytes: 900_000 },
  ],
  ['does not re-encode a small JPEG', { sizeBytes: 123_456 }, { sizeBytes: 123_456, width: 1600 }],
  [
    'converts a HEIC that is declared as JPEG without enlarging it',
    { mime: 'image/heic', declaredMime: 'image/jpeg' },
    { mime: 'image/jpeg', sizeBytes: 900_000, width: 1600 },
  ],
  [
    'keeps a large PNG that is declared as JPEG a PNG',
    { mime: 'image/png', declaredMime: 'image/jpeg', width: 5120 },
    { mime: 'image/png', width: 2560 },
  ],
  [
    'leaves a HEIC that it cannot decode to the server',
    { mime: 'image/heic', isDecodable: false },
    { mime: 'image/heic', width: null },
  ],
  [
    'accepts a PDF that has no declared type',
    { mime: 'application/pdf', declaredMime: '' },
    { mime: 'application/pdf' },
  ],
])('%s', async (_title, file, expectedFile) => {
  const { device, files } = await renderPicker();

  await chooseFromGallery(device, [file]);

  await waitFor(() => expect(files).toMatchObject([expectedFile]));
});

it.each([
  [{ mime: 'application/pdf', sizeBytes: 34_000_000 }, 'This file is 34 MB. The limit is 20 MB.'],
  [
    { mime: 'image/avif', isDecodable: false },
    'This type of file isn’t supported here. Choose a JPEG, PNG or HEIC image, or a PDF.',
  ],
  [{ width: 16_000, height: 12_000 }, 'This image is larger than 120 megapixels.'],
  [{ sizeBytes: 0 }, 'This file is damaged and can’t be opened.'],
])('refuses %j by name before sending it', async (file, expectedReason) => {
  const { device, session } = await renderPicker();

  await chooseFromGallery(device, [{ name: 'Final board', ...file }]);

  expect(await screen.findByText(expectedReason)).toBeOnTheScreen();
  expect(screen.getByText('Final board')).toBeOnTheScreen();
  expect(session.uploadQueue.store.getState()).toEqual({});
});

it.each([
  ['image/webp', 'image/jpeg'],
  ['image/avif', 'image/jpeg'],
  ['image/bmp', 'image/jpeg'],
  ['image/gif', 'image/png'],
  ['image/apng', 'image/png'],
])('converts %s that is declared as JPEG to %s', async (mime, expectedMime) => {
  const { device, files } = await renderPicker();

  await chooseFromGallery(device, [{ mime, declaredMime: 'image/jpeg' }]);

  await waitFor(() => expect(files).toMatchObject([{ mime: expectedMime, sizeBytes: 900_000 }]));
});

it('shows that a video is being prepared until the picker returns', async () => {
  const { device } = await renderPicker({ purpose: 'material', kinds: ['video'] });
  let finishExport;
  device.pickers.pickMedia = () => new Promise((resolve) => (finishExport = resolve));
  await pressButtons('Add', 'Choose from gallery');
  await screen.findByText(/^Preparing video/);

  await act(async () => finishExport([]));

  await waitFor(() => expect(screen.queryByText(/^Preparing video/)).toBeNull());
});

it('reports the storage shortfall', async () => {
  const { device } = await renderPicker();
  device.fileSystem.setFreeBytes(5_000_000);

  await chooseFromGallery(device, [{ sizeBytes: 8_000_000 }]);

  expect(
    await screen.findByText('Not enough space. Free up 23 MB on this phone.'),
  ).toBeOnTheScreen();
});

it('does not count a refused file against the limit', async () => {
  const { device, files } = await renderPicker();
  const selection = [...'abcdef'].map((name) => ({ name, sizeBytes: name === 'b' ? 0 : 1000 }));

  await chooseFromGallery(device, selection);

  await screen.findByText('The last 2 files');
  expect(files.map(({ name }) => name)).toEqual(['a', 'c', 'd']);
});

it('reports a file before it resizes the next', async () => {
  const { device, files } = await renderPicker();
  const { resizeImage } = device.imageResizer;
  const reportedCounts = [];
  device.imageResizer.resizeImage = (...args) => {
    reportedCounts.push(files.length);
    return resizeImage(...args);
  };

  await chooseFromGallery(device, Array(3).fill({ width: 4032 }));

  await waitFor(() => expect(reportedCounts).toEqual([0, 1, 2]));
});

it('deletes the picker’s copy once the queue has its own', async () => {
  const { device } = await renderPicker();
  const [{ uri }] = device.pickers.selectFiles([{}]);

  await pressButtons('Add', 'Take a photo');

  await waitFor(() => expect(existsSync(fileURLToPath(uri))).toBe(false));
  expect(device.fileSystem.listAllPaths()).toHaveLength(1);
});

it('opens the document picker directly when it accepts only PDFs', async () => {
  const { device } = await renderPicker({ kinds: ['pdf'] });

  await pressButtons('Add');

  await waitFor(() => expect(device.pickers.openedPickers).toEqual(['files']));
});

it('opens one picker for a double tap', async () => {
  const { device, files } = await renderPicker({ kinds: ['pdf'] });
  device.pickers.selectFiles([{ mime: 'application/pdf' }]);

  await doubleTapButton('Add');

  await waitFor(() => expect(files).toHaveLength(1));
  expect(device.pickers.openedPickers).toEqual(['files']);
});

describe.each([
  ['camera', 'Take a photo', 'Camera access is off', 'Choose from gallery', 'library'],
  ['library', 'Choose from gallery', 'Photo access is off', 'Choose from files', 'files'],
])('with the %s denied', (permission, sourceLabel, title, alternativeLabel, expectedPicker) => {
  async function openExplanation() {
    const { device } = await renderPicker();
    device.permissions.deniedPermissions.add(permission);
    await pressButtons('Add', sourceLabel);
    await screen.findByText(title);
    return device;
  }

  it('opens the settings', async () => {
    const device = await openExplanation();

    await pressButtons('Open settings');

    expect(device.permissions.getSettingsOpenCount()).toBe(1);
  });

  it('opens the alternative source', async () => {
    const device = await openExplanation();

    await pressButtons(alternativeLabel);

    await waitFor(() => expect(device.pickers.openedPickers).toEqual([expectedPicker]));
  });
});

it('explains the denied library after the denied camera', async () => {
  const { device } = await renderPicker();
  device.permissions.deniedPermissions.add('camera').add('library');
  await pressButtons('Add', 'Take a photo');
  await screen.findByText('Camera access is off');

  await pressButtons('Choose from gallery');

  expect(await screen.findByText('Photo access is off')).toBeOnTheScreen();
});
