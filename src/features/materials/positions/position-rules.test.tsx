import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { updateMaterialRow } from '@dev/fakes/api/resources/materials';
import { renderMaterial } from '@dev/testing/render-material';
import { fillField, pressButton } from '@dev/testing/user-actions';
import { listSentPositions, playVideoTo, sendPageChanges } from '@dev/testing/viewer-events';

const PDF = { type: 'pdf', title: 'Bias cutting handbook' };

/** Opens a PDF of 12 pages, shows each of `pageNumbers`, and returns to the module. */
async function readPdf(...pageNumbers) {
  const app = await renderMaterial(PDF);
  await sendPageChanges(...pageNumbers);
  await pressButton('Back');
  await waitFor(() => expect(listSentPositions(app.api).at(-1)).toBe(pageNumbers.at(-1)));
  return app;
}

it('does not finish a PDF after a jump to its last page', async () => {
  await readPdf(12, 3);

  expect(await screen.findByText(/^PDF · /)).toHaveTextContent(/page 3 of 12/);
});

it('does not finish a PDF after Go to page from near its end', async () => {
  await renderMaterial(PDF);
  await sendPageChanges(10);

  await pressButton('Go to page');
  await fillField('Page number', '12');
  await pressButton('Go');
  await screen.findByText('Text of page 12');
  await sendPageChanges(3);
  await pressButton('Back');

  await waitFor(() => expect(screen.getByText(/^PDF · /)).toHaveTextContent(/page 3 of 12/));
});

it('keeps a PDF finished after the student goes back from its end', async () => {
  await readPdf(11, 12, 3);

  expect(await screen.findByText(/^PDF · finished/)).toBeOnTheScreen();
});

it('saves no page near a visited note until the student reads on', async () => {
  const { api, openMaterial } = await readPdf(10);

  await openMaterial({ position: 3 });
  await sendPageChanges(4, 5);

  await waitFor(() => expect(listSentPositions(api)).toHaveLength(2));
  expect(listSentPositions(api)).toEqual([10, 5]);
});

it('does not save the page of a match that find shows', async () => {
  const { api } = await renderMaterial(PDF);
  await screen.findByText('Text of page 1');
  await pressButton('Find in this PDF');

  fireEvent.changeText(screen.getByLabelText('Find in this PDF'), 'page 7');
  await screen.findByText('On page 7');
  await sendPageChanges(8, 9);

  await waitFor(() => expect(listSentPositions(api)).toHaveLength(1));
  expect(listSentPositions(api)).toEqual([9]);
});

it('saves no second near a visited note until the student watches on', async () => {
  const { api, openMaterial } = await renderMaterial({ type: 'video' });
  await pressButton('Back');

  await openMaterial({ position: 60 });
  for (const seconds of [65, 100]) await playVideoTo(seconds);

  await waitFor(() => expect(listSentPositions(api)).toHaveLength(1));
  expect(listSentPositions(api)).toEqual([100]);
});

it('drops the queued end of a video that staff have replaced', async () => {
  const url = 'https://youtu.be/abcdefghijk';
  const { api, device, module } = await renderMaterial({ type: 'video', url });
  const host = await screen.findByTestId('youtube-host');
  device.setNetwork('offline');
  fireEvent(host, 'end');
  await pressButton('Back');
  await screen.findByText(/^YouTube · finished/);
  updateMaterialRow(api.database, module.materials[0].id, { url: 'https://youtu.be/kjihgfedcba' });

  device.setNetwork('wifi');

  expect(await screen.findByText('YouTube')).toBeOnTheScreen();
});
