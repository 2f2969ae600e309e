import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import type { Email } from '../../functions/src/auth/mailer';
import { EMULATOR_HOST } from './ports';

export interface LocalSmtpServer {
  port: number;
  stop(): Promise<void>;
}

async function parseEmail(message: Readable): Promise<Email> {
  const { to, subject = '', text = '', html = '' } = await PostalMime.parse(await buffer(message));
  return { to: to?.[0]?.address ?? '', subject, text, html };
}

/** Accepts every message on loopback, passes it to `onEmail` and relays nothing. */
export async function startSmtpServer(
  port: number,
  onEmail: (email: Email) => Promise<void>,
): Promise<LocalSmtpServer> {
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(message, _session, callback) {
      parseEmail(message)
        .then(onEmail)
        .then(() => callback(), callback);
    },
  });
  smtpServer.on('error', error => console.warn('Local SMTP server:', error.message));
  const server = smtpServer.listen(port, EMULATOR_HOST);
  await once(server, 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
