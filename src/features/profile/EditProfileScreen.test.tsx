import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createTestFile, createTestStaff, createTestStudent } from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { renderApp } from '@dev/testing/render-app';
import { doubleTapButton, fillFields, pressLastButton } from '@dev/testing/user-actions';

const route = { name: 'Tabs', params: { screen: 'Profile' } };

let api, user;
beforeEach(() => {
  api = createTestApi();
  user = createTestStudent(api, { phone: '020 7946 0958' });
});

const getStoredUser = () => api.database.users.getRow(user.id);

async function openForm() {
  const app = await renderApp({ api, user, route });
  await pressLastButton('Edit profile');
  return app;
}

describe('details', () => {
  it('sends only the changed fields', async () => {
    await openForm();
    await fillFields({ 'Phone (optional)': '', 'Bio (optional)': ' Knitwear ' });
    await userEvent.press(screen.getByRole('radio', { name: 'Interior' }));

    await pressLastButton('Save');

    await screen.findByText('Interior student');
    await waitFor(() =>
      expect(api.listRequests('PATCH /me').map(({ body }) => body)).toEqual([
        {
          phone: null,
          bio: 'Knitwear',
          programmeInterest: 'interior',
          expectedValues: { phone: '020 7946 0958', bio: null, programmeInterest: 'fashion' },
        },
      ]),
    );
  });

  it('saves once for a double tap', async () => {
    await openForm();
    await userEvent.press(screen.getByRole('radio', { name: 'Interior' }));

    await doubleTapButton('Save');

    await screen.findByText('Interior student');
    await waitFor(() => expect(api.listRequests('PATCH /me')).toHaveLength(1));
  });

  it.each([
    ['Full name', 'Enter your full name.', ' '],
    ['Phone (optional)', 'This number is too short.', '123'],
    ['Bio (optional)', 'Use at most 500 characters.', 'a'.repeat(501)],
  ])('refuses an invalid %s with "%s"', async (label, expectedMessage, text) => {
    await openForm();
    await fillFields({ [label]: text });

    await pressLastButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  describe('edited offline', () => {
    let device;
    beforeEach(async () => {
      ({ device } = await openForm());
      await act(async () => device.setNetwork('offline'));
      await fillFields({ 'Full name': 'Asha Rao' });
      await pressLastButton('Save');
      await screen.findByText('Asha Rao');
    });

    it('are marked as not synced', async () => {
      expect(await screen.findByText('Not synced yet')).toBeOnTheScreen();
    });

    it('are sent on reconnection', async () => {
      await act(async () => device.setNetwork('wifi'));

      await waitFor(() => expect(getStoredUser().fullName).toBe('Asha Rao'));
    });
  });

  it('counts an emoji as one character of the bio', async () => {
    await openForm();

    await fillFields({ 'Bio (optional)': '🧵'.repeat(500) });

    expect(screen.getByText('500 of 500 characters')).toBeOnTheScreen();
  });

  it('restores unsaved text after a restart', async () => {
    const app = await openForm();
    await fillFields({ 'Bio (optional)': 'Knitwear' });

    await app.restartApp();
    await app.openScreen('EditProfile');

    expect(await screen.findByLabelText('Bio (optional)')).toHaveDisplayValue('Knitwear');
  });

  it('saves a staff member’s name without a programme interest', async () => {
    user = createTestStaff(api);
    await openForm();
    await fillFields({ 'Full name': 'Inês Duarte' });

    await pressLastButton('Save');

    await screen.findByText('Inês Duarte');
    await waitFor(() =>
      expect(getStoredUser()).toMatchObject({ fullName: 'Inês Duarte', programmeInterest: null }),
    );
  });
});

describe('photo', () => {
  async function choosePhoto({ pickers }, source = 'Choose from gallery') {
    pickers.selectFiles([{}]);
    await pressLastButton(/^(Add a|Change) photo$/);
    await pressLastButton(source);
  }

  it.each(['Take a photo', 'Choose from gallery'])('is set with "%s"', async (source) => {
    const { device } = await openForm();

    await choosePhoto(device, source);

    await waitFor(() => expect(getStoredUser().photoKey).toEqual(expect.any(String)));
  });

  it('waits for a connection', async () => {
    const { device } = await openForm();
    await act(async () => device.setNetwork('offline'));
    await choosePhoto(device);
    await screen.findByText('waiting for connection');

    await act(async () => device.setNetwork('wifi'));

    await waitFor(() => expect(getStoredUser().photoKey).toEqual(expect.any(String)));
  });

  it('does not block the details when it is refused', async () => {
    const { device } = await openForm();
    api.failRequests('POST /files', { code: 'file_corrupt' });
    await choosePhoto(device);
    await screen.findByText('This file is damaged and can’t be opened.');

    await fillFields({ 'Full name': 'Asha Rao' });
    await pressLastButton('Save');

    await waitFor(() => expect(getStoredUser().fullName).toBe('Asha Rao'));
  });

  it('replaces a refused photo with the next one', async () => {
    const { device } = await openForm();
    api.failRequests('POST /files', { code: 'file_corrupt', count: 1 });
    await choosePhoto(device);
    await screen.findByText('This file is damaged and can’t be opened.');

    await choosePhoto(device);

    await waitFor(() => expect(getStoredUser().photoKey).toEqual(expect.any(String)));
  });

  it('is removed after a confirmation', async () => {
    const { fileKey } = createTestFile(api, { kind: 'image' });
    api.database.users.updateRow(user.id, { photoKey: fileKey });
    await openForm();

    await pressLastButton('Change photo');
    await pressLastButton('Remove photo');
    await pressLastButton('Remove');

    await waitFor(() => expect(getStoredUser().photoKey).toBeNull());
  });
});
