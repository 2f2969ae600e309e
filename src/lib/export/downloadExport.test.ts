import { DAY_MS, type ExportedMoment, MINUTE_MS, type ReadyExportJob } from '@fernday/domain';

import { startPhone, type TestPhone } from '@/lib/journal/testing/testPhone';
import { createFakeAccountRepository, EXPORT_FILE_KEY } from '@/testing/fakeAccountRepository';
import { createFakeZipArchive } from '@/testing/fakeZipArchive';
import { flushPromises } from '@/testing/flushPromises';
import { TEST_USER_ID } from '@/testing/momentFactory';

import { downloadExport } from './downloadExport';
import type { ExportServices } from './exportTypes';
import { seedExport } from './testing/seedExport';

let phone: TestPhone;
let services: ExportServices;

beforeEach(async () => {
  phone = await startPhone();
  services = {
    ...phone.services,
    zipArchive: createFakeZipArchive(phone.fileSystem),
    repositories: {
      account: createFakeAccountRepository(phone.clock, phone.network),
      friends: {
        getProfile: async handle => ({
          handle,
          displayName: 'Ben',
          avatarKind: 'character',
          avatarValue: 'fox',
        }),
      },
    },
  };
});

const createExport = () => seedExport(phone.server, phone.clock.now());

function startDownload(job: ReadyExportJob, options?: Parameters<typeof downloadExport>[3]) {
  return downloadExport(services, { ...phone, userId: TEST_USER_ID }, job, options);
}

async function readArchive(job: ReadyExportJob) {
  const { path } = await startDownload(job);
  const files: Record<string, string> = JSON.parse(await phone.fileSystem.readText(path));
  const moments: ExportedMoment[] = JSON.parse(String(files['moments.json']));
  return { files, moments };
}

function listExportPaths(): string[] {
  return [...phone.fileSystem.files.keys()].filter(path => path.includes('/exports/'));
}

/** Captures on 5 March and stays offline until its upload deadline has passed. */
async function createLocalOnlyMoment(): Promise<void> {
  await phone.setOnline(false);
  await phone.saveCapture('beach', 'friends');
  await phone.updateDetails({ note: 'Low tide', taggedUserIds: ['ben'] });
  await phone.advanceTime(3 * DAY_MS);
  await phone.setOnline(true);
}

describe('the download', () => {
  it('is named after the date of the export', async () => {
    expect(await startDownload(createExport())).toMatchObject({
      fileName: 'fernday-2027-03-05.zip',
      contentType: 'application/zip',
    });
  });

  it('replaces an earlier download', async () => {
    await startDownload(createExport());

    const { path } = await startDownload(createExport());

    expect(listExportPaths()).toEqual([path]);
  });

  it('rejects, and keeps no error page, when the archive has been removed', async () => {
    const job = createExport();
    phone.server.media.delete(EXPORT_FILE_KEY);

    await expect(startDownload(job)).rejects.toMatchObject({ reason: 'export-unavailable' });
    expect(listExportPaths()).toEqual([]);
  });

  it('rejects a truncated archive', async () => {
    const job = createExport();
    phone.server.media.set(EXPORT_FILE_KEY, '{');

    await expect(startDownload(job)).rejects.toMatchObject({ reason: 'unreachable' });
  });

  it('keeps no file after an abort', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(startDownload(createExport(), options)).rejects.toThrow('aborted');
    expect(listExportPaths()).toEqual([]);
  });

  it('is not extracted when the server has every moment', async () => {
    phone.server.seedMoment({ localDate: '2027-03-04' });
    await flushPromises();
    await phone.advanceTime(MINUTE_MS);
    const extractArchive = jest.spyOn(services.zipArchive, 'extractArchive');

    await startDownload(createExport());

    expect(extractArchive).not.toHaveBeenCalled();
  });
});

describe('a moment that is only on this phone', () => {
  beforeEach(createLocalOnlyMoment);

  it('is added with its media, details and tags', async () => {
    const { files, moments } = await readArchive(createExport());

    expect(files['media/2027-03-05.jpg']).toBe(await phone.readMedia(phone.getEntry()?.mediaKey));
    expect(moments).toMatchObject([
      { note: 'Low tide', tags: [{ displayName: 'Ben' }], state: 'sealed', source: 'phone' },
    ]);
  });

  it("is sorted among the server's moments", async () => {
    phone.server.seedMoment({ localDate: '2027-03-04' });
    phone.server.seedMoment({ localDate: '2027-03-06' });

    const { moments } = await readArchive(createExport());

    expect(moments.map(moment => moment.source)).toEqual(['server', 'phone', 'server']);
  });

  it('keeps its details when its file is missing', async () => {
    await phone.fileSystem.removePath(phone.fileSystem.documentDirectory);

    const { moments } = await readArchive(createExport());

    expect(moments).toMatchObject([{ note: 'Low tide', isFileMissing: true }]);
  });

  it('leaves no extracted files', async () => {
    const { path } = await startDownload(createExport());

    expect(listExportPaths()).toEqual([path]);
  });
});

it('adds a moment that uploaded between the request and the download', async () => {
  await phone.setOnline(false);
  await phone.saveCapture('beach');
  const job = createExport();
  await phone.advanceTime(MINUTE_MS);
  await phone.setOnline(true);

  expect((await readArchive(job)).moments).toMatchObject([{ localDate: '2027-03-05' }]);
});

it("keeps the server's copy of a moment with a pending retake", async () => {
  await phone.saveCapture('first');
  jest.spyOn(phone.repositories.media, 'put').mockRejectedValue(new Error('Unavailable'));
  await phone.advanceTime(MINUTE_MS);
  await phone.saveCapture('second');

  const { files, moments } = await readArchive(createExport());

  expect(moments).toMatchObject([{ source: 'server' }]);
  expect(files['media/2027-03-05.jpg']).toBe(phone.getServerMedia());
});

it.each([
  ['Pacific/Pago_Pago', '2027-01-17T23:00-11:00', 'Pacific/Kiritimati'],
  ['Pacific/Kiritimati', '2027-01-17T01:00+14:00', 'Pacific/Pago_Pago'],
])(
  'dates a pending capture in %s at %s on 17 January in %s',
  async (captureZone, time, phoneZone) => {
    jest.spyOn(phone.repositories.media, 'put').mockRejectedValue(new Error('Unavailable'));
    await phone.setTime(time);
    phone.clock.setTimeZone(captureZone);
    await phone.saveCapture('beach');
    phone.clock.setTimeZone(phoneZone);

    const { moments } = await readArchive(createExport());

    expect(moments).toMatchObject([{ localDate: '2027-01-17', file: 'media/2027-01-17.jpg' }]);
  },
);
