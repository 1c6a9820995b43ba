import type { Config } from '../config.ts';
import { compileTemplate } from '../templates.ts';
import type { MailMessage } from './mailer.ts';

export interface MailEntry {
  caption: string;
  title: string;
  paragraphs?: string[];
}

/** Every string is plain text, which the HTML template escapes. */
export interface MailContent {
  subject: string;
  heading: string;
  /** They follow a greeting with the recipient's name. */
  paragraphs: string[];
  entries?: MailEntry[];
  /** Mail clients remove links whose scheme is not http or https. */
  action?: { label: string; url: string };
  footnote?: string;
  unsubscribeUrl?: string;
}

const renderText = compileTemplate('mail/message.txt.hbs', { noEscape: true });
const renderHtml = compileTemplate('mail/message.html.hbs');

/** One-click unsubscribe, by RFC 8058. `prepared` keeps the URL on the header's first line. */
function buildUnsubscribeHeaders(url: string): MailMessage['headers'] {
  return {
    'List-Unsubscribe': { prepared: true, value: `<${url}>` },
    'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
  };
}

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
    ...(content.unsubscribeUrl && { headers: buildUnsubscribeHeaders(content.unsubscribeUrl) }),
  };
}
