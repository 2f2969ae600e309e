import { getMomentId, type LocalDate, type Moment } from '@fernday/domain';

import type { Services } from '@/lib/services';
import { combineUnsubscribes } from '@/lib/tasks/combineUnsubscribes';
import { createListenerTask } from '@/lib/tasks/listener';
import { createTaskRunner, type Task } from '@/lib/tasks/taskRunner';
import type { Unsubscribe } from '@/platform/subscription';
import type { Repositories } from '@/repositories/createRepositories';

import type { Replica } from './replica';

interface ReplicaServices extends Pick<Services, 'appState' | 'clock' | 'logger' | 'network'> {
  repositories: Pick<Repositories, 'moments'>;
}

export interface ReplicaSync {
  /**
   * Downloads the server's moments and listens for updates, until the returned function is called.
   */
  startListening(): Unsubscribe;
  /** Returns the failure that the restore is backing off from, or null. */
  getRestoreError(): unknown;
  retryRestore(): void;
  subscribe(listener: () => void): Unsubscribe;
  stop(): void;
}

/** A page is parsed and stored in one task, during which the app cannot respond. */
const RESTORE_PAGE_SIZE = 100;
const RESTORE_TASK_ID = 'replica/restore';

/** Keeps `replica` equal to the server: restores it on a new phone, then follows every change. */
export function createReplicaSync(
  services: ReplicaServices,
  userId: string,
  replica: Replica,
): ReplicaSync {
  const repository = services.repositories.moments;
  let isListening = false;

  /**
   * Runs before `restorePage`, so that the `updatedAt` of a concurrent update exceeds
   * `updateCursor`.
   */
  async function initializeUpdateCursor(): Promise<void> {
    const updateCursor = await repository.getLastUpdateTime(userId);
    await replica.mergeMoments([], index => ({ ...index, updateCursor }));
  }

  async function restorePage(beforeDate: LocalDate): Promise<void> {
    const page = await repository.listMoments(userId, beforeDate, RESTORE_PAGE_SIZE);
    // Loading a corrupt month can rewind the cursor while the page is in flight.
    await replica.mergeMoments(page.moments, index =>
      index.restoreCursor === beforeDate ? { ...index, restoreCursor: page.nextBeforeDate } : index,
    );
  }

  function storeUpdates(moments: Moment[]): Promise<void> {
    return replica.mergeMoments(moments, index => ({
      ...index,
      updateCursor: Math.max(index.updateCursor ?? 0, ...moments.map(moment => moment.updatedAt)),
    }));
  }

  function storeDraft(localDate: LocalDate, moment: Moment | null): Promise<void> {
    return moment ? replica.mergeMoments([moment]) : replica.updateMoment(localDate, () => null);
  }

  function createUpdatesTask(updateCursor: number): Task {
    return createListenerTask<Moment[]>({
      id: 'replica/updates',
      subscribe: observer => repository.subscribeToUpdates(userId, updateCursor, observer),
      onValue: storeUpdates,
    });
  }

  function createDraftTask(localDate: LocalDate): Task {
    return createListenerTask<Moment | null>({
      id: `replica/drafts/${localDate}`,
      subscribe: observer => repository.subscribeToMoment(getMomentId(userId, localDate), observer),
      onValue: moment => storeDraft(localDate, moment),
    });
  }

  function listTasks(): Task[] {
    const { draftDates, restoreCursor, updateCursor } = replica.getIndex();
    if (!isListening || !services.network.isOnline()) {
      return [];
    }
    if (updateCursor === null) {
      return [{ id: RESTORE_TASK_ID, run: initializeUpdateCursor }];
    }
    return [
      ...(restoreCursor ? [{ id: RESTORE_TASK_ID, run: () => restorePage(restoreCursor) }] : []),
      createUpdatesTask(updateCursor),
      ...draftDates.map(createDraftTask),
    ];
  }

  const runner = createTaskRunner(services, { listTasks, isRetryable: () => true });
  const stopSync = combineUnsubscribes([
    replica.subscribe(runner.reconcileTasks),
    services.network.subscribe(runner.reconcileTasks),
    services.appState.subscribe(() => runner.retryTasks()),
    runner.stop,
  ]);

  function setListening(value: boolean): void {
    isListening = value;
    runner.reconcileTasks();
  }

  return {
    retryRestore: () => runner.retryTasks([RESTORE_TASK_ID]),
    subscribe: runner.subscribe,

    startListening() {
      setListening(true);
      return () => setListening(false);
    },

    getRestoreError() {
      const state = runner.getTaskState(RESTORE_TASK_ID);
      return state?.kind === 'waiting' ? state.error : null;
    },

    stop: stopSync,
  };
}
