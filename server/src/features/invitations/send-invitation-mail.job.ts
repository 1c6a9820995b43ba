import { and, eq } from 'drizzle-orm';
import { invitations } from '../../db/schema/invitations.ts';
import type { Job } from '../../jobs/job.ts';
import { renderMail } from '../../mail/render-mail.ts';
import { generateToken, hashToken } from '../../tokens.ts';
import { findInvitation } from './find-invitation.ts';
import { buildInvitationMail } from './invitation-mail.ts';
import { isInvitationOpen } from './invitations.columns.ts';
import { INVITATION_PAGE_PATH } from './invitations.rules.ts';

/** Creates the token itself, so the queue never holds one. */
export const sendInvitationMailJob: Job<{ invitationId: string }> = {
  name: 'send_invitation_mail',
  async runJob({ config, database, mailer }, { invitationId }) {
    const token = generateToken();
    await database
      .update(invitations)
      .set({ tokenHash: hashToken(token) })
      .where(and(eq(invitations.id, invitationId), isInvitationOpen));
    const invitation = await findInvitation(database, token);
    if (!invitation) return;

    const recipient = { email: invitation.email, fullName: invitation.fullName ?? '' };
    const url = `${config.PUBLIC_URL}${INVITATION_PAGE_PATH}?token=${token}`;
    await mailer.sendMail(renderMail(config, recipient, buildInvitationMail(invitation, url)));
  },
};
