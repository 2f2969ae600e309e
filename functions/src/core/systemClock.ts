import type { Clock } from '../dependencies';

export const systemClock: Clock = { now: () => new Date() };
