import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { openTestSession } from '@dev/testing/open-test-session';
import { renderMaterial, renderModuleWithMaterials } from '@dev/testing/render-material';
import { pressButton } from '@dev/testing/user-actions';
import { listSentPositions, playVideoTo, sendPageChanges } from '@dev/testing/viewer-events';

const PDF = { type: 'pdf', title: 'Bias cutting handbook' };
const VIDEO = { type: 'video', title: 'Draping a cowl neck' };
const YOUTUBE_VIDEO = { type: 'video', title: 'Narrow hem', url: 'https://youtu.be/abcdefghijk' };

/** Opens a PDF and reads on to page 2, which starts the interval between saves. */
async function renderOpenPdf() {
  const app = await renderMaterial(PDF);
  await sendPageChanges(2);
  await waitFor(() => expect(listSentPositions(app.api)).toEqual([2]));
  return app;
}

it('sends the last page when the student leaves', async () => {
  const { api } = await renderOpenPdf();

  await sendPageChanges(3, 4);
  await pressButton('Back');

  await waitFor(() => expect(listSentPositions(api).at(-1)).toBe(4));
});

it('sends the page when the app goes to the background', async () => {
  const addListenerSpy = jest.spyOn(AppState, 'addEventListener').mockClear();
  const { api } = await renderOpenPdf();
  await sendPageChanges(7);

  act(() => addListenerSpy.mock.calls.forEach(([, listener]) => listener('background')));

  await waitFor(() => expect(listSentPositions(api)).toEqual([2, 7]));
});

it('sends one request for several offline readings of a material', async () => {
  const { api, device, openMaterial } = await renderOpenPdf();
  await pressButton('Back');
  device.setNetwork('offline');
  for (const pageNumber of [4, 9]) {
    await openMaterial();
    await sendPageChanges(pageNumber);
    await pressButton('Back');
  }
  await screen.findByText(/^PDF · page 9 of 12/);

  device.setNetwork('wifi');

  await waitFor(() => expect(listSentPositions(api)).toEqual([2, 9]));
});

it('queues one entry for an hour of a video watched offline', async () => {
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });
  const { device } = await renderMaterial({ ...VIDEO, file: { durationSeconds: 7200 } });
  await pressButton(/^Download/);
  await screen.findByText(/^Saved on this phone/);
  fireEvent(screen.getByTestId('video-host'), 'load', 7200);
  device.setNetwork('offline');

  for (let seconds = 300; seconds <= 3600; seconds += 300) {
    fireEvent(screen.getByTestId('video-host'), 'timeUpdate', seconds);
    await act(() => jest.advanceTimersByTimeAsync(300_000));
  }
  await screen.unmountAsync();

  const { mutationQueue } = await openTestSession({ device });
  expect(mutationQueue.listMutations()).toMatchObject([{ payload: { position: 3600 } }]);
});

it('does not render the viewer again when a position is saved', async () => {
  const { api } = await renderMaterial(VIDEO);
  await playVideoTo(62);
  const { onTimeUpdate } = screen.getByTestId('video-host').props;

  await waitFor(() => expect(listSentPositions(api)).toEqual([62]));

  expect(screen.getByTestId('video-host').props.onTimeUpdate).toBe(onTimeUpdate);
});

it.each([
  [62, '1:02 of 5:00'],
  [295, '0:00 of 5:00'],
])('reopens a video that was left at second %d at %s', async (seconds, expectedText) => {
  await renderMaterial(VIDEO);
  await playVideoTo(seconds);
  await pressButton('Back');

  await pressButton(/min left|finished/);

  expect(await screen.findByLabelText('Video position')).toHaveAccessibilityValue({
    text: expectedText,
  });
});

it('shows the remaining time on the row of a partly viewed video', async () => {
  await renderMaterial(VIDEO);

  await playVideoTo(120);
  await pressButton('Back');

  expect(await screen.findByText(/^Video · 3 min left/)).toBeOnTheScreen();
});

it('shows a progress bar only on the row of a partly viewed material', async () => {
  await renderMaterial(VIDEO, PDF);

  await playVideoTo(120);
  await pressButton('Back');

  expect(await screen.findByLabelText('Your progress')).toHaveAccessibilityValue({ now: 40 });
});

it.each([
  ['YouTube · stopped at 1:02', YOUTUBE_VIDEO, 'youtube-host', ['timeUpdate', 62]],
  ['YouTube · finished', YOUTUBE_VIDEO, 'youtube-host', ['end']],
  ['Link · visited', { type: 'link' }, 'link-host', ['progress', 1]],
])('shows the row as "%s"', async (expectedText, material, hostId, event) => {
  await renderMaterial(material);

  fireEvent(await screen.findByTestId(hostId), ...event);
  await pressButton('Back');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('opens a PDF’s find with the route’s query', async () => {
  const { openMaterial } = await renderModuleWithMaterials([PDF]);

  await openMaterial({ position: 7, query: 'page 7' });

  expect(await screen.findByText('On page 7')).toBeOnTheScreen();
});

it('returns to the last page, not the requested one, after an expired sign-in', async () => {
  const { api, device, student, openMaterial } = await renderModuleWithMaterials([PDF]);
  await openMaterial({ position: 3 });
  await screen.findByText('Text of page 3');
  device.setNetwork('offline');
  await sendPageChanges(9);
  api.revokeSessions();
  device.setNetwork('wifi');
  device.authBrowser.setCredentials(student);

  await pressButton('Sign in');

  expect(await screen.findByText(/^Text of page/)).toHaveTextContent(/^Text of page 9/);
});

it('changes the outline’s action from Start to Continue', async () => {
  const { module, openScreen } = await renderOpenPdf();

  await openScreen('CourseOutline', { courseId: module.courseId });

  expect(await screen.findByRole('button', { name: 'Continue module 1' })).toBeOnTheScreen();
});
