import {
  addLocalDays,
  createPlace,
  DAY_MS,
  getLocalDate,
  type LocalDate,
  parseLocalDate,
} from '@fernday/domain';

import type { Account } from './accounts';
import { VIDEO_SCENE_NAMES } from './mediaLibrary';
import { createMoments, type MomentOptions, type SeededMoment } from './moments';
import { getPhotoIndex } from './photos';
import { getCyclicItem, hashToInteger } from './sampling';
import { listSeasonalScenes } from './scenes';
import type { SeedBackend } from './seedBackend';

/** Creates one sealed moment for each of the `dayCount` days before today, newest first. */
export function createHistory(
  backend: SeedBackend,
  owner: Account,
  dayCount: number,
  overrides: MomentOptions = {},
): Promise<SeededMoment[]> {
  const today = getLocalDate(backend.clock.now(), owner.timeZone);
  const optionsList = Array.from({ length: dayCount }, (_, index) => ({
    ...generateMomentOptions(owner, addLocalDays(today, -index - 1)),
    ...overrides,
  }));
  return createMoments(backend, owner, optionsList);
}

/**
 * Returns a scene of the season with a matching mood, note and place. The result is a deterministic
 * function of `owner.displayName` and `localDate`.
 */
export function generateMomentOptions(owner: Account, localDate: LocalDate): MomentOptions {
  const sampleInteger = (field: string): number =>
    hashToInteger(`${owner.displayName} ${localDate} ${field}`);
  const sampleBoolean = (field: string, percentage: number): boolean =>
    sampleInteger(`has ${field}`) % 100 < percentage;

  const date = parseLocalDate(localDate);
  const dayIndex = Math.floor(date.getTime() / DAY_MS);
  // Consecutive days of a month are 2 to 8 scenes apart, so they never show the same one.
  const sceneIndex = hashToInteger(owner.displayName) + dayIndex * 5 + (sampleInteger('scene') % 4);
  const scene = getCyclicItem(listSeasonalScenes(date.getUTCMonth() + 1), sceneIndex);
  const videoIndex = VIDEO_SCENE_NAMES.indexOf(scene.name);
  const isVideo = videoIndex >= 0 && sampleBoolean('video', 75);

  return {
    localDate,
    mediaType: isVideo ? 'video' : 'photo',
    mediaIndex: isVideo ? videoIndex : getPhotoIndex(scene.name, sampleInteger('variant')),
    mood: sampleBoolean('mood', 85) ? getCyclicItem(scene.moods, sampleInteger('mood')) : null,
    note: sampleBoolean('note', 70) ? getCyclicItem(scene.notes, sampleInteger('note')) : null,
    place: sampleBoolean('place', 75) ? createPlace(scene.coordinates) : null,
    visibility: sampleBoolean('audience', 55) ? 'friends' : 'private',
  };
}
