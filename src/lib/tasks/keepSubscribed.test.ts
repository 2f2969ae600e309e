import { AppError, type ErrorReason, HOUR_MS, SECOND_MS } from '@fernday/domain';

import type { Observer } from '@/repositories/snapshotObserver';
import { createFakeClock } from '@/testing/fakeClock';
import { TEST_TIME, TEST_TIME_ZONE } from '@/testing/momentFactory';

import { keepSubscribed } from './keepSubscribed';

function startFailedSubscription(reason: ErrorReason) {
  const clock = createFakeClock(TEST_TIME, TEST_TIME_ZONE);
  const unsubscribe = jest.fn();
  const subscribe = jest.fn((_observer: Observer<void>) => unsubscribe);
  const stop = keepSubscribed(clock, subscribe, { onValue() {}, onError() {} });
  subscribe.mock.lastCall?.[0].onError(new AppError(reason, 'The subscription failed'));
  return { clock, stop, subscribe, unsubscribe };
}

it('replaces a subscription that an error has ended', () => {
  const { clock, subscribe, unsubscribe } = startFailedSubscription('permission-denied');

  clock.advanceTime(SECOND_MS);

  expect(unsubscribe).toHaveBeenCalledTimes(1);
  expect(subscribe).toHaveBeenCalledTimes(2);
});

it('keeps a subscription that is only waiting for the network', () => {
  const { clock, subscribe } = startFailedSubscription('unreachable');

  clock.advanceTime(HOUR_MS);

  expect(subscribe).toHaveBeenCalledTimes(1);
});

it('does not subscribe again after it is stopped', () => {
  const { clock, stop, subscribe } = startFailedSubscription('permission-denied');

  stop();
  clock.advanceTime(HOUR_MS);

  expect(subscribe).toHaveBeenCalledTimes(1);
});
