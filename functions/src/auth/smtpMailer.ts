import { SECOND_MS } from '@fernday/domain';

import { type Mailer, RecipientRefusedError, UnconfirmedDeliveryError } from './mailer';

/** Lower than the app's callable timeout of 30 s, so that the app receives an SMTP failure. */
const DEFAULT_TIMEOUT_MS = 8 * SECOND_MS;

const MIN_PERMANENT_FAILURE_CODE = 500;

export interface SmtpConfig {
  /** A nodemailer connection URL, such as `smtps://user:password@mail.example.com`. */
  url: string;
  from: string;
  /** When true, which is the default, an `smtp://` server must accept STARTTLS. */
  isTlsRequired?: boolean;
  timeoutMs?: number;
}

/** A rejection of nodemailer. `responseCode` is set when the server has answered `command`. */
interface SmtpError {
  command?: string;
  responseCode?: number;
}

function toMailerError(error: SmtpError, isMessageTransmitted: boolean): unknown {
  const { command, responseCode } = error;
  if (responseCode === undefined) {
    return isMessageTransmitted
      ? new UnconfirmedDeliveryError(`The SMTP server did not answer the message: ${error}`)
      : error;
  }
  return command === 'RCPT TO' && responseCode >= MIN_PERMANENT_FAILURE_CODE
    ? new RecipientRefusedError(String(error))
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
