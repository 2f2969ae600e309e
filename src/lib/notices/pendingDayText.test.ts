import { DAY_MS } from '@fernday/domain';

import type { PendingDay } from '@/lib/journal/journalTypes';
import { buildMoment, TEST_DATE, TEST_TIME, TEST_TIME_ZONE } from '@/testing/momentFactory';

import { formatPendingDayNotice } from './pendingDayText';

const { sealAt } = buildMoment();
const CONTEXT = {
  now: new Date(TEST_TIME),
  today: TEST_DATE,
  timeZone: TEST_TIME_ZONE,
  is24Hour: true,
};
const NEXT_DAY_CONTEXT = { ...CONTEXT, now: new Date(sealAt), today: '2027-03-06' };

function buildDay(overrides: Partial<PendingDay> = {}): PendingDay {
  return {
    localDate: TEST_DATE,
    kind: 'edit',
    deadline: sealAt,
    storedVisibility: 'private',
    isNoticeDismissed: false,
    syncStatus: { kind: 'waiting', reason: 'offline' },
    audienceStatus: { kind: 'confirmed' },
    ...overrides,
  };
}

describe('formatPendingDayNotice', () => {
  it('gives the time of the seal on the phone’s clock after travel', () => {
    const notice = formatPendingDayNotice(buildDay(), { ...CONTEXT, timeZone: 'America/New_York' });

    expect(notice?.title).toBe('Connect before 18:00 to keep this change');
  });

  it('does not ask to connect after a server error', () => {
    const day = buildDay({ syncStatus: { kind: 'waiting', reason: 'server-error' } });

    expect(formatPendingDayNotice(day, CONTEXT)).toEqual({
      title: 'This change has to be saved before midnight',
      body: 'Once the day seals, it can’t be changed. Server trouble, retrying.',
    });
  });

  it('names the globe while a deleted moment is still on it', () => {
    const day = buildDay({
      kind: 'deletion',
      audienceStatus: { kind: 'narrowing', serverVisibility: 'globe' },
    });

    expect(formatPendingDayNotice(day, CONTEXT)?.body).toContain(
      'Friends and people on the globe can still see it',
    );
  });

  it('says that a deletion is too late once midnight has passed offline', () => {
    const notice = formatPendingDayNotice(buildDay({ kind: 'deletion' }), NEXT_DAY_CONTEXT);

    expect(notice?.title).toBe('Too late to delete yesterday’s moment');
  });

  it('gives yesterday’s new moment until midnight tomorrow', () => {
    const day = buildDay({ kind: 'new-moment', deadline: sealAt + 2 * DAY_MS });

    expect(formatPendingDayNotice(day, NEXT_DAY_CONTEXT)?.body).toContain(
      'before midnight tomorrow',
    );
  });

  it('returns null for today’s new moment', () => {
    expect(formatPendingDayNotice(buildDay({ kind: 'new-moment' }), CONTEXT)).toBeNull();
  });
});
