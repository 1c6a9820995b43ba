import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { MailContent } from '../../mail/render-mail.ts';
import type { Decision } from './enrollments.rules.ts';

export function buildDecisionMail(
  decision: Decision,
  { title, intakeDate }: { title: string; intakeDate: string },
  rejectionMessage: string | null,
): MailContent {
  if (decision === 'reject') {
    return {
      subject: `Your application for ${title}`,
      heading: 'Your application wasn’t accepted',
      paragraphs: [
        `Thank you for applying for ${title}. We’re sorry that we can’t offer you a seat this time.`,
        ...(rejectionMessage?.split(/\s*\n\s*/) ?? []),
        'You’re welcome to apply again, or to choose another course in the Croquis app.',
      ],
    };
  }
  return {
    subject: `You’re enrolled in ${title}`,
    heading: 'Your application was approved',
    paragraphs: [
      `You have a seat in ${title}, for the intake of ${format(parseISO(intakeDate), 'd MMMM yyyy')}.`,
      'Open the Croquis app to see the modules, and to download materials for studying offline.',
    ],
  };
}
