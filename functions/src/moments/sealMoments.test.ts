import { MAX_VIDEO_DURATION_MS } from '@fernday/domain';
import { DocumentReference, WriteBatch } from 'firebase-admin/firestore';

import { readMoment } from '../core/documents';
import { createMoment, createUser } from '../testing/factories';
import { setUpTestBackend } from '../testing/testBackend';

const backend = setUpTestBackend();

async function readMomentState(momentId: string): Promise<string | undefined> {
  return (await readMoment(backend.firestore, momentId))?.state;
}

function sealMomentsAt(timeMs: number): Promise<void> {
  backend.clock.setTime(timeMs);
  return backend.runJob('sealMoments');
}

describe('sealMoments', () => {
  it('seals a draft at its sealAt', async () => {
    const { id, sealAt } = await createMoment(backend, { ownerId: 'ada' });

    await sealMomentsAt(sealAt);

    expect(await readMomentState(id)).toBe('sealed');
  });

  it('does not seal a draft before its sealAt', async () => {
    const { id, sealAt } = await createMoment(backend, { ownerId: 'ada' });

    await sealMomentsAt(sealAt - 1);

    expect(await readMomentState(id)).toBe('draft');
  });

  it('advances updatedAt, so that phones download the change', async () => {
    const { id, sealAt } = await createMoment(backend, { ownerId: 'ada', updatedAt: 0 });

    await sealMomentsAt(sealAt);

    expect((await readMoment(backend.firestore, id))?.updatedAt).toBeGreaterThan(0);
  });

  it('changes nothing when it is repeated', async () => {
    const { id, sealAt } = await createMoment(backend, { ownerId: 'ada' });
    await sealMomentsAt(sealAt);
    const sealedMoment = await readMoment(backend.firestore, id);

    await sealMomentsAt(sealAt);

    expect(await readMoment(backend.firestore, id)).toEqual(sealedMoment);
  });

  describe('when one write fails', () => {
    beforeEach(async () => {
      const { sealAt } = await createMoment(backend, { ownerId: 'ada' });
      await createMoment(backend, { ownerId: 'ben' });
      const writeError = new Error('Write failed');
      jest.spyOn(WriteBatch.prototype, 'commit').mockRejectedValueOnce(writeError);
      jest.spyOn(DocumentReference.prototype, 'update').mockRejectedValueOnce(writeError);
      await sealMomentsAt(sealAt);
    });

    it('seals the other drafts', async () => {
      expect(await readMomentState('ada_2027-03-05')).toBe('draft');
      expect(await readMomentState('ben_2027-03-05')).toBe('sealed');
    });

    it('seals that draft on the next run', async () => {
      await backend.runJob('sealMoments');

      expect(await readMomentState('ada_2027-03-05')).toBe('sealed');
    });
  });
});

describe('sealLateMoment', () => {
  const lateDraft = { ownerId: 'ada', localDate: '2027-03-04', state: 'draft' } as const;

  beforeEach(() => createUser(backend, 'ada'));

  it('seals a moment that is created after its sealAt', async () => {
    const { id } = await createMoment(backend, lateDraft);

    await backend.runTriggers();

    expect(await readMomentState(id)).toBe('sealed');
  });

  it('seals a video that was started at 23:59:58 on 31 December under that date', async () => {
    backend.clock.setTime('2026-12-31T23:59:58+01:00');
    await createMoment(backend, { ownerId: 'ada', mediaType: 'video' });
    backend.clock.advanceTime(MAX_VIDEO_DURATION_MS);

    await backend.runTriggers();

    expect(await readMomentState('ada_2026-12-31')).toBe('sealed');
  });

  it('does not seal a moment that is created before its sealAt', async () => {
    const { id } = await createMoment(backend, { ownerId: 'ada' });

    await backend.runTriggers();

    expect(await readMomentState(id)).toBe('draft');
  });

  it('does not recreate a moment that was deleted before the event arrived', async () => {
    const { id } = await createMoment(backend, lateDraft);
    const changes = await backend.takeChanges();
    await backend.firestore.doc(`moments/${id}`).delete();

    await backend.deliverChanges(changes);

    expect(await readMomentState(id)).toBeUndefined();
  });
});
