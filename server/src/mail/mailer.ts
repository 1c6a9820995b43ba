import { createTransport, type SendMailOptions } from 'nodemailer';

/** A mail job has to end before `unlockAbandonedJobsJob` would run it a second time. */
const SMTP_TIMEOUTS = { connectionTimeout: 30_000, socketTimeout: 60_000 };

export interface MailMessage {
  to: { name: string; address: string };
  subject: string;
  text: string;
  html: string;
  headers?: SendMailOptions['headers'];
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<unknown>;
}

interface SmtpError {
  code?: string;
  command?: string;
  responseCode?: number;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({ url: smtpUrl, ...SMTP_TIMEOUTS }, { from });
  return {
    // A server's reply can quote the recipient or the reset link, so only its codes reach the log.
    sendMail: (message) =>
      transport.sendMail(message).catch(({ code, command, responseCode }: SmtpError) => {
        throw new Error(`SMTP failed: ${JSON.stringify({ code, command, responseCode })}`);
      }),
  };
}
