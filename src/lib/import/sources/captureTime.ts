import {
  type ExifCapture,
  formatUtcOffset,
  getInstant,
  getLocalDate,
  isValidTimeZone,
  type LocalDate,
  localDateSchema,
  normalizeDigits,
  SECOND_MS,
} from '@fernday/domain';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { EntryDetails } from './sourceItems';

export type CaptureTime = Pick<EntryDetails, 'localDate' | 'capturedAt' | 'timeZone'>;

const DEFAULT_TIME = '12:00:00';
const UTC_OFFSET_REGEX = /[+-]\d\d:\d\d$/;

/** Matches `2024-01-31` with any one separator, but not the year and time of `01-02-2024-10-15`. */
const YEAR_FIRST_REGEX =
  /(?<!\d|(?:^|\D)\d\d?[-_. ]\d\d?[-_. ])((?:19|20)\d\d)([-_. ])(\d\d?)\2(\d\d?)(?!\d)/g;
/** Matches the Chinese, Japanese and Korean form, `2024年1月31日`. */
const EAST_ASIAN_REGEX = /(\d{4})[年년] ?(\d\d?)[月월] ?(\d\d?)[日일]/g;
/** Matches `20240131`, alone or before a time, but not inside a longer number or a hash. */
const COMPACT_REGEX =
  /(?<=^|[^a-z\d]|IMG|VID)((?:19|20)\d\d)(\d\d)(\d\d)(?=(?:T?\d{6}(?:\d{3})?)?(?![a-z\d]))(?!_\d{10})/gi;
/** Matches `31.01.2024` and `01-31-2024`. */
const YEAR_LAST_REGEX = /(?<!\d[-_.]?)(\d\d?)([-_.])(\d\d?)\2((?:19|20)\d\d)(?!\d)/g;
/** Matches the time after a date: `_101500`, `-10-15-00`, ` 10:15:00` or ` at 9.15.00 PM`. */
const TIME_REGEX =
  /^[-_ a-zàå]{0,8}([01]\d|2[0-3]|\d(?=\D))([-_.:]?)([0-5]\d)\2([0-5]\d)(?:\s?([ap])\.?\s?m\b)?/i;

interface DateMatch {
  localDate: LocalDate;
  /** The text after the date. */
  suffix: string;
}

function isLocalDate(text: string): boolean {
  return localDateSchema.safeParse(text).success;
}

/** Returns the time at the start of `text`, as `HH:MM:SS`. */
function parseTime(text: string): string | null {
  const [, hour, , minute, second, dayPeriod] = TIME_REGEX.exec(text) ?? [];
  if (!hour) {
    return null;
  }
  const periodStartHour = dayPeriod?.toLowerCase() === 'p' ? 12 : 0;
  const hourOfDay = dayPeriod ? periodStartHour + (Number(hour) % 12) : Number(hour);
  return `${String(hourOfDay).padStart(2, '0')}:${minute}:${second}`;
}

function resolveLocalTime(localDate: LocalDate, time: string, timeZone: string): CaptureTime {
  const minuteStart = getInstant(localDate, time.slice(0, 5), timeZone).getTime();
  return { localDate, capturedAt: minuteStart + Number(time.slice(6)) * SECOND_MS, timeZone };
}

/** The UTC offset of `isoTime` becomes the zone, unless it has none or that of `phoneTimeZone`. */
export function parseIsoTime(isoTime: string, phoneTimeZone: string): CaptureTime {
  const instant = new Date(isoTime);
  const [utcOffset] = UTC_OFFSET_REGEX.exec(isoTime) ?? [];
  const isOtherZone =
    utcOffset &&
    isValidTimeZone(utcOffset) &&
    utcOffset !== formatUtcOffset(instant, phoneTimeZone);
  const timeZone = isOtherZone ? utcOffset : phoneTimeZone;
  return { localDate: getLocalDate(instant, timeZone), capturedAt: instant.getTime(), timeZone };
}

/** A camera without a clock writes zeros or spaces, which give null. */
export function parseExifTime(
  { dateTime, utcOffset }: ExifCapture,
  phoneTimeZone: string,
): CaptureTime | null {
  const localDate = dateTime?.slice(0, 10).replace(/\D/g, '-');
  if (!dateTime || !localDate || !isLocalDate(localDate)) {
    return null;
  }
  const time = parseTime(dateTime.slice(10)) ?? DEFAULT_TIME;
  return utcOffset && UTC_OFFSET_REGEX.test(utcOffset) && isValidTimeZone(`GMT${utcOffset}`)
    ? parseIsoTime(`${localDate}T${time}${utcOffset}`, phoneTimeZone)
    : resolveLocalTime(localDate, time, phoneTimeZone);
}

/** Lists every valid reading of a date in `name`. */
function listDateMatches(name: string): DateMatch[] {
  function matchDates(
    regex: RegExp,
    groupIndexes: [year: number, month: number, day: number],
  ): DateMatch[] {
    return Array.from(name.matchAll(regex), match => ({
      localDate: groupIndexes.map(index => match[index]?.padStart(2, '0')).join('-'),
      suffix: name.slice(match.index + match[0].length),
    }));
  }

  return [
    ...matchDates(YEAR_FIRST_REGEX, [1, 3, 4]),
    ...matchDates(EAST_ASIAN_REGEX, [1, 2, 3]),
    ...matchDates(COMPACT_REGEX, [1, 2, 3]),
    ...matchDates(YEAR_LAST_REGEX, [4, 3, 1]),
    ...matchDates(YEAR_LAST_REGEX, [4, 1, 3]),
  ].filter(match => isLocalDate(match.localDate));
}

/** Returns null unless `name` can be read as exactly one date. */
export function parseFileNameTime(name: string, phoneTimeZone: string): CaptureTime | null {
  const matches = listDateMatches(normalizeDigits(name.normalize('NFC')));
  const [match, otherMatch] = uniqBy(matches, ({ localDate }) => localDate);
  if (!match || otherMatch) {
    return null;
  }
  const time = parseTime(match.suffix);
  // The Pixel camera names its files in UTC.
  return time && name.startsWith('PXL_')
    ? parseIsoTime(`${match.localDate}T${time}Z`, phoneTimeZone)
    : resolveLocalTime(match.localDate, time ?? DEFAULT_TIME, phoneTimeZone);
}
