import { BYTES_PER_MB } from '@fernday/domain';

import { buildFakeJpeg, UNDECODABLE_MEDIA } from '@/testing/fakeMediaProcessor';
import { buildFakeArchive } from '@/testing/fakeZipArchive';
import { TEST_DATE } from '@/testing/momentFactory';

import { buildDayOneFiles } from './sources/testing/archiveBuilders';
import {
  type ImportPhone,
  listSampleDays,
  restartImportPhone,
  startImportPhone,
} from './testing/importPhone';

let phone: ImportPhone;

beforeEach(async () => {
  phone = await startImportPhone();
});

afterEach(() => phone.stop());

const listReviewedDates = () => phone.getReview().days.map(day => day.localDate);

function loadPreviews(signal = new AbortController().signal) {
  const candidates = phone.getReview().days.flatMap(day => day.candidates);
  return Promise.allSettled(
    candidates.map(candidate => phone.importer.loadPreview(candidate, signal)),
  );
}

describe('the review', () => {
  it('lists the days found and sends nothing', async () => {
    await phone.addDays(listSampleDays(2));

    expect(listReviewedDates()).toEqual(['2025-01-01', '2025-01-02']);
    expect(phone.server.media.size).toBe(0);
  });

  it('leaves out the join date and keeps the day before it', async () => {
    await phone.addDays([{ localDate: '2027-03-04' }, { localDate: TEST_DATE }]);

    expect(listReviewedDates()).toEqual(['2027-03-04']);
    expect(phone.getReview().skippedEntries).toMatchObject([
      { localDate: TEST_DATE, reason: 'not-before-joining' },
    ]);
  });

  it('leaves out the days of an earlier import', async () => {
    await phone.importDays(listSampleDays(1));
    await phone.importer.closeImport();
    phone = await restartImportPhone(phone);

    await phone.addDays(listSampleDays(2));

    expect(listReviewedDates()).toEqual(['2025-01-02']);
    expect(phone.getReview().skippedEntries).toMatchObject([
      { localDate: '2025-01-01', reason: 'has-moment' },
    ]);
  });

  it('keeps its choices when more files are added', async () => {
    await phone.addDays(listSampleDays(1));
    phone.importer.chooseCandidate('2025-01-01', null);

    phone.imagePicker.queueFiles({ 'IMG_20240131_101500.jpg': buildFakeJpeg('beach') });
    await phone.importer.addFiles('library');

    expect(listReviewedDates()).toEqual(['2024-01-31', '2025-01-01']);
    expect(phone.getReview().choices).toEqual({ '2025-01-01': null });
  });

  it('is unchanged after a refused file', async () => {
    await phone.addDays(listSampleDays(1));
    const review = phone.getReview();

    await expect(phone.addArchive({ 'notes.txt': 'text' })).rejects.toMatchObject({
      reason: 'archive-unrecognized',
    });

    expect(phone.getReview()).toBe(review);
  });

  it('returns to idle when the picker is cancelled', async () => {
    await phone.importer.addFiles('archives');

    expect(phone.getState()).toEqual({ status: 'idle' });
  });

  it('opens one picker for two taps', async () => {
    await Promise.all([phone.importer.addFiles('archives'), phone.importer.addFiles('archives')]);

    expect(phone.documentPicker.pickArchives).toHaveBeenCalledTimes(1);
  });
});

describe('the picked files', () => {
  it('are refused and removed when the phone has too little space', async () => {
    jest.spyOn(phone.fileSystem, 'getFreeByteCount').mockResolvedValue(150 * BYTES_PER_MB);

    await expect(phone.addDays(listSampleDays(1))).rejects.toMatchObject({
      reason: 'storage-full',
    });

    expect(phone.listImportPaths()).toEqual([]);
  });

  it('are removed when reading is cancelled', async () => {
    const archive = buildFakeArchive(buildDayOneFiles(listSampleDays(1)));
    phone.documentPicker.queueFiles({ 'export.zip': archive });

    await Promise.all([phone.importer.addFiles('archives'), phone.importer.closeImport()]);

    expect(phone.getState()).toEqual({ status: 'idle' });
    expect(phone.listImportPaths()).toEqual([]);
  });

  it('are in no backup, nor are their previews', async () => {
    await phone.addDays(listSampleDays(1));
    await loadPreviews();

    expect(phone.listImportPaths()).toHaveLength(2);
    expect(phone.fileSystem.listBackupPaths()).toEqual([]);
  });

  it('are removed by the next start when the app ends while a picker copies them', async () => {
    phone.documentPicker.queueFiles({ 'export.zip': 'archive' });
    phone.imagePicker.queueFiles({ 'beach.jpg': 'beach' });
    await Promise.all([phone.documentPicker.pickArchives(), phone.imagePicker.pickMedia()]);

    phone = await restartImportPhone(phone);

    expect(phone.listImportPaths()).toEqual([]);
  });

  it('are removed when the session closes during the review', async () => {
    await phone.addDays(listSampleDays(1));

    await phone.stop();

    expect(phone.listImportPaths()).toEqual([]);
  });

  it('are removed by the next start when a killed process has left them', async () => {
    await phone.addDays(listSampleDays(1));
    const [pickedPath] = phone.listImportPaths();
    await phone.stop();
    await phone.fileSystem.writeText(pickedPath, 'archive');

    phone = await startImportPhone(phone.services);

    expect(phone.listImportPaths()).toEqual([]);
  });
});

describe('a preview', () => {
  it('is a thumbnail of its candidate', async () => {
    await phone.addDays(listSampleDays(1));
    const [candidate] = phone.getReview().days[0].candidates;

    const uri = await phone.importer.loadPreview(candidate, new AbortController().signal);

    expect(phone.fileSystem.files.get(uri.replace('file://', ''))).toBe(
      'photo of 2025-01-01|360px',
    );
  });

  it('shares one extraction with those that are requested together', async () => {
    await phone.addDays(listSampleDays(20));
    const extractEntries = jest.spyOn(phone.zipArchive, 'extractEntries');

    await loadPreviews();

    expect(extractEntries).toHaveBeenCalledTimes(1);
  });

  it('is created once', async () => {
    await phone.addDays(listSampleDays(1));
    const resizePhoto = jest.spyOn(phone.mediaProcessor, 'resizePhoto');

    await Promise.all([loadPreviews(), loadPreviews()]);
    await loadPreviews();

    expect(resizePhoto).toHaveBeenCalledTimes(1);
  });

  it('is not created after its request is aborted', async () => {
    await phone.addDays(listSampleDays(1));
    const extractEntries = jest.spyOn(phone.zipArchive, 'extractEntries');

    await loadPreviews(AbortSignal.abort());

    expect(extractEntries).not.toHaveBeenCalled();
  });

  it('fails alone when its file cannot be decoded', async () => {
    await phone.addDays([
      { localDate: '2025-01-01', content: UNDECODABLE_MEDIA },
      { localDate: '2025-01-02' },
    ]);

    expect(await loadPreviews()).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
  });
});

it('keeps the review and its choices when reading more files is cancelled', async () => {
  await phone.addDays(listSampleDays(1));
  phone.importer.chooseCandidate('2025-01-01', null);
  const expectedReview = phone.getReview();

  const reading = phone.addDays(listSampleDays(3));
  phone.importer.cancelReading();
  await reading;

  expect(phone.getReview()).toBe(expectedReview);
});
