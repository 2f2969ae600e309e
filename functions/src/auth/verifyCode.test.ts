import { SIGN_IN_CODE_TTL_MS } from '@fernday/domain';

import { injectConcurrentCall } from '../testing/concurrentCall';
import { createUser } from '../testing/factories';
import { expectRefusal } from '../testing/inspection';
import { setUpTestBackend } from '../testing/testBackend';
import { CODE_RETRY_WINDOW_MS } from './consumeCode';
import { createSignInSteps, EMAIL, getIncorrectCode } from './testing/signInSteps';

const backend = setUpTestBackend();
const { requestCode, verifyCode, failAttempts } = createSignInSteps(backend);
let code: string;

beforeEach(async () => {
  code = await requestCode();
});

describe('account', () => {
  it('is created on the first sign-in', async () => {
    const userId = await verifyCode(code);

    expect(await backend.auth.getUser(userId)).toMatchObject({ email: EMAIL, emailVerified: true });
  });

  it('is reused on a later sign-in', async () => {
    const userId = await verifyCode(code);

    expect(await verifyCode(await requestCode())).toBe(userId);
  });

  it.each([
    ['post@bücher.example', 'post@xn--bcher-kva.example'],
    ['o’neill@example.test', "o'neill@example.test"],
  ])('is the same for %p and %p', async (typedEmail, email) => {
    const userId = await verifyCode(await requestCode(email), email);

    expect(await verifyCode(await requestCode(typedEmail), typedEmail)).toBe(userId);
  });

  it('is created for an address that contains a slash', async () => {
    const email = 'sam/lee@example.test';

    await expect(verifyCode(await requestCode(email), email)).resolves.toBeDefined();
  });

  it('is created once when a retry overlaps the first sign-in', async () => {
    const createAuthUser = backend.auth.createUser.bind(backend.auth);
    jest.spyOn(backend.auth, 'createUser').mockImplementationOnce(async properties => {
      const authUser = await createAuthUser(properties);
      await verifyCode(code);
      return authUser;
    });

    await verifyCode(code);

    expect((await backend.auth.listUsers()).users).toHaveLength(1);
  });

  it.each([
    ['deleted', () => backend.auth.deleteUser('sam')],
    ['changed', () => backend.auth.updateUser('sam', { email: 'eve@example.test' })],
  ])('has its auth user restored after a client has %s it', async (_action, changeAuthUser) => {
    await createUser(backend, 'sam');
    await changeAuthUser();

    const userId = await verifyCode(code);

    expect(await backend.auth.getUser(userId)).toMatchObject({ uid: 'sam', email: EMAIL });
  });

  it('is separate for a sub-address', async () => {
    const email = 'sam+diary@example.test';

    expect(await verifyCode(await requestCode(email), email)).not.toBe(await verifyCode(code));
  });

  it('is new when the previous one is deleted and its auth user still exists', async () => {
    await createUser(backend, 'sam');
    jest.spyOn(backend.auth, 'deleteUser').mockRejectedValueOnce(new Error('Unavailable'));
    await backend.invokeCallable('deleteAccount', 'sam', { confirmation: 'DELETE' });

    expect(await verifyCode(code)).not.toBe('sam');
  });
});

describe.each([false, true])('an address that another user set, verified: %s', emailVerified => {
  beforeEach(async () => {
    await createUser(backend, 'eve');
    await backend.auth.updateUser('eve', { email: EMAIL, emailVerified });
  });

  it('signs its owner in to a new account', async () => {
    expect(await verifyCode(code)).not.toBe('eve');
  });

  it('is removed from the other user, who is not deleted', async () => {
    await verifyCode(code);

    expect((await backend.auth.getUser('eve')).email).not.toBe(EMAIL);
  });
});

it('normalizes whitespace and case in the address and code', async () => {
  const typedCode = ` ${code.slice(0, 3)} ${code.slice(3)} `;

  await expect(verifyCode(typedCode, ' Sam@Example.test ')).resolves.toBeDefined();
});

it('refuses an incorrect code', () =>
  expectRefusal(verifyCode(getIncorrectCode(code)), 'code-incorrect'));

it('refuses the code for another address', () =>
  expectRefusal(verifyCode(code, 'ada@example.test'), 'code-expired'));

describe('expiry', () => {
  it('accepts the code just before 10 minutes', async () => {
    backend.clock.advanceTime(SIGN_IN_CODE_TTL_MS - 1);

    await expect(verifyCode(code)).resolves.toBeDefined();
  });

  it('refuses the code after 10 minutes', async () => {
    backend.clock.advanceTime(SIGN_IN_CODE_TTL_MS);

    await expectRefusal(verifyCode(code), 'code-expired');
  });
});

describe('attempts', () => {
  it('accepts the correct code as the fifth attempt', async () => {
    await failAttempts(code, 4);

    await expect(verifyCode(code)).resolves.toBeDefined();
  });

  it('reports the fifth incorrect attempt as the last', async () => {
    await failAttempts(code, 4);

    await expectRefusal(verifyCode(getIncorrectCode(code)), 'code-attempts-exceeded');
  });

  it('refuses the correct code as the sixth attempt', async () => {
    await failAttempts(code, 5);

    await expectRefusal(verifyCode(code), 'code-attempts-exceeded');
  });

  it('counts each of two concurrent attempts', async () => {
    await failAttempts(code, 3);
    injectConcurrentCall(backend, () => failAttempts(code, 1));

    await expectRefusal(verifyCode(getIncorrectCode(code)), 'code-attempts-exceeded');
  });
});

describe('a used code', () => {
  it('is accepted again from its requester, whose response can be lost', async () => {
    const userId = await verifyCode(code);
    backend.clock.advanceTime(CODE_RETRY_WINDOW_MS - 1);

    expect(await verifyCode(code)).toBe(userId);
  });

  it('is accepted again after the token could not be signed', async () => {
    jest.spyOn(backend.auth, 'createCustomToken').mockRejectedValueOnce(new Error('Unavailable'));
    await expect(verifyCode(code)).rejects.toThrow('Unavailable');

    await expect(verifyCode(code)).resolves.toBeDefined();
  });

  it('is refused after the retry window, which a retry does not extend', async () => {
    await verifyCode(code);
    backend.clock.advanceTime(CODE_RETRY_WINDOW_MS - 1);
    await verifyCode(code);
    backend.clock.advanceTime(1);

    await expectRefusal(verifyCode(code), 'code-expired');
  });

  it('is refused at once when it has no challenge id', async () => {
    const sharedCode = await requestCode(EMAIL, {});
    await verifyCode(sharedCode, EMAIL, {});

    await expectRefusal(verifyCode(sharedCode, EMAIL, {}), 'code-expired');
  });
});
