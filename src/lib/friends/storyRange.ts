import { addLocalDays, type Moment } from '@fernday/domain';

import type { StoryRange } from '@/repositories/sharedMomentRepository';

type MomentKey = Pick<Moment, 'ownerId' | 'localDate'>;

export function getSingleDayRange({ ownerId, localDate }: MomentKey): StoryRange {
  return { ownerId, startDate: localDate, beforeDate: addLocalDays(localDate, 1) };
}

export function isInRange({ ownerId, localDate }: MomentKey, range: StoryRange): boolean {
  return (
    ownerId === range.ownerId &&
    (range.startDate === null || localDate >= range.startDate) &&
    (range.beforeDate === null || localDate < range.beforeDate)
  );
}
