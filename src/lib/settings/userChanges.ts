import type { User } from '@fernday/domain';
import { orderBy, union, without } from 'es-toolkit/array';
import { mapValues, pickBy } from 'es-toolkit/object';

import { type QueuedChange, UNKNOWN_CHOICE_TIME, type UserChange } from './settingsFormats';

/** `firestore.rules` has the same limit. */
export const MAX_HIDDEN_DATE_CHOICE_COUNT = 100;

type ChangeOfKind<Kind> = Extract<QueuedChange, { kind: Kind }>;

/**
 * Returns the choice time of `localDate`. When it has none and `hiddenDatesChosenAt` is full,
 * returns the oldest time, which is the upper bound of an evicted one.
 */
function getDateChoiceTime(
  { hiddenDatesChosenAt = {} }: User,
  localDate: string,
): number | undefined {
  const times = Object.values(hiddenDatesChosenAt);
  const isFull = times.length >= MAX_HIDDEN_DATE_CHOICE_COUNT;
  return hiddenDatesChosenAt[localDate] ?? (isFull ? Math.min(...times) : undefined);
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
  const times = Object.entries({
    ...user.hiddenDatesChosenAt,
    [localDate]: Math.max(chosenAt, storedTime ?? chosenAt),
  });
  const newestTimes = orderBy(times, [([, time]) => time], ['desc']);
  return {
    hiddenDates: isHidden
      ? union(user.hiddenDates, [localDate])
      : without(user.hiddenDates, localDate),
    hiddenDatesChosenAt: Object.fromEntries(newestTimes.slice(0, MAX_HIDDEN_DATE_CHOICE_COUNT)),
  };
}

/** Returns the fields that `change` writes, without those for which `user` has a later choice. */
export function getChangedFields(user: User, change: QueuedChange): Partial<User> {
  return change.kind === 'settings'
    ? getSettingsFields(user, change)
    : getHiddenDateFields(user, change);
}

export function applyUserChange(user: User, change: QueuedChange): User {
  return { ...user, ...getChangedFields(user, change) };
}

/**
 * Returns the `chosenAt` of a new `change`. It is `now`, unless an incorrect clock has dated a choice
 * in `user` later than that: a change always replaces the value that this phone showed.
 */
export function getChoiceTime(user: User, change: UserChange, now: Date): number {
  const replacedTimes =
    change.kind === 'settings'
      ? Object.keys(change.settings).map(name => user.settingsChosenAt?.[name])
      : [getDateChoiceTime(user, change.localDate)];
  return Math.max(now.getTime(), ...replacedTimes.map(time => (time ?? UNKNOWN_CHOICE_TIME) + 1));
}
