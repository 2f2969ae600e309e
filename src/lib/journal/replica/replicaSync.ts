import { getMomentId, type ImportRecord, type LocalDate, type Moment } from '@fernday/domain';

import type { Services } from '@/lib/services';
import { combineUnsubscribes } from '@/lib/tasks/combineUnsubscribes';
import { createListenerTask } from '@/lib/tasks/listener';
import { createTaskRunner, type Task } from '@/lib/tasks/taskRunner';
import type { Unsubscribe } from '@/platform/subscription';
import type { Repositories } from '@/repositories/createRepositories';

import type { Replica } from './replica';
import { addUndoTimes } from './replicaIndex';
import { createUpdateTaskLister } from './updateTasks';

interface ReplicaServices extends Pick<Services, 'appState' | 'clock' | 'logger' | 'network'> {
  repositories: Pick<Repositories, 'imports' | 'moments'>;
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

/** The number of months that one task of an undo loads and rewrites. */
const UNDO_MONTH_COUNT = 3;

/** Keeps `replica` equal to the server: restores it on a new phone, then follows every change. */
export function createReplicaSync(
  services: ReplicaServices,
  userId: string,
  replica: Replica,
): ReplicaSync {
  const repository = services.repositories.moments;
  const listUpdateTasks = createUpdateTaskLister({
    repository,
    userId,
    replica,
    onTasksChange: () => runner.reconcileTasks(),
  });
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

  function storeDraft(localDate: LocalDate, moment: Moment | null): Promise<void> {
    return moment ? replica.mergeMoments([moment]) : replica.updateMoment(localDate, () => null);
  }

  function createDraftTask(localDate: LocalDate): Task {
    return createListenerTask<Moment | null>({
      id: `replica/drafts/${localDate}`,
      subscribe: observer => repository.subscribeToMoment(getMomentId(userId, localDate), observer),
      onValue: moment => storeDraft(localDate, moment),
    });
  }

  /** One record reports the undo of any number of days, which `updateCursor` cannot detect. */
  function createImportRecordTask(): Task {
    return createListenerTask<ImportRecord | null>({
      id: 'replica/import-record',
      subscribe: observer => services.repositories.imports.subscribeToRecord(userId, observer),
      onValue: record =>
        replica.mergeMoments([], index => addUndoTimes(index, record?.undoTimes ?? [])),
    });
  }

  function listUndoTasks(): Task[] {
    const monthKeys = replica.getIndex().undoneMonthKeys.slice(-UNDO_MONTH_COUNT);
    return monthKeys.length > 0
      ? [{ id: 'replica/undo', run: () => replica.removeUndoneMoments(monthKeys) }]
      : [];
  }

  function listNetworkTasks(): Task[] {
    const { draftDates, permanentTimesByMonth, restoreCursor, updateCursor } = replica.getIndex();
    if (updateCursor === null) {
      return [{ id: RESTORE_TASK_ID, run: initializeUpdateCursor }];
    }
    const hasImportedMoments = Object.keys(permanentTimesByMonth).length > 0;
    return [
      ...(restoreCursor ? [{ id: RESTORE_TASK_ID, run: () => restorePage(restoreCursor) }] : []),
      ...listUpdateTasks(updateCursor),
      ...draftDates.map(createDraftTask),
      ...(hasImportedMoments ? [createImportRecordTask()] : []),
    ];
  }

  function listTasks(): Task[] {
    if (!isListening) {
      return [];
    }
    return [...listUndoTasks(), ...(services.network.isOnline() ? listNetworkTasks() : [])];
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
