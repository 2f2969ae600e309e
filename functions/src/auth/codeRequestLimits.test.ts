import { HOUR_MS } from '@fernday/domain';

import { consumeRateLimit } from '../core/rateLimits';
import { createUser } from '../testing/factories';
import { expectRefusal } from '../testing/inspection';
import { setUpTestBackend } from '../testing/testBackend';
import {
  GLOBAL_HOURLY_LIMIT,
  GLOBAL_SUBJECT,
  NETWORK_DAILY_LIMIT,
  NETWORK_HOURLY_LIMIT,
} from './codeRequestLimits';
import { createRequester, createSignInSteps, EMAIL } from './testing/signInSteps';

const backend = setUpTestBackend();
const { requestCode, verifyCode } = createSignInSteps(backend);

const IP_ADDRESS = '198.51.100.7';

function requestCodeFrom(ipAddress: string, email = EMAIL): Promise<string> {
  return requestCode(email, createRequester(ipAddress));
}

async function requestFiveCodes(ipAddress: string): Promise<void> {
  for (let index = 0; index < 5; index++) {
    await requestCodeFrom(ipAddress);
  }
}

describe('after five codes for an address from one network', () => {
  beforeEach(() => requestFiveCodes('2001:db8::1'));

  it('refuses another IP address of that network', () =>
    expectRefusal(requestCodeFrom('2001:db8:0:ff::2'), 'rate-limited'));

  it('refuses a sub-address of that mailbox', () =>
    expectRefusal(requestCodeFrom('2001:db8::1', 'sam+1@example.test'), 'rate-limited'));

  it('lets the owner sign in from another network, however often the first one asks', async () => {
    for (let hourIndex = 0; hourIndex < 10; hourIndex++) {
      backend.clock.advanceTime(HOUR_MS);
      await requestCodeFrom('2001:db8::1').catch(() => {});
    }

    await expect(verifyCode(await requestCode())).resolves.toBeDefined();
  });
});

describe('after ten codes for an address', () => {
  beforeEach(async () => {
    await requestFiveCodes('198.51.100.1');
    await requestFiveCodes('198.51.100.2');
  });

  it('refuses an eleventh for 144 minutes', async () => {
    backend.clock.setTime('2027-03-05T14:23Z');

    await expectRefusal(requestCode(), 'rate-limited');
  });

  it('lets the owner sign in after 144 minutes', async () => {
    backend.clock.setTime('2027-03-05T14:24Z');

    await expect(verifyCode(await requestCode())).resolves.toBeDefined();
  });
});

describe.each([NETWORK_HOURLY_LIMIT, NETWORK_DAILY_LIMIT])('with one code left of $name', limit => {
  const requester = createRequester(IP_ADDRESS);

  beforeEach(async () => {
    await consumeRateLimit(backend, limit, { address: IP_ADDRESS }, limit.maxCount - 2);
    await requestCode('ada@example.test', requester);
  });

  it('refuses a second code, regardless of client entries in X-Forwarded-For', async () => {
    await requestCodeFrom(IP_ADDRESS);

    await expectRefusal(requestCodeFrom(`192.0.2.1, ${IP_ADDRESS}`), 'rate-limited');
  });

  it('does not count a request that sends nothing', async () => {
    await requestCode('ada@example.test', requester);

    await requestCodeFrom(IP_ADDRESS);

    expect(backend.mailer.sentEmails).toHaveLength(2);
  });
});

describe('above the global limit', () => {
  beforeEach(() =>
    consumeRateLimit(backend, GLOBAL_HOURLY_LIMIT, GLOBAL_SUBJECT, GLOBAL_HOURLY_LIMIT.maxCount),
  );

  it('refuses an address without an account, and logs an error', async () => {
    await expectRefusal(requestCode(), 'rate-limited');

    expect(backend.logger.error).toHaveBeenCalledTimes(1);
  });

  it('signs in an address with an account', async () => {
    await createUser(backend, 'sam');

    expect(await verifyCode(await requestCode())).toBe('sam');
  });
});
