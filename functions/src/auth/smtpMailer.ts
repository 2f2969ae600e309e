import { SECOND_MS } from '@fernday/domain';

import type { Mailer } from './mailer';

/** Lower than the app's callable timeout of 30 s, so that the app receives an SMTP failure. */
const SMTP_TIMEOUT_MS = 8 * SECOND_MS;

export interface SmtpConfig {
  /** A nodemailer connection URL, such as `smtps://user:password@mail.example.com`. */
  url: string;
  from: string;
}

export function createSmtpMailer({ url, from }: SmtpConfig): Mailer {
  return {
    async send(email) {
      // Loaded on first use, so that other functions start without it.
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        url,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      await transport.sendMail({ ...email, from });
    },
  };
}
