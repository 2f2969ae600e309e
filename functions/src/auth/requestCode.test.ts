import { SIGN_IN_CODE_RESEND_DELAY_MS, SIGN_IN_CODE_TTL_MS } from '@fernday/domain';

import { createUser } from '../testing/factories';
import { expectRefusal, readAllDocuments } from '../testing/inspection';
import { setUpTestBackend } from '../testing/testBackend';
import { CODE_RETRY_WINDOW_MS } from './consumeCode';
import { UnconfirmedDeliveryError } from './mailer';
import { createRequester, createSignInSteps, EMAIL } from './testing/signInSteps';

const backend = setUpTestBackend();
const { callRequestCode, requestCode, verifyCode, failAttempts } = createSignInSteps(backend);

it('e-mails a six-digit code to the normalized address', async () => {
  const code = await requestCode(' Sam@Example.test ');

  expect(backend.mailer.sentEmails).toMatchObject([
    { to: EMAIL, subject: `${code} is your Fernday code`, html: expect.stringContaining(code) },
  ]);
});

it('stores no code, e-mail address or IP address', async () => {
  const code = await requestCode(EMAIL, createRequester('198.51.100.7'));

  const storedText = JSON.stringify(await readAllDocuments(backend));
  expect(storedText).toContain('signInCodes/');
  expect(storedText).not.toMatch(new RegExp(`\\b${code}\\b|example|198\\.51`));
});

it('returns the same response whether or not an account exists', async () => {
  await createUser(backend, 'ada');

  const knownReply = await backend.invokeCallable('requestCode', null, {
    email: 'ada@example.test',
  });
  const unknownReply = await backend.invokeCallable('requestCode', null, {
    email: 'nobody@example.test',
  });

  expect(knownReply).toEqual(unknownReply);
});

it.each(['sam', 'a@example.test,b@example.test', 'a@example.test\r\nBcc: b@example.test'])(
  'refuses the address %j',
  email => expectRefusal(requestCode(email), 'email-invalid'),
);

function resendCode(): Promise<string> {
  backend.clock.advanceTime(SIGN_IN_CODE_RESEND_DELAY_MS);
  return requestCode();
}

describe('resend', () => {
  let firstCode: string;

  beforeEach(async () => {
    firstCode = await requestCode();
  });

  it('keeps the first code valid', async () => {
    await resendCode();

    await expect(verifyCode(firstCode)).resolves.toBeDefined();
  });

  it('gives the first code no further attempts', async () => {
    await failAttempts(firstCode, 4);
    await failAttempts(await resendCode(), 1);

    await expectRefusal(verifyCode(firstCode), 'code-incorrect');
  });

  it('does not postpone the expiry of the first code', async () => {
    await resendCode();
    backend.clock.advanceTime(SIGN_IN_CODE_TTL_MS - SIGN_IN_CODE_RESEND_DELAY_MS);

    await expectRefusal(verifyCode(firstCode), 'code-incorrect');
  });

  it('reports the current code before 30 seconds', async () => {
    backend.clock.advanceTime(SIGN_IN_CODE_RESEND_DELAY_MS - 1);

    expect(await callRequestCode()).toEqual({
      delivery: 'already-sent',
      ageMs: 29_999,
      canResend: true,
    });
  });

  it('sends a valid code after 30 seconds', async () => {
    await expect(verifyCode(await resendCode())).resolves.toBeDefined();
  });

  it('is allowed once', async () => {
    await resendCode();
    backend.clock.advanceTime(SIGN_IN_CODE_RESEND_DELAY_MS);

    expect(await callRequestCode()).toMatchObject({ delivery: 'already-sent', canResend: false });
    expect(backend.mailer.sentEmails).toHaveLength(2);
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
});

describe('a stranger', () => {
  const stranger = createRequester('198.51.100.7');

  it('cannot use up the attempts of the owner', async () => {
    const code = await requestCode();

    await failAttempts(await requestCode(EMAIL, stranger), 5, stranger);

    await expect(verifyCode(code)).resolves.toBeDefined();
  });

  it('cannot delay the code of the owner', async () => {
    await requestCode(EMAIL, stranger);

    expect(await callRequestCode()).toMatchObject({ delivery: 'sent', canResend: true });
  });

  it('cannot use the code of the owner', async () => {
    await expectRefusal(verifyCode(await requestCode(), EMAIL, stranger), 'code-expired');
  });
});

describe('when the SMTP server is down', () => {
  async function failRequest(): Promise<void> {
    jest.spyOn(backend.mailer, 'send').mockRejectedValueOnce(new Error('ECONNREFUSED'));
    await expectRefusal(requestCode(), 'email-not-sent');
  }

  it('sends a code at once after more failures than the mailbox has codes', async () => {
    for (let index = 0; index < 11; index++) {
      await failRequest();
    }

    await expect(verifyCode(await requestCode())).resolves.toBeDefined();
  });

  it('keeps the previous code valid', async () => {
    const code = await requestCode();
    backend.clock.advanceTime(SIGN_IN_CODE_RESEND_DELAY_MS);

    await failRequest();

    await expect(verifyCode(code)).resolves.toBeDefined();
  });
});

describe('an attempt during an SMTP exchange that fails', () => {
  async function failRequestAfter(runAttempt: () => Promise<unknown>): Promise<void> {
    backend.clock.advanceTime(SIGN_IN_CODE_RESEND_DELAY_MS);
    jest.spyOn(backend.mailer, 'send').mockImplementationOnce(async () => {
      await runAttempt();
      throw new Error('ETIMEDOUT');
    });
    await expectRefusal(requestCode(), 'email-not-sent');
  }

  it('counts its code against the limits', async () => {
    for (let index = 0; index < 6; index++) {
      await failRequestAfter(() => verifyCode('000000'));
    }

    await expectRefusal(requestCode(), 'rate-limited');
  });

  it('counts against the previous code', async () => {
    const code = await requestCode();

    await failRequestAfter(() => failAttempts(code, 5));

    await expectRefusal(verifyCode(code), 'code-attempts-exceeded');
  });

  it('consumes the previous code when it is correct', async () => {
    const code = await requestCode();

    await failRequestAfter(() => verifyCode(code));
    backend.clock.advanceTime(CODE_RETRY_WINDOW_MS);

    await expectRefusal(verifyCode(code), 'code-expired');
  });
});

describe('when the SMTP server does not acknowledge messages', () => {
  async function requestTenCodes(): Promise<void> {
    for (let index = 0; index < 10; index++) {
      await resendCode();
    }
  }

  beforeEach(() => {
    jest.spyOn(backend.mailer, 'send').mockImplementation(async email => {
      backend.mailer.sentEmails.push(email);
      throw new UnconfirmedDeliveryError();
    });
  });

  it('reports the delivery as unconfirmed', async () => {
    expect(await callRequestCode()).toMatchObject({ delivery: 'unconfirmed' });
  });

  it('accepts a code that was delivered', async () => {
    await expect(verifyCode(await requestCode())).resolves.toBeDefined();
  });

  it('keeps at most ten unconfirmed codes a day valid', async () => {
    await requestTenCodes();

    await expectRefusal(resendCode(), 'email-not-sent');
  });

  it('sends a code after the server has recovered', async () => {
    await requestTenCodes();
    jest.restoreAllMocks();
    backend.clock.advanceTime(SIGN_IN_CODE_RESEND_DELAY_MS);

    expect(await callRequestCode()).toMatchObject({ delivery: 'sent' });
  });
});
