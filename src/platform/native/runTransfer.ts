import { AppError, runWithTimeout } from '@fernday/domain';

import type { TransferRequest } from '@/platform/fileTransfer';

interface TransferTask {
  /** Resolves with the HTTP status. Rejects on a connection failure and after `cancel`. */
  status: Promise<number>;
  cancel(): void;
}

export type ProgressListener = (byteCount: number, totalByteCount: number) => void;

/** Runs the task that `startTask` creates, and cancels it on abort or when progress stops. */
export async function runTransfer(
  { path, onProgress, signal }: TransferRequest,
  startTask: (reportProgress: ProgressListener) => TransferTask,
): Promise<{ status: number }> {
  if (signal?.aborted) {
    throw new AppError('unreachable', `The transfer of "${path}" was aborted before it started`);
  }
  return runWithTimeout(async timeout => {
    const task = startTask((byteCount, totalByteCount) => {
      timeout.restartTimeout();
      // totalByteCount is -1 for a response without Content-Length.
      if (totalByteCount > 0) {
        onProgress?.(byteCount / totalByteCount);
      }
    });
    timeout.signal.addEventListener('abort', task.cancel);
    signal?.addEventListener('abort', task.cancel);
    try {
      return { status: await task.status };
    } catch (error) {
      throw new AppError('unreachable', `The transfer of "${path}" failed: ${String(error)}`);
    } finally {
      signal?.removeEventListener('abort', task.cancel);
    }
  });
}
