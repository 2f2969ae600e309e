import pLimit from 'p-limit';

export interface WriteLock {
  /** Runs `operation` after all earlier ones. Rejects once the lock is closed. */
  runExclusive<Result>(operation: () => Promise<Result>): Promise<Result>;
  /** Refuses new operations, and resolves when the earlier ones have ended. */
  close(): Promise<void>;
}

export function createWriteLock(): WriteLock {
  const enqueueOperation = pLimit(1);
  let isClosed = false;

  return {
    runExclusive: operation =>
      isClosed
        ? Promise.reject(new Error('The write lock is closed'))
        : enqueueOperation(operation),

    close() {
      isClosed = true;
      return enqueueOperation(() => {});
    },
  };
}
