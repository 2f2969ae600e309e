import { buildEntries, buildEntry } from '@/lib/calendar/testing/buildEntry';
import type { JournalEntry } from '@/lib/journal/journalTypes';

import { buildRecap, listRecapCandidates } from './buildRecap';
import { type DaySelection, DEFAULT_RECAP_CHOICES } from './recapChoices';
import { getRecapPeriod } from './recapPeriod';

/** Monday 1 to Sunday 7 March. */
const WEEK = getRecapPeriod('week', '2027-03-05', 1);
const SHARED_PHOTO = buildEntry({ localDate: '2027-03-01', visibility: 'friends', mood: 'calm' });
const PRIVATE_PHOTO = buildEntry({ localDate: '2027-03-02', mood: 'sad' });
const PRIVATE_VIDEO = buildEntry({ localDate: '2027-03-03', mediaType: 'video', mood: 'sad' });
const ENTRIES = [SHARED_PHOTO, PRIVATE_PHOTO, PRIVATE_VIDEO];

function buildWeek(entries: JournalEntry[], selection: Partial<DaySelection> = {}) {
  return buildRecap(WEEK, entries, { ...DEFAULT_RECAP_CHOICES.daySelection, ...selection });
}

describe('listRecapCandidates', () => {
  it('includes the first and last dates of the period and none outside it', () => {
    const entries = buildEntries(['2027-02-28', '2027-03-01', '2027-03-07', '2027-03-08']);

    expect(listRecapCandidates(WEEK, entries, [])).toEqual(entries.slice(1, 3));
  });

  it('omits hidden dates', () => {
    expect(listRecapCandidates(WEEK, ENTRIES, ['2027-03-02', '2027-03-03'])).toEqual([
      SHARED_PHOTO,
    ]);
  });
});

describe('buildRecap', () => {
  it('counts the videos and the private entries', () => {
    expect(buildWeek(ENTRIES)).toMatchObject({ videoCount: 1, privateCount: 2 });
  });

  it('orders the moods by frequency', () => {
    expect(buildWeek(ENTRIES).topMoods).toEqual(['sad', 'calm']);
  });

  it('treats private entries as absent when includesPrivate is false', () => {
    expect(buildWeek(ENTRIES, { includesPrivate: false })).toEqual(buildWeek([SHARED_PHOTO]));
  });

  it('treats an excluded date as absent', () => {
    expect(buildWeek(ENTRIES, { excludedDates: ['2027-03-03'] })).toEqual(
      buildWeek([SHARED_PHOTO, PRIVATE_PHOTO]),
    );
  });
});

describe('the lead', () => {
  const leadDates = { 'week-2027-03-01': PRIVATE_VIDEO.localDate };

  it('is the chosen entry, followed by the others in date order', () => {
    expect(buildWeek(ENTRIES, { leadDates }).entries).toEqual([
      PRIVATE_VIDEO,
      SHARED_PHOTO,
      PRIVATE_PHOTO,
    ]);
  });

  it('is not a chosen entry that is excluded', () => {
    expect(buildWeek(ENTRIES, { leadDates, includesPrivate: false }).entries).toEqual([
      SHARED_PHOTO,
    ]);
  });

  it('defaults to a shared photo before a later private one', () => {
    expect(buildWeek(ENTRIES).entries[0]).toBe(SHARED_PHOTO);
  });

  it('defaults to a photo before a later video', () => {
    expect(buildWeek([PRIVATE_PHOTO, PRIVATE_VIDEO]).entries[0]).toBe(PRIVATE_PHOTO);
  });
});
