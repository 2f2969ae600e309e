import { getEffectiveVisibility, SECOND_MS, type Visibility } from '@fernday/domain';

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
import { type KnownMoments, recordKnownMoments } from './serverKnowledge';

const BACKGROUND_TIMEOUT_MS = 25 * SECOND_MS;

interface Session {
  userId: string;
  journal: Journal;
  mediaCache: MediaCache;
}

/** Who a phone says can see a moment, beside the last visibility that it received for it. */
export interface AudienceReport {
  reportedVisibility: Visibility;
  knownVisibility: Visibility;
}

export interface SimulatedPhone {
  /** The phone's hardware, which outlives the app's process. */
  services: FakeJournalServices;
  getSession(): Session;
  /** Returns no report while the app is still processing a response. */
  listAudienceReports(): AudienceReport[];
  /** Drops the server's response to the request that completes after `requestCount` others. */
  dropResponse(requestCount: number): void;
  stopDroppingResponses(): void;
  openApp(): void;
  /** Suspends the app in the middle of whatever it is doing, a background task included. */
  leaveApp(): void;
  /** With `isColdStart`, the system first replaces the process, and the new one has no listeners. */
  startBackgroundTask(isColdStart: boolean): Promise<void>;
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
  const knownMoments: KnownMoments = new Map();
  let responseCountdown = Infinity;
  let app = startProcess();
  let session = await openSession('ada');

  function startProcess() {
    const controller = new AbortController();
    const process = { killSignal: controller.signal, isSuspended: false };
    const scheduledServices = createScheduledServices(services, {
      scheduler,
      process,
      isResponseLost: () => responseCountdown-- === 0,
    });
    const { repositories } = scheduledServices;
    repositories.moments = recordKnownMoments(repositories.moments, knownMoments);
    return { controller, process, services: scheduledServices };
  }

  async function openSession(userId: string): Promise<Session> {
    const mediaCache = createMediaCache(app.services, userId);
    const journal = await scheduler.runUntilSettled(
      openJournal(app.services, { userId, mediaCache }),
    );
    return { userId, journal, mediaCache };
  }

  async function restartProcess(): Promise<void> {
    if (!scheduler.isProcessIdle(app.process)) {
      // The kill can discard a response that the app has not stored yet.
      knownMoments.clear();
    }
    app.controller.abort();
    app = startProcess();
    session = await openSession(session.userId);
  }

  function openApp(): void {
    app.process.isSuspended = false;
    session.journal.startListening();
    if (!services.appState.isActive()) {
      services.appState.setActive(true);
    }
  }

  function listAudienceReports(): AudienceReport[] {
    const { journal } = session;
    const reports: AudienceReport[] = [];
    for (const moment of knownMoments.values()) {
      const { pendingDays } = journal.store.getState();
      const entry = journal.getEntry(moment.localDate);
      const day = entry ?? pendingDays.find(({ localDate }) => localDate === moment.localDate);
      const status = day?.audienceStatus;
      if (status) {
        const displayedVisibility = entry?.visibility ?? 'private';
        reports.push({
          reportedVisibility:
            status.kind === 'narrowing' ? status.serverVisibility : displayedVisibility,
          knownVisibility: getEffectiveVisibility(moment, clock.now()),
        });
      }
    }
    return reports;
  }

  openApp();
  return {
    services,
    openApp,
    getSession: () => session,
    listAudienceReports: () => (scheduler.isProcessIdle(app.process) ? listAudienceReports() : []),

    dropResponse(requestCount) {
      responseCountdown = requestCount;
    },

    stopDroppingResponses() {
      responseCountdown = Infinity;
    },

    leaveApp() {
      services.appState.setActive(false);
      app.process.isSuspended = true;
    },

    async startBackgroundTask(isColdStart) {
      services.appState.setActive(false);
      app.process.isSuspended = false;
      if (isColdStart) {
        await restartProcess();
      }
      void session.journal.drainOutbox(BACKGROUND_TIMEOUT_MS);
    },

    async killAndRestart() {
      await restartProcess();
      openApp();
    },

    async switchAccount() {
      openApp();
      await scheduler.runUntilSettled(session.journal.close());
      await scheduler.runUntilSettled(session.mediaCache.close());
      await clearAccountStorage(services, session.userId, 'cache');
      await scheduler.runUntilIdle();
      knownMoments.clear();
      session = await openSession(session.userId === 'ada' ? 'ben' : 'ada');
      openApp();
    },
  };
}
