import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakePdf } from '@dev/fakes/device/pdf-viewer-page';
import { addWork, getStoredProject, renderProject } from '@dev/testing/project-screens';
import { fillField, pressButtons } from '@dev/testing/user-actions';

const ITEMS = [{ caption: 'Suit' }, { caption: 'Dress' }, { caption: 'Shirt' }];

const listCaptions = (api) => getStoredProject(api).items.map(({ caption }) => caption);

async function deleteItem(label) {
  await pressButtons(label, 'More options', 'Delete piece');
  await screen.findByText('Delete this piece?');
  await pressButtons('Delete piece');
}

it('opens at the pressed item', async () => {
  await renderProject({ items: ITEMS });

  await pressButtons('Dress');

  expect(await screen.findByRole('heading', { name: '2 of 3' })).toBeOnTheScreen();
});

it('saves a caption when typing pauses', async () => {
  const { api } = await renderProject({ items: [{}] });
  await pressButtons('Photo 1', 'Add a caption');

  await fillField('Caption', 'Linen suit ');

  await waitFor(() => expect(listCaptions(api)).toEqual(['Linen suit']));
});

it('captions eight photos in 9 taps', async () => {
  const { api } = await renderProject({ items: Array(8).fill({}) });
  const expectedCaptions = ['Front', 'Back', 'Side', 'Hem', 'Cuff', 'Yoke', 'Dart', 'Seam'];

  await pressButtons('Add captions');
  for (const caption of expectedCaptions) {
    await fillField('Caption', caption);
    await pressButtons(caption === 'Seam' ? 'Done' : 'Save and next');
  }

  await waitFor(() => expect(listCaptions(api)).toEqual(expectedCaptions));
});

it('moves an item to the start when it becomes the cover', async () => {
  const { api } = await renderProject({ items: ITEMS });

  await pressButtons('Shirt', 'More options', 'Use as cover');

  await waitFor(() => expect(listCaptions(api)).toEqual(['Shirt', 'Suit', 'Dress']));
});

it('keeps a reordered item visible', async () => {
  await renderProject({ items: ITEMS });

  await pressButtons('Shirt', 'More options', 'Use as cover');

  await screen.findByRole('heading', { name: '1 of 3' });
  expect(screen.getByRole('img', { name: 'Shirt' })).toBeOnTheScreen();
});

it('deletes an item after a confirmation', async () => {
  const { api } = await renderProject({ items: ITEMS });

  await deleteItem('Dress');

  await waitFor(() => expect(listCaptions(api)).toEqual(['Suit', 'Shirt']));
});

it('shows the next item after a deletion', async () => {
  await renderProject({ items: ITEMS });

  await deleteItem('Dress');

  expect(await screen.findByRole('img', { name: 'Shirt' })).toBeOnTheScreen();
});

it('returns to the project after deleting its only item', async () => {
  await renderProject({ items: [{}] });

  await deleteItem('Photo 1');

  expect(await screen.findByText('Add your first piece')).toBeOnTheScreen();
});

it('removes the saved files of a deleted item from the phone', async () => {
  const { device, project } = await renderProject({ items: [{}] });
  const listSavedPaths = () =>
    device.fileSystem.listAllPaths().filter((path) => path.includes(project.items[0].fileKey));
  await waitFor(() => expect(listSavedPaths()).toHaveLength(1));

  await deleteItem('Photo 1');

  await waitFor(() => expect(listSavedPaths()).toEqual([]));
});

it('shows a preview notice offline when the original is not saved', async () => {
  const { device } = await renderProject({ items: [{}] });
  await act(async () => device.setNetwork('offline'));

  await pressButtons('Photo 1');

  expect(
    await screen.findByText('Showing a preview. Full size needs a connection.'),
  ).toBeOnTheScreen();
});

it('opens a PDF in the reader', async () => {
  const bytes = Buffer.from(createFakePdf({ pageTexts: ['Spring lookbook'] }));
  await renderProject({ items: [{ kind: 'pdf', bytes }] });

  await pressButtons('PDF 1', 'Open PDF');

  expect(await screen.findByText('Spring lookbook')).toBeOnTheScreen();
});

it('opens an uploaded PDF offline', async () => {
  const { api, device } = await renderProject();
  await addWork(device, [{ mime: 'application/pdf' }], 'Choose from files');
  await waitFor(() => expect(getStoredProject(api).items).toHaveLength(1));
  await waitFor(() => expect(device.fileSystem.listAllPaths().join()).not.toContain('/uploads/'));
  await act(async () => device.setNetwork('offline'));

  await pressButtons('PDF 1', 'Open PDF');

  expect(await screen.findByText('Text of page 1')).toBeOnTheScreen();
});
