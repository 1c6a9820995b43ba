import { beforeEach, describe, expect, it } from 'vitest';
import { requestResetToken } from '../../../test/support/reset-links.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff, createTestStudent } from '../../../test/support/user-factories.ts';

const PASSWORD = 'design2024';

const server = await startTestServer();
let manager, tutor;
beforeEach(async () => {
  manager = await createTestStaff(server, { password: PASSWORD, canManageStaff: true });
  tutor = await createTestStaff(server, { password: PASSWORD });
});

const updateMember = ({ client }, { id }, changes) =>
  client.patch(`/staff/${id}`).send({ password: PASSWORD, ...changes });
const logInUser = ({ email }) =>
  server.visitorClient.post('/auth/login').send({ email, password: PASSWORD });
const deleteAccount = ({ client }) => client.delete('/me').send({ confirmation: 'DELETE' });

it('refuses a staff member who grants themselves canManageStaff', async () => {
  expect((await updateMember(tutor, tutor, { canManageStaff: true })).status).toBe(403);
});

it('requires the password', async () => {
  const { body } = await updateMember(manager, tutor, { isActive: false, password: 'incorrect1' });

  expect(body.code).toBe('wrong_password');
});

it('returns 404 for the id of a student', async () => {
  const student = await createTestStudent(server);

  expect((await updateMember(manager, student, { canManageStaff: true })).status).toBe(404);
});

it('ignores role and canManageStaff in a profile update', async () => {
  const student = await createTestStudent(server);

  await student.client.patch('/me').send({ role: 'staff', canManageStaff: true });

  expect((await student.client.get('/staff')).status).toBe(403);
});

describe('a deactivated account', () => {
  let resetToken;
  beforeEach(async () => {
    resetToken = await requestResetToken(server, tutor.email);
    await updateMember(manager, tutor, { isActive: false }).expect(200);
  });

  it('loses its sessions', async () => {
    const { refreshToken } = tutor;

    expect((await tutor.client.get('/me')).status).toBe(401);
    expect((await server.visitorClient.post('/auth/refresh').send({ refreshToken })).status).toBe(
      401,
    );
  });

  it('cannot sign in', async () => {
    expect((await logInUser(tutor)).body.code).toBe('account_deactivated');
  });

  it('cannot use an earlier reset link', async () => {
    const { body } = await server.visitorClient
      .post('/auth/reset')
      .send({ token: resetToken, password: 'pattern2025' });

    expect(body.code).toBe('reset_link_invalid');
  });

  it('gets no new reset mail', async () => {
    await server.visitorClient.post('/auth/forgot').send({ email: tutor.email }).expect(200);

    await server.runPendingJobs();
    expect(server.sentMail).toHaveLength(1);
  });

  it('can sign in after its reactivation', async () => {
    await updateMember(manager, tutor, { isActive: true });

    expect((await logInUser(tutor)).status).toBe(200);
  });
});

describe('the last manager', () => {
  it.each(['canManageStaff', 'isActive'])('cannot lose %s', async (field) => {
    expect((await updateMember(manager, manager, { [field]: false })).body.code).toBe(
      'last_staff_manager',
    );
  });

  it('cannot delete their account until another member has canManageStaff', async () => {
    expect((await deleteAccount(manager)).body.code).toBe('last_staff_manager');

    await updateMember(manager, tutor, { canManageStaff: true });

    expect((await deleteAccount(manager)).status).toBe(204);
  });

  it('gets the reason on the hosted deletion page', async () => {
    const form = { email: manager.email, password: PASSWORD, confirmation: 'DELETE' };

    const { text } = await server.visitorClient
      .post('/pages/delete-account')
      .type('form')
      .send(form);

    expect(text).toContain('You’re the only one who can manage staff.');
  });

  it('remains when two managers deactivate each other concurrently', async () => {
    await updateMember(manager, tutor, { canManageStaff: true });

    const responses = await Promise.all([
      updateMember(manager, tutor, { isActive: false }),
      updateMember(tutor, manager, { isActive: false }),
    ]);

    expect(responses.filter(({ ok }) => ok)).toHaveLength(1);
  });
});
