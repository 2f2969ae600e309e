import { DAY_MS, getLocalDate, HOUR_MS, LATE_UPLOAD_WINDOW_MS, MINUTE_MS } from '@fernday/domain';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { buildDraft, PLACE, WEATHER } from './testing/momentData';
import { setUpRulesTest } from './testing/rulesTest';

const { server, ada, ben, signedOut } = setUpRulesTest();
const draft = buildDraft();

function createMoment({ path, data }: typeof draft, fields = {}): Promise<void> {
  return ada.set(path, { ...data, ...fields });
}

describe('ownership', () => {
  it('lets the owner create a draft', () => assertSucceeds(createMoment(draft)));

  it('denies a friend', () => assertFails(ben.set(draft.path, draft.data)));

  it('denies a signed-out client', () => assertFails(signedOut.set(draft.path, draft.data)));

  it('denies a deleted account whose token is still valid', async () => {
    await server.delete('users/ada');

    await assertFails(createMoment(draft));
  });

  it('denies a second moment for the date under another id', () =>
    assertFails(ada.set(`${draft.path}_2`, draft.data)));
});

describe('fields', () => {
  it('validates every optional field within the limit of 1,000 expressions a request', () => {
    const video = { mediaType: 'video', mediaKey: `${draft.keyPrefix}b.mp4`, durationMs: 1 };
    const details = { mood: 'stressed', note: 'Note', weather: WEATHER, place: PLACE };

    return assertSucceeds(createMoment(draft, { ...video, ...details, visibility: 'globe' }));
  });

  it.each([
    { state: 'sealed' },
    { taggedUserIds: ['ben'] },
    { untaggedUserIds: [] },
    { globeStatus: 'published' },
    { plan: 'premium' },
    { createdAt: new Date(0) },
    { updatedAt: new Date(0) },
    { timeZone: 'not a zone' },
    { mood: 'bored' },
    { visibility: 'public' },
  ])('denies %j', fields => assertFails(createMoment(draft, fields)));

  it.each(Object.keys(draft.data))('requires %s', fieldName => {
    const entries = Object.entries(draft.data).filter(([name]) => name !== fieldName);

    return assertFails(ada.set(draft.path, Object.fromEntries(entries)));
  });
});

describe('sealAt', () => {
  const localDate = getLocalDate(new Date(Date.now() - DAY_MS), 'UTC');
  const utcDayEnd = Date.parse(localDate) + DAY_MS;

  it('accepts midnight at UTC+14', () =>
    assertSucceeds(createMoment(buildDraft(utcDayEnd - 14 * HOUR_MS, localDate))));

  it('denies a time before midnight at UTC+14', () =>
    assertFails(createMoment(buildDraft(utcDayEnd - 14 * HOUR_MS - 1, localDate))));

  it('accepts midnight at UTC-12', () =>
    assertSucceeds(createMoment(buildDraft(utcDayEnd + 12 * HOUR_MS, localDate))));

  it('denies a time after midnight at UTC-12', () =>
    assertFails(createMoment(buildDraft(utcDayEnd + 12 * HOUR_MS + 1, localDate))));

  it('denies a localDate with a leading zero', () =>
    assertFails(createMoment(buildDraft(utcDayEnd, `0${localDate}`))));

  it('accepts the start of a 25-hour day', () =>
    assertSucceeds(createMoment(buildDraft(Date.now() + 25 * HOUR_MS))));

  it('denies a time more than 26 hours ahead', () =>
    assertFails(createMoment(buildDraft(Date.now() + 26 * HOUR_MS + MINUTE_MS))));
});

describe('late upload', () => {
  it('accepts a moment 47 h 59 min after sealAt', () =>
    assertSucceeds(createMoment(buildDraft(Date.now() - LATE_UPLOAD_WINDOW_MS + MINUTE_MS))));

  it('denies a moment 48 h 1 min after sealAt', () =>
    assertFails(createMoment(buildDraft(Date.now() - LATE_UPLOAD_WINDOW_MS - MINUTE_MS))));
});

describe('globe', () => {
  const globeFields = { visibility: 'globe', place: PLACE };

  it('accepts a moment with a place', () => assertSucceeds(createMoment(draft, globeFields)));

  it('denies a moment without a place', () =>
    assertFails(createMoment(draft, { ...globeFields, place: null })));

  it('denies a moment after its sealAt', () =>
    assertFails(createMoment(buildDraft(Date.now() - MINUTE_MS), globeFields)));
});
