import { screen, waitFor } from '@testing-library/react-native';
import { createFakePdf } from '@dev/fakes/device/pdf-viewer-page';
import { createTestFile } from '@dev/testing/factories';
import { renderMaterial } from '@dev/testing/render-material';
import { fillField, pressButton } from '@dev/testing/user-actions';
import { sendPdfEvent } from '@dev/testing/viewer-events';

const QUOTATION = 'The fold is the true bias.';
const RECTANGLES = [{ pageNumber: 4, left: 36, bottom: 240, right: 160, top: 254 }];

async function renderSelection() {
  const app = await renderMaterial({ type: 'pdf', title: 'Handbook' });
  const selection = { text: QUOTATION, rectangles: RECTANGLES };
  await sendPdfEvent({ type: 'selectionChanged', selection });
  return { ...app, material: app.module.materials[0], notes: app.api.database.notes };
}

async function renderHighlight(network = 'wifi') {
  const app = await renderSelection();
  app.device.setNetwork(network);
  await pressButton('Highlight');
  await screen.findByTestId('pdf-highlight');
  return app;
}

describe('selected text', () => {
  it('is quoted by a note', async () => {
    const { notes } = await renderSelection();

    await pressButton('Note');
    await fillField('Your note', 'Chalk it.');
    await pressButton('Save note');

    const expectedNote = { pageNumber: 4, quotation: QUOTATION, body: 'Chalk it.' };
    await waitFor(() => expect(notes.listRows()).toMatchObject([expectedNote]));
  });

  it('is quoted by a question', async () => {
    await renderSelection();

    await pressButton('Ask');

    expect(await screen.findByText(QUOTATION)).toBeOnTheScreen();
  });

  it('is copied', async () => {
    const { device } = await renderSelection();

    await pressButton('Copy');

    expect(device.sharing.copiedTexts).toEqual([QUOTATION]);
  });
});

describe('a highlight', () => {
  it('is sent with its file on reconnection', async () => {
    const { device, material, notes } = await renderHighlight('offline');

    device.setNetwork('wifi');

    const highlight = { fileKey: material.fileKey, rectangles: RECTANGLES };
    await waitFor(() => expect(notes.listRows()).toMatchObject([{ highlight, body: '' }]));
  });

  it('is found by search', async () => {
    const { openScreen } = await renderHighlight();
    await openScreen('Search', {});

    await fillField(/^Search/, 'true bias');

    expect(await screen.findByText('Page 4 · Handbook')).toBeOnTheScreen();
  });

  it('is removed from its menu', async () => {
    const { notes } = await renderHighlight();
    await waitFor(() => expect(notes.listRows()).toHaveLength(1));

    await sendPdfEvent({ type: 'highlightPressed', id: notes.listRows()[0].id });
    await pressButton('Remove highlight');

    await waitFor(() => expect(notes.listRows()).toEqual([]));
  });

  it('keeps only its quotation once the file is replaced', async () => {
    const { api, material, openMaterial, restartApp } = await renderHighlight();
    const { fileKey } = createTestFile(api, { bytes: createFakePdf({ pageTexts: ['Revised'] }) });
    api.database.materials.updateRow(material.id, { fileKey });

    await restartApp();
    await openMaterial();
    await screen.findByText('Revised');
    await pressButton('My notes (1)');

    expect(await screen.findByText(QUOTATION)).toBeOnTheScreen();
    expect(screen.queryByTestId('pdf-highlight', { includeHiddenElements: true })).toBeNull();
  });
});
