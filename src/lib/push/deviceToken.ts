import { SECOND_MS } from '@fernday/domain';
import pTimeout from 'p-timeout';
import { z } from 'zod';

import type { Services } from '@/lib/services';
import { getAccountStorageKey } from '@/lib/storage/accountStorage';
import { readRecord, type RecordFormat, writeRecord } from '@/lib/storage/storedRecord';
import { combineUnsubscribes } from '@/lib/tasks/combineUnsubscribes';
import { createTaskRunner } from '@/lib/tasks/taskRunner';
import type { Unsubscribe } from '@/platform/subscription';
import type { PushRepository } from '@/repositories/pushRepository';

/** The maximum time that sign-out waits for the removal of the token. */
const REMOVAL_TIMEOUT_MS = 3 * SECOND_MS;

const TOKEN_FORMAT: RecordFormat<string> = { schema: z.string(), migrations: [] };

interface TokenServices extends Pick<
  Services,
  'appInfo' | 'appState' | 'clock' | 'logger' | 'network' | 'pushGateway' | 'storage'
> {
  repositories: { push: PushRepository };
}

function getTokenKey(userId: string): string {
  return getAccountStorageKey(userId, 'cache', 'device-token');
}

export function readDeviceToken(services: TokenServices, userId: string): Promise<string | null> {
  return readRecord(services, getTokenKey(userId), TOKEN_FORMAT);
}

/** Registers this phone for push. A failure is retried with backoff until unsubscribed. */
export function startPushRegistration(
  services: TokenServices,
  { userId }: { userId: string },
): Unsubscribe {
  const { appInfo, appState, network, pushGateway, repositories } = services;
  let isRegistered = false;

  async function registerDevice(signal: AbortSignal): Promise<void> {
    const token = await pushGateway.register();
    if (!signal.aborted) {
      await writeRecord(services, getTokenKey(userId), TOKEN_FORMAT, token);
      await repositories.push.saveDeviceToken({ userId, token }, appInfo.platform);
      isRegistered = true;
    }
  }

  const runner = createTaskRunner(services, {
    listTasks: () =>
      !isRegistered && network.isOnline() ? [{ id: 'register-device', run: registerDevice }] : [],
    isRetryable: () => true,
  });
  runner.reconcileTasks();
  return combineUnsubscribes([
    appState.subscribe(() => runner.retryTasks()),
    network.subscribe(runner.reconcileTasks),
    runner.stop,
    () => pushGateway.unregister(),
  ]);
}

/** Call it before sign-out, while the rules still allow the delete. Never rejects. */
export async function removeDeviceToken(services: TokenServices, userId: string): Promise<void> {
  const { logger, network, repositories } = services;
  try {
    const token = await readDeviceToken(services, userId);
    if (token !== null && network.isOnline()) {
      await pTimeout(repositories.push.removeDeviceToken(token), {
        milliseconds: REMOVAL_TIMEOUT_MS,
      });
    }
  } catch (error) {
    logger.warn('Failed to remove the device token', error);
  }
}
