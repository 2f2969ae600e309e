import { createPlace } from '@fernday/domain';

import type { Account } from './accounts';
import { VIDEO_SCENE_NAMES } from './mediaLibrary';
import { createMoments, type MomentOptions, type SeededMoment } from './moments';
import { getCyclicItem, hashToInteger } from './sampling';
import { SCENES } from './scenes';
import type { SeedBackend } from './seedBackend';

/** Creates one sealed moment for each of the `dayCount` days before today, newest first. */
export function createHistory(
  backend: SeedBackend,
  owner: Account,
  dayCount: number,
  overrides: MomentOptions = {},
): Promise<SeededMoment[]> {
  const optionsList = Array.from({ length: dayCount }, (_, index) => ({
    ...generateMomentOptions(owner, index + 1),
    ...overrides,
  }));
  return createMoments(backend, owner, optionsList);
}

/**
 * Returns a scene with a matching mood, note and place. The result is a deterministic function of
 * `owner.displayName` and `daysAgo`.
 */
export function generateMomentOptions(owner: Account, daysAgo: number): MomentOptions {
  const sampleInteger = (field: string): number =>
    hashToInteger(`${owner.displayName} ${daysAgo} ${field}`);
  const sampleBoolean = (field: string, percentage: number): boolean =>
    sampleInteger(`has ${field}`) % 100 < percentage;

  // Consecutive days are 2 to 8 scenes apart, so they never show the same one.
  const photoIndex = hashToInteger(owner.displayName) + daysAgo * 5 + (sampleInteger('photo') % 4);
  const scene = getCyclicItem(SCENES, photoIndex);
  const videoIndex = VIDEO_SCENE_NAMES.indexOf(scene.name);
  const isVideo = videoIndex >= 0 && sampleBoolean('video', 40);

  return {
    daysAgo,
    mediaType: isVideo ? 'video' : 'photo',
    mediaIndex: isVideo ? videoIndex : photoIndex,
    mood: sampleBoolean('mood', 85) ? getCyclicItem(scene.moods, sampleInteger('mood')) : null,
    note: sampleBoolean('note', 70) ? getCyclicItem(scene.notes, sampleInteger('note')) : null,
    place: sampleBoolean('place', 75) ? createPlace(scene.coordinates) : null,
    visibility: sampleBoolean('audience', 55) ? 'friends' : 'private',
  };
}
