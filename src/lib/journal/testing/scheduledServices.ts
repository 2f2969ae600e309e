import { AppError } from '@fernday/domain';

import type { Unsubscribe } from '@/platform/subscription';
import type { MomentRepository } from '@/repositories/momentRepository';
import type { Observer } from '@/repositories/snapshotObserver';
import type { FakeJournalServices } from '@/testing/fakeJournalServices';

import type { Scheduler, SimulatedProcess } from './scheduler';

interface AppProcess {
  scheduler: Scheduler;
  process: SimulatedProcess;
  /** Decides, after the server has handled a request, whether its response is lost. */
  isResponseLost(): boolean;
}

type Interceptor = (callMethod: () => unknown) => Promise<unknown>;

function interceptMethods<Service extends object>(
  service: Service,
  intercept: Interceptor,
): Service {
  return new Proxy(service, {
    get(target, name) {
      const value: unknown = Reflect.get(target, name);
      return typeof value === 'function'
        ? (...args: unknown[]) => intercept(() => value(...args))
        : value;
    },
  });
}

/**
 * Returns the services of one run of the app. Every I/O call waits for the scheduler before and
 * after its effect, so the process can be killed, and other work can interleave, at every await.
 */
export function createScheduledServices(
  services: FakeJournalServices,
  { scheduler, process, isResponseLost }: AppProcess,
): FakeJournalServices {
  const { appState, clock, network, repositories } = services;
  let lastDelivery = Promise.resolve();
  const subscriptions: Unsubscribe[] = [];
  process.killSignal.addEventListener('abort', () =>
    subscriptions.forEach(unsubscribe => unsubscribe()),
  );

  const scheduleCall: Interceptor = async callMethod => {
    await scheduler.waitForTurn(process);
    const result = await callMethod();
    await scheduler.waitForTurn(process);
    return result;
  };

  const scheduleRequest: Interceptor = async callMethod => {
    const result = await scheduleCall(callMethod);
    if (!network.isOnline() || isResponseLost()) {
      throw new AppError('unreachable', 'The response was lost');
    }
    return result;
  };

  function cancelOnKill(unsubscribe: Unsubscribe): Unsubscribe {
    subscriptions.push(unsubscribe);
    return unsubscribe;
  }

  /** A timer that falls due while `process` is suspended runs after it has resumed. */
  function setTimer(callback: () => void, delayMs: number): Unsubscribe {
    let isCancelled = false;
    const cancelTimer = clock.setTimer(async () => {
      if (process.isSuspended) {
        await scheduler.waitForTurn(process);
      }
      if (!isCancelled) {
        callback();
      }
    }, delayMs);
    return cancelOnKill(() => {
      isCancelled = true;
      cancelTimer();
    });
  }

  /** Firestore delivers the events of all listeners over one stream: late, but in order. */
  function scheduleEvents<Value>(
    subscribe: (observer: Observer<Value>) => Unsubscribe,
    { onValue, onError }: Observer<Value>,
  ): Unsubscribe {
    let isSubscribed = true;
    const unsubscribe = subscribe({
      onError,
      onValue(value) {
        lastDelivery = lastDelivery
          .then(() => scheduler.waitForTurn(process))
          .then(() => (isSubscribed ? onValue(value) : undefined));
      },
    });
    return cancelOnKill(() => {
      isSubscribed = false;
      unsubscribe();
    });
  }

  const requests = interceptMethods(repositories.moments, scheduleRequest);
  const moments: MomentRepository = {
    ...requests,

    /** A Firestore transaction is a read, then a commit that fails if the document has changed. */
    async writeMoment(momentId, createPlan) {
      const { plan: read } = await requests.writeMoment(momentId, (moment, tombstone) => ({
        write: null,
        moment,
        tombstone,
      }));
      const plan = createPlan(read.moment, read.tombstone);
      return requests.writeMoment(momentId, (moment, tombstone) => {
        if (moment !== read.moment || tombstone !== read.tombstone) {
          throw new AppError('unknown', 'The document changed during the transaction');
        }
        return plan;
      });
    },

    subscribeToUpdates: (filter, observer) =>
      scheduleEvents(
        scheduledObserver => repositories.moments.subscribeToUpdates(filter, scheduledObserver),
        observer,
      ),

    subscribeToMoment: (momentId, observer) =>
      scheduleEvents(
        scheduledObserver => repositories.moments.subscribeToMoment(momentId, scheduledObserver),
        observer,
      ),
  };

  return {
    ...services,
    appState: { ...appState, subscribe: listener => cancelOnKill(appState.subscribe(listener)) },
    clock: { ...clock, setTimer },
    network: { ...network, subscribe: listener => cancelOnKill(network.subscribe(listener)) },
    fileSystem: interceptMethods(services.fileSystem, scheduleCall),
    fileTransfer: interceptMethods(services.fileTransfer, scheduleRequest),
    mediaProcessor: interceptMethods(services.mediaProcessor, scheduleCall),
    notifications: interceptMethods(services.notifications, scheduleCall),
    storage: interceptMethods(services.storage, scheduleCall),
    repositories: {
      ...repositories,
      media: interceptMethods(repositories.media, scheduleRequest),
      moments,
    },
  };
}
