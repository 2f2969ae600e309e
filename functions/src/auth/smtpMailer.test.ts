import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

import { type Email, UnconfirmedDeliveryError, UnknownRecipientError } from './mailer';
import { createSmtpMailer } from './smtpMailer';

const EMAIL: Email = {
  to: "o'neill&co@example.test",
  subject: 'It’s your code',
  text: 'Plain text\n',
  html: '<p>Rich text</p>\n',
};

const STALL_TIMEOUT_MS = 2_000;

/** smtp-server's built-in certificate is self-signed. */
const TRUST_CERTIFICATE = 'tls.rejectUnauthorized=false';

let server: SMTPServer;

async function startServer(options: SMTPServerOptions = {}) {
  const logins: object[] = [];
  const messages: Buffer[] = [];
  const acknowledgeMessage = jest.fn((callback: (error?: Error) => void) => callback());
  server = new SMTPServer({
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth({ username, password }, { secure }, callback) {
      logins.push({ username, password, secure });
      callback(null, { user: username });
    },
    async onData(stream, _session, callback) {
      messages.push(await buffer(stream));
      acknowledgeMessage(callback);
    },
    ...options,
  });
  // A client that times out closes its socket, which the server reports as an error.
  server.on('error', () => {});
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;

  /** Resolves with the error of the mailer, or undefined. */
  function sendEmail({ query = TRUST_CERTIFICATE, timeoutMs = 10_000 } = {}) {
    const url = `smtp://fernday:p%40ss@127.0.0.1:${port}?${query}`;
    const mailer = createSmtpMailer({ url, from: 'hello@example.test', timeoutMs });
    return mailer.send(EMAIL).catch(error => error);
  }

  return { logins, messages, acknowledgeMessage, sendEmail };
}

function expectDefiniteFailure(error: unknown, expectedCode: string) {
  expect(error).toMatchObject({ code: expectedCode });
  expect(error).not.toBeInstanceOf(UnconfirmedDeliveryError);
}

// smtp-server warns on each start that its built-in certificate is not for production.
beforeAll(() => void jest.spyOn(console, 'error').mockImplementation());
afterEach(() => new Promise<void>(resolve => server.close(resolve)));

it('delivers an e-mail', async () => {
  const { messages, sendEmail } = await startServer();

  await sendEmail();

  expect(await PostalMime.parse(messages[0]!)).toMatchObject({
    to: [{ address: EMAIL.to }],
    subject: EMAIL.subject,
    text: expect.stringContaining(EMAIL.text),
    html: expect.stringContaining(EMAIL.html),
  });
});

describe('TLS', () => {
  it('authenticates after STARTTLS', async () => {
    const { logins, sendEmail } = await startServer();

    await sendEmail();

    expect(logins).toEqual([{ username: 'fernday', password: 'p@ss', secure: true }]);
  });

  it.each(['', 'ignoreTLS=true', 'requireTLS=false'])(
    'sends no password to a server without STARTTLS, with the URL query %p',
    async query => {
      const { logins, sendEmail } = await startServer({
        disabledCommands: ['STARTTLS'],
        allowInsecureAuth: true,
      });

      expectDefiniteFailure(await sendEmail({ query }), 'ETLS');
      expect(logins).toEqual([]);
    },
  );

  it('sends no password to a server with an untrusted certificate', async () => {
    const { logins, sendEmail } = await startServer();

    expect(String(await sendEmail({ query: '' }))).toContain('certificate');
    expect(logins).toEqual([]);
  });
});

describe('a definite failure, as opposed to an unconfirmed delivery', () => {
  it('is reported for a refused password', async () => {
    const { sendEmail } = await startServer({
      onAuth: (_auth, _session, callback) => callback(new Error('Invalid password')),
    });

    expectDefiniteFailure(await sendEmail(), 'EAUTH');
  });

  it('is reported for a refused message', async () => {
    const { acknowledgeMessage, sendEmail } = await startServer();
    acknowledgeMessage.mockImplementation(callback => callback(new Error('Mailbox is full')));

    expectDefiniteFailure(await sendEmail(), 'EMESSAGE');
  });

  it.each(['onConnect', 'onRcptTo'])('is reported for a stall in %s', async handlerName => {
    const { sendEmail } = await startServer({ [handlerName]: () => {} });

    expectDefiniteFailure(await sendEmail({ timeoutMs: STALL_TIMEOUT_MS }), 'ETIMEDOUT');
  });
});

it('reports a message that is not acknowledged in time as unconfirmed', async () => {
  const { acknowledgeMessage, messages, sendEmail } = await startServer();
  acknowledgeMessage.mockImplementation(() => {});

  const error = await sendEmail({ timeoutMs: STALL_TIMEOUT_MS });

  expect(messages).toHaveLength(1);
  expect(error).toBeInstanceOf(UnconfirmedDeliveryError);
});

describe('a refused recipient', () => {
  async function sendRefusedEmail(responseCode: number, message: string): Promise<unknown> {
    const refusal = Object.assign(new Error(message), { responseCode });
    const { sendEmail } = await startServer({
      onRcptTo: (_address, _session, callback) => callback(refusal),
    });
    return sendEmail();
  }

  it.each([
    [550, '5.1.1 User unknown'],
    [556, '5.1.10 Domain does not accept mail'],
  ])('is reported as unknown after the reply %d %s', async (responseCode, message) => {
    expect(await sendRefusedEmail(responseCode, message)).toBeInstanceOf(UnknownRecipientError);
  });

  it.each([
    [550, '5.7.1 Relaying denied'],
    [550, '5.4.5 Daily sending quota exceeded'],
    [552, '5.2.2 Mailbox full'],
    [553, '5.1.8 Sender address rejected'],
    [550, 'Mailbox unavailable'],
    [450, '4.1.1 Address not verified yet'],
  ])('is an ordinary failure after the reply %d %s', async (responseCode, message) => {
    expectDefiniteFailure(await sendRefusedEmail(responseCode, message), 'EENVELOPE');
  });
});
