import { notifyManager } from '@tanstack/react-query';
import { range } from 'es-toolkit';

import { createQueryClient } from './queryClient';

/** Updates `queryCount` queries, and returns the number of notifications that each task delivers. */
function countNotificationsByTask(queryCount: number) {
  const queryClient = createQueryClient();
  const queryKeys = range(queryCount).map(index => ['media', index]);
  queryClient.setQueryDefaults(['media'], { gcTime: Infinity });
  queryKeys.forEach(queryKey => queryClient.setQueryData(queryKey, 'old'));
  const listener = jest.fn();
  queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener));
  const setTimer = jest.spyOn(globalThis, 'setTimeout').mockImplementation();

  queryKeys.forEach(queryKey => queryClient.setQueryData(queryKey, 'new'));

  return setTimer.mock.calls.map(([runTask]) => {
    listener.mockClear();
    runTask();
    return listener.mock.calls.length;
  });
}

afterEach(() => jest.restoreAllMocks());

it('delivers the notifications of queries that settle together in one task', () => {
  expect(countNotificationsByTask(3)).toEqual([3, 0, 0]);
});

it('delivers at most 12 notifications in a task', () => {
  expect(countNotificationsByTask(31).slice(0, 4)).toEqual([12, 12, 7, 0]);
});
