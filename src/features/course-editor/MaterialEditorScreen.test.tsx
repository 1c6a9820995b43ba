import { act, screen, waitFor } from '@testing-library/react-native';
import { renderCourseEditor } from '@dev/testing/render-course-editor';
import { fillField, pressButton } from '@dev/testing/user-actions';

const PDF = { name: 'Bias_cutting.pdf', mime: 'application/pdf' };

it('refuses an oversized PDF before sending it', async () => {
  const { api, device } = await renderCourseEditor();
  device.pickers.selectFiles([{ ...PDF, sizeBytes: 120_000_000 }]);

  await pressButton('Add PDF');

  expect(await screen.findByText(/The limit is 100 MB/)).toBeOnTheScreen();
  expect(api.listRequests('POST /files')).toEqual([]);
});

it('removes a material whose upload is cancelled', async () => {
  const { device } = await renderCourseEditor();
  await act(async () => device.setNetwork('offline'));
  device.pickers.selectFiles([PDF]);
  await pressButton('Add PDF');
  await screen.findByText('waiting for connection');

  await pressButton('Cancel upload of Bias_cutting.pdf');

  await waitFor(() => expect(screen.queryByText('Bias cutting')).not.toBeOnTheScreen());
});

it('closes the editor of a new material when its upload is cancelled', async () => {
  const { device } = await renderCourseEditor();
  await act(async () => device.setNetwork('offline'));
  device.pickers.selectFiles([PDF]);
  await pressButton('Add PDF');
  await pressButton(/^Bias cutting/);

  await pressButton('Cancel upload of Bias_cutting.pdf');

  expect(await screen.findByRole('button', { name: 'Add module' })).toBeOnTheScreen();
});

it('replaces the line breaks of a pasted title with spaces', async () => {
  await renderCourseEditor();
  await pressButton(/^Woven cloth/);

  await fillField('Title', 'Warp\r\nand\nweft');

  expect(screen.getByLabelText('Title')).toHaveProp('value', 'Warp and weft');
});

it('shows the unsaved text of a lesson that another user has deleted', async () => {
  const { api, course, device } = await renderCourseEditor();
  await act(async () => device.setNetwork('offline'));
  await pressButton(/^Woven cloth/);
  await fillField('Lesson', 'Warp runs along the selvedge.');

  api.database.materials.deleteRows({ id: course.modules[0].materials[1].id });
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });
  jest.setSystemTime(Date.now() + 60_000);
  await act(async () => device.setNetwork('wifi'));

  expect(await screen.findByText('This has been deleted')).toBeOnTheScreen();
  expect(screen.getByText('Warp runs along the selvedge.')).toBeOnTheScreen();
});

it('finishes an upload after the editor is closed', async () => {
  const { api, device, waitForRequest } = await renderCourseEditor();
  const releaseUpload = api.delayResponses('POST /files');
  device.pickers.selectFiles([PDF]);
  await pressButton('Add PDF');
  await screen.findByLabelText('Uploading Bias_cutting.pdf');

  await pressButton('Back');
  await screen.findByText('Not synced yet');
  releaseUpload();

  expect(await waitForRequest('POST /modules/{id}/materials')).toMatchObject({
    type: 'pdf',
    title: 'Bias cutting',
  });
});

it('replaces a file', async () => {
  const { api, device, waitForRequest } = await renderCourseEditor();
  await pressButton(/^Handbook/);
  device.pickers.selectFiles([PDF]);

  await pressButton('Replace file');

  const body = await waitForRequest('PATCH /materials/{id}');
  expect(body).toEqual({
    fileKey: api.listRequests('POST /files')[0].query.fileKey,
    expectedValues: { fileKey: api.database.files.listRows()[0].id },
  });
});

it('keeps the current file when its replacement is cancelled', async () => {
  const { device } = await renderCourseEditor();
  await act(async () => device.setNetwork('offline'));
  await pressButton(/^Handbook/);
  device.pickers.selectFiles([PDF]);
  await pressButton('Replace file');

  await pressButton('Cancel upload of Bias_cutting.pdf');

  expect(await screen.findByText('2 KB')).toBeOnTheScreen();
});

it('adds https to a link that was typed without a scheme', async () => {
  const { waitForRequest } = await renderCourseEditor();

  await pressButton('Add link');
  await fillField('Title', 'Archive');
  await fillField('Web address', ' example.com/dresses ');
  await pressButton('Save');

  expect(await waitForRequest('POST /modules/{id}/materials')).toMatchObject({
    type: 'link',
    url: 'https://example.com/dresses',
  });
});

describe('a YouTube URL', () => {
  async function enterUrl(url) {
    const editor = await renderCourseEditor();
    await pressButton('Add video');
    await pressButton('Use a YouTube address');
    await fillField('Title', 'Hems');
    await fillField('YouTube address', url);
    return editor;
  }

  it.each([
    ['youtu.be/aqz-KE-bpKQ', 'YouTube video'],
    ['youtu.be/aqz-KE-bpKQ?t=95', 'YouTube video, from 1:35'],
  ])('%s is confirmed as %j', async (url, expectedText) => {
    await enterUrl(url);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('is saved with its start time', async () => {
    const { waitForRequest } = await enterUrl('youtu.be/aqz-KE-bpKQ?t=95 ');

    await pressButton('Save');

    expect(await waitForRequest('POST /modules/{id}/materials')).toMatchObject({
      type: 'video',
      url: 'https://youtu.be/aqz-KE-bpKQ?t=95',
    });
  });

  it('is refused when it names a playlist', async () => {
    await enterUrl('youtube.com/playlist?list=PL123');

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/one YouTube video/);
  });
});
