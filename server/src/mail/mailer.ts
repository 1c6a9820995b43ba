import { createTransport } from 'nodemailer';

export interface MailMessage {
  to: { name: string; address: string };
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<unknown>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  return createTransport(smtpUrl, { from });
}
