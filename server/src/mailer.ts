import { createTransport } from 'nodemailer';

import type { MailConfig } from './config.js';

type Mail = { to: string; subject: string; text: string };

export type Mailer = { sendMail(mail: Mail): Promise<unknown> };

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: MailConfig): Mailer {
  return createTransport(SMTP_URL, { from: MAIL_FROM });
}
