import { AppError, MINUTE_MS, SECOND_MS } from '@fernday/domain';

import { createFakeJournalServices } from '@/testing/fakeJournalServices';
import { flushPromises } from '@/testing/flushPromises';

import { createTaskRunner, type Task } from './taskRunner';

/** Starts one task whose attempts stay pending until the test fails them. */
function startTask() {
  const services = createFakeJournalServices();
  const attempts: { signal: AbortSignal; reject(error: AppError): void }[] = [];
  const tasks: Task[] = [
    { id: 'upload', run: signal => new Promise((_, reject) => attempts.push({ signal, reject })) },
  ];
  const runner = createTaskRunner(services, {
    listTasks: () => tasks,
    isRetryable: reason => reason === 'unreachable',
  });
  runner.reconcileTasks();

  function failAttempt(reason: AppError['reason']) {
    attempts.at(-1)?.reject(new AppError(reason, 'The attempt failed'));
    return flushPromises();
  }

  return { attempts, clock: services.clock, failAttempt, runner, tasks };
}

it('does not start a task that is running', () => {
  const { attempts, runner } = startTask();

  runner.reconcileTasks();

  expect(attempts).toHaveLength(1);
});

it('aborts a task that is no longer listed', () => {
  const { attempts, runner, tasks } = startTask();
  tasks.pop();

  runner.reconcileTasks();

  expect(attempts[0]?.signal.aborted).toBe(true);
});

it('waits longer after a second failure', async () => {
  const { attempts, clock, failAttempt } = startTask();
  await failAttempt('unreachable');
  clock.advanceTime(SECOND_MS);
  await failAttempt('unreachable');

  clock.advanceTime(SECOND_MS);
  expect(attempts).toHaveLength(2);
  clock.advanceTime(SECOND_MS);
  expect(attempts).toHaveLength(3);
});

it('does not retry a task with a non-retryable error', async () => {
  const { attempts, clock, failAttempt } = startTask();
  await failAttempt('permission-denied');

  clock.advanceTime(10 * MINUTE_MS);

  expect(attempts).toHaveLength(1);
});

it('repeats a task whose retry was requested before its refusal arrived', async () => {
  const { attempts, failAttempt, runner } = startTask();
  runner.retryTasks(['upload']);

  await failAttempt('permission-denied');

  expect(attempts).toHaveLength(2);
});

it('cancels a scheduled retry when stopped', async () => {
  const { attempts, clock, failAttempt, runner } = startTask();
  await failAttempt('unreachable');

  runner.stop();
  clock.advanceTime(10 * MINUTE_MS);

  expect(attempts).toHaveLength(1);
});
