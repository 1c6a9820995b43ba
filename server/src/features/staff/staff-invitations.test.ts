import { beforeEach, expect, it } from 'vitest';
import {
  acceptInvitation,
  createTestInvitation,
  receiveInvitationToken,
  registerInvitee,
} from '../../../test/support/invitation-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff, createTestStudent } from '../../../test/support/user-factories.ts';

const PASSWORD = 'design2024';
const EMAIL = 'marco@example.com';

const server = await startTestServer();
let manager;
beforeEach(async () => {
  manager = await createTestStaff(server, { password: PASSWORD, canManageStaff: true });
});

function inviteStaff({ client }, values) {
  return client.post('/staff/invitations').send({ email: EMAIL, password: PASSWORD, ...values });
}

it('creates a staff account without canManageStaff', async () => {
  await inviteStaff(manager).expect(201);
  const token = await receiveInvitationToken(server, EMAIL);

  await registerInvitee(server, { token }, { canManageStaff: true }).expect(201);

  expect((await manager.client.get('/staff')).body).toMatchObject({
    members: [{ id: manager.id }, { email: EMAIL, canManageStaff: false, isActive: true }],
    invitations: [],
  });
});

it('requires the password', async () => {
  const { body } = await inviteStaff(manager, { password: 'incorrect1' });

  expect(body.fieldErrors).toEqual({ password: 'wrong_password' });
});

it('requires canManageStaff to invite and to revoke', async () => {
  const tutor = await createTestStaff(server, { password: PASSWORD });
  const { id } = await createTestInvitation(server);

  expect((await inviteStaff(tutor)).status).toBe(403);
  expect((await tutor.client.delete(`/staff/invitations/${id}`)).status).toBe(403);
});

it('refuses the address of an existing account', async () => {
  const { email } = await createTestStudent(server);

  expect((await inviteStaff(manager, { email })).body.code).toBe('email_taken');
});

it('does not promote a student who registered after the invitation', async () => {
  const invitation = await createTestInvitation(server);
  const student = await createTestStudent(server, { email: invitation.email });

  expect((await acceptInvitation(student, invitation)).body.code).toBe('email_taken');
  expect((await registerInvitee(server, invitation)).body.code).toBe('email_taken');
  expect((await student.client.get('/me')).body.role).toBe('student');
});

it('replaces the open invitation of the same address', async () => {
  const invitation = await createTestInvitation(server, { email: EMAIL });

  await inviteStaff(manager).expect(201);

  expect((await registerInvitee(server, invitation)).body.code).toBe('invitation_invalid');
});

it('revokes an invitation', async () => {
  const invitation = await createTestInvitation(server);

  await manager.client.delete(`/staff/invitations/${invitation.id}`).expect(204);

  expect((await registerInvitee(server, invitation)).body.code).toBe('invitation_revoked');
});

it.each(['canManageStaff', 'isActive'])(
  'revokes the invitations of a sender who loses %s',
  async (field) => {
    const sender = await createTestStaff(server, { canManageStaff: true });
    const invitation = await createTestInvitation(server, { invitedBy: sender.id });

    await manager.client.patch(`/staff/${sender.id}`).send({ [field]: false, password: PASSWORD });

    expect((await registerInvitee(server, invitation)).body.code).toBe('invitation_revoked');
  },
);
