import { AppError, MINUTE_MS } from '@fernday/domain';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import { isReminderHandled } from '@/lib/reminders/isReminderHandled';
import type { Services } from '@/lib/services';
import { readRecord, type RecordFormat, writeRecord } from '@/lib/storage/storedRecord';
import { startListener } from '@/lib/tasks/listener';
import type { PushGateway } from '@/platform/pushGateway';
import type { Unsubscribe } from '@/platform/subscription';
import type { AuthRepository } from '@/repositories/authRepository';
import type { MomentRepository } from '@/repositories/momentRepository';
import type { Device, PushMessage, PushRepository } from '@/repositories/pushRepository';

import { createServerClock, type ServerClock } from './serverClock';

const INSTALLATION_ID_FORMAT: RecordFormat<string> = { schema: z.uuid(), migrations: [] };
const INSTALLATION_ID_KEY = 'installation-id';

/** An older message arrived while the app was suspended or offline, and is in the feed already. */
const MAX_MESSAGE_AGE_MS = 5 * MINUTE_MS;

interface InboxServices extends Pick<
  Services,
  'appState' | 'clock' | 'logger' | 'network' | 'notifications' | 'storage'
> {
  repositories: {
    auth: Pick<AuthRepository, 'getUserId'>;
    moments: Pick<MomentRepository, 'fetchServerTime'>;
    push: PushRepository;
  };
}

async function getDevice(services: InboxServices): Promise<Device> {
  const userId = await services.repositories.auth.getUserId();
  if (userId === null) {
    throw new AppError('unauthenticated', 'Push registration needs a signed-in user');
  }
  const installationId =
    (await readRecord(services, INSTALLATION_ID_KEY, INSTALLATION_ID_FORMAT)) ?? createUuid();
  await writeRecord(services, INSTALLATION_ID_KEY, INSTALLATION_ID_FORMAT, installationId);
  return { userId, token: `${userId}_${installationId}` };
}

function startDelivery(
  services: InboxServices,
  device: Device,
  serverClock: ServerClock,
): Unsubscribe {
  const { logger, notifications, repositories } = services;
  const seenMessageIds = new Set<string>();

  async function showMessage({ payload, createdAt }: PushMessage): Promise<void> {
    const isStale = await serverClock.isOlderThan(createdAt, MAX_MESSAGE_AGE_MS);
    if (!isStale && !(await isReminderHandled(services, payload.id))) {
      await notifications.showNotification(payload);
    }
  }

  return startListener<PushMessage[]>(services, {
    id: 'pushMessages',
    subscribe: observer =>
      repositories.push.subscribeToMessages(device, serverClock.startTime, observer),
    onValue(messages) {
      for (const message of messages.filter(({ id }) => !seenMessageIds.has(id))) {
        seenMessageIds.add(message.id);
        showMessage(message).catch(error =>
          logger.warn(`Failed to show the push message ${message.id}`, error),
        );
      }
    },
  });
}

/** Delivers without a push vendor: while the app runs, it shows `pushMessages` as notifications. */
export function createInboxPushGateway(services: InboxServices): PushGateway {
  let stopDelivery: Unsubscribe | undefined;
  let isRegistered = false;

  return {
    async register() {
      isRegistered = true;
      const device = await getDevice(services);
      const serverClock = await createServerClock(services.clock, () =>
        services.repositories.moments.fetchServerTime(),
      );
      stopDelivery?.();
      stopDelivery = isRegistered ? startDelivery(services, device, serverClock) : undefined;
      return device.token;
    },

    unregister() {
      isRegistered = false;
      stopDelivery?.();
    },

    // These are local notifications, so `Notifications.onOpen` already reports each tap.
    onOpen: () => () => {},
  };
}
