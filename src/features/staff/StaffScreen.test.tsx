import { screen } from '@testing-library/react-native';
import { createTestStaff } from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { renderApp } from '@dev/testing/render-app';
import { fillFields, pressButton, pressLastButton } from '@dev/testing/user-actions';

let api;
beforeEach(() => {
  api = createTestApi();
  createTestStaff(api, { fullName: 'Marco Bellini' });
});

async function openStaffList() {
  await renderApp({ api, user: createTestStaff(api) });
  await pressButton('Staff');
}

it('shows a wrong password beside its field', async () => {
  const fieldErrors = { password: 'wrong_password' };
  api.failRequests('POST /staff/invitations', { code: 'wrong_password', fieldErrors });
  await openStaffList();
  await pressButton('Invite a colleague');

  await fillFields({ Email: 'hana@example.com', 'Your password': 'incorrect1' });
  await pressButton('Send invitation');

  expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen();
});

it('deactivates a colleague with the password', async () => {
  api.stubResponses('PATCH /staff/{id}', {});
  await openStaffList();
  await pressButton(/Marco Bellini/);
  await pressButton('Deactivate');

  await fillFields({ 'Your password': 'design2024' });
  await pressLastButton('Deactivate');

  await screen.findByText('Marco Bellini was deactivated.');
  expect(api.listRequests('PATCH /staff/{id}')).toMatchObject([
    { body: { isActive: false, password: 'design2024' } },
  ]);
});

it('has no actions without canManageStaff', async () => {
  api.stubResponses('GET /staff', ({ members }) => ({
    members: members.map((member) => ({ ...member, canManageStaff: false })),
    invitations: [],
  }));

  await openStaffList();

  await screen.findByText(/ask a colleague who manages staff/);
  expect(screen.queryByRole('button', { name: /Invite a colleague|Marco Bellini/ })).toBeNull();
});
