import { fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Button, Text } from 'react-native';
import {
  EDIT_ROUTE,
  enqueuePhoto,
  openQueueSession,
  runQueues,
  UPLOAD_ROUTE,
} from '@dev/testing/queue-fixtures';
import { enqueueEdit } from '@dev/testing/queue-simulation/edits';
import { renderComponent } from '@dev/testing/render-component';
import { useUpload } from './uploads';

function UploadRow({ fileKey }) {
  const upload = useUpload(fileKey);
  if (!upload) return <Text>No upload</Text>;
  return (
    <>
      <Text>{`${upload.label}: ${upload.errorMessage ?? upload.percent}`}</Text>
      <Button title="Retry" onPress={() => void upload.retryUpload()} />
      <Button title="Cancel" onPress={() => void upload.cancelUpload()} />
    </>
  );
}

async function renderRow(startFault) {
  const { session, ...fakes } = await openQueueSession();
  startFault(fakes);
  const fileKey = await enqueuePhoto(session);
  await enqueueEdit(session, { type: 'create', id: 'sleeve', fileKey });
  await runQueues();
  const onRender = jest.fn();
  await renderComponent(
    <Profiler id="row" onRender={onRender}>
      <UploadRow fileKey={fileKey} />
    </Profiler>,
    session,
  );
  return { ...fakes, session, onRender };
}

const delayUpload = ({ api }) => api.delayResponses(UPLOAD_ROUTE, { count: 1 });
const refuseEdit = ({ api }) => api.failRequests(EDIT_ROUTE, { code: 'project_full', count: 1 });

it.each([
  ['waiting for connection: 0', ({ device }) => device.setNetwork('offline')],
  ['Uploading: 50', delayUpload],
  [
    'Not accepted: This file is too large.',
    ({ api }) => api.failRequests(UPLOAD_ROUTE, { code: 'file_too_large' }),
  ],
  ['Upload failed: A project holds at most 60 pieces.', refuseEdit],
])('reports "%s"', async (expectedText, startFault) => {
  await renderRow(startFault);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('attaches the file on Retry', async () => {
  await renderRow(refuseEdit);

  fireEvent.press(screen.getByText('Retry'));

  expect(await screen.findByText('No upload')).toBeOnTheScreen();
});

it('removes the edit and the copy on Cancel', async () => {
  const { device, session } = await renderRow(delayUpload);

  fireEvent.press(screen.getByText('Cancel'));
  await screen.findByText('No upload');

  expect(session.mutationQueue.listMutations()).toEqual([]);
  expect(device.fileSystem.listAllPaths()).toEqual([]);
});

it('does not re-render while another file is uploaded and attached', async () => {
  const { session, onRender, listSentEdits } = await renderRow(delayUpload);
  onRender.mockClear();

  await enqueueEdit(session, {
    type: 'update',
    id: 'collar',
    fileKey: await enqueuePhoto(session),
  });
  await runQueues();

  expect(listSentEdits()).toEqual(['update collar']);
  expect(onRender).not.toHaveBeenCalled();
});
