import { AppError, SECOND_MS } from '@fernday/domain';

import type { Clock } from '@/platform/clock';
import type { TransferRequest } from '@/platform/fileTransfer';

/** Android file downloads have no read timeout, so a dead connection would never fail. */
export const STALL_TIMEOUT_MS = 45 * SECOND_MS;

interface TransferTask {
  /** Resolves with the HTTP status. Rejects on a connection failure and after `cancel`. */
  status: Promise<number>;
  cancel(): void;
}

export type ProgressListener = (byteCount: number, totalByteCount: number) => void;

/** Runs the task that `startTask` creates, and cancels it on abort or when progress stops. */
export async function runTransfer(
  clock: Clock,
  { path, onProgress, signal }: TransferRequest,
  startTask: (reportProgress: ProgressListener) => TransferTask,
): Promise<{ status: number }> {
  if (signal?.aborted) {
    throw new AppError('unreachable', `The transfer of "${path}" was aborted before it started`);
  }
  const cancelTask = (): void => task.cancel();
  let cancelStallTimer = clock.setTimer(cancelTask, STALL_TIMEOUT_MS);
  const task = startTask((byteCount, totalByteCount) => {
    cancelStallTimer();
    cancelStallTimer = clock.setTimer(cancelTask, STALL_TIMEOUT_MS);
    // totalByteCount is -1 for a response without Content-Length.
    if (totalByteCount > 0) {
      onProgress?.(byteCount / totalByteCount);
    }
  });
  signal?.addEventListener('abort', cancelTask);
  try {
    return { status: await task.status };
  } catch (error) {
    throw new AppError('unreachable', `The transfer of "${path}" failed: ${String(error)}`);
  } finally {
    cancelStallTimer();
    signal?.removeEventListener('abort', cancelTask);
  }
}
