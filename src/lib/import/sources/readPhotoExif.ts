import {
  AppError,
  type ExifCapture,
  findJpegExif,
  readExifCapture,
  readInteger,
  readLatin1,
} from '@fernday/domain';

import { findExifItemOffset, MAX_BOX_HEADER_LENGTH, readBoxHeader } from './heifExif';
import type { ReaderServices } from './readContext';

/** The longest EXIF segment of a JPEG. Bytes reach JavaScript as base64, which is slow. */
const BLOCK_LENGTH = 65_536;
const SIGNATURE_LENGTH = 12;
/** In PNG and WebP, a chunk starts with its type and its length. */
const CHUNK_HEADER_LENGTH = 8;
const PNG_SIGNATURE_LENGTH = 8;
const PNG_CHECKSUM_LENGTH = 4;
/** Bounds the work for an animated or corrupt image. */
const MAX_CHUNK_COUNT = 16;
/** Matches the byte order mark that starts TIFF data. Some containers put a short prefix before it. */
const BYTE_ORDER_REGEX = /II|MM/;
const MAX_TIFF_PREFIX_LENGTH = 32;

interface Image {
  /** The first block. */
  header: Uint8Array;
  readRange(offset: number, byteCount: number): Promise<Uint8Array>;
}

interface ImageFormat {
  signature: RegExp;
  findExif(image: Image): Uint8Array | null | Promise<Uint8Array | null>;
}

/** The `eXIf` chunk precedes the image data. */
function findPngExif({ header }: Image): Uint8Array | null {
  let offset = PNG_SIGNATURE_LENGTH;
  for (let index = 0; index < MAX_CHUNK_COUNT; index++) {
    if (readLatin1(header, offset + 4, 4) === 'eXIf') {
      return header.subarray(offset + CHUNK_HEADER_LENGTH);
    }
    offset += CHUNK_HEADER_LENGTH + readInteger(header, offset, 4) + PNG_CHECKSUM_LENGTH;
  }
  return null;
}

/** The `EXIF` chunk follows the image data. Chunks are padded to an even length. */
async function findWebpExif({ readRange }: Image): Promise<Uint8Array | null> {
  let offset = SIGNATURE_LENGTH;
  for (let index = 0; index < MAX_CHUNK_COUNT; index++) {
    const chunkHeader = await readRange(offset, CHUNK_HEADER_LENGTH);
    if (chunkHeader.length === 0) {
      break;
    }
    if (readLatin1(chunkHeader, 0, 4) === 'EXIF') {
      return readRange(offset + CHUNK_HEADER_LENGTH, BLOCK_LENGTH);
    }
    const length = readInteger(chunkHeader, 4, 4, true);
    offset += CHUNK_HEADER_LENGTH + length + (length % 2);
  }
  return null;
}

/** The `meta` box precedes the image data in Apple's files, and follows it in Samsung's. */
async function findHeifExif({ readRange }: Image): Promise<Uint8Array | null> {
  let offset = 0;
  for (let index = 0; index < MAX_CHUNK_COUNT; index++) {
    const { type, length } = readBoxHeader(await readRange(offset, MAX_BOX_HEADER_LENGTH), 0);
    if (length === 0) {
      break;
    }
    if (type === 'meta') {
      const exifOffset = findExifItemOffset(
        await readRange(offset, Math.min(length, BLOCK_LENGTH)),
      );
      return exifOffset === null ? null : readRange(exifOffset, BLOCK_LENGTH);
    }
    offset += length;
  }
  return null;
}

/** The iOS picker names HEIC and WebP files `.jpg`, so only the content tells the format. */
const IMAGE_FORMATS: ImageFormat[] = [
  { signature: /^\xff\xd8\xff/, findExif: ({ header }) => findJpegExif(header) },
  { signature: /^\x89PNG/, findExif: findPngExif },
  { signature: /^RIFF.{4}WEBP/s, findExif: findWebpExif },
  { signature: /^.{4}ftyp/s, findExif: findHeifExif },
  // TIFF, and raw formats such as DNG.
  { signature: /^(II|MM)/, findExif: ({ header }) => header },
  { signature: /^(GIF8|BM)/, findExif: () => null },
];

/** Returns null for an image without EXIF, and rejects when the file at `path` is not an image. */
export async function readPhotoExif(
  { fileSystem }: ReaderServices,
  path: string,
): Promise<ExifCapture | null> {
  const readRange: Image['readRange'] = (offset, byteCount) =>
    fileSystem.readByteRange(path, offset, byteCount);
  const header = await readRange(0, BLOCK_LENGTH);
  const fileSignature = readLatin1(header, 0, SIGNATURE_LENGTH);
  const format = IMAGE_FORMATS.find(({ signature }) => signature.test(fileSignature));
  if (!format) {
    throw new AppError('media-invalid', `The file at path "${path}" has no image signature`);
  }
  const exif = (await format.findExif({ header, readRange })) ?? new Uint8Array();
  const tiffOffset = readLatin1(exif, 0, MAX_TIFF_PREFIX_LENGTH).search(BYTE_ORDER_REGEX);
  return tiffOffset < 0 ? null : readExifCapture(exif.subarray(tiffOffset));
}
