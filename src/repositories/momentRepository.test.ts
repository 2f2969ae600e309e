import { addLocalDays, createPlace, getLocalDate, getMomentId, type Moment } from '@fernday/domain';

import { buildMoment } from '@/testing/momentFactory';

import { getMiddayTimeZone } from '../../dev/seed/accounts';
import type { MomentUpdate, MomentWrite } from './momentDocuments';
import type { LatestUpdates } from './momentRepository';
import { createRecordingObserver } from './testing/createRecordingObserver';
import { setUpEmulatorServer, setUpFakeServer } from './testing/momentServers';

// The rules compare with the real time, so the tests use a zone in which midnight is far away.
const timeZone = getMiddayTimeZone(new Date());
const getDate = (dayOffset: number) => addLocalDays(getLocalDate(new Date(), timeZone), dayOffset);
const [TODAY, YESTERDAY] = [getDate(0), getDate(-1)];
const PLACE = createPlace({ lat: 52.52, lon: 13.4 });
const UPDATE_FILTER = { ownerId: 'ada', updatedAfter: 0, maxCount: 2 };
const DENIAL = { reason: 'permission-denied' };

describe.each([
  ['the emulators', setUpEmulatorServer],
  ['the fake server', setUpFakeServer],
])('on %s', (_name, setUpServer) => {
  const server = setUpServer();

  const seedMoment = (localDate: string, fields: Partial<Moment> = {}) =>
    server.seedMoment({ ownerId: 'ada', localDate, timeZone, ...fields });

  const commitWrite = (localDate: string, write: MomentWrite) =>
    server.getRepository().writeMoment(getMomentId('ada', localDate), () => ({ write }));

  const updateMoment = (localDate: string, fields: MomentUpdate) =>
    commitWrite(localDate, { kind: 'update', fields });

  const deleteMoment = ({ localDate, mediaKey, capturedAt }: Moment) =>
    commitWrite(localDate, { kind: 'delete', tombstone: { localDate, mediaKey, capturedAt } });

  function createMoment(localDate: string, overrides: Partial<Moment> = {}) {
    const fields = buildMoment({ localDate, timeZone, ...overrides });
    return commitWrite(localDate, { kind: 'create', fields });
  }

  async function readDate(localDate: string) {
    const { plan } = await server
      .getRepository()
      .writeMoment(getMomentId('ada', localDate), (moment, tombstone) => ({
        write: null,
        moment,
        tombstone,
      }));
    return plan;
  }

  describe('a create', () => {
    it('stores every field', async () => {
      const overrides = {
        mediaType: 'video',
        note: 'Low tide',
        place: PLACE,
        visibility: 'globe',
      } as const;

      await createMoment(TODAY, overrides);

      expect((await readDate(TODAY)).moment).toEqual({
        ...buildMoment({ localDate: TODAY, timeZone, ...overrides }),
        createdAt: expect.any(Number),
        updatedAt: expect.any(Number),
      });
    });

    it('is accepted 36 hours after sealAt', async () => {
      await createMoment(getDate(-2));

      expect((await readDate(getDate(-2))).moment).not.toBeNull();
    });

    it.each<[string, string, Partial<Moment>]>([
      ['60 hours after sealAt', getDate(-3), {}],
      ['for tomorrow', getDate(1), {}],
      ['on the globe without a place', TODAY, { visibility: 'globe' }],
      ['on the globe after sealAt', YESTERDAY, { visibility: 'globe', place: PLACE }],
      ['for a video over 10 s', TODAY, { mediaType: 'video', durationMs: 10_001 }],
    ])('is denied %s', async (_title, localDate, overrides) => {
      await expect(createMoment(localDate, overrides)).rejects.toMatchObject(DENIAL);
    });
  });

  describe('a draft', () => {
    it('accepts an edit, which advances updatedAt', async () => {
      const { updatedAt } = await seedMoment(TODAY);
      const fields = { note: 'Low tide', weather: { tempC: 7, symbol: 'rain', fetchedAt: 1_000 } };

      await updateMoment(TODAY, fields);

      const { moment } = await readDate(TODAY);
      expect(moment).toMatchObject(fields);
      expect(moment?.updatedAt).toBeGreaterThan(updatedAt);
    });

    it('leaves a tombstone for its date only when it is deleted', async () => {
      const draft = await seedMoment(TODAY);

      await deleteMoment(draft);

      expect(await readDate(TODAY)).toMatchObject({
        moment: null,
        tombstone: { mediaKey: draft.mediaKey },
      });
      expect((await readDate(YESTERDAY)).tombstone).toBeNull();
    });

    it('accepts tags when it is shared', async () => {
      await seedMoment(TODAY, { visibility: 'friends' });

      await server.getRepository().setTags(`ada_${TODAY}`, ['ben']);

      expect((await readDate(TODAY)).moment?.taggedUserIds).toEqual(['ben']);
    });

    it('refuses tags when it is private', async () => {
      await seedMoment(TODAY);

      const request = server.getRepository().setTags(`ada_${TODAY}`, ['ben']);

      await expect(request).rejects.toMatchObject({ reason: 'tags-on-private-moment' });
    });
  });

  describe('a sealed moment', () => {
    it('accepts a change of visibility', async () => {
      await seedMoment(YESTERDAY);
      const fields = { visibility: 'friends', visibilityChosenAt: 1_000 } as const;

      await updateMoment(YESTERDAY, fields);

      expect((await readDate(YESTERDAY)).moment).toMatchObject(fields);
    });

    it('denies an edit', async () => {
      await seedMoment(YESTERDAY);

      await expect(updateMoment(YESTERDAY, { note: 'Low tide' })).rejects.toMatchObject(DENIAL);
    });

    it('denies deletion', async () => {
      await expect(deleteMoment(await seedMoment(YESTERDAY))).rejects.toMatchObject(DENIAL);
    });

    it('accepts its first tags when it arrived late', async () => {
      await createMoment(YESTERDAY, { visibility: 'friends' });

      expect(await server.getRepository().setTags(`ada_${YESTERDAY}`, ['ben'])).toEqual(['ben']);
    });
  });

  describe('history', () => {
    it('is listed in pages, newest first, without the moments of others', async () => {
      await Promise.all([-1, -2, -3].map(dayOffset => seedMoment(getDate(dayOffset))));
      await seedMoment(YESTERDAY, { ownerId: 'ben', visibility: 'friends' });
      const { listMoments } = server.getRepository();

      const firstPage = await listMoments('ada', TODAY, 2);
      const lastPage = await listMoments('ada', firstPage.nextBeforeDate!, 2);

      expect(firstPage.moments).toMatchObject([
        { localDate: getDate(-1) },
        { localDate: getDate(-2) },
      ]);
      expect(lastPage).toMatchObject({
        moments: [{ localDate: getDate(-3) }],
        nextBeforeDate: null,
      });
    });

    it('has a last update time of 0 when it is empty', async () => {
      expect(await server.getRepository().getLastUpdateTime('ada')).toBe(0);
    });

    it('reports only the updates after its last update time', async () => {
      const { getLastUpdateTime, subscribeToUpdates } = server.getRepository();
      await createMoment(YESTERDAY);
      const cursor = await getLastUpdateTime('ada');
      await createMoment(TODAY);
      const observer = createRecordingObserver<LatestUpdates>();

      const unsubscribe = subscribeToUpdates({ ...UPDATE_FILTER, updatedAfter: cursor }, observer);

      expect(await observer.waitForValue().finally(unsubscribe)).toMatchObject({
        moments: [{ localDate: TODAY }],
        completeAfter: cursor,
      });
    });

    it('reports only the latest maxCount updates, and the time after which none is missing', async () => {
      await createMoment(TODAY);
      await createMoment(getDate(-2));
      await createMoment(YESTERDAY);
      const observer = createRecordingObserver<LatestUpdates>();

      const unsubscribe = server.getRepository().subscribeToUpdates(UPDATE_FILTER, observer);

      expect(await observer.waitForValue().finally(unsubscribe)).toMatchObject({
        moments: [{ localDate: YESTERDAY }, { localDate: getDate(-2) }],
        completeAfter: (await readDate(getDate(-2))).moment?.updatedAt,
      });
    });

    it('reports a deleted draft as null', async () => {
      const { subscribeToMoment } = server.getRepository();
      await deleteMoment(await seedMoment(TODAY));
      const observer = createRecordingObserver<Moment | null>();

      const unsubscribe = subscribeToMoment(`ada_${TODAY}`, observer);

      expect(await observer.waitForValue().finally(unsubscribe)).toBeNull();
    });
  });
});
