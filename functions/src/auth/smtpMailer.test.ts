import { startSmtpServer } from '../../../dev/emulators/smtpServer';
import type { Email } from './mailer';
import { createSmtpMailer } from './smtpMailer';

const EMAIL: Email = {
  to: 'sam@example.test',
  subject: 'It’s your code',
  text: 'Plain text\n',
  html: '<p>Rich text</p>\n',
};

function sendEmail(port: number): Promise<void> {
  return createSmtpMailer({ url: `smtp://127.0.0.1:${port}`, from: 'hello@example.test' }).send(
    EMAIL,
  );
}

it('delivers an e-mail over SMTP', async () => {
  const receivedEmails: Email[] = [];
  const server = await startSmtpServer(0, async email => void receivedEmails.push(email));

  await sendEmail(server.port).finally(server.stop);

  expect(receivedEmails).toEqual([
    {
      ...EMAIL,
      text: expect.stringContaining(EMAIL.text),
      html: expect.stringContaining(EMAIL.html),
    },
  ]);
});

it('rejects when the server refuses the message', async () => {
  const server = await startSmtpServer(0, () => Promise.reject(new Error('Mailbox is full')));

  await expect(sendEmail(server.port).finally(server.stop)).rejects.toThrow('Mailbox is full');
});
