import { AppError, MINUTE_MS, type ReadyExportJob } from '@fernday/domain';

import { flushPromises } from '@/testing/flushPromises';

import { RANGE_BYTE_COUNT } from './resumeDownload';
import { type ExportPhone, startExportPhone } from './testing/exportPhone';

const FILE_KEY = 'exports/0.zip';

let phone: ExportPhone;

beforeEach(async () => {
  phone = await startExportPhone();
});

it('names the file after the date of the export', async () => {
  expect(await phone.startDownload(phone.createExport())).toMatchObject({
    fileName: 'fernday-2027-03-05.zip',
    contentType: 'application/zip',
  });
});

it('numbers the file when the export has several volumes', async () => {
  phone.server.seedMoment({ localDate: '2027-03-03' });
  phone.server.seedMoment({ localDate: '2027-03-04' });

  const { fileName } = await phone.startDownload(phone.createExport(1), { volumeIndex: 1 });

  expect(fileName).toBe('fernday-2027-03-05-part-2-of-2.zip');
});

it('removes the download of an earlier export', async () => {
  await phone.startDownload(phone.createExport());

  const { path } = await phone.startDownload({ ...phone.createExport(), id: 'later-job' });

  expect(phone.listExportPaths()).toEqual([path]);
});

it('rejects, and keeps no error page, when the archive has been removed', async () => {
  const job = phone.createExport();
  phone.server.media.delete(FILE_KEY);

  await expect(phone.startDownload(job)).rejects.toMatchObject({ reason: 'export-unavailable' });
  expect(phone.listExportPaths()).toEqual([]);
});

it('rejects a truncated archive', async () => {
  const job = phone.createExport();
  phone.server.media.set(FILE_KEY, '{');

  await expect(phone.startDownload(job)).rejects.toMatchObject({ reason: 'unreachable' });
});

it('does not extract the archive when the server has every moment', async () => {
  phone.server.seedMoment({ localDate: '2027-03-04' });
  await flushPromises();
  await phone.advanceTime(MINUTE_MS);
  const extractArchive = jest.spyOn(phone.zipArchive, 'extractArchive');

  await phone.startDownload(phone.createExport());

  expect(extractArchive).not.toHaveBeenCalled();
});

describe('an archive of two ranges', () => {
  const ARCHIVE = 'a'.repeat(RANGE_BYTE_COUNT) + 'b'.repeat(RANGE_BYTE_COUNT / 4);
  let job: ReadyExportJob;

  beforeEach(() => {
    job = phone.createExport();
    job.volumes[0]!.byteCount = ARCHIVE.length;
    phone.server.media.set(FILE_KEY, ARCHIVE);
  });

  async function expectCompleteDownload(): Promise<void> {
    const { path } = await phone.startDownload(job);
    // `toBe` would print both archives after a failure.
    expect(phone.fileSystem.files.get(path) === ARCHIVE).toBe(true);
  }

  it('reports its progress as a fraction of the whole', async () => {
    const onProgress = jest.fn();

    await phone.startDownload(job, { onProgress });

    expect(onProgress.mock.calls).toEqual([[0.8], [1]]);
  });

  it('resumes after an abort without repeating a range', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(phone.startDownload(job, options)).rejects.toThrow('aborted');

    await expectCompleteDownload();

    expect(phone.server.usage.downloadCount).toBe(2);
  });

  it('resumes after the phone was offline', async () => {
    const onProgress = () => phone.network.setOnline(false);
    await expect(phone.startDownload(job, { onProgress })).rejects.toMatchObject({
      reason: 'unreachable',
    });
    await phone.setOnline(true);

    await expectCompleteDownload();

    expect(phone.server.usage.downloadCount).toBe(2);
  });

  it('continues by itself after a closed connection', async () => {
    jest
      .spyOn(phone.fileTransfer, 'downloadFile')
      .mockRejectedValueOnce(new AppError('unreachable', 'Reset'));

    await expectCompleteDownload();
  });
});
