import { readInteger, readLatin1 } from './bytes';
import type { Coordinates } from './place';

/** A field has a tag, a type, a count, and its value or the offset of a longer one. */
export const FIELD_LENGTH = 12;
export const INLINE_VALUE_LENGTH = 4;
export const TAGS = {
  orientation: 0x0112,
  exifDirectory: 0x8769,
  gpsDirectory: 0x8825,
  exifVersion: 0x9000,
  dateTimeOriginal: 0x9003,
  offsetTimeOriginal: 0x9011,
};
const LATITUDE_TAGS = { hemisphere: 1, angle: 2 };
const LONGITUDE_TAGS = { hemisphere: 3, angle: 4 };

/** The position in the TIFF header of the first directory's offset. */
const FIRST_DIRECTORY_POINTER = 4;
const LITTLE_ENDIAN_MARK = 0x49;
const RATIONAL_LENGTH = 8;
/** Bounds the work for a corrupt directory. */
const MAX_FIELD_COUNT = 256;

/** When and where a photo was taken. The values are not validated. */
export interface ExifCapture {
  /** The local time, as `2024:01:31 10:15:00`. */
  dateTime: string | null;
  /** As `+01:00`. */
  utcOffset: string | null;
  coordinates: Coordinates | null;
}

/** Maps a tag to the position of its field's inline value. */
type Directory = Map<number, number>;

function readTiffInteger(tiff: Uint8Array, offset: number, length: number): number {
  return readInteger(tiff, offset, length, tiff[0] === LITTLE_ENDIAN_MARK);
}

/** Reads the directory whose offset is stored at `pointer`. */
function readDirectory(tiff: Uint8Array, pointer: number | undefined): Directory {
  const directory: Directory = new Map();
  if (pointer === undefined) {
    return directory;
  }
  const directoryOffset = readTiffInteger(tiff, pointer, 4);
  const fieldCount = Math.min(readTiffInteger(tiff, directoryOffset, 2), MAX_FIELD_COUNT);
  for (let index = 0; index < fieldCount; index++) {
    const fieldOffset = directoryOffset + 2 + index * FIELD_LENGTH;
    const tag = readTiffInteger(tiff, fieldOffset, 2);
    directory.set(tag, fieldOffset + FIELD_LENGTH - INLINE_VALUE_LENGTH);
  }
  return directory;
}

function readText(tiff: Uint8Array, pointer: number | undefined, length: number): string | null {
  return pointer === undefined ? null : readLatin1(tiff, readTiffInteger(tiff, pointer, 4), length);
}

function readRational(tiff: Uint8Array, offset: number): number {
  return readTiffInteger(tiff, offset, 4) / readTiffInteger(tiff, offset + 4, 4);
}

/** An angle is stored as degrees, minutes and seconds. */
function readDegrees(
  tiff: Uint8Array,
  gpsDirectory: Directory,
  tags: { hemisphere: number; angle: number },
): number | null {
  const hemisphereOffset = gpsDirectory.get(tags.hemisphere);
  const anglePointer = gpsDirectory.get(tags.angle);
  if (hemisphereOffset === undefined || anglePointer === undefined) {
    return null;
  }
  const offset = readTiffInteger(tiff, anglePointer, 4);
  const degrees =
    readRational(tiff, offset) +
    readRational(tiff, offset + RATIONAL_LENGTH) / 60 +
    readRational(tiff, offset + 2 * RATIONAL_LENGTH) / 3_600;
  return ['S', 'W'].includes(readLatin1(tiff, hemisphereOffset, 1)) ? -degrees : degrees;
}

export function readExifOrientation(tiff: Uint8Array): number | null {
  const offset = readDirectory(tiff, FIRST_DIRECTORY_POINTER).get(TAGS.orientation);
  return offset === undefined ? null : readTiffInteger(tiff, offset, 2);
}

export function readExifCapture(tiff: Uint8Array): ExifCapture {
  const imageDirectory = readDirectory(tiff, FIRST_DIRECTORY_POINTER);
  const exifDirectory = readDirectory(tiff, imageDirectory.get(TAGS.exifDirectory));
  const gpsDirectory = readDirectory(tiff, imageDirectory.get(TAGS.gpsDirectory));
  const lat = readDegrees(tiff, gpsDirectory, LATITUDE_TAGS);
  const lon = readDegrees(tiff, gpsDirectory, LONGITUDE_TAGS);
  return {
    dateTime: readText(
      tiff,
      exifDirectory.get(TAGS.dateTimeOriginal),
      'YYYY:MM:DD HH:MM:SS'.length,
    ),
    utcOffset: readText(tiff, exifDirectory.get(TAGS.offsetTimeOriginal), '+HH:MM'.length),
    coordinates: lat === null || lon === null ? null : { lat, lon },
  };
}
