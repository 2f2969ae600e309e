import { getMomentId, type Moment } from '@fernday/domain';

import type { MomentRepository } from '@/repositories/momentRepository';

/** The newest version of each moment that a phone has received, by moment id. */
export type KnownMoments = Map<string, Moment>;

/** Returns `repository` with every moment that it delivers also recorded in `knownMoments`. */
export function recordKnownMoments(
  repository: MomentRepository,
  knownMoments: KnownMoments,
): MomentRepository {
  function recordVersion(moment: Moment): void {
    const momentId = getMomentId(moment.ownerId, moment.localDate);
    if (moment.updatedAt >= (knownMoments.get(momentId)?.updatedAt ?? 0)) {
      knownMoments.set(momentId, moment);
    }
  }

  function recordRead(momentId: string, moment: Moment | null): void {
    if (moment) {
      recordVersion(moment);
    } else {
      knownMoments.delete(momentId);
    }
  }

  return {
    ...repository,

    async writeMoment(momentId, createPlan) {
      const result = await repository.writeMoment(momentId, createPlan);
      if (!result.plan.write) {
        recordRead(momentId, result.previousMoment);
      }
      return result;
    },

    async fetchMoment(momentId) {
      const moment = await repository.fetchMoment(momentId);
      recordRead(momentId, moment);
      return moment;
    },

    subscribeToUpdates: (filter, { onValue, onError }) =>
      repository.subscribeToUpdates(filter, {
        onError,
        onValue(updates) {
          updates.moments.forEach(recordVersion);
          onValue(updates);
        },
      }),

    subscribeToMoment: (momentId, { onValue, onError }) =>
      repository.subscribeToMoment(momentId, {
        onError,
        onValue(moment) {
          recordRead(momentId, moment);
          onValue(moment);
        },
      }),
  };
}
