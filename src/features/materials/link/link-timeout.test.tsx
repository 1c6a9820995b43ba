import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderMaterial } from '@dev/testing/render-material';

/** Opens a link whose page stays at `loadedFraction` for 20 seconds. */
async function renderStalledLink(loadedFraction) {
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });
  await renderMaterial({ type: 'link' });
  fireEvent(await screen.findByTestId('link-host'), 'progress', loadedFraction);
  await act(() => jest.advanceTimersByTimeAsync(20_000));
}

it('offers Retry for a site that does not answer', async () => {
  await renderStalledLink(0.1);

  expect(screen.getByText('This page didn’t load')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('keeps a page that has partly loaded', async () => {
  await renderStalledLink(0.7);

  expect(screen.getByTestId('link-host')).toBeOnTheScreen();
});
