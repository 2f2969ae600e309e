import { DAY_MS, HOUR_MS } from '@fernday/domain';

import { createMedia, createMoment, createUser } from '../testing/factories';
import { listMediaKeys, readCollection } from '../testing/inspection';
import { setUpTestBackend } from '../testing/testBackend';
import { uploadMedia } from './testing/uploadMedia';

const backend = setUpTestBackend();

/** Runs the job `durationMs` later and returns the keys that remain. */
async function sweepMediaAfter(durationMs: number): Promise<string[]> {
  backend.clock.advanceTime(durationMs);
  await backend.runJob('sweepMedia');
  return listMediaKeys(backend);
}

beforeEach(() => createUser(backend, 'ada'));

describe('an uncommitted moment upload', () => {
  const key = 'moments/ada/2027-03-05/uncommitted.jpg';

  beforeEach(() => uploadMedia(backend, 'ada', key));

  it('is kept while a late commit can still refer to it', async () => {
    expect(await sweepMediaAfter(3 * DAY_MS)).toEqual([key]);
  });

  it('is removed after the commit deadline, unlike the committed media of its date', async () => {
    const { mediaKey, thumbKey } = await createMoment(backend, { ownerId: 'ada' });

    expect(await sweepMediaAfter(5 * DAY_MS)).toEqual([mediaKey, thumbKey]);
  });

  it('has its mediaSweeps document deleted by the sweep', async () => {
    await sweepMediaAfter(5 * DAY_MS);

    expect(await readCollection(backend, 'mediaSweeps')).toEqual([]);
  });

  it('is removed by the next run when the store was down', async () => {
    jest.spyOn(backend.mediaStore, 'remove').mockRejectedValueOnce(new Error('Store is down'));

    expect(await sweepMediaAfter(5 * DAY_MS)).toEqual([key]);
    expect(await sweepMediaAfter(HOUR_MS)).toEqual([]);
  });
});

it('removes an unused avatar and keeps the current one', async () => {
  await uploadMedia(backend, 'ada', 'avatars/ada/unused.jpg');
  await uploadMedia(backend, 'ada', 'avatars/ada/current.jpg');
  await backend.firestore.doc('users/ada').update({ avatarValue: 'avatars/ada/current.jpg' });

  expect(await sweepMediaAfter(2 * DAY_MS)).toEqual(['avatars/ada/current.jpg']);
});

it('removes an unused avatar although another one is uploaded every day', async () => {
  for (const name of ['first', 'second']) {
    await uploadMedia(backend, 'ada', `avatars/ada/${name}.jpg`);
    backend.clock.advanceTime(DAY_MS);
  }
  await uploadMedia(backend, 'ada', 'avatars/ada/third.jpg');

  expect(await sweepMediaAfter(HOUR_MS)).toEqual(['avatars/ada/third.jpg']);
});

describe('a globe copy without a post', () => {
  const key = 'globe/post/media.jpg';

  beforeEach(() => createMedia(backend, key));

  it('is kept after an hour', async () => {
    expect(await sweepMediaAfter(HOUR_MS)).toEqual([key]);
  });

  it('is removed after a day', async () => {
    expect(await sweepMediaAfter(DAY_MS)).toEqual([]);
  });
});
