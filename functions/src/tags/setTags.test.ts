import { LATE_UPLOAD_WINDOW_MS, type Moment, SECOND_MS } from '@fernday/domain';

import { readMoment } from '../core/documents';
import { createMoment, createUser } from '../testing/factories';
import { expectRefusal } from '../testing/inspection';
import { setUpTestBackend } from '../testing/testBackend';

const backend = setUpTestBackend();

function createSharedMoment(fields: Partial<Moment> = {}) {
  return createMoment(backend, { ownerId: 'ada', visibility: 'friends', ...fields });
}

async function setTags({ localDate }: Moment, taggedUserIds: string[], callerId = 'ada') {
  return (await backend.invokeCallable('setTags', callerId, { localDate, taggedUserIds }))
    .taggedUserIds;
}

beforeEach(async () => {
  await createUser(backend, 'ada', { friendIds: ['ben', 'cleo'] });
  await createUser(backend, 'ben', { friendIds: ['ada'] });
});

it('replaces the tags', async () => {
  const moment = await createSharedMoment({ taggedUserIds: ['cleo'] });

  await setTags(moment, ['ben']);

  expect(await readMoment(backend.firestore, moment.id)).toMatchObject({ taggedUserIds: ['ben'] });
});

it('changes updatedAt, so that the owner’s other phones download the tags', async () => {
  const moment = await createSharedMoment({ updatedAt: 0 });

  await setTags(moment, ['ben']);

  expect((await readMoment(backend.firestore, moment.id))?.updatedAt).toBeGreaterThan(0);
});

it('tags only friends, and each once', async () => {
  const moment = await createSharedMoment();

  expect(await setTags(moment, ['ben', 'stranger', 'ada', 'ben'])).toEqual(['ben']);
});

it('refuses tags on a private moment', async () => {
  const moment = await createSharedMoment({ visibility: 'private' });

  await expectRefusal(setTags(moment, ['ben']), 'tags-on-private-moment');
});

it('cannot change another user’s moment', async () => {
  const moment = await createSharedMoment();

  await expectRefusal(setTags(moment, ['ada'], 'ben'), 'not-found');
});

describe('after sealing', () => {
  let moment: Moment;

  beforeEach(async () => {
    moment = await createSharedMoment({ taggedUserIds: ['ben'] });
    backend.clock.setTime(moment.sealAt);
  });

  it('refuses other tags', () => expectRefusal(setTags(moment, ['ben', 'cleo']), 'moment-sealed'));

  it('treats a replay of the current tags as a success', async () => {
    expect(await setTags(moment, ['ben'])).toEqual(['ben']);
  });

  it('allows clearing all tags', async () => {
    expect(await setTags(moment, [])).toEqual([]);
  });
});

describe('a moment that arrived late', () => {
  const createLateMoment = () => createSharedMoment({ localDate: '2027-03-04' });

  it('accepts its first tags', async () => {
    expect(await setTags(await createLateMoment(), ['ben'])).toEqual(['ben']);
  });

  it('refuses later tags, also after the first were cleared', async () => {
    const moment = await createLateMoment();
    await setTags(moment, ['ben']);
    await setTags(moment, []);

    await expectRefusal(setTags(moment, ['cleo']), 'moment-sealed');
  });

  it('refuses first tags that arrive two days after it', async () => {
    const moment = await createLateMoment();
    backend.clock.advanceTime(LATE_UPLOAD_WINDOW_MS);

    await expectRefusal(setTags(moment, ['ben']), 'moment-sealed');
  });
});

it('accepts first tags when midnight falls between the moment and its tags', async () => {
  backend.clock.setTime(Date.parse('2027-03-05T23:59:59+01:00'));
  const moment = await createSharedMoment();
  backend.clock.advanceTime(2 * SECOND_MS);

  expect(await setTags(moment, ['ben'])).toEqual(['ben']);
});
