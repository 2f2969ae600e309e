import type { Moment } from '@fernday/domain';

import { createListenerTask } from '@/lib/tasks/listener';
import type { Task } from '@/lib/tasks/taskRunner';
import type { LatestUpdates, MomentRepository } from '@/repositories/momentRepository';

import type { Replica } from './replica';

/** A listener's result passes through the full Firestore SDK, which is slow on Hermes. */
export const MAX_LISTENER_MOMENT_COUNT = 5;

/** A page is parsed and stored in one task, in which the open screen also renders. */
export const UPDATE_PAGE_SIZE = 50;

interface UpdateTaskOptions {
  repository: MomentRepository;
  userId: string;
  replica: Replica;
  /** Called when the list of tasks changes without a change of `replica`. */
  onTasksChange(): void;
}

function listUpdateTimes(moments: Moment[]): number[] {
  return moments.map(moment => moment.updatedAt);
}

/**
 * Returns a function that lists the tasks which store the updates after `updateCursor`. A listener
 * receives the latest few. When there are more, as during an import, a second task fetches them in pages.
 */
export function createUpdateTaskLister({
  repository,
  userId,
  replica,
  onTasksChange,
}: UpdateTaskOptions): (updateCursor: number) => Task[] {
  /** The greatest `updatedAt` of a listener result that left out updates. */
  let catchUpTime = 0;

  function storeMoments(moments: Moment[], updateCursor: number): Promise<void> {
    return replica.mergeMoments(moments, index => ({
      ...index,
      updateCursor: Math.max(index.updateCursor ?? 0, updateCursor),
    }));
  }

  function storeLatestUpdates({ moments, completeAfter }: LatestUpdates): Promise<void> {
    const lastUpdateTime = Math.max(completeAfter, ...listUpdateTimes(moments));
    if (completeAfter <= (replica.getIndex().updateCursor ?? 0)) {
      return storeMoments(moments, lastUpdateTime);
    }
    catchUpTime = Math.max(catchUpTime, lastUpdateTime);
    onTasksChange();
    return replica.mergeMoments(moments);
  }

  async function fetchMissedUpdates(updatedAfter: number, signal: AbortSignal): Promise<void> {
    const targetTime = catchUpTime;
    let lastMoment: Moment | undefined;
    do {
      const moments = await repository.listUpdates(
        { ownerId: userId, updatedAfter, maxCount: UPDATE_PAGE_SIZE },
        lastMoment,
      );
      lastMoment = moments[UPDATE_PAGE_SIZE - 1];
      // A full page can end among the moments of one commit, which share their `updatedAt`.
      const updateCursor = lastMoment
        ? lastMoment.updatedAt - 1
        : Math.max(targetTime, ...listUpdateTimes(moments));
      await storeMoments(moments, updateCursor);
    } while (lastMoment && !signal.aborted);
  }

  return updatedAfter => {
    const filter = { ownerId: userId, updatedAfter, maxCount: MAX_LISTENER_MOMENT_COUNT };
    const listenerTask = createListenerTask<LatestUpdates>({
      id: 'replica/updates',
      subscribe: observer => repository.subscribeToUpdates(filter, observer),
      onValue: storeLatestUpdates,
    });
    const catchUpTask: Task = {
      id: 'replica/catch-up',
      run: signal => fetchMissedUpdates(updatedAfter, signal),
    };
    return updatedAfter < catchUpTime ? [listenerTask, catchUpTask] : [listenerTask];
  };
}
