import { HOUR_MS, timestampSchema } from '@fernday/domain';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { processDocuments } from '../core/paging';
import type { Dependencies } from '../dependencies';
import { DELETION_STEPS } from './deletionSteps';

/** A custom token is valid for an hour, and so is the ID token that it is exchanged for. */
const MAX_TOKEN_LIFETIME_MS = 2 * HOUR_MS;

/** Rejects only after the last step, so that an outage of one service delays no other step. */
async function runAllSteps(dependencies: Dependencies, userId: string): Promise<void> {
  const errors: unknown[] = [];
  for (const runStep of DELETION_STEPS) {
    await runStep(dependencies, userId).catch(error => errors.push(error));
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `Deleting user ${userId} failed: ${errors.join('; ')}`);
  }
}

async function runDeletionJob(
  dependencies: Dependencies,
  job: QueryDocumentSnapshot,
  now: Date,
): Promise<void> {
  await runAllSteps(dependencies, job.id);
  const tokenExpiry = new Date(timestampSchema.parse(job.get('createdAt')) + MAX_TOKEN_LIFETIME_MS);
  if (now < tokenExpiry) {
    await job.ref.update({ nextRunAt: tokenExpiry });
  } else {
    await job.ref.delete();
  }
}

/**
 * Runs the deletion jobs whose `nextRunAt` is at or before `now`. Each job runs twice. The second
 * run, after `MAX_TOKEN_LIFETIME_MS`, deletes the data that in-flight requests, triggers and
 * uploads wrote after the first.
 */
export function runDeletionJobs(dependencies: Dependencies, now: Date): Promise<void> {
  const dueJobs = dependencies.firestore.collection('deletionJobs').where('nextRunAt', '<=', now);
  return processDocuments(dependencies.logger, dueJobs, job =>
    runDeletionJob(dependencies, job, now),
  );
}
