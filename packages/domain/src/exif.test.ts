import readExif from 'exif-reader';
import fc from 'fast-check';
import sharp from 'sharp';

import { addCaptureTime } from './exif';

const CAPTURED_AT = new Date('2027-07-01T20:00:00Z');
const JFIF_SEGMENT = Buffer.from('ffe000104a46494600010100000100010000', 'hex');

function createImage() {
  return sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } }).jpeg();
}

async function readTags(jpeg: Uint8Array) {
  return readExif((await sharp(jpeg).metadata()).exif!);
}

it.each([
  ['Europe/Berlin', '2027-07-01T22:00Z', '+02:00'],
  ['Asia/Kathmandu', '2027-07-02T01:45Z', '+05:45'],
  ['UTC', '2027-07-01T20:00Z', '+00:00'],
])('writes the wall-clock time and offset of %s', async (timeZone, wallClockTime, offset) => {
  const jpeg = addCaptureTime(await createImage().toBuffer(), CAPTURED_AT, timeZone);

  expect((await readTags(jpeg)).Photo).toMatchObject({
    DateTimeOriginal: new Date(wallClockTime),
    OffsetTimeOriginal: offset,
  });
});

it('copies the image data without re-encoding it', async () => {
  const original = await createImage().toBuffer();

  const jpeg = Buffer.from(addCaptureTime(original, CAPTURED_AT, 'UTC'));

  expect(jpeg.includes(original.subarray(2))).toBe(true);
});

it('keeps a JFIF segment first', async () => {
  const image = await createImage().toBuffer();
  const original = Buffer.concat([image.subarray(0, 2), JFIF_SEGMENT, image.subarray(2)]);

  const jpeg = Buffer.from(addCaptureTime(original, CAPTURED_AT, 'UTC'));

  expect(jpeg.indexOf(JFIF_SEGMENT)).toBe(2);
  expect((await readTags(jpeg)).Photo?.DateTimeOriginal).toEqual(CAPTURED_AT);
});

it('keeps only the orientation of existing EXIF', async () => {
  const original = await createImage()
    .withMetadata({ orientation: 6, exif: { IFD0: { Artist: 'Ada' } } })
    .toBuffer();

  const { Image: tags } = await readTags(addCaptureTime(original, CAPTURED_AT, 'UTC'));

  expect(tags).toEqual({ Orientation: 6, ExifTag: expect.any(Number) });
});

it('does not throw on a corrupt EXIF segment', () => {
  const header = Buffer.from('ffd8ffe10040457869660000', 'hex');
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 80 }), bytes => {
      expect(() =>
        addCaptureTime(Buffer.concat([header, bytes]), CAPTURED_AT, 'UTC'),
      ).not.toThrow();
    }),
  );
});
