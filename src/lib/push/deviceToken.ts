import { SECOND_MS } from '@fernday/domain';
import pTimeout from 'p-timeout';
import { z } from 'zod';

import { getAccountStorageKey } from '@/lib/storage/accountStorage';
import { readRecord, type RecordFormat, writeRecord } from '@/lib/storage/storedRecord';
import type { Services } from '@/platform/services';
import { combineUnsubscribes, type Unsubscribe } from '@/platform/subscription';
import type { PushRepository } from '@/repositories/pushRepository';

/** The longest that a slow connection may delay sign-out. */
const REMOVAL_TIMEOUT_MS = 3 * SECOND_MS;

const TOKEN_FORMAT: RecordFormat<string> = { schema: z.string(), migrations: [] };

interface TokenServices extends Pick<
  Services,
  'appInfo' | 'appState' | 'logger' | 'network' | 'pushGateway' | 'storage'
> {
  repositories: { push: PushRepository };
}

function getTokenKey(userId: string): string {
  return getAccountStorageKey(userId, 'cache', 'device-token');
}

/** Registers this phone for push. A failure is logged and retried on reconnect or foreground. */
export function startPushRegistration(
  services: TokenServices,
  { userId }: { userId: string },
): Unsubscribe {
  const { appInfo, appState, logger, network, pushGateway, repositories } = services;
  let needsRegistration = true;
  let isStopped = false;

  async function registerDevice(): Promise<void> {
    if (!needsRegistration || !network.isOnline()) {
      return;
    }
    needsRegistration = false;
    try {
      const token = await pushGateway.register();
      if (!isStopped) {
        await writeRecord(services, getTokenKey(userId), TOKEN_FORMAT, token);
        await repositories.push.saveDeviceToken({ userId, token }, appInfo.platform);
      }
    } catch (error) {
      needsRegistration = true;
      logger.warn('Failed to register the device token', error);
    }
  }

  void registerDevice();
  return combineUnsubscribes([
    appState.subscribe(registerDevice),
    network.subscribe(registerDevice),
    () => {
      isStopped = true;
      pushGateway.unregister();
    },
  ]);
}

/** Call it before sign-out, while the rules still allow the delete. Never rejects. */
export async function removeDeviceToken(services: TokenServices, userId: string): Promise<void> {
  const { logger, network, repositories } = services;
  try {
    const token = await readRecord(services, getTokenKey(userId), TOKEN_FORMAT);
    if (token !== null && network.isOnline()) {
      await pTimeout(repositories.push.removeDeviceToken(token), {
        milliseconds: REMOVAL_TIMEOUT_MS,
      });
    }
  } catch (error) {
    logger.warn('Failed to remove the device token', error);
  }
}
