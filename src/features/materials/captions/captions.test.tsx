import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createTestFile } from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { renderModuleWithMaterials } from '@dev/testing/render-material';
import { pressButton } from '@dev/testing/user-actions';
import { playVideoTo } from '@dev/testing/viewer-events';

const CUES = [
  { startSeconds: 2, endSeconds: 5, text: 'Fold the cloth' },
  { startSeconds: 62, endSeconds: 65, text: 'so that the selvedge' },
  { startSeconds: 65, endSeconds: 68, text: 'lies on the cross grain' },
];

function renderModule(values = {}) {
  const api = createTestApi();
  const bytes = Buffer.from(JSON.stringify({ cues: CUES }));
  const captionsKey = createTestFile(api, { bytes, mime: 'text/vtt' }).fileKey;
  return renderModuleWithMaterials(
    [{ type: 'video', title: 'Cowl neck', captionsKey, ...values }],
    api,
  );
}

async function renderVideoAt(seconds) {
  await (await renderModule()).openMaterial();
  await screen.findByText('Fold the cloth');
  await playVideoTo(seconds);
}

it('shows the current cue over the video and in the transcript', async () => {
  await renderVideoAt(63);

  expect(screen.getByTestId('caption')).toHaveTextContent('so that the selvedge');
  expect(screen.getByRole('button', { selected: true })).toHaveTextContent(/selvedge/);
});

it('shows the current cue below a YouTube player', async () => {
  await (await renderModule({ url: 'https://youtu.be/abcdefghijk' })).openMaterial();
  await screen.findByText('Fold the cloth');

  fireEvent(screen.getByTestId('youtube-host'), 'timeUpdate', 63);

  const footer = within(screen.getByTestId('player-footer'));
  expect(footer.getByText('so that the selvedge')).toBeOnTheScreen();
});

it('shows no caption between cues', async () => {
  await renderVideoAt(30);

  expect(screen.queryByTestId('caption')).not.toBeOnTheScreen();
});

it('hides the captions when they are switched off', async () => {
  await renderVideoAt(63);
  await pressButton('Video settings');

  await act(async () => fireEvent.press(screen.getByRole('switch', { name: 'Captions' })));

  expect(screen.queryByTestId('caption', { includeHiddenElements: true })).toBeNull();
});

it('seeks to a cue of the transcript', async () => {
  await renderVideoAt(1);

  await pressButton(/cross grain/);

  expect(screen.getByTestId('video-host')).toHaveTextContent('seekTo 65');
});

it.each(['selvedge', 'selvedge lies'])(
  'opens the only search result for %j at its cue',
  async (query) => {
    const app = await renderModule();
    await app.openScreen('Search');
    fireEvent.changeText(screen.getByRole('searchbox'), query);

    await pressButton(/Cowl neck/);

    expect(app.getCurrentRoute().params.position).toBe(62);
  },
);
