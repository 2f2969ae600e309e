import { SECOND_MS } from '@fernday/domain';

import { type Mailer, UnconfirmedDeliveryError, UnknownRecipientError } from './mailer';

/** Lower than the app's callable timeout of 30 s, so that the app receives an SMTP failure. */
const DEFAULT_TIMEOUT_MS = 8 * SECOND_MS;

/**
 * Matches a reply whose enhanced status code (RFC 3463 and 7505) means an unknown mailbox (5.1.1), an
 * unknown domain (5.1.2), a moved mailbox (5.1.6) or a domain without mail (5.1.10). The reply code
 * alone is ambiguous: servers also use 550 for policy and quota refusals.
 */
const UNKNOWN_RECIPIENT_REGEX = /^5\d\d[ -]5\.1\.(1|2|6|10)\b/;

export interface SmtpConfig {
  /** A nodemailer connection URL, such as `smtps://user:password@mail.example.com`. */
  url: string;
  from: string;
  /** When true, which is the default, an `smtp://` server must accept STARTTLS. */
  isTlsRequired?: boolean;
  timeoutMs?: number;
}

/** A rejection of nodemailer. `response` is the server's reply to `command`, if it sent one. */
interface SmtpError {
  command?: string;
  response?: string;
}

function toMailerError(error: SmtpError, isMessageTransmitted: boolean): unknown {
  const { command, response } = error;
  if (response === undefined) {
    return isMessageTransmitted
      ? new UnconfirmedDeliveryError(`The SMTP server did not answer the message: ${error}`)
      : error;
  }
  return command === 'RCPT TO' && UNKNOWN_RECIPIENT_REGEX.test(response)
    ? new UnknownRecipientError(String(error))
    : error;
}

export function createSmtpMailer({
  url,
  from,
  isTlsRequired = true,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: SmtpConfig): Mailer {
  return {
    async send(email) {
      // Loaded on first use, so that other functions start without it.
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        url,
        requireTLS: isTlsRequired,
        connectionTimeout: timeoutMs,
        greetingTimeout: timeoutMs,
        socketTimeout: timeoutMs,
      });

      // nodemailer reads the message stream only after the server has accepted the DATA command.
      let isMessageTransmitted = false;
      transport.use('stream', (mail, done) => {
        mail.message.processFunc(stream => stream.once('end', () => (isMessageTransmitted = true)));
        done();
      });

      await transport.sendMail({ ...email, from }).catch(error => {
        throw toMailerError(error, isMessageTransmitted);
      });
    },
  };
}
