import { SIGN_IN_CODE_RESEND_DELAY_MS, SIGN_IN_CODE_TTL_MS } from '@fernday/domain';

import { consumeRateLimit } from '../core/rateLimits';
import { createUser } from '../testing/factories';
import { expectRefusal, readAllDocuments } from '../testing/inspection';
import { setUpTestBackend } from '../testing/testBackend';
import { IP_DAILY_LIMIT, IP_HOURLY_LIMIT } from './codeRequestLimits';
import { createSignInSteps, EMAIL } from './testing/signInSteps';

const backend = setUpTestBackend();
const { requestCode, verifyCode, failAttempts } = createSignInSteps(backend);

it('e-mails a six-digit code to the normalized address', async () => {
  const code = await requestCode(' Sam@Example.test ');

  expect(backend.mailer.sentEmails).toMatchObject([
    { to: EMAIL, subject: `${code} is your Fernday code`, html: expect.stringContaining(code) },
  ]);
});

it('stores no code, e-mail address or IP address', async () => {
  const code = await requestCode(EMAIL, { ipAddress: '198.51.100.7' });

  const storedText = JSON.stringify(await readAllDocuments(backend));
  expect(storedText).toContain('signInCodes/');
  expect(storedText).not.toMatch(new RegExp(`\\b${code}\\b|example|198\\.51`));
});

it('returns the same response whether or not an account exists', async () => {
  await createUser(backend, 'ada');

  const knownReply = await backend.call('requestCode', null, { email: 'ada@example.test' });
  const unknownReply = await backend.call('requestCode', null, { email: 'nobody@example.test' });

  expect(knownReply).toEqual(unknownReply);
});

it.each(['sam', 'a@example.test,b@example.test', 'a@example.test\r\nBcc: b@example.test'])(
  'refuses the address %j',
  email => expectRefusal(requestCode(email), 'email-invalid'),
);

describe('resend', () => {
  function resendCode(): Promise<string> {
    backend.clock.advanceTime(SIGN_IN_CODE_RESEND_DELAY_MS);
    return requestCode();
  }

  beforeEach(() => requestCode());

  it('is refused before 30 seconds', async () => {
    backend.clock.advanceTime(SIGN_IN_CODE_RESEND_DELAY_MS - 1);

    await expectRefusal(requestCode(), 'resend-too-soon');
  });

  it('sends a valid code after 30 seconds', async () => {
    await expect(verifyCode(await resendCode())).resolves.toBeDefined();
  });

  it('is allowed once', async () => {
    await resendCode();

    await expectRefusal(resendCode(), 'resend-limit-reached');
  });

  it('is allowed again when the resent code has expired', async () => {
    await resendCode();
    backend.clock.advanceTime(SIGN_IN_CODE_TTL_MS);

    await requestCode();

    expect(backend.mailer.sentEmails).toHaveLength(3);
  });

  it('is allowed again when the resent code has no attempts left', async () => {
    await failAttempts(await resendCode(), 5);

    await resendCode();

    expect(backend.mailer.sentEmails).toHaveLength(3);
  });

  it('does not consume the e-mail rate limit when it is refused', async () => {
    for (let index = 0; index < 5; index++) {
      await expectRefusal(requestCode(), 'resend-too-soon');
    }

    await resendCode();

    expect(backend.mailer.sentEmails).toHaveLength(2);
  });
});

describe('limit per e-mail address', () => {
  /** Each request comes from another IP address, and its code is used. */
  async function signInFiveTimes(): Promise<void> {
    for (let index = 0; index < 5; index++) {
      await verifyCode(await requestCode(EMAIL, { ipAddress: `198.51.100.${index}` }));
    }
  }

  beforeEach(signInFiveTimes);

  it('is five codes an hour', () => expectRefusal(requestCode(), 'rate-limited'));

  describe('after ten codes', () => {
    beforeEach(async () => {
      backend.clock.setTime('2027-03-05T13:00Z');
      await signInFiveTimes();
    });

    it('refuses an eleventh in the next hour', async () => {
      backend.clock.setTime('2027-03-05T14:23Z');

      await expectRefusal(requestCode(), 'rate-limited');
    });

    it('lets the owner sign in 144 minutes after the first', async () => {
      backend.clock.setTime('2027-03-05T14:24Z');

      await expect(verifyCode(await requestCode())).resolves.toBeDefined();
    });
  });
});

describe.each([IP_HOURLY_LIMIT, IP_DAILY_LIMIT])('$name', limit => {
  const ipAddress = '198.51.100.7';

  beforeEach(async () => {
    await consumeRateLimit(backend, limit, { address: ipAddress }, limit.maxCount - 1);
    await requestCode('ada@example.test', { ipAddress });
  });

  it('refuses the next code, regardless of client entries in X-Forwarded-For', () =>
    expectRefusal(requestCode(EMAIL, { ipAddress: `192.0.2.1, ${ipAddress}` }), 'rate-limited'));

  it('does not affect another IP address', () => expect(requestCode()).resolves.toBeDefined());
});

describe('when the SMTP server is down', () => {
  async function failRequest(): Promise<void> {
    jest.spyOn(backend.mailer, 'send').mockRejectedValueOnce(new Error('ECONNREFUSED'));
    await expectRefusal(requestCode(), 'email-not-sent');
  }

  it('allows an immediate retry', async () => {
    await failRequest();

    await expect(verifyCode(await requestCode())).resolves.toBeDefined();
  });

  it('keeps the previous code valid', async () => {
    const code = await requestCode();
    backend.clock.advanceTime(SIGN_IN_CODE_RESEND_DELAY_MS);

    await failRequest();

    await expect(verifyCode(code)).resolves.toBeDefined();
  });
});
