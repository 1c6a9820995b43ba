import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, renderCourseEditor } from '@dev/testing/render-course-editor';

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
  await act(async () => device.connectivity.setState({ isOnline: false }));
  device.pickers.selectFiles([PDF]);
  await pressButton('Add PDF');
  await screen.findByText('waiting for connection');

  await pressButton('Cancel upload of Bias_cutting.pdf');

  await waitFor(() => expect(screen.queryByText('Bias cutting')).toBeNull());
});

it('replaces a file', async () => {
  const { device } = await renderCourseEditor();
  await pressButton(/^Handbook/);
  device.pickers.selectFiles([{ ...PDF, sizeBytes: 7000 }]);

  await pressButton('Replace file');

  expect(await screen.findByText('7 KB')).toBeOnTheScreen();
});

it('keeps the current file when its replacement is cancelled', async () => {
  const { device } = await renderCourseEditor();
  await act(async () => device.connectivity.setState({ isOnline: false }));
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

it('refuses a YouTube playlist as a video', async () => {
  await renderCourseEditor();
  await pressButton('Add video');
  await pressButton('Use a YouTube address');

  await fillField('Title', 'Hems');
  await fillField('YouTube address', 'youtube.com/playlist?list=PL123');
  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/one YouTube video/);
});

it('previews a lesson without its Markdown syntax', async () => {
  await renderCourseEditor();
  await pressButton('Add text');
  await fillField('Lesson', 'Finding the grain');

  await pressButton('Heading');
  await userEvent.press(screen.getByRole('tab', { name: 'Preview' }));

  expect(await screen.findByRole('heading', { name: 'Finding the grain' })).toBeOnTheScreen();
});

it('uploads a lesson’s image before the lesson', async () => {
  const { api, device, waitForRequest } = await renderCourseEditor();
  await pressButton(/^Woven cloth/);
  device.pickers.selectFiles([{ name: 'toile.jpg' }]);
  await pressButton('Insert image');
  await pressButton('Choose from gallery');
  await screen.findByDisplayValue(/!\[toile]/);

  await pressButton('Save');

  const { body } = await waitForRequest('PATCH /materials/{id}');
  const fileKey = api.database.files.listRows().at(-1).id;
  expect(body).toBe(`Pin the calico along the centre front.\n\n![toile](/files/${fileKey})\n\n`);
});
