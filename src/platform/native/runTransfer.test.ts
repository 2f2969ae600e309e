import { REQUEST_TIMEOUT_MS } from '@fernday/domain';

import type { TransferRequest } from '@/platform/fileTransfer';

import { type ProgressListener, runTransfer } from './runTransfer';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function startTransfer(options: Partial<TransferRequest> = {}) {
  const request = { url: 'https://media.example.test/a.jpg', path: '/cache/a.jpg', ...options };
  const task: { reportProgress?: ProgressListener; finish?: (status: number) => void } = {};
  const result = runTransfer(request, reportProgress => {
    let cancel = () => {};
    const status = new Promise<number>((finish, reject) => {
      Object.assign(task, { reportProgress, finish });
      cancel = () => reject(new Error('canceled'));
    });
    return { status, cancel };
  });
  return { task, result };
}

it('resolves with an error status instead of rejecting', async () => {
  const { task, result } = startTransfer();

  task.finish?.(403);

  await expect(result).resolves.toEqual({ status: 403 });
});

it('reports progress as a fraction', () => {
  const onProgress = jest.fn();

  startTransfer({ onProgress }).task.reportProgress?.(25, 100);

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

it('reports no progress when the total size is unknown', () => {
  const onProgress = jest.fn();

  startTransfer({ onProgress }).task.reportProgress?.(25, -1);

  expect(onProgress).not.toHaveBeenCalled();
});

it('fails as unreachable when progress stops', async () => {
  const { result } = startTransfer();

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  await expect(result).rejects.toMatchObject({ reason: 'unreachable' });
});

it('lets a slow transfer continue while it makes progress', async () => {
  const { task, result } = startTransfer();

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
  task.reportProgress?.(1, 100);
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
  task.finish?.(200);

  await expect(result).resolves.toEqual({ status: 200 });
});

it('fails as unreachable on abort', async () => {
  const controller = new AbortController();
  const { result } = startTransfer({ signal: controller.signal });

  controller.abort();

  await expect(result).rejects.toMatchObject({ reason: 'unreachable' });
});

it('does not start when it has already been aborted', async () => {
  const { task, result } = startTransfer({ signal: AbortSignal.abort() });

  await expect(result).rejects.toMatchObject({ reason: 'unreachable' });
  expect(task).toEqual({});
});
