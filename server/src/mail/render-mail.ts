import type { Config } from '../config.ts';
import { compileTemplate } from '../templates.ts';
import type { MailMessage } from './mailer.ts';

/** Every string is plain text, which the HTML template escapes. */
export interface MailContent {
  subject: string;
  heading: string;
  /** They follow a greeting with the recipient's name. */
  paragraphs: string[];
  /** Mail clients remove links whose scheme is not http or https. */
  action?: { label: string; url: string };
  footnote?: string;
}

const renderText = compileTemplate('mail/message.txt.hbs', { noEscape: true });
const renderHtml = compileTemplate('mail/message.html.hbs');

export function renderMail(
  config: Pick<Config, 'PUBLIC_URL'>,
  { fullName, email }: { fullName: string; email: string },
  content: MailContent,
): MailMessage {
  const context = { ...content, fullName, publicUrl: config.PUBLIC_URL };
  return {
    to: { name: fullName, address: email },
    subject: content.subject,
    text: renderText(context),
    html: renderHtml(context),
  };
}
