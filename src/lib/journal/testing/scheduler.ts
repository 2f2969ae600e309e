import { flushPromises } from '@/testing/flushPromises';

/** Holds back the I/O of simulated processes, and releases it one step at a time in a given order. */
export interface Scheduler {
  /** Resolves when the scheduler picks this step. Never resolves once `killSignal` is aborted. */
  waitForTurn(killSignal: AbortSignal): Promise<void>;
  runSteps(stepCount: number): Promise<void>;
  runUntilIdle(): Promise<void>;
  runUntilSettled<Result>(promise: Promise<Result>): Promise<Result>;
}

const MAX_STEP_COUNT = 20_000;

export function createScheduler(randomNumbers: Iterator<number>): Scheduler {
  const steps: { killSignal: AbortSignal; resume: () => void }[] = [];
  let totalStepCount = 0;

  async function runUntil(isDone: () => boolean): Promise<void> {
    await flushPromises();
    while (steps.length > 0 && !isDone()) {
      totalStepCount += 1;
      if (totalStepCount > MAX_STEP_COUNT) {
        throw new Error(`The simulation is not idle after ${MAX_STEP_COUNT} steps`);
      }
      const [step] = steps.splice(randomNumbers.next().value % steps.length, 1);
      if (step && !step.killSignal.aborted) {
        step.resume();
        await flushPromises();
      }
    }
  }

  return {
    runUntilIdle: () => runUntil(() => false),
    waitForTurn: killSignal => new Promise(resume => steps.push({ killSignal, resume })),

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
