import { format, parseISO } from 'date-fns';
import type { MailContent } from '../../mail/render-mail.ts';
import { INVITATION_LIFETIME_DAYS } from './invitations.rules.ts';
import type { InvitationPreview } from './invitations.schemas.ts';

type InvitationSubject = Pick<InvitationPreview, 'course' | 'inviterName'>;

export function describeInvitation({ course, inviterName }: InvitationSubject): string {
  const opening = inviterName ? `${inviterName} has invited you` : 'You’re invited';
  if (!course) return `${opening} to join the staff on Croquis, the institute’s app.`;
  const intake = format(parseISO(course.intakeDate), 'd MMMM yyyy');
  return `${opening} to join ${course.title}, for the intake of ${intake}.`;
}

export function buildInvitationMail(invitation: InvitationSubject, url: string): MailContent {
  const { course } = invitation;
  return {
    subject: course ? `You’re invited to ${course.title}` : 'Join the staff on Croquis',
    heading: course ? 'Join your course' : 'Join the staff',
    paragraphs: [
      describeInvitation(invitation),
      `The link works once, for ${INVITATION_LIFETIME_DAYS} days, and only for this email address.`,
    ],
    action: { label: course ? 'Accept invitation' : 'Choose a password', url },
    footnote: 'If you weren’t expecting this, ignore this email.',
  };
}
