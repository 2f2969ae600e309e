import {
  addLocalDays,
  getLocalDate,
  type ImportRecord,
  MAX_PREVIEW_IMAGE_BYTES,
} from '@fernday/domain';
import { compact } from 'es-toolkit/array/compact';

import {
  buildImportedDay,
  buildImportedDays,
  buildSigningRequest,
  DAY_BYTE_COUNT,
  FILE_CONTENT,
  type ImportedDay,
} from '../../functions/src/imports/testing/importRequests';
import type { MomentUpdate } from './momentDocuments';
import { createRecordingObserver } from './testing/createRecordingObserver';
import { type ImportPhone, setUpEmulatorPhones, setUpFakePhones } from './testing/importServers';

const DAYS = buildImportedDays(3);
const DATES = DAYS.map(day => day.localDate);
const MOMENT_ID = 'ada_2015-01-01';

describe.each([
  ['the emulators', setUpEmulatorPhones],
  ['the fake server', setUpFakePhones],
])('on %s', (_name, setUpPhones) => {
  const createPhone = setUpPhones();
  let phone: ImportPhone;

  beforeEach(() => {
    phone = createPhone({ isOnline: true });
  });

  async function uploadDays(
    days: ImportedDay[],
    content = FILE_CONTENT,
    byteCount = content.length,
  ) {
    const request = buildSigningRequest(days, byteCount);
    const { uploads, undoCount } = await phone.imports.createUploadUrls(request);
    const path = phone.fileSystem.createTemporaryFile(content);
    for (const { media, thumbnail } of compact(uploads)) {
      await phone.imports.uploadFile(media, path);
      await phone.imports.uploadFile(thumbnail, path);
    }
    return { days, undoCount };
  }

  const importDays = async (days: ImportedDay[]) =>
    phone.imports.importDays(await uploadDays(days));

  const updateMoment = (fields: MomentUpdate) =>
    phone.moments.writeMoment(MOMENT_ID, () => ({ write: { kind: 'update', fields } }));

  function readRecord() {
    const observer = createRecordingObserver<ImportRecord | null>();
    const unsubscribe = phone.imports.subscribeToRecord('ada', observer);
    return observer.waitForValue().finally(unsubscribe);
  }

  describe('signing', () => {
    it('returns null for a date with a moment and for a date after joining', async () => {
      await importDays(DAYS);
      const dates = ['2015-01-01', addLocalDays(getLocalDate(new Date(), 'UTC'), 1), '2020-01-01'];
      const request = buildSigningRequest(dates.map(localDate => buildImportedDay(localDate)));

      expect(await phone.imports.createUploadUrls(request)).toEqual({
        uploads: [null, null, expect.anything()],
        undoCount: 0,
      });
    });

    it('refuses an oversized file', async () => {
      const request = buildSigningRequest(DAYS, MAX_PREVIEW_IMAGE_BYTES + 1);

      await expect(phone.imports.createUploadUrls(request)).rejects.toMatchObject({
        reason: 'media-too-large',
      });
    });
  });

  describe('an upload', () => {
    it('succeeds for an existing key without changing it', async () => {
      await uploadDays(DAYS);

      await phone.imports.importDays(await uploadDays(DAYS, 'a longer photo'));

      expect((await readRecord())?.byteCount).toBe(3 * DAY_BYTE_COUNT);
    });

    it('rejects a file that does not have the signed size', () =>
      expect(uploadDays(DAYS, FILE_CONTENT, 1)).rejects.toMatchObject({ reason: 'unreachable' }));

    it('rejects an empty file', () =>
      expect(uploadDays(DAYS, '', 1)).rejects.toMatchObject({ reason: 'media-missing' }));
  });

  describe('a batch', () => {
    it('returns its dates again after a lost response, and is counted once', async () => {
      const request = await uploadDays(DAYS);
      await phone.imports.importDays(request);

      expect(await phone.imports.importDays(request)).toHaveProperty('importedDates', DATES);
      expect(await readRecord()).toEqual({
        byteCount: 3 * DAY_BYTE_COUNT,
        recentDays: [{ permanentAt: expect.any(Number), dayCount: 3 }],
        undoTimes: [],
      });
    });

    it('omits the dates that have other media', async () => {
      await importDays(DAYS);

      expect(await importDays(buildImportedDays(4))).toHaveProperty('importedDates', [
        '2015-01-04',
      ]);
    });

    it('is refused before its uploads', () =>
      expect(phone.imports.importDays({ days: DAYS, undoCount: 0 })).rejects.toMatchObject({
        reason: 'media-missing',
      }));

    it('is listed in pages of updates, although its moments share one updatedAt', async () => {
      await importDays(DAYS);
      const filter = { ownerId: 'ada', updatedAfter: 0, maxCount: 2 };

      const firstPage = await phone.moments.listUpdates(filter);
      const secondPage = await phone.moments.listUpdates(filter, firstPage[1]);

      const updatedAt = firstPage[0]?.updatedAt;
      expect([...firstPage, ...secondPage]).toMatchObject(
        DATES.map(localDate => ({ localDate, updatedAt })),
      );
    });
  });

  describe('an imported moment', () => {
    beforeEach(() =>
      importDays([buildImportedDay('2015-01-01', { capturedAt: Date.parse('2015-01-02T00:30Z') })]),
    );

    it('can be shared with friends', async () => {
      await updateMoment({ visibility: 'friends' });

      expect(await phone.moments.fetchMoment(MOMENT_ID)).toMatchObject({
        visibility: 'friends',
        importedFrom: 'photos',
      });
    });

    it('denies an edit', () =>
      expect(updateMoment({ note: 'Edited' })).rejects.toMatchObject({
        reason: 'permission-denied',
      }));

    it('refuses tags', async () => {
      await updateMoment({ visibility: 'friends' });

      await expect(phone.moments.setTags(MOMENT_ID, ['ben'])).rejects.toMatchObject({
        reason: 'moment-sealed',
      });
    });
  });

  describe('an undo', () => {
    it('counts and refunds the imported days', async () => {
      await importDays(DAYS);

      expect(await phone.imports.undoImport()).toEqual({ removedDayCount: 3 });
      expect(await readRecord()).toEqual({
        byteCount: 0,
        recentDays: [],
        undoTimes: [expect.any(Number)],
      });
    });

    it('refuses a batch in flight', async () => {
      const request = await uploadDays(DAYS);
      await phone.imports.undoImport();

      await expect(phone.imports.importDays(request)).rejects.toMatchObject({
        reason: 'import-undone',
      });
    });

    it('frees the dates at once', async () => {
      await importDays(DAYS);
      await phone.imports.undoImport();

      expect(await importDays(buildImportedDays(3))).toHaveProperty('importedDates', DATES);
    });
  });

  it('has no record before the first import', async () => {
    expect(await readRecord()).toBeNull();
  });

  it.each([
    ['createUploadUrls', () => phone.imports.createUploadUrls(buildSigningRequest(DAYS))],
    ['importDays', () => phone.imports.importDays({ days: DAYS, undoCount: 0 })],
    ['undoImport', () => phone.imports.undoImport()],
  ])('rejects %s as unreachable while offline', async (_methodName, sendRequest) => {
    phone = createPhone({ isOnline: false });

    await expect(sendRequest()).rejects.toMatchObject({ reason: 'unreachable' });
  });
});
