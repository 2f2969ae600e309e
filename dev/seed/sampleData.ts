import { addLocalDays, DAY_MS, DEFAULT_REMINDER_TIME, getLocalDate } from '@fernday/domain';
import { range } from 'es-toolkit';

import { type Account, createAccount } from './accounts';
import { seedFriends } from './friends';
import { createFriendship } from './friendships';
import { seedGlobe } from './globe';
import { createHistory, generateMomentOptions } from './history';
import { createMoment, createMoments } from './moments';
import { SAM_PLACE_NAMES } from './places';
import { seedJournal } from './sampleJournal';
import {
  COMPLETE_YEAR_OWNER,
  FRIENDS,
  NEWCOMER,
  REQUESTER,
  SAM,
  type SamplePerson,
} from './samplePeople';
import type { SeedBackend } from './seedBackend';

const SAM_ACCOUNT_AGE_IN_DAYS = 425;
const STORY_DAY_COUNT = 24;
const LEAP_YEAR_START_DATE = '2024-01-01';
const LEAP_YEAR_DAY_COUNT = 366;

/** Seeds the accounts of `npm run dev`, dated relative to today in the host's time zone. */
export async function seedSampleData(backend: SeedBackend): Promise<void> {
  const sam = await createSampleAccount(
    backend,
    { ...SAM, placeNames: SAM_PLACE_NAMES },
    SAM_ACCOUNT_AGE_IN_DAYS,
  );
  await seedJournal(backend, sam);
  await Promise.all(FRIENDS.map(person => createSampleFriend(backend, sam, person)));

  const requester = await createSampleAccount(backend, REQUESTER, 0);
  await createFriendship(backend, requester, sam, 'pending');
  await createSampleAccount(backend, NEWCOMER, 0);
  await seedCompleteYear(backend);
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

async function createSampleFriend(
  backend: SeedBackend,
  sam: Account,
  person: SamplePerson,
): Promise<void> {
  const friend = await createSampleAccount(backend, person, STORY_DAY_COUNT);
  await createFriendship(backend, sam, friend);
  await createHistory(backend, friend, STORY_DAY_COUNT);
  await createMoment(backend, friend, {
    ...generateMomentOptions(friend, getLocalDate(backend.clock.now(), friend.timeZone)),
    visibility: 'friends',
  });
}

/** Creates an account with a moment on each day of a leap year, the most that a poster can hold. */
async function seedCompleteYear(backend: SeedBackend): Promise<void> {
  const ageInDays = (backend.clock.now().getTime() - Date.parse(LEAP_YEAR_START_DATE)) / DAY_MS;
  const owner = await createSampleAccount(backend, COMPLETE_YEAR_OWNER, ageInDays);
  const optionsList = range(LEAP_YEAR_DAY_COUNT).map(dayIndex =>
    generateMomentOptions(owner, addLocalDays(LEAP_YEAR_START_DATE, dayIndex)),
  );
  await createMoments(backend, owner, optionsList);
}
