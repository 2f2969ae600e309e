import { HOUR_MS, MINUTE_MS } from '@fernday/domain';

import { consumeRateLimit } from '../core/rateLimits';
import { createUser } from '../testing/factories';
import { expectRefusal } from '../testing/inspection';
import { setUpTestBackend } from '../testing/testBackend';
import {
  GLOBAL_HOURLY_LIMIT,
  GLOBAL_SUBJECT,
  NETWORK_DAILY_LIMIT,
  NETWORK_HOURLY_LIMIT,
  SEND_ATTEMPT_LIMIT,
} from './codeRequestLimits';
import { createRequester, createSignInSteps, EMAIL } from './testing/signInSteps';

const backend = setUpTestBackend();
const { requestCode, verifyCode } = createSignInSteps(backend);

const IP_ADDRESS = '198.51.100.7';

function requestCodeFrom(ipAddress: string, email = EMAIL): Promise<string> {
  return requestCode(email, createRequester(ipAddress));
}

/** Requests codes from each of `ipAddresses` until it is refused, and returns how many were sent. */
async function exhaustCodes(...ipAddresses: string[]): Promise<number> {
  const { sentEmails } = backend.mailer;
  const initialCount = sentEmails.length;
  for (const ipAddress of ipAddresses) {
    await expectRefusal(requestCodesUntilRefused(ipAddress), 'rate-limited');
  }
  return sentEmails.length - initialCount;
}

async function requestCodesUntilRefused(ipAddress: string): Promise<never> {
  while (true) {
    await requestCodeFrom(ipAddress);
  }
}

it('sends one network six codes for an address', async () => {
  expect(await exhaustCodes(IP_ADDRESS)).toBe(6);
});

describe('after a network has exhausted its codes for an address', () => {
  beforeEach(() => exhaustCodes('2001:db8::1'));

  it('refuses another IP address of that network', () =>
    expectRefusal(requestCodeFrom('2001:db8:0:ff::2'), 'rate-limited'));

  it('refuses a sub-address of that mailbox', () =>
    expectRefusal(requestCodeFrom('2001:db8::1', 'sam+1@example.test'), 'rate-limited'));

  it('sends two codes to another network of the same address block', async () => {
    expect(await exhaustCodes('2001:db8:1::1')).toBe(2);
  });
});

describe('a stranger with IPv4 and IPv6 on Wi-Fi and on mobile data, who keeps reconnecting', () => {
  const WIFI_ADDRESSES = ['192.0.2.1', '2001:db8::1'];
  const MOBILE_ADDRESSES = [1, 2, 3].flatMap(id => [`198.51.100.${id}`, `3fff:0:${id}::1`]);

  beforeEach(() => exhaustCodes(...WIFI_ADDRESSES, ...MOBILE_ADDRESSES));

  it('does not stop the owner from signing in', async () => {
    await expect(verifyCode(await requestCode())).resolves.toBeDefined();
  });

  it('does not stop the owner by also taking the codes that are refilled', async () => {
    backend.clock.advanceTime(12 * HOUR_MS);
    await exhaustCodes(...WIFI_ADDRESSES, ...MOBILE_ADDRESSES);

    await expect(verifyCode(await requestCode())).resolves.toBeDefined();
  });
});

describe('with requests from nine address blocks', () => {
  const IP_ADDRESSES = Array.from({ length: 9 }, (_, index) => `3fff:${index}00::1`);

  it('sends a mailbox 20 codes', async () => {
    expect(await exhaustCodes(...IP_ADDRESSES)).toBe(20);
  });

  it('sends one more code after 90 minutes', async () => {
    await exhaustCodes(...IP_ADDRESSES);
    backend.clock.advanceTime(90 * MINUTE_MS);

    expect(await exhaustCodes(IP_ADDRESS)).toBe(1);
  });
});

describe('after a failed message has used the last send attempt of a network', () => {
  beforeEach(async () => {
    const useCount = SEND_ATTEMPT_LIMIT.maxCount - 1;
    await consumeRateLimit(backend, SEND_ATTEMPT_LIMIT, { address: IP_ADDRESS }, useCount);
    jest.spyOn(backend.mailer, 'send').mockRejectedValueOnce(new Error('ECONNREFUSED'));
    await expectRefusal(requestCodeFrom(IP_ADDRESS), 'email-not-sent');
  });

  it('refuses that network', () => expectRefusal(requestCodeFrom(IP_ADDRESS), 'rate-limited'));

  it('sends that network all its codes five minutes later', async () => {
    await expectRefusal(requestCodeFrom(IP_ADDRESS), 'rate-limited');
    backend.clock.advanceTime(5 * MINUTE_MS);

    expect(await exhaustCodes(IP_ADDRESS)).toBe(6);
  });
});

describe.each([NETWORK_HOURLY_LIMIT, NETWORK_DAILY_LIMIT])('with one code left of $name', limit => {
  const requester = createRequester(IP_ADDRESS);

  beforeEach(async () => {
    await consumeRateLimit(backend, limit, { address: IP_ADDRESS }, limit.maxCount - 2);
    await requestCode('ada@example.test', requester);
  });

  it('refuses a code after the last, whatever the client adds to X-Forwarded-For', async () => {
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
