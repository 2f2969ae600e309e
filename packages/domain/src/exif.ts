import { readInteger } from './bytes';
import { formatUtcOffset, getWallClockTime } from './dates';
import { FIELD_LENGTH, INLINE_VALUE_LENGTH, readExifOrientation, TAGS } from './exifFields';

const START_OF_IMAGE = 0xffd8;
const APP0 = 0xffe0;
const APP1 = 0xffe1;
const APP15 = 0xffef;
const EXIF_IDENTIFIER = 'Exif\0\0';
/** The length of a segment's marker and length field. */
const SEGMENT_HEADER_LENGTH = 4;

/** Big-endian byte order, the TIFF magic number, and the offset of the first directory. */
const TIFF_HEADER = [0x4d, 0x4d, 0, 42, 0, 0, 0, 8];
const TYPES = { ascii: 2, short: 3, long: 4, undefined: 7 };
const UPRIGHT_ORIENTATION = 1;

interface Segment {
  marker: number;
  start: number;
  end: number;
}

interface Field {
  tag: number;
  type: number;
  count: number;
  bytes: number[];
}

/** Returns `value` as `length` bytes in big-endian order. */
function encodeInteger(value: number, length: 2 | 4): number[] {
  return [3, 2, 1, 0].slice(-length).map(exponent => Math.floor(value / 256 ** exponent) % 256);
}

function encodeAscii(text: string): number[] {
  return Array.from(text, character => character.charCodeAt(0));
}

/** Lists the application segments that follow the start-of-image marker. */
function listSegments(jpeg: Uint8Array): Segment[] {
  const segments: Segment[] = [];
  let start = 2;
  let marker = readInteger(jpeg, start, 2);
  while (marker >= APP0 && marker <= APP15) {
    const end = start + 2 + readInteger(jpeg, start + 2, 2);
    segments.push({ marker, start, end });
    start = end;
    marker = readInteger(jpeg, start, 2);
  }
  return segments;
}

function isExifSegment(jpeg: Uint8Array, { marker, start }: Segment): boolean {
  const payload = jpeg.subarray(start + SEGMENT_HEADER_LENGTH);
  return (
    marker === APP1 && encodeAscii(EXIF_IDENTIFIER).every((byte, index) => payload[index] === byte)
  );
}

function getTiffData(jpeg: Uint8Array, { start, end }: Segment): Uint8Array {
  return jpeg.subarray(start + SEGMENT_HEADER_LENGTH + EXIF_IDENTIFIER.length, end);
}

/** Returns the TIFF data of the EXIF segment. `jpeg` can be just the start of a file. */
export function findJpegExif(jpeg: Uint8Array): Uint8Array | null {
  const exifSegment = listSegments(jpeg).find(segment => isExifSegment(jpeg, segment));
  return exifSegment ? getTiffData(jpeg, exifSegment) : null;
}

/** A directory is a field count, the fields, and the offset of the next directory. */
function getDirectoryLength(fieldCount: number): number {
  return 2 + fieldCount * FIELD_LENGTH + 4;
}

/** Encodes a TIFF directory that starts at `offset`, followed by the values that do not fit inline. */
function encodeDirectory(fields: Field[], offset: number): number[] {
  const directory = encodeInteger(fields.length, 2);
  const values: number[] = [];
  for (const { tag, type, count, bytes } of fields) {
    directory.push(...encodeInteger(tag, 2), ...encodeInteger(type, 2), ...encodeInteger(count, 4));
    if (bytes.length <= INLINE_VALUE_LENGTH) {
      directory.push(...bytes, ...new Array(INLINE_VALUE_LENGTH - bytes.length).fill(0));
    } else {
      directory.push(
        ...encodeInteger(offset + getDirectoryLength(fields.length) + values.length, 4),
      );
      values.push(...bytes);
    }
  }
  return [...directory, ...encodeInteger(0, 4), ...values];
}

function createAsciiField(tag: number, text: string): Field {
  return { tag, type: TYPES.ascii, count: text.length + 1, bytes: encodeAscii(`${text}\0`) };
}

function encodeExifSegment(capturedAt: Date, timeZone: string, orientation: number): number[] {
  const isoTime = getWallClockTime(capturedAt, timeZone).toISOString();
  const dateTime = `${isoTime.slice(0, 10).replace(/-/g, ':')} ${isoTime.slice(11, 19)}`;
  const exifOffset = TIFF_HEADER.length + getDirectoryLength(2);
  const imageFields = [
    { tag: TAGS.orientation, type: TYPES.short, count: 1, bytes: encodeInteger(orientation, 2) },
    { tag: TAGS.exifDirectory, type: TYPES.long, count: 1, bytes: encodeInteger(exifOffset, 4) },
  ];
  const exifFields = [
    { tag: TAGS.exifVersion, type: TYPES.undefined, count: 4, bytes: encodeAscii('0231') },
    createAsciiField(TAGS.dateTimeOriginal, dateTime),
    createAsciiField(TAGS.offsetTimeOriginal, formatUtcOffset(capturedAt, timeZone)),
  ];
  const payload = [
    ...encodeAscii(EXIF_IDENTIFIER),
    ...TIFF_HEADER,
    ...encodeDirectory(imageFields, TIFF_HEADER.length),
    ...encodeDirectory(exifFields, exifOffset),
  ];
  return [...encodeInteger(APP1, 2), ...encodeInteger(payload.length + 2, 2), ...payload];
}

/**
 * Returns `jpeg` with an EXIF segment that holds the local capture time, its UTC offset and the
 * existing orientation. The image data is copied, not re-encoded. Content that is not a JPEG is
 * returned unchanged.
 */
export function addCaptureTime(jpeg: Uint8Array, capturedAt: Date, timeZone: string): Uint8Array {
  if (readInteger(jpeg, 0, 2) !== START_OF_IMAGE) {
    return jpeg;
  }
  const segments = listSegments(jpeg);
  const oldSegment = segments.find(segment => isExifSegment(jpeg, segment));
  const orientation =
    (oldSegment && readExifOrientation(getTiffData(jpeg, oldSegment))) ?? UPRIGHT_ORIENTATION;
  const newSegment = encodeExifSegment(capturedAt, timeZone, orientation);

  // JFIF requires its APP0 segment to stay first.
  const insertionOffset = segments[0]?.marker === APP0 ? segments[0].end : 2;
  const prefix = jpeg.subarray(0, oldSegment?.start ?? insertionOffset);
  const suffix = jpeg.subarray(oldSegment?.end ?? insertionOffset);
  const result = new Uint8Array(prefix.length + newSegment.length + suffix.length);
  result.set(prefix);
  result.set(newSegment, prefix.length);
  result.set(suffix, prefix.length + newSegment.length);
  return result;
}
