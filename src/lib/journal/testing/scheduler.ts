import { flushPromises } from '@/testing/flushPromises';

export interface SimulatedProcess {
  killSignal: AbortSignal;
  /** True in the background while no background task runs. No I/O or timer completes then. */
  isSuspended: boolean;
}

/** Blocks the I/O of simulated processes, and resumes it one step at a time in a given order. */
export interface Scheduler {
  /** Resolves when the scheduler selects this step. Never resolves once `process` is killed. */
  waitForTurn(process: SimulatedProcess): Promise<void>;
  isProcessIdle(process: SimulatedProcess): boolean;
  runSteps(stepCount: number): Promise<void>;
  runUntilIdle(): Promise<void>;
  runUntilSettled<Result>(promise: Promise<Result>): Promise<Result>;
}

const MAX_STEP_COUNT = 20_000;

export function createScheduler(randomNumbers: Iterator<number>): Scheduler {
  const steps = new Set<{ process: SimulatedProcess; resume: () => void }>();
  let totalStepCount = 0;

  async function runUntil(isDone: () => boolean): Promise<void> {
    await flushPromises();
    while (!isDone()) {
      const runnableSteps = [...steps].filter(({ process }) => !process.isSuspended);
      const step = runnableSteps[randomNumbers.next().value % runnableSteps.length];
      if (!step) {
        return;
      }
      totalStepCount += 1;
      if (totalStepCount > MAX_STEP_COUNT) {
        throw new Error(`The simulation is not idle after ${MAX_STEP_COUNT} steps`);
      }
      steps.delete(step);
      if (!step.process.killSignal.aborted) {
        step.resume();
        await flushPromises();
      }
    }
  }

  return {
    runUntilIdle: () => runUntil(() => false),
    waitForTurn: process => new Promise(resume => steps.add({ process, resume })),
    isProcessIdle: process => [...steps].every(step => step.process !== process),

    async runUntilSettled(promise) {
      let isSettled = false;
      void Promise.allSettled([promise]).then(() => (isSettled = true));
      await runUntil(() => isSettled);
      return promise;
    },

    runSteps(stepCount) {
      const finalStepCount = totalStepCount + stepCount;
      return runUntil(() => totalStepCount >= finalStepCount);
    },
  };
}
