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

/** Returns varied details that suit the picture. The same name and day give the same result. */
export function generateMomentOptions(owner: Account, daysAgo: number): MomentOptions {
  const drawInteger = (field: string): number =>
    hashToInteger(`${owner.displayName} ${daysAgo} ${field}`);
  const drawBoolean = (field: string, percentage: number): boolean =>
    drawInteger(`has ${field}`) % 100 < percentage;

  // Consecutive days are 2 to 8 scenes apart, so they never show the same one.
  const photoIndex = hashToInteger(owner.displayName) + daysAgo * 5 + (drawInteger('photo') % 4);
  const scene = getCyclicItem(SCENES, photoIndex);
  const videoIndex = VIDEO_SCENE_NAMES.indexOf(scene.name);
  const isVideo = videoIndex >= 0 && drawBoolean('video', 40);

  return {
    daysAgo,
    mediaType: isVideo ? 'video' : 'photo',
    mediaIndex: isVideo ? videoIndex : photoIndex,
    mood: drawBoolean('mood', 85) ? getCyclicItem(scene.moods, drawInteger('mood')) : null,
    note: drawBoolean('note', 70) ? getCyclicItem(scene.notes, drawInteger('note')) : null,
    place: drawBoolean('place', 75) ? createPlace(scene.coordinates) : null,
    visibility: drawBoolean('audience', 55) ? 'friends' : 'private',
  };
}
