import { DAY_MS } from '@fernday/domain';
import { range } from 'es-toolkit/math';

import { buildUser } from '@/testing/fakeUserRepository';

import { UNKNOWN_CHOICE_TIME, type UserChange } from './settingsFormats';
import { applyUserChange, getChoiceTime, MAX_HIDDEN_DATE_CHOICE_COUNT } from './userChanges';

const LOCAL_DATE = '2026-03-05';

describe('applyUserChange', () => {
  describe.each([
    ['a later choice', 100, 200, true, true],
    ['an earlier choice', 200, 100, false, false],
    ['a simultaneous choice', 100, 100, false, true],
    ['a choice for a document of release 1', undefined, 100, true, true],
    [
      'a choice of release 1 for a document of release 1',
      undefined,
      UNKNOWN_CHOICE_TIME,
      true,
      true,
    ],
    ['a second choice of release 1', UNKNOWN_CHOICE_TIME, UNKNOWN_CHOICE_TIME, true, true],
    ['a choice of release 1 against a recorded one', 100, UNKNOWN_CHOICE_TIME, false, true],
  ])('with %s', (_title, storedTime, chosenAt, canWiden, canNarrow) => {
    const buildTimes = (key: string) =>
      storedTime === undefined ? undefined : { [key]: storedTime };

    it.each([
      ['private', 'friends', canWiden],
      ['friends', 'private', canNarrow],
    ] as const)('changes defaultVisibility from %s to %s: %s', (storedValue, value, isApplied) => {
      const user = buildUser({
        defaultVisibility: storedValue,
        settingsChosenAt: buildTimes('defaultVisibility'),
      });

      const result = applyUserChange(user, {
        kind: 'settings',
        settings: { defaultVisibility: value },
        chosenAt,
      });

      expect(result.defaultVisibility).toBe(isApplied ? value : storedValue);
    });

    it.each([
      [false, canWiden],
      [true, canNarrow],
    ])('sets isHidden to %s: %s', (isHidden, isApplied) => {
      const user = buildUser({
        hiddenDates: isHidden ? [] : [LOCAL_DATE],
        hiddenDatesChosenAt: buildTimes(LOCAL_DATE),
      });

      const result = applyUserChange(user, {
        kind: 'hidden-date',
        localDate: LOCAL_DATE,
        isHidden,
        chosenAt,
      });

      expect(result.hiddenDates.includes(LOCAL_DATE)).toBe(isApplied ? isHidden : !isHidden);
    });
  });

  it.each<UserChange>([
    { kind: 'settings', settings: { defaultVisibility: 'private' } },
    { kind: 'hidden-date', localDate: LOCAL_DATE, isHidden: true },
  ])('keeps the recorded time when a $kind change of release 1 narrows', change => {
    const times = {
      settingsChosenAt: { defaultVisibility: 100 },
      hiddenDatesChosenAt: { [LOCAL_DATE]: 100 },
    };

    const result = applyUserChange(buildUser(times), { ...change, chosenAt: UNKNOWN_CHOICE_TIME });

    expect(result).toMatchObject(times);
  });

  it('compares each setting of a change separately', () => {
    const user = buildUser({ displayName: 'Later', settingsChosenAt: { displayName: 200 } });
    const settings = { displayName: 'Earlier', reminderTime: '08:00' };

    expect(applyUserChange(user, { kind: 'settings', settings, chosenAt: 100 })).toMatchObject({
      displayName: 'Later',
      reminderTime: '08:00',
      settingsChosenAt: { displayName: 200, reminderTime: 100 },
    });
  });

  describe('with the maximum number of hidden date times', () => {
    const times = range(MAX_HIDDEN_DATE_CHOICE_COUNT).map(index => [
      new Date(index * DAY_MS).toISOString().slice(0, 10),
      1_000 + index,
    ]);
    const user = buildUser({
      hiddenDates: [LOCAL_DATE],
      hiddenDatesChosenAt: Object.fromEntries(times),
    });
    const unhideDate = (chosenAt: number) =>
      applyUserChange(user, {
        kind: 'hidden-date',
        localDate: LOCAL_DATE,
        isHidden: false,
        chosenAt,
      });

    it('evicts the oldest time', () => {
      expect(unhideDate(2_000).hiddenDatesChosenAt).toEqual({
        ...Object.fromEntries(times.slice(1)),
        [LOCAL_DATE]: 2_000,
      });
    });

    it('does not unhide a date whose later choice can have been evicted', () => {
      expect(unhideDate(999).hiddenDates).toEqual([LOCAL_DATE]);
    });

    it('hides a date although every stored time is later', () => {
      const change = { kind: 'hidden-date', localDate: '2026-04-01', isHidden: true } as const;

      expect(applyUserChange(user, { ...change, chosenAt: 999 }).hiddenDates).toContain(
        '2026-04-01',
      );
    });
  });
});

describe('getChoiceTime', () => {
  it.each([
    [undefined, 500],
    [100, 500],
    [900, 901],
  ])('with the stored time %s at the time 500 returns %s', (storedTime, expectedTime) => {
    const user = buildUser(storedTime ? { settingsChosenAt: { reminderTime: storedTime } } : {});
    const change = { kind: 'settings', settings: { reminderTime: null } } as const;

    expect(getChoiceTime(user, change, new Date(500))).toBe(expectedTime);
  });
});
