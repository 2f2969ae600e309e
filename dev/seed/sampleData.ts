import {
  addLocalDays,
  DAY_MS,
  DEFAULT_REMINDER_TIME,
  getLocalDate,
  listAnniversaryDates,
} from '@fernday/domain';
import { range } from 'es-toolkit';

import { type Account, createAccount } from './accounts';
import { seedFriends } from './friends';
import { createFriendship } from './friendships';
import { seedGlobe } from './globe';
import { createHistory, generateMomentOptions } from './history';
import { createMoment, createMoments } from './moments';
import { getTripOptions, SAM_PLACE_NAMES } from './places';
import { FRIENDS, NEWCOMER, REQUESTER, SAM, type SamplePerson } from './samplePeople';
import { hashToInteger } from './sampling';
import type { SeedBackend } from './seedBackend';

const JOURNAL_DAY_COUNT = 425;
const MISSED_DAY_PERCENTAGE = 12;
const STORY_DAY_COUNT = 24;

/** Seeds the accounts of `npm run dev`, dated relative to today in the host's time zone. */
export async function seedSampleData(backend: SeedBackend): Promise<void> {
  const sam = await createSampleAccount(
    backend,
    { ...SAM, placeNames: SAM_PLACE_NAMES },
    JOURNAL_DAY_COUNT,
  );
  await seedJournal(backend, sam);
  await Promise.all(FRIENDS.map(person => createSampleFriend(backend, sam, person)));

  const requester = await createSampleAccount(backend, REQUESTER, 0);
  await createFriendship(backend, requester, sam, 'pending');
  await createSampleAccount(backend, NEWCOMER, 0);
  await Promise.all([seedFriends(backend), seedGlobe(backend)]);
}

function createSampleAccount(
  backend: SeedBackend,
  person: SamplePerson & Pick<Account, 'placeNames'>,
  ageInDays: number,
): Promise<Account> {
  return createAccount(backend, {
    ...person,
    handle: person.id,
    reminderTime: DEFAULT_REMINDER_TIME,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    createdAt: backend.clock.now().getTime() - ageInDays * DAY_MS,
  });
}

/**
 * Creates the past moments of `owner`. It skips `MISSED_DAY_PERCENTAGE` of the days, but no date
 * that On this day displays.
 */
async function seedJournal(backend: SeedBackend, owner: Account): Promise<void> {
  const today = getLocalDate(backend.clock.now(), owner.timeZone);
  const anniversaryDates = [1, 12].flatMap(monthCount => listAnniversaryDates(today, monthCount));
  const hasMoment = (daysAgo: number): boolean =>
    anniversaryDates.includes(addLocalDays(today, -daysAgo)) ||
    hashToInteger(`missed ${daysAgo}`) % 100 >= MISSED_DAY_PERCENTAGE;

  const optionsList = range(1, JOURNAL_DAY_COUNT + 1)
    .filter(hasMoment)
    .map(daysAgo => ({ ...generateMomentOptions(owner, daysAgo), ...getTripOptions(daysAgo) }));
  await createMoments(backend, owner, optionsList);
}

async function createSampleFriend(
  backend: SeedBackend,
  sam: Account,
  person: SamplePerson,
): Promise<void> {
  const friend = await createSampleAccount(backend, person, STORY_DAY_COUNT);
  await createFriendship(backend, sam, friend);
  await createHistory(backend, friend, STORY_DAY_COUNT);
  await createMoment(backend, friend, {
    ...generateMomentOptions(friend, 0),
    visibility: 'friends',
  });
}
