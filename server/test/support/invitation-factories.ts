import { addDays } from 'date-fns';
import { invitations } from '../../src/db/schema/invitations.ts';
import { generateToken, hashToken } from '../../src/tokens.ts';

/** Inserts an open invitation with its `token`. Without `course`, it is a staff invitation. */
export async function createTestInvitation(server, { course, ...values } = {}) {
  const token = generateToken();
  const [invitation] = await server.database
    .insert(invitations)
    .values({
      courseId: course?.id,
      email: `${crypto.randomUUID()}@example.com`,
      tokenHash: hashToken(token),
      invitedAt: new Date(),
      expiresAt: addDays(new Date(), 14),
      ...values,
    })
    .returning();
  return { ...invitation, token };
}

/** Runs the mail jobs, and returns the token of the last link that was mailed to `email`. */
export async function receiveInvitationToken(server, email) {
  await server.runPendingJobs();
  const mail = server.sentMail.findLast(({ to }) => to.address === email);
  return mail.text.match(/\/pages\/invitation\?token=(\S+)/)[1];
}

export function registerInvitee(server, { token }, values = {}) {
  return server.visitorClient
    .post('/invitations/register')
    .send({ token, fullName: 'Nia Kamau', password: 'design2024', ...values });
}

export function acceptInvitation({ client }, { token }) {
  return client.post('/invitations/accept').send({ token });
}
