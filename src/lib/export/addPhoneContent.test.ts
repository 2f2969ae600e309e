import { createPlace, DAY_MS, MINUTE_MS } from '@fernday/domain';

import { type ExportPhone, startExportPhone } from './testing/exportPhone';

let phone: ExportPhone;

beforeEach(async () => {
  phone = await startExportPhone();
});

/** Captures on 5 March and stays offline until its upload deadline has passed. */
async function createLocalOnlyMoment(): Promise<void> {
  await phone.setOnline(false);
  await phone.saveCapture('beach', 'friends');
  await phone.updateDetails({ note: 'Low tide', taggedUserIds: ['ben'] });
  await phone.advanceTime(3 * DAY_MS);
  await phone.setOnline(true);
}

describe('a moment that is only on this phone', () => {
  beforeEach(createLocalOnlyMoment);

  it('is added with its media, details and tags', async () => {
    const { files, moments } = await phone.readArchive();

    expect(files['media/2027-03-05.jpg']).toBe(await phone.readMedia(phone.getEntry()?.mediaKey));
    expect(moments).toMatchObject([
      { note: 'Low tide', tags: [{ displayName: 'Ben' }], state: 'sealed', source: 'phone' },
    ]);
  });

  it("is sorted among the server's moments", async () => {
    phone.server.seedMoment({ localDate: '2027-03-04' });
    phone.server.seedMoment({ localDate: '2027-03-06' });

    const { moments } = await phone.readArchive();

    expect(moments.map(moment => moment.source)).toEqual(['server', 'phone', 'server']);
  });

  it('is added to exactly one volume', async () => {
    ['2027-03-04', '2027-03-06', '2027-03-07'].forEach(localDate =>
      phone.server.seedMoment({ localDate }),
    );
    const job = phone.createExport(1);

    const momentCounts = [];
    for (const volumeIndex of job.volumes.keys()) {
      momentCounts.push((await phone.readArchive(job, volumeIndex)).moments.length);
    }

    expect(momentCounts).toEqual([1, 2, 1]);
  });

  it('keeps its details when its file is missing', async () => {
    await phone.fileSystem.removePath(phone.fileSystem.documentDirectory);

    const { moments } = await phone.readArchive();

    expect(moments).toMatchObject([{ note: 'Low tide', isFileMissing: true }]);
  });

  it('leaves no extracted files', async () => {
    const { path } = await phone.startDownload(phone.createExport());

    expect(phone.listExportPaths()).toEqual([path]);
  });
});

it('gives a moment from this phone the place name in account.json', async () => {
  const job = phone.createExport();
  await phone.saveCapture('beach');
  await phone.updateDetails({ place: createPlace({ lat: 54.18, lon: 12.08 }) });

  expect((await phone.readArchive(job)).moments).toMatchObject([{ placeName: 'The beach' }]);
});

it('adds a moment that uploaded between the request and the download', async () => {
  await phone.setOnline(false);
  await phone.saveCapture('beach');
  const job = phone.createExport();
  await phone.advanceTime(MINUTE_MS);
  await phone.setOnline(true);

  expect((await phone.readArchive(job)).moments).toMatchObject([{ localDate: '2027-03-05' }]);
});

describe('a retake that has not uploaded', () => {
  let retakeContent: string;

  beforeEach(async () => {
    await phone.saveCapture('first');
    jest.spyOn(phone.repositories.media, 'put').mockRejectedValue(new Error('Unavailable'));
    await phone.advanceTime(MINUTE_MS);
    await phone.saveCapture('second');
    retakeContent = await phone.readMedia(phone.getEntry()?.mediaKey);
  });

  it("does not replace the server's moment", async () => {
    const { files, moments } = await phone.readArchive();

    expect(moments).toMatchObject([{ source: 'server' }]);
    expect(files['media/2027-03-05.jpg']).toBe(phone.getServerMedia());
  });

  it('is added under unsaved/', async () => {
    const { files, unsavedItems } = await phone.readArchive();

    expect(unsavedItems).toMatchObject([{ reason: 'unsent', file: 'unsaved/2027-03-05-1.jpg' }]);
    expect(files['unsaved/2027-03-05-1.jpg']).toBe(retakeContent);
  });

  it('is shown in index.html', async () => {
    const { files } = await phone.readArchive();

    expect(files['index.html']).toContain('<img src="unsaved/2027-03-05-1.jpg"');
  });

  it('is added under unsaved/ after it has missed midnight', async () => {
    await phone.advanceTime(DAY_MS);

    const { files, unsavedItems } = await phone.readArchive();

    expect(unsavedItems).toMatchObject([{ reason: 'sealed' }]);
    expect(files[unsavedItems[0].file]).toBe(retakeContent);
  });
});

it('adds a note that was written after the export began, without a second photo', async () => {
  await phone.saveCapture('beach');
  await phone.advanceTime(MINUTE_MS);
  const job = phone.createExport();
  await phone.updateDetails({ note: 'Low tide' });

  const { unsavedItems } = await phone.readArchive(job);

  expect(unsavedItems).toMatchObject([{ reason: 'unsent', note: 'Low tide', file: null }]);
});

it('adds nothing for a moment that equals its entry in the archive', async () => {
  await phone.saveCapture('beach');

  expect((await phone.readArchive()).unsavedItems).toEqual([]);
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

    const { moments } = await phone.readArchive();

    expect(moments).toMatchObject([{ localDate: '2027-01-17', file: 'media/2027-01-17.jpg' }]);
  },
);
