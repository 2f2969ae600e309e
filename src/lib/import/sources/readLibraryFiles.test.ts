import { AppError } from '@fernday/domain';
import { sumBy } from 'es-toolkit';
import sharp from 'sharp';

import { buildFakeJpeg, UNDECODABLE_MEDIA } from '@/testing/fakeMediaProcessor';

import { listCandidates, listDates, PHONE_TIME_ZONE, setUpReaders } from './testing/setUpReaders';

const DATE_TIME = { DateTimeOriginal: '2024:01:31 23:15:30' };
const BUENOS_AIRES = {
  GPSLatitudeRef: 'S',
  GPSLatitude: '34/1 36/1 1332/100',
  GPSLongitudeRef: 'W',
  GPSLongitude: '58/1 22/1 5376/100',
};

async function buildPhoto(
  exifFields: object,
  gpsFields = {},
  format: keyof sharp.FormatEnum = 'jpeg',
) {
  const image = sharp({ create: { width: 16, height: 16, channels: 3, background: 'green' } });
  const bytes = await image
    .withExif({ IFD2: exifFields, IFD3: gpsFields })
    .toFormat(format)
    .toBuffer();
  return bytes.toString('latin1');
}

function readLibrary(contentsByName: Record<string, string>) {
  return setUpReaders().readLibrary(contentsByName);
}

describe('photos', () => {
  // AVIF has the container of HEIC.
  it.each(['jpeg', 'png', 'webp', 'avif'] as const)(
    'reads the EXIF of a %s file, whatever its extension',
    async format => {
      const photo = await buildPhoto(
        { ...DATE_TIME, OffsetTimeOriginal: '-03:00' },
        BUENOS_AIRES,
        format,
      );

      const { days } = await readLibrary({ 'IMG_0001.jpg': photo });

      expect(days).toMatchObject([
        {
          localDate: '2024-01-31',
          candidates: [
            {
              source: 'photos',
              location: { fileName: '1.jpg', entryPath: null, byteCount: photo.length },
              capturedAt: Date.parse('2024-01-31T23:15:30-03:00'),
              timeZone: '-03:00',
              coordinates: { lat: -34.6, lon: -58.38 },
            },
          ],
        },
      ]);
    },
  );

  it.each([{}, { OffsetTimeOriginal: '-05:00' }, { OffsetTimeOriginal: '   :  ' }])(
    'uses the zone of the phone for the offset %j',
    async offset => {
      const contents = await readLibrary({
        'IMG_0001.jpg': await buildPhoto({ ...DATE_TIME, ...offset }),
      });

      expect(listCandidates(contents)).toMatchObject([
        { capturedAt: Date.parse('2024-01-31T23:15:30-05:00'), timeZone: PHONE_TIME_ZONE },
      ]);
    },
  );

  it('reads a HEIF file whose metadata box follows a large image', async () => {
    const photo = await buildPhoto(DATE_TIME, {}, 'avif');
    const metaBox = photo.slice(photo.indexOf('meta') - 4, photo.indexOf('mdat') - 4);
    const largeBox = '\0\x10\0\0free'.padEnd(0x10_00_00);

    const contents = await readLibrary({
      'IMG_0001.heic': photo.replace('meta', 'free') + largeBox + metaBox,
    });

    expect(listDates(contents)).toEqual(['2024-01-31']);
  });

  it('prefers EXIF to the file name', async () => {
    expect(listDates(await readLibrary({ '2020-05-05.jpg': await buildPhoto(DATE_TIME) }))).toEqual(
      ['2024-01-31'],
    );
  });

  it('uses the file name when the camera had no clock', async () => {
    const photo = await buildPhoto({ DateTimeOriginal: '0000:00:00 00:00:00' });

    expect(listDates(await readLibrary({ '2020-05-05.jpg': photo }))).toEqual(['2020-05-05']);
  });

  it('has no place when the picker has zeroed the position', async () => {
    const gpsFields = { ...BUENOS_AIRES, GPSLatitude: '0/1 0/1 0/1', GPSLongitude: '0/1 0/1 0/1' };

    const contents = await readLibrary({ 'IMG_0001.jpg': await buildPhoto(DATE_TIME, gpsFields) });

    expect(listCandidates(contents)).toMatchObject([{ coordinates: null }]);
  });

  it('reads only the start of a large photo', async () => {
    const readers = setUpReaders();
    const readByteRange = jest.spyOn(readers.services.fileSystem, 'readByteRange');

    const contents = await readers.readLibrary({
      'IMG_0001.jpg': (await buildPhoto(DATE_TIME)).padEnd(10_000_000),
    });

    expect(listDates(contents)).toEqual(['2024-01-31']);
    expect(sumBy(readByteRange.mock.calls, ([, , byteCount]) => byteCount)).toBeLessThan(200_000);
  });
});

describe('videos', () => {
  async function readVideo(name: string, creationTime: string) {
    const readers = setUpReaders();
    jest
      .spyOn(readers.services.mediaProcessor, 'getVideoMetadata')
      .mockResolvedValue({ width: 720, height: 1_280, durationMs: 1_000, creationTime });
    return readers.readLibrary({ [name]: 'video' });
  }

  it('dates a One Second Diary clip by its name', async () => {
    const { days } = await readVideo('2024-01-31.mp4', '2024-03-01T10:00:00Z');

    expect(days).toMatchObject([{ localDate: '2024-01-31', candidates: [{ mediaType: 'video' }] }]);
  });

  it.each([
    ['2024-02-01T08:00:00+09:00', '2024-02-01'],
    ['2024-02-01T03:00:00.000Z', '2024-01-31'],
  ])('dates a clip that was created at %s on %s', async (creationTime, localDate) => {
    expect(listDates(await readVideo('IMG_0001.MOV', creationTime))).toEqual([localDate]);
  });

  it('imports a clip over 10 s as a photo', async () => {
    const contents = await readLibrary({ '2024-01-31.mp4': '10500ms' });

    expect(listCandidates(contents)).toMatchObject([{ fileType: 'video', mediaType: 'photo' }]);
  });
});

it.each([
  ['IMG_0001.jpg', buildFakeJpeg('photo'), 'undated'],
  ['IMG_0001.mov', 'video', 'undated'],
  ['2024-01-30.jpg', '', 'unreadable'],
  ['2024-01-30.jpg', '<html>', 'unreadable'],
  ['2024-01-30.mp4', UNDECODABLE_MEDIA, 'unreadable'],
])('lists %s with the content %j as %s', async (name, content, reason) => {
  const contents = await readLibrary({ [name]: content, '2024-01-31.jpg': buildFakeJpeg('photo') });

  expect(listDates(contents)).toEqual(['2024-01-31']);
  expect(contents.skippedEntries).toEqual([{ path: name, localDate: null, reason }]);
});

it('rejects instead of listing every photo as unreadable when the disk is full', async () => {
  const readers = setUpReaders();
  jest
    .spyOn(readers.services.fileSystem, 'readByteRange')
    .mockRejectedValue(new AppError('storage-full', 'No space'));

  await expect(
    readers.readLibrary({ '2024-01-31.jpg': buildFakeJpeg('photo') }),
  ).rejects.toMatchObject({ reason: 'storage-full' });
});
