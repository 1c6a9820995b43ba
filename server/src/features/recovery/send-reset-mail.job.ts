import { addMinutes } from 'date-fns';
import { eq } from 'drizzle-orm';
import { passwordResetTokens } from '../../db/schema/auth.ts';
import { users } from '../../db/schema/users.ts';
import type { Job } from '../../jobs/job.ts';
import { renderMail, type MailContent } from '../../mail/render-mail.ts';
import { generateToken, hashToken } from '../../tokens.ts';
import { RESET_LINK_LIFETIME_MINUTES } from './recovery.rules.ts';

function buildResetMail(url: string): MailContent {
  return {
    subject: 'Reset your Croquis password',
    heading: 'Reset your password',
    paragraphs: [
      'We received a request to reset the password of your Croquis account.',
      `The link works once, for ${RESET_LINK_LIFETIME_MINUTES} minutes.`,
    ],
    action: { label: 'Choose a new password', url },
    footnote: 'If you didn’t ask for this, ignore this email. Your password stays as it is.',
  };
}

/** Creates the token itself, so the queue never holds one. An unknown email has a null `userId`. */
export const sendResetMailJob: Job<{ userId: string | null }> = {
  name: 'send_reset_mail',
  async runJob({ config, database, clock, mailer }, { userId }) {
    const user = userId && (await database.query.users.findFirst({ where: eq(users.id, userId) }));
    if (!user || !user.isActive) return;

    const token = generateToken();
    await database.insert(passwordResetTokens).values({
      tokenHash: hashToken(token),
      userId: user.id,
      expiresAt: addMinutes(clock.now(), RESET_LINK_LIFETIME_MINUTES),
    });
    const url = `${config.PUBLIC_URL}/auth/reset-password?token=${token}`;
    await mailer.sendMail(renderMail(config, user, buildResetMail(url)));
  },
};
