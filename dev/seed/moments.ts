import {
  addLocalDays,
  getInstant,
  getLocalDate,
  getMomentId,
  getSealTime,
  type Moment,
} from '@fernday/domain';

import { buildMoment, toDocumentData } from '../../functions/src/testing/documentBuilders';
import type { Account } from './accounts';
import { hashToInteger } from './sampling';
import type { SeedBackend } from './seedBackend';
import { writeDocuments } from './writeDocuments';

export type SeededMoment = Moment & { id: string };

export interface MomentOptions extends Partial<Omit<Moment, 'ownerId'>> {
  /** Counts back from the owner's today. Ignored when `localDate` is given. */
  daysAgo?: number;
  /** Selects the photo or video. By default it differs from day to day. */
  mediaIndex?: number;
}

/** Creates a moment with real media: by default a private photo for today, sealed once past. */
export async function createMoment(
  backend: SeedBackend,
  owner: Account,
  options: MomentOptions = {},
): Promise<SeededMoment> {
  const { id, ...moment } = await prepareMoment(backend, owner, options);
  await backend.firestore.doc(`moments/${id}`).create(toDocumentData(moment));
  return { id, ...moment };
}

/** Creates moments in batches. For more than a few dozen, call it inside `runWithoutTriggers`. */
export async function createMoments(
  backend: SeedBackend,
  owner: Account,
  optionsList: MomentOptions[],
): Promise<SeededMoment[]> {
  const moments = await Promise.all(
    optionsList.map(options => prepareMoment(backend, owner, options)),
  );
  await writeDocuments(backend.firestore, 'moments', moments);
  return moments;
}

/** Stores the moment's media and returns its fields. */
async function prepareMoment(
  { clock, mediaLibrary }: SeedBackend,
  owner: Account,
  { daysAgo = 0, mediaIndex = daysAgo, ...fields }: MomentOptions,
): Promise<SeededMoment> {
  const now = clock.now();
  const { timeZone = owner.timeZone } = fields;
  const { localDate = addLocalDays(getLocalDate(now, timeZone), -daysAgo) } = fields;

  // The capture time is between 35% and 95% of the part of the day that has passed.
  const startMs = getInstant(localDate, '00:00', timeZone).getTime();
  const endMs = Math.min(now.getTime(), getSealTime(localDate, timeZone).getTime());
  const percentage = 35 + (hashToInteger(`${owner.displayName} ${localDate}`) % 60);
  const capturedAt = Math.round(startMs + ((endMs - startMs) * percentage) / 100);

  const moment = buildMoment(now, {
    ownerId: owner.id,
    localDate,
    timeZone,
    capturedAt,
    createdAt: capturedAt,
    updatedAt: endMs,
    ...fields,
  });
  const thumbHash = await mediaLibrary.storeMedia(moment, mediaIndex);
  return { ...moment, thumbHash, id: getMomentId(owner.id, localDate) };
}
