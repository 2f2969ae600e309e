import {
  addLocalDays,
  addMonthsToKey,
  getInstant,
  getLocalDate,
  getLocalTime,
  getSealTime,
  isValidTimeZone,
  listAnniversaryDates,
  listMonthDates,
  timestampSchema,
  timeZoneSchema,
} from './dates';

function listDates(firstDate: string, dayCount: number) {
  return Array.from({ length: dayCount }, (_, index) => addLocalDays(firstDate, index));
}

describe('getLocalDate', () => {
  it.each([
    ['2026-12-20T00:30:00Z', 'America/New_York', '2026-12-19'],
    ['2027-01-17T10:30:00Z', 'Pacific/Pago_Pago', '2027-01-16'],
    ['2027-01-17T10:30:00Z', 'Pacific/Kiritimati', '2027-01-18'],
    ['2027-01-17T18:15:00Z', 'Asia/Kathmandu', '2027-01-18'],
  ])('converts %s in %s to %s', (instant, timeZone, expectedDate) => {
    expect(getLocalDate(new Date(instant), timeZone)).toBe(expectedDate);
  });

  it('names an unknown time zone in its error', () => {
    expect(() => getLocalDate(new Date(0), 'Mars/Olympus')).toThrow('"Mars/Olympus"');
  });
});

describe('getLocalTime', () => {
  it('returns the wall-clock time of the time zone', () => {
    expect(getLocalTime(new Date('2026-12-20T00:30:00Z'), 'America/New_York')).toBe('19:30');
  });
});

describe('getSealTime', () => {
  it.each([
    ['a 23-hour day', '2027-03-28', 'Europe/Berlin', '2027-03-28T22:00:00Z'],
    ['a 25-hour day', '2027-10-31', 'Europe/Berlin', '2027-10-31T23:00:00Z'],
    ['a skipped midnight', '2026-09-05', 'America/Santiago', '2026-09-06T04:00:00Z'],
    ['a repeated last hour', '2026-04-04', 'America/Santiago', '2026-04-05T04:00:00Z'],
    ['a repeated midnight', '2026-10-31', 'America/Havana', '2026-11-01T04:00:00Z'],
  ])('handles %s', (_description, localDate, timeZone, expectedTime) => {
    expect(getSealTime(localDate, timeZone)).toEqual(new Date(expectedTime));
  });

  it.each([
    'America/Nuuk',
    'America/Santiago',
    'Asia/Beirut',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
  ])('is the first instant of the next date on every day of a year in %s', timeZone => {
    for (const localDate of listDates('2027-01-01', 365)) {
      const sealTime = getSealTime(localDate, timeZone);

      expect(getLocalDate(new Date(sealTime.getTime() - 1), timeZone)).toBe(localDate);
      expect(getLocalDate(sealTime, timeZone)).toBe(addLocalDays(localDate, 1));
    }
  });
});

describe('getInstant', () => {
  it('moves a skipped time forward by the clock change', () => {
    expect(getInstant('2027-03-14', '02:30', 'America/New_York')).toEqual(
      new Date('2027-03-14T07:30:00Z'),
    );
  });

  it('resolves a repeated time to its first occurrence', () => {
    expect(getInstant('2027-11-07', '01:30', 'America/New_York')).toEqual(
      new Date('2027-11-07T05:30:00Z'),
    );
  });
});

describe('month arithmetic', () => {
  it('adds months across a year boundary', () => {
    expect(addMonthsToKey('2027-01', -2)).toBe('2026-11');
  });

  it('lists the leap day', () => {
    expect(listMonthDates('2028-02').at(-1)).toBe('2028-02-29');
  });
});

describe('listAnniversaryDates', () => {
  it('returns the same day monthCount months earlier', () => {
    expect(listAnniversaryDates('2027-12-19', 24)).toEqual(['2025-12-19']);
  });

  it('returns 28 to 31 January for 28 February', () => {
    expect(listAnniversaryDates('2027-02-28', 1)).toEqual(listDates('2027-01-28', 4));
  });

  it('returns no date when the previous month is too short', () => {
    expect(listAnniversaryDates('2027-03-31', 1)).toEqual([]);
  });

  it('returns a leap day on the following 28 February', () => {
    expect(listAnniversaryDates('2029-02-28', 12)).toEqual(['2028-02-28', '2028-02-29']);
  });

  it.each([
    [1, '2026-12-01'],
    [12, '2026-01-01'],
  ] as const)('returns every date exactly once for monthCount %d', (monthCount, firstDate) => {
    const fourYearDayCount = 1_461;

    const dates = listDates('2027-01-01', fourYearDayCount).flatMap(localDate =>
      listAnniversaryDates(localDate, monthCount),
    );

    expect(dates).toEqual(listDates(firstDate, fourYearDayCount));
  });
});

describe('schemas', () => {
  it.each([1_500, { toMillis: () => 1_500 }])('parses the timestamp %p', timestamp => {
    expect(timestampSchema.parse(timestamp)).toBe(1_500);
  });

  it('refuses an unknown time zone', () => {
    expect(timeZoneSchema.safeParse('Mars/Olympus').success).toBe(false);
  });
});

describe('isValidTimeZone', () => {
  it.each(['Asia/Calcutta', 'Etc/GMT+5', 'UTC', '+05:30', 'GMT-03:00'])('accepts %p', timeZone => {
    expect(isValidTimeZone(timeZone)).toBe(true);
  });

  it.each(['', 'constructor', 'not a zone +05', 'Mars/Olympus'])('refuses %p', timeZone => {
    expect(isValidTimeZone(timeZone)).toBe(false);
  });
});
