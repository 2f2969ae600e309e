import { HOUR_MS, MAX_NOTE_LENGTH, MAX_VIDEO_DURATION_MS, MOODS } from '@fernday/domain';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { buildDraft, PLACE, WEATHER, withUpdateTime } from './testing/momentData';
import { setUpRulesTest } from './testing/rulesTest';

const { server, ada, ben } = setUpRulesTest();
const sealAt = Date.now() + HOUR_MS;
const { path, keyPrefix, data } = buildDraft(sealAt);

const VIDEO = {
  mediaType: 'video',
  mediaKey: `${keyPrefix}b.mp4`,
  durationMs: MAX_VIDEO_DURATION_MS,
};

function updateDraft(fields: object): Promise<void> {
  return ada.update(path, withUpdateTime(fields));
}

beforeEach(() => server.set(path, data));

describe('update', () => {
  it.each(MOODS)('accepts the mood %s', mood => assertSucceeds(updateDraft({ mood })));

  it.each<[string, object]>([
    ['a note of 280 family emoji', { note: '👨‍👩‍👧‍👦'.repeat(MAX_NOTE_LENGTH) }],
    ['weather', { weather: WEATHER }],
    ['a place', { place: PLACE }],
    ['the removal of a place', { place: null, wasPlaceRemoved: true }],
    ['a place at whole degrees', { place: { ...PLACE, lat: -90, lon: 180 } }],
    ['friends visibility', { visibility: 'friends', visibilityChosenAt: new Date() }],
    ['globe visibility with a place', { visibility: 'globe', place: PLACE }],
    ['a photo retake', { mediaKey: `${keyPrefix}b.jpg`, thumbKey: `${keyPrefix}b.thumb.jpg` }],
    ['a video retake', { ...VIDEO, thumbHash: 'AAA+/w==', capturedAt: new Date(sealAt - 1) }],
  ])('accepts %s', (_title, fields) => assertSucceeds(updateDraft(fields)));

  it.each<[string, object]>([
    ['an unknown media type', { mediaType: 'audio' }],
    ['a photo with a duration', { durationMs: 1 }],
    ['a video without a duration', { ...VIDEO, durationMs: null }],
    ['a video over 10 s', { ...VIDEO, durationMs: MAX_VIDEO_DURATION_MS + 1 }],
    ['a video with a JPEG key', { ...VIDEO, mediaKey: `${keyPrefix}b.jpg` }],
    ["another user's media", { mediaKey: `${keyPrefix.replace('ada', 'ben')}b.jpg` }],
    ["another date's media", { mediaKey: 'moments/ada/2020-01-01/b.jpg' }],
    ["another user's thumbnail", { thumbKey: `${keyPrefix.replace('ada', 'ben')}b.thumb.jpg` }],
    ['a ThumbHash that is not base64', { thumbHash: '<svg>' }],
    ['a ThumbHash without padding, which momentSchema refuses', { thumbHash: 'AAA+/w' }],
    ['a ThumbHash of 68 characters', { thumbHash: 'A'.repeat(68) }],
    ['a capture at sealAt', { capturedAt: new Date(sealAt) }],
    ['an unknown mood', { mood: 'bored' }],
    ['a note of 4,201 UTF-16 units', { note: 'a'.repeat(4_201) }],
    ['a note that is a list', { note: ['a'] }],
    ['weather with an extra field', { weather: { ...WEATHER, city: 'Berlin' } }],
    ['a string as weather.tempC', { weather: { ...WEATHER, tempC: '3' } }],
    ['free text as weather.symbol', { weather: { ...WEATHER, symbol: 'Follow @ada' } }],
    ['the server’s invalidMediaKeys', { invalidMediaKeys: [] }],
    ['a string as weather.fetchedAt', { weather: { ...WEATHER, fetchedAt: 'now' } }],
    ['a place with an extra field', { place: { ...PLACE, altitude: 34 } }],
    ['a latitude above 90', { place: { ...PLACE, lat: 90.01 } }],
    ['a latitude of NaN', { place: { ...PLACE, lat: NaN } }],
    ['a longitude below -180', { place: { ...PLACE, lon: -180.01 } }],
    ['a place.label of 65 characters', { place: { ...PLACE, label: 'a'.repeat(65) } }],
    ['a string as wasPlaceRemoved', { place: null, wasPlaceRemoved: 'true' }],
    ['an unknown visibility', { visibility: 'public' }],
    ['globe visibility without a place', { visibility: 'globe' }],
    ['a string as visibilityChosenAt', { visibilityChosenAt: 'now' }],
    ['a client timestamp as updatedAt', { updatedAt: new Date(0) }],
  ])('denies %s', (_title, fields) => assertFails(updateDraft(fields)));

  it.each(
    Object.entries({
      sealAt: new Date(sealAt + HOUR_MS),
      timeZone: 'Pacific/Honolulu',
      state: 'sealed',
      taggedUserIds: ['eve'],
      untaggedUserIds: [],
      globeStatus: 'published',
      createdAt: new Date(0),
      plan: 'premium',
    }),
  )('denies a change to %s', (name, value) => assertFails(updateDraft({ [name]: value })));

  it('accepts an edit after the server has added its own fields', async () => {
    await server.update(path, { taggedUserIds: ['ben'], globeStatus: 'removed' });

    await assertSucceeds(updateDraft({ note: 'Edited' }));
  });

  it('denies a friend', () => assertFails(ben.update(path, withUpdateTime({ note: 'Edited' }))));

  it('denies a friend who also changes ownerId', () => {
    const friendKeyPrefix = keyPrefix.replace('ada', 'ben');
    const keys = { mediaKey: `${friendKeyPrefix}b.jpg`, thumbKey: `${friendKeyPrefix}b.thumb.jpg` };

    return assertFails(ben.update(path, withUpdateTime({ ownerId: 'ben', ...keys })));
  });

  it('denies a deleted account whose token is still valid', async () => {
    await server.delete('users/ada');

    await assertFails(updateDraft({ note: 'Edited' }));
  });
});

describe('delete', () => {
  it('allows the owner', () => assertSucceeds(ada.delete(path)));

  it('denies a friend', () => assertFails(ben.delete(path)));
});
