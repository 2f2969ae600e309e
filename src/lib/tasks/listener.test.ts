import { AppError, type ErrorReason, HOUR_MS, SECOND_MS } from '@fernday/domain';

import type { Observer } from '@/repositories/snapshotObserver';
import { createTestServices } from '@/testing/createTestServices';
import { flushPromises } from '@/testing/flushPromises';

import { startListener } from './listener';

async function startFailedListener(reason: ErrorReason) {
  const services = createTestServices();
  const unsubscribe = jest.fn();
  const subscribe = jest.fn((_observer: Observer<void>) => unsubscribe);
  const stopListener = startListener(services, { id: 'test', subscribe, onValue() {} });
  async function failListener(): Promise<void> {
    subscribe.mock.lastCall?.[0].onError(new AppError(reason, 'The listener failed'));
    await flushPromises();
  }
  await failListener();
  return { ...services, failListener, stopListener, subscribe, unsubscribe };
}

it('replaces a subscription that an error has ended', async () => {
  const { clock, subscribe, unsubscribe } = await startFailedListener('permission-denied');

  clock.advanceTime(SECOND_MS);

  expect(unsubscribe).toHaveBeenCalledTimes(1);
  expect(subscribe).toHaveBeenCalledTimes(2);
});

it('skips the backoff after a reconnect', async () => {
  const { network, subscribe } = await startFailedListener('unknown');

  network.setOnline(true);

  expect(subscribe).toHaveBeenCalledTimes(2);
});

it('returns to the shortest backoff after a value', async () => {
  const { clock, failListener, subscribe } = await startFailedListener('unknown');
  clock.advanceTime(SECOND_MS);
  subscribe.mock.lastCall?.[0].onValue();
  await failListener();

  clock.advanceTime(SECOND_MS);

  expect(subscribe).toHaveBeenCalledTimes(3);
});

it('keeps a subscription that is only waiting for the network', async () => {
  const { clock, subscribe } = await startFailedListener('unreachable');

  clock.advanceTime(HOUR_MS);

  expect(subscribe).toHaveBeenCalledTimes(1);
});

it('does not subscribe again after it is stopped', async () => {
  const { clock, stopListener, subscribe } = await startFailedListener('permission-denied');

  stopListener();
  clock.advanceTime(HOUR_MS);

  expect(subscribe).toHaveBeenCalledTimes(1);
});
