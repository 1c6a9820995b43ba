import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderCourseEditor } from '@dev/testing/render-course-editor';
import { fillField, pressButton } from '@dev/testing/user-actions';

async function insertImage(device) {
  device.pickers.selectFiles([{ name: 'toile.jpg' }]);
  await pressButton('Insert image');
  await pressButton('Choose from gallery');
  await screen.findByDisplayValue(/!\[toile]/);
}

async function writeLessonWithImage(device) {
  await pressButton('Add lesson');
  await fillField('Title', 'Darts');
  await fillField('Lesson', 'Pin the dart.');
  await insertImage(device);
}

it('previews a lesson without its Markdown syntax', async () => {
  await renderCourseEditor();
  await pressButton('Add lesson');
  await fillField('Lesson', 'Finding the grain');

  await pressButton('Heading');
  await userEvent.press(screen.getByRole('tab', { name: 'Preview' }));

  expect(await screen.findByRole('heading', { name: 'Finding the grain' })).toBeOnTheScreen();
});

it('uploads a lesson’s image before the lesson', async () => {
  const { api, device, waitForRequest } = await renderCourseEditor();
  await pressButton(/^Woven cloth/);
  await insertImage(device);

  await pressButton('Save');

  const { body } = await waitForRequest('PATCH /materials/{id}');
  const fileKey = api.database.files.listRows().at(-1).id;
  expect(body).toBe(`Pin the calico along the centre front.\n\n![toile](/files/${fileKey})\n\n`);
});

it('keeps the image of an unsaved lesson across a restart', async () => {
  const { device, restartApp } = await renderCourseEditor();
  await act(async () => device.setNetwork('offline'));
  await writeLessonWithImage(device);

  await restartApp();

  expect(device.fileSystem.listAllPaths()).toContainEqual(expect.stringContaining('/uploads/'));
});

it('removes an image from the text when its upload is cancelled', async () => {
  const { device } = await renderCourseEditor();
  await act(async () => device.setNetwork('offline'));
  await writeLessonWithImage(device);
  await screen.findByText('waiting for connection');

  await pressButton('Cancel upload of toile.jpg');

  expect(screen.getByLabelText('Lesson')).toHaveDisplayValue('Pin the dart.');
});

it('sends a queued lesson once its refused image is removed', async () => {
  const { api, device, waitForRequest } = await renderCourseEditor();
  await act(async () => device.setNetwork('offline'));
  await writeLessonWithImage(device);
  await pressButton('Save');
  api.failRequests('POST /files', { code: 'file_type_unsupported' });
  await pressButton(/^Darts/);
  await act(async () => device.setNetwork('wifi'));
  await screen.findByText(/^Not accepted/);

  await pressButton('Cancel upload of toile.jpg');
  await pressButton('Save');

  expect(await waitForRequest('POST /modules/{id}/materials')).toMatchObject({
    title: 'Darts',
    body: 'Pin the dart.\n\n',
  });
});

it('keeps a queued lesson before a later material when its image is removed', async () => {
  const { api, device } = await renderCourseEditor();
  await act(async () => device.setNetwork('offline'));
  await writeLessonWithImage(device);
  await pressButton('Save');
  await pressButton('Add lesson');
  await fillField('Title', 'Pleats');
  await fillField('Lesson', 'Press each fold.');
  await pressButton('Save');

  await pressButton(/^Darts/);
  await pressButton('Cancel upload of toile.jpg');
  await pressButton('Save');
  await act(async () => device.setNetwork('wifi'));

  await waitFor(() =>
    expect(api.listRequests('POST /modules/{id}/materials').map(({ body }) => body.title)).toEqual([
      'Darts',
      'Pleats',
    ]),
  );
});
