import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderMaterial } from '@dev/testing/render-material';
import { fillField, pressButton, pressButtons } from '@dev/testing/user-actions';
import { listSentPositions, sendPageChanges, sendPdfEvent } from '@dev/testing/viewer-events';

const LOCATION = { pageNumber: 6, offset: 0.5 };
const OUTLINE = {
  sections: [{ title: 'Seams that move', depth: 0, location: LOCATION }],
  pageLabels: ['i', 'ii', '1', '2', '3', '4', '5', '6', '7', '8', '9', '10'],
};

const JUMPS = {
  'a bookmark': () => pressButtons('Contents', 'Seams that move, page 6, printed 4'),
  'a link': () => sendPdfEvent({ type: 'internalLinkPressed', location: LOCATION }),
  'a thumbnail': async () => {
    await pressButton('Contents');
    fireEvent.press(await screen.findByRole('tab', { name: 'Pages' }));
    await pressButton('Page 6, printed 4');
  },
};

async function goToPage(text, buttonName) {
  await pressButton('Go to page');
  await fillField('Page number', text);
  await pressButton(buttonName);
}

async function renderSecondPage() {
  const app = await renderMaterial({ type: 'pdf' });
  await sendPdfEvent({ type: 'outlineLoaded', outline: OUTLINE });
  await goToPage('ii', 'Go');
  await waitFor(() => expect(listSentPositions(app.api)).toEqual([2]));
  return app;
}

it.each(Object.keys(JUMPS))('keeps the saved position after a jump by %s', async (name) => {
  await renderSecondPage();

  await JUMPS[name]();
  await screen.findByText('Text of page 6');
  await pressButton('Back');

  expect(await screen.findByText(/^PDF · /)).toHaveTextContent(/page 2 of 12/);
});

it('returns to the origin of a jump', async () => {
  await renderSecondPage();
  await JUMPS['a link']();

  await pressButton('Back to page 2');

  expect(await screen.findByText('Text of page 2')).toBeOnTheScreen();
});

it('keeps the origin of a jump that is repeated', async () => {
  await renderSecondPage();
  await JUMPS['a link']();

  await JUMPS['a link']();

  expect(screen.getByRole('button', { name: 'Back to page 2' })).toBeOnTheScreen();
});

it('offers no return once the student has read on', async () => {
  await renderSecondPage();
  await JUMPS['a link']();

  await sendPageChanges(7, 8, 9, 10);

  expect(screen.queryByText(/^Back to page/)).toBeNull();
});

it('shows the current section in the header', async () => {
  await renderSecondPage();

  await sendPdfEvent({ type: 'sectionChanged', sectionIndex: 0 });

  expect(screen.getByText('Seams that move')).toBeOnTheScreen();
});

it.each([
  ['Page 3, printed 1', 3],
  ['Page 5, printed 3', 5],
])('offers "%s" for a number that is also a label', async (buttonName, expectedPageNumber) => {
  await renderSecondPage();

  await goToPage('3', buttonName);

  expect(await screen.findByText(`Text of page ${expectedPageNumber}`)).toBeOnTheScreen();
});
