import { MAX_IMPORTED_BYTES, MAX_PREVIEW_IMAGE_BYTES } from '@fernday/domain';

import { createMoment } from '../testing/factories';
import { expectRefusal, listMediaKeys } from '../testing/inspection';
import { addMediaKeys } from './importedMoment';
import { createSweep, MAX_UNCOMMITTED_BATCH_COUNT } from './importSweeps';
import { JOIN_DATE, setUpImportBackend, YESTERDAY } from './testing/importBackend';
import { buildImportedDay, buildImportedDays, DAY_BYTE_COUNT } from './testing/importRequests';
import { uploadFiles } from './testing/importSteps';

const backend = setUpImportBackend();

const DAYS = [buildImportedDay('2020-06-10')];

it('signs nothing for a date that has a moment, is not before joining or is repeated', async () => {
  await createMoment(backend, { ownerId: 'ada', localDate: YESTERDAY });
  const dates = [YESTERDAY, JOIN_DATE, '2020-06-10', '2020-06-10'];

  const { uploads } = await backend.signDays(dates.map(localDate => buildImportedDay(localDate)));

  expect(uploads).toEqual([null, null, expect.anything(), null]);
});

it('signs the size, so that a larger file is not stored', async () => {
  await uploadFiles(await backend.signDays(DAYS, 1));

  expect(await listMediaKeys(backend)).toEqual([]);
});

it('refuses a thumbnail over its size limit', () =>
  expectRefusal(backend.signDays(DAYS, MAX_PREVIEW_IMAGE_BYTES + 1), 'media-too-large'));

it('refuses a batch that exceeds MAX_IMPORTED_BYTES by one byte', async () => {
  await backend.setByteCount(MAX_IMPORTED_BYTES - DAY_BYTE_COUNT + 1);

  await expectRefusal(backend.signDays(DAYS), 'import-limit-reached');
});

describe('with MAX_UNCOMMITTED_BATCH_COUNT batches', () => {
  beforeEach(async () => {
    await backend.firestore.runTransaction(async transaction => {
      for (const day of addMediaKeys('ada', buildImportedDays(MAX_UNCOMMITTED_BATCH_COUNT - 1))) {
        createSweep(backend, transaction, { userId: 'ada', cause: 'signing', days: [day] });
      }
    });
    await backend.uploadDays(DAYS);
  });

  it('refuses a new batch', () =>
    expectRefusal(backend.signDays([buildImportedDay(YESTERDAY)]), 'rate-limited'));

  it('signs one of them again', async () => {
    expect((await backend.signDays(DAYS)).uploads).toEqual([expect.anything()]);
  });

  it('signs a new batch after a commit', async () => {
    await backend.commitDays(DAYS);

    expect((await backend.signDays([buildImportedDay(YESTERDAY)])).uploads).toEqual([
      expect.anything(),
    ]);
  });
});
