import type { User } from '@fernday/domain';
import { orderBy } from 'es-toolkit/array/orderBy';
import { union } from 'es-toolkit/array/union';
import { without } from 'es-toolkit/array/without';
import { mapValues } from 'es-toolkit/object/mapValues';
import { omit } from 'es-toolkit/object/omit';
import { pickBy } from 'es-toolkit/object/pickBy';

import { type QueuedChange, UNKNOWN_CHOICE_TIME, type UserChange } from './settingsFormats';

// `firestore.rules` has the same limits.
export const MAX_HIDDEN_DATE_CHOICE_COUNT = 100;
const MAX_PLACE_CHOICE_COUNT = 400;

type ChangeOfKind<Kind> = Extract<QueuedChange, { kind: Kind }>;
type ChoiceTimes = Record<string, number>;

/**
 * Returns the choice time of `key`. When it has none and `choiceTimes` has `maxCount` entries,
 * returns the oldest time, which is the upper bound of an evicted one.
 */
function getStoredTime(
  choiceTimes: ChoiceTimes,
  key: string,
  maxCount: number,
): number | undefined {
  const times = Object.values(choiceTimes);
  return choiceTimes[key] ?? (times.length >= maxCount ? Math.min(...times) : undefined);
}

function getDateChoiceTime(
  { hiddenDatesChosenAt = {} }: User,
  localDate: string,
): number | undefined {
  return getStoredTime(hiddenDatesChosenAt, localDate, MAX_HIDDEN_DATE_CHOICE_COUNT);
}

function getPlaceChoiceTime(
  { placeNamesChosenAt = {} }: User,
  placeKey: string,
): number | undefined {
  return getStoredTime(placeNamesChosenAt, placeKey, MAX_PLACE_CHOICE_COUNT);
}

function takeNewestTimes(choiceTimes: ChoiceTimes, maxCount: number): ChoiceTimes {
  const newestTimes = orderBy(Object.entries(choiceTimes), [([, time]) => time], ['desc']);
  return Object.fromEntries(newestTimes.slice(0, maxCount));
}

/**
 * Returns true when the choice made at `chosenAt` replaces the one made at `storedTime`. When their
 * order is unknown, only a choice that `isNarrowing` does.
 */
function canReplaceChoice(
  storedTime: number | undefined,
  { chosenAt, isNarrowing }: { chosenAt: number; isNarrowing: boolean },
): boolean {
  if (storedTime === undefined || storedTime === UNKNOWN_CHOICE_TIME) {
    return true;
  }
  const isOrderUnknown = chosenAt === UNKNOWN_CHOICE_TIME || chosenAt === storedTime;
  return isOrderUnknown ? isNarrowing : chosenAt > storedTime;
}

function getSettingsFields(
  { settingsChosenAt = {} }: User,
  { settings, chosenAt }: ChangeOfKind<'settings'>,
): Partial<User> {
  const laterSettings = pickBy(settings, (value, name) =>
    canReplaceChoice(settingsChosenAt[name], {
      chosenAt,
      isNarrowing: name === 'defaultVisibility' && value === 'private',
    }),
  );
  const times = mapValues(laterSettings, (_value, name) =>
    Math.max(chosenAt, settingsChosenAt[name] ?? chosenAt),
  );
  return { ...laterSettings, settingsChosenAt: { ...settingsChosenAt, ...times } };
}

function getHiddenDateFields(
  user: User,
  { localDate, isHidden, chosenAt }: ChangeOfKind<'hidden-date'>,
): Partial<User> {
  // A time that can have been evicted blocks only unhiding, since the order is then unknown.
  const storedTime = isHidden
    ? user.hiddenDatesChosenAt?.[localDate]
    : getDateChoiceTime(user, localDate);
  if (!canReplaceChoice(storedTime, { chosenAt, isNarrowing: isHidden })) {
    return {};
  }
  const times = {
    ...user.hiddenDatesChosenAt,
    [localDate]: Math.max(chosenAt, storedTime ?? chosenAt),
  };
  return {
    hiddenDates: isHidden
      ? union(user.hiddenDates, [localDate])
      : without(user.hiddenDates, localDate),
    hiddenDatesChosenAt: takeNewestTimes(times, MAX_HIDDEN_DATE_CHOICE_COUNT),
  };
}

function getPlaceNameFields(
  user: User,
  { placeKey, name, chosenAt }: ChangeOfKind<'place-name'>,
): Partial<User> {
  if (!canReplaceChoice(getPlaceChoiceTime(user, placeKey), { chosenAt, isNarrowing: false })) {
    return {};
  }
  const { placeNames = {}, placeNamesChosenAt } = user;
  return {
    placeNames: name === null ? omit(placeNames, [placeKey]) : { ...placeNames, [placeKey]: name },
    placeNamesChosenAt: takeNewestTimes(
      { ...placeNamesChosenAt, [placeKey]: chosenAt },
      MAX_PLACE_CHOICE_COUNT,
    ),
  };
}

/** Returns the fields that `change` writes, without those for which `user` has a later choice. */
export function getChangedFields(user: User, change: QueuedChange): Partial<User> {
  switch (change.kind) {
    case 'settings':
      return getSettingsFields(user, change);
    case 'hidden-date':
      return getHiddenDateFields(user, change);
    case 'place-name':
      return getPlaceNameFields(user, change);
  }
}

export function applyUserChange(user: User, change: QueuedChange): User {
  return { ...user, ...getChangedFields(user, change) };
}

function listReplacedTimes(user: User, change: UserChange): (number | undefined)[] {
  switch (change.kind) {
    case 'settings':
      return Object.keys(change.settings).map(name => user.settingsChosenAt?.[name]);
    case 'hidden-date':
      return [getDateChoiceTime(user, change.localDate)];
    case 'place-name':
      return [getPlaceChoiceTime(user, change.placeKey)];
  }
}

/**
 * Returns the `chosenAt` of a new `change`. It is `now`, unless an incorrect clock has dated a choice
 * in `user` later than that: a change always replaces the value that this phone showed.
 */
export function getChoiceTime(user: User, change: UserChange, now: Date): number {
  const replacedTimes = listReplacedTimes(user, change);
  return Math.max(now.getTime(), ...replacedTimes.map(time => (time ?? UNKNOWN_CHOICE_TIME) + 1));
}
