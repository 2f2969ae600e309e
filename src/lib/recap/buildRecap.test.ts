import { buildEntries, buildEntry } from '@/lib/calendar/testing/buildEntry';

import { buildRecap } from './buildRecap';
import { getRecapPeriod } from './recapPeriod';

/** Monday 1 to Sunday 7 March. */
const WEEK = getRecapPeriod('week', '2027-03-05', 1);
const OPTIONS = { hiddenDates: [], includesPrivate: true };

describe('buildRecap', () => {
  it('includes the first and last dates of the period and none outside it', () => {
    const entries = buildEntries(['2027-02-28', '2027-03-01', '2027-03-07', '2027-03-08']);

    expect(buildRecap(WEEK, entries, OPTIONS).entries).toEqual(entries.slice(1, 3));
  });

  it('finds the longest run of consecutive days', () => {
    const entries = buildEntries([
      '2027-03-01',
      '2027-03-03',
      '2027-03-04',
      '2027-03-05',
      '2027-03-07',
    ]);

    expect(buildRecap(WEEK, entries, OPTIONS).longestStreak).toBe(3);
  });

  describe('with a shared photo and a private video on consecutive days', () => {
    const sharedPhoto = buildEntry({ localDate: '2027-03-01', visibility: 'friends' });
    const privateVideo = buildEntry({ localDate: '2027-03-02', mediaType: 'video' });
    const entries = [sharedPhoto, privateVideo];
    const recapWithoutVideo = buildRecap(WEEK, [sharedPhoto], OPTIONS);

    it('counts the video when private moments are included', () => {
      expect(buildRecap(WEEK, entries, OPTIONS)).toMatchObject({ entries, videoCount: 1 });
    });

    it('excludes the video from the days and counts when private moments are excluded', () => {
      expect(buildRecap(WEEK, entries, { ...OPTIONS, includesPrivate: false })).toEqual({
        ...recapWithoutVideo,
        excludedPrivateCount: 1,
      });
    });

    it('treats a hidden date as a day without a moment', () => {
      expect(buildRecap(WEEK, entries, { ...OPTIONS, hiddenDates: ['2027-03-02'] })).toEqual(
        recapWithoutVideo,
      );
    });
  });
});
