import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

import type { Dependencies, GetDependencies } from '../dependencies';

const JOB_TIMEOUT_SECONDS = 540;

export type JobDefinition = ScheduleFunction & { kind: 'job' };

/**
 * Defines a function that runs on `schedule`, a cron expression in UTC. A run can time out or
 * overlap the next one, so `runJob` must be safe to interrupt and to repeat.
 */
export function defineJob(
  getDependencies: GetDependencies,
  schedule: string,
  runJob: (dependencies: Dependencies, now: Date) => Promise<void>,
): JobDefinition {
  const job = onSchedule({ timeoutSeconds: JOB_TIMEOUT_SECONDS, schedule, timeZone: 'UTC' }, () => {
    const dependencies = getDependencies();
    return runJob(dependencies, dependencies.clock.now());
  });
  return Object.assign(job, { kind: 'job' as const });
}
