import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createTestStudent } from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { renderApp } from '@dev/testing/render-app';
import { fillField, pressButton, pressLastButton } from '@dev/testing/user-actions';

let api;

beforeEach(async () => {
  api = createTestApi();
  const user = createTestStudent(api, { bio: 'Knitwear' });
  const app = await renderApp({ api, user, route: { name: 'EditProfile' } });
  await fillField('Bio (optional)', '');
  await pressLastButton('Back');
  await app.openScreen('EditProfile');
});

it('announces a restored draft', () => {
  expect(screen.getByText('Unsaved changes restored')).toBeOnTheScreen();
});

it('keeps the saved bio after Discard', async () => {
  await pressButton(/Discard/);
  await userEvent.press(screen.getByRole('radio', { name: 'Interior' }));

  await pressLastButton('Save');

  await waitFor(() =>
    expect(api.database.users.listRows()).toMatchObject([
      { bio: 'Knitwear', programmeInterest: 'interior' },
    ]),
  );
});

it('restores a discarded draft on Undo', async () => {
  await pressButton(/Discard/);

  await pressButton('Undo');

  expect(screen.getByLabelText('Bio (optional)')).toHaveDisplayValue('');
});
