import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestCourse, createTestStaff } from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { mockOpenKeyboard } from '@dev/testing/keyboard';
import { renderApp } from '@dev/testing/render-app';
import { fillField, pressButton } from '@dev/testing/user-actions';
import { playVideoTo } from '@dev/testing/viewer-events';

const SRT_FILE = { name: 'cowl.srt', mime: 'application/octet-stream' };

async function renderVideoEditor() {
  const api = createTestApi();
  const course = createTestCourse(api, { modules: [{ materials: [{ type: 'video' }] }] });
  const [{ id: materialId, moduleId }] = course.modules[0].materials;
  const params = { courseId: course.id, moduleId, materialId, type: 'video' };
  return renderApp({ api, user: createTestStaff(api), route: { name: 'MaterialEditor', params } });
}

async function waitForPatch(api) {
  await waitFor(() => expect(api.listRequests('PATCH /materials/{id}')).toHaveLength(1));
  return api.listRequests('PATCH /materials/{id}')[0].body;
}

it('saves a chapter that is marked during playback', async () => {
  const { api } = await renderVideoEditor();
  await pressButton(/^Mark steps/);
  await playVideoTo(62.4);

  await pressButton('Mark a step at 1:02');
  await fillField('Name of the step', 'Pin the shoulders');
  await pressButton('Add step');
  await pressButton('Save steps');

  expect(await waitForPatch(api)).toEqual({
    chapters: [{ startSeconds: 62, title: 'Pin the shoulders' }],
    expectedValues: { chapters: null },
  });
});

it('keeps the player in view while the keyboard of a sheet closes', async () => {
  mockOpenKeyboard(300);
  await renderVideoEditor();

  await pressButton(/^Mark steps/);

  expect(await screen.findByTestId('video-host')).toBeOnTheScreen();
});

it('hides the player while chapters are typed', async () => {
  await renderVideoEditor();
  await pressButton(/^Mark steps/);
  await screen.findByTestId('video-host');

  mockOpenKeyboard(300);
  fireEvent(screen.getByLabelText('One step a line'), 'focus');

  expect(screen.queryByTestId('video-host')).not.toBeOnTheScreen();
});

it('queues pasted chapters offline', async () => {
  const { device } = await renderVideoEditor();
  await pressButton(/^Mark steps/);
  await act(async () => device.setNetwork('offline'));

  await fillField('One step a line', '0:00 Mark\n0:40 Pin');
  await pressButton('Save steps');

  expect(await screen.findByText('2 steps')).toBeOnTheScreen();
});

it('names a pasted line that has no time', async () => {
  await renderVideoEditor();
  await pressButton(/^Mark steps/);

  await fillField('One step a line', '0:00 Mark\nPin');
  await pressButton('Save steps');

  expect(await screen.findByText(/^Line 2 needs a time/)).toBeOnTheScreen();
});

it('attaches an SRT file whose type the phone does not know', async () => {
  const { api, device } = await renderVideoEditor();
  device.pickers.selectFiles([SRT_FILE]);

  await pressButton(/^Add captions/);

  expect(await waitForPatch(api)).toMatchObject({ captionsKey: expect.any(String) });
});

it('names the cause when a caption file is refused', async () => {
  const { api, device } = await renderVideoEditor();
  api.failRequests('POST /files', { code: 'captions_encoding_unsupported' });
  device.pickers.selectFiles([SRT_FILE]);

  await pressButton(/^Add captions/);

  expect(await screen.findByText(/isn’t saved as UTF-8/)).toBeOnTheScreen();
});

async function replaceVideo(content) {
  const { api, device } = await renderVideoEditor();
  device.pickers.selectFiles([{ name: 'cowl.mp4', mime: 'video/mp4', ...content }]);
  await pressButton('Replace file');
  await pressButton('Choose from files');
  return waitForPatch(api);
}

it('sends a poster with a new video file', async () => {
  expect(await replaceVideo()).toHaveProperty('posterKey', expect.any(String));
});

it('sends a video that the phone cannot decode without a poster', async () => {
  jest.spyOn(console, 'warn').mockImplementation();

  expect(await replaceVideo({ isDecodable: false })).not.toHaveProperty('posterKey');
});
