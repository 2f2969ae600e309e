import type { LocalDate, Moment } from '@fernday/domain';
import { orderBy } from 'es-toolkit/array/orderBy';

/**
 * Returns the `moments` after `afterDate` that each of `userIds` owns or is tagged in, newest first.
 * A null `afterDate` is unbounded.
 */
export function selectTogetherMoments(
  moments: Moment[],
  userIds: string[],
  afterDate: LocalDate | null,
): Moment[] {
  const togetherMoments = moments
    .filter(({ ownerId, taggedUserIds }) =>
      userIds.every(userId => userId === ownerId || taggedUserIds.includes(userId)),
    )
    .filter(moment => afterDate === null || moment.localDate > afterDate);
  return orderBy(togetherMoments, ['localDate', 'capturedAt'], ['desc']);
}

/** Returns the latest date that the limit `maxCount` can have cut off, or null for a complete result. */
export function getCutoffDate(result: Moment[], maxCount: number): LocalDate | null {
  return orderBy(result, ['localDate'], ['desc'])[maxCount - 1]?.localDate ?? null;
}
