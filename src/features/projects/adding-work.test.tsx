import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { createTestStudent } from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { addWork, getStoredProject, renderProject } from '@dev/testing/project-screens';
import { renderApp } from '@dev/testing/render-app';
import { fillField, pressButtons } from '@dev/testing/user-actions';

const setNetwork = (device, network) => act(async () => device.setNetwork(network));
const waitForItemCount = (api, itemCount) =>
  waitFor(() => expect(getStoredProject(api).items).toHaveLength(itemCount));

it('shows every picked photo before the first is converted', async () => {
  const { device } = await renderProject();
  jest.spyOn(device.imageResizer, 'measureImage').mockReturnValue(new Promise(() => undefined));
  const expectedUris = device.pickers.selectFiles([{}, {}]).map(({ uri }) => uri);

  await pressButtons('Add work', 'Choose from gallery');

  const listImageSources = () => screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source);
  await waitFor(() => expect(listImageSources()).toEqual(expect.arrayContaining(expectedUris)));
});

it('shows the progress of an upload on its item', async () => {
  const { api, device } = await renderProject();
  api.delayResponses('POST /files');

  await addWork(device, [{}]);

  expect(await screen.findByRole('button', { name: /Photo 1.*Uploading/ })).toHaveTextContent(
    /50%/,
  );
});

it('adds the next photo after the server refuses one', async () => {
  const { api, device } = await renderProject();
  api.failRequests('POST /files', { code: 'file_too_large', count: 1 });

  await addWork(device, [{}, {}]);

  await waitForItemCount(api, 1);
});

describe('a file that the server refuses', () => {
  beforeEach(async () => {
    const { api, device } = await renderProject();
    api.failRequests('POST /files', { code: 'file_too_large' });
    await addWork(device, [{ mime: 'application/pdf', name: 'plans.pdf' }], 'Choose from files');
  });

  it('shows the cause on its tile', async () => {
    expect(await screen.findByText('This file is too large.')).toBeOnTheScreen();
  });

  it('shows its name when pressed', async () => {
    await pressButtons(/Not accepted/);

    expect(await screen.findByText('“plans.pdf” wasn’t added')).toBeOnTheScreen();
  });

  it('has no caption button or menu', async () => {
    await pressButtons(/Not accepted/);

    await screen.findByRole('button', { name: 'Remove' });
    expect(screen.queryByRole('button', { name: /caption|More options/ })).toBeNull();
  });

  it('can be removed', async () => {
    await pressButtons(/Not accepted/, 'Remove');

    expect(await screen.findByText('Add your first piece')).toBeOnTheScreen();
  });
});

describe('a refused photo before an accepted one', () => {
  let app;

  beforeEach(async () => {
    app = await renderProject();
    app.api.failRequests('POST /files', { code: 'file_too_large', count: 1 });
    await addWork(app.device, [{}, {}]);
    await waitForItemCount(app.api, 1);
  });

  it('is not counted', async () => {
    expect(await screen.findByText('1 of 60')).toBeOnTheScreen();
  });

  it('is not the cover', async () => {
    expect(await screen.findByRole('button', { name: 'Photo 1' })).toHaveTextContent('Cover');
  });

  it('is not offered for the portfolio', async () => {
    await app.openScreen('PortfolioPicker', {});

    expect(await screen.findAllByRole('checkbox')).toHaveLength(1);
  });
});

it('sends a new order while a refused file is queued', async () => {
  const { api, device } = await renderProject({ items: [{}, { caption: 'Skirt' }] });
  api.failRequests('POST /files', { code: 'file_too_large' });
  await addWork(device, [{}]);
  await screen.findByText('This file is too large.');

  await pressButtons('Skirt', 'More options', 'Use as cover');

  await waitFor(() => expect(getStoredProject(api).items[0].caption).toBe('Skirt'));
});

it('opens the camera in one tap from an empty project', async () => {
  const { api, device } = await renderProject();
  device.pickers.selectFiles([{}]);

  await pressButtons(/^Camera/);

  await waitForItemCount(api, 1);
  expect(device.pickers.openedPickers).toEqual(['camera']);
});

it('reports the excess files after the student has left the project', async () => {
  const { device } = await renderProject({ items: Array(59).fill({}) });
  let finishMeasuring;
  const size = new Promise((resolve) => (finishMeasuring = resolve));
  jest.spyOn(device.imageResizer, 'measureImage').mockReturnValueOnce(size);
  await addWork(device, [{}, {}, {}]);
  await pressButtons('Back');

  await act(async () => finishMeasuring({ width: 800, height: 600 }));

  expect(
    await screen.findByText('Not added: The last 2 files. A project holds at most 60 pieces.'),
  ).toBeOnTheScreen();
});

describe('with more files than the 60-item limit allows', () => {
  let api;
  beforeEach(async () => {
    const app = await renderProject({ items: Array(59).fill({}) });
    api = app.api;
    await addWork(app.device, [{}, {}, {}]);
  });

  it('fills the project', async () => {
    await waitForItemCount(api, 60);
  });

  it('reports the excess files', async () => {
    expect(await screen.findByText('The last 2 files')).toBeOnTheScreen();
    expect(screen.getByText('A project holds at most 60 pieces.')).toBeOnTheScreen();
  });
});

it('adds a gallery photo when only the camera is denied', async () => {
  const { api, device } = await renderProject();
  device.permissions.deniedPermissions.add('camera');
  await addWork(device, [{}], 'Take a photo');
  await screen.findByText('Camera access is off');

  await pressButtons('Choose from gallery');

  await waitForItemCount(api, 1);
  expect(device.pickers.openedPickers).toEqual(['library']);
});

it('uploads a queued photo after the system clears the picker’s temporary file', async () => {
  const { api, device } = await renderProject();
  await setNetwork(device, 'offline');
  const [{ uri }] = device.pickers.selectFiles([{}]);
  await pressButtons('Add work', 'Take a photo');
  await screen.findByText('waiting for connection');

  await device.pickers.deleteFile(uri);
  await setNetwork(device, 'wifi');

  await waitFor(() => expect(getStoredProject(api).items).toMatchObject([{ mime: 'image/jpeg' }]));
});

it('recovers a photo into its project when the app was terminated with the camera open', async () => {
  const { api, device, restartApp } = await renderProject();
  device.pickers.selectFilesAfterRestart([{}]);
  await pressButtons('Add work', 'Take a photo');
  await waitFor(() => expect(device.pickers.openedPickers).toEqual(['camera']));

  await restartApp();

  await waitForItemCount(api, 1);
  expect(screen.getByRole('heading', { name: 'Linen capsule' })).toBeOnTheScreen();
});

it('sends a project that was created, filled, captioned and reordered offline', async () => {
  const api = createTestApi();
  const route = { name: 'NewProject', params: {} };
  const { device, restartApp } = await renderApp({ api, user: createTestStudent(api), route });
  await setNetwork(device, 'offline');
  await fillField('Title', 'Linen capsule');
  await pressButtons('Create project');
  await addWork(device, [{}, { mime: 'image/png' }]);
  await pressButtons(/Photo 2/, 'More options', 'Use as cover', 'Add a caption');
  await fillField('Caption', 'Shirt flat');
  await pressButtons('Done');
  await screen.findByRole('img', { name: 'Shirt flat' });

  await restartApp();
  await setNetwork(device, 'wifi');

  await waitFor(() =>
    expect(getStoredProject(api).items).toMatchObject([
      { mime: 'image/png', caption: 'Shirt flat' },
      { mime: 'image/jpeg', caption: null },
    ]),
  );
});
