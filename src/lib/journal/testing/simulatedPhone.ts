import { createMediaCache, type MediaCache } from '@/lib/media/mediaCache';
import { clearAccountStorage } from '@/lib/storage/accountStorage';
import { createFakeClock } from '@/testing/fakeClock';
import { createFakeJournalServices, type FakeJournalServices } from '@/testing/fakeJournalServices';
import type { FakeServer } from '@/testing/fakeServer';
import { TEST_TIME, TEST_TIME_ZONE } from '@/testing/momentFactory';

import type { Journal } from '../journalTypes';
import { openJournal } from '../openJournal';
import { createScheduledServices } from './scheduledServices';
import type { Scheduler } from './scheduler';

interface Session {
  userId: string;
  journal: Journal;
  mediaCache: MediaCache;
}

export interface SimulatedPhone {
  /** The phone's hardware, which outlives the app's process. */
  services: FakeJournalServices;
  getSession(): Session;
  /** Loses the server's response to the request that completes after `requestCount` others. */
  loseResponse(requestCount: number): void;
  killAndRestart(): Promise<void>;
  /** Signs out as the app does, and signs in to the other of two accounts. */
  switchAccount(): Promise<void>;
}

export async function startSimulatedPhone(
  server: FakeServer,
  scheduler: Scheduler,
): Promise<SimulatedPhone> {
  const clock = createFakeClock(TEST_TIME, TEST_TIME_ZONE);
  const services = createFakeJournalServices({ clock, server });
  let responseCountdown = -1;
  let appProcess = startProcess();
  let session = await openSession('ada');

  function startProcess() {
    const controller = new AbortController();
    const scheduledServices = createScheduledServices(services, {
      scheduler,
      killSignal: controller.signal,
      isResponseLost: () => responseCountdown-- === 0,
    });
    return { controller, services: scheduledServices };
  }

  async function openSession(userId: string): Promise<Session> {
    const mediaCache = createMediaCache(appProcess.services, userId);
    const journal = await scheduler.runUntilSettled(
      openJournal(appProcess.services, { userId, mediaCache }),
    );
    return { userId, journal, mediaCache };
  }

  return {
    services,
    getSession: () => session,

    loseResponse(requestCount) {
      responseCountdown = requestCount;
    },

    async killAndRestart() {
      appProcess.controller.abort();
      appProcess = startProcess();
      session = await openSession(session.userId);
    },

    async switchAccount() {
      await scheduler.runUntilSettled(session.journal.close());
      await scheduler.runUntilSettled(session.mediaCache.close());
      await clearAccountStorage(services, session.userId, 'cache');
      session = await openSession(session.userId === 'ada' ? 'ben' : 'ada');
    },
  };
}
