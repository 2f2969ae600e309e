import { AppError, BYTES_PER_GB, type ErrorReason, readLatin1 } from '@fernday/domain';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { ZipEntry } from '@/platform/zipArchive';

import { extractMedia } from './extractMedia';
import { getBaseName } from './fileNames';
import { flatMapChunks, type ReadContext, type ReaderServices } from './readContext';
import type { MediaLocation } from './sourceTypes';

/** Ten years of 25 files a day, each with the `._` file that macOS adds, are 182,650 entries. */
export const MAX_ENTRY_COUNT = 200_000;
/** Ten years of a daily 4K clip of 60 MB are 219 GB. */
export const MAX_UNPACKED_BYTES = 250 * BYTES_PER_GB;

const INDEXED_FILES_PER_TASK = 1_000;
const SIGNATURE_LENGTH = 16;

const GZIP_SIGNATURE = '\x1f\x8b';
/** Allows a UTF-8 byte order mark. */
const JSON_START_REGEX = /^(\xef\xbb\xbf)?\s*[[{]/;
/** Matches the metadata that macOS adds, and a path that leaves its directory. */
const IGNORED_PATH_REGEX = /(^|\/)(__MACOSX\/|\._|\.DS_Store$|\.\.\/)/;

export interface ArchiveFile {
  /** With forward slashes. */
  path: string;
  /** The start of `path`, up to and including its last slash. */
  directory: string;
  /** The rest of `path`, in lower case. */
  name: string;
  location: MediaLocation;
}

export interface Archive {
  path: string;
  files: ArchiveFile[];
}

/** The ZIP library has no error code that tells a truncated archive from another kind of file. */
async function diagnoseUnlistedFile(
  { fileSystem }: ReaderServices,
  path: string,
): Promise<ErrorReason> {
  if ((await fileSystem.getByteCount(path)) === null) {
    return 'import-file-missing';
  }
  const bytes = await fileSystem.readByteRange(path, 0, SIGNATURE_LENGTH);
  const signature = readLatin1(bytes, 0, SIGNATURE_LENGTH);
  if (signature === '' || signature.startsWith('PK')) {
    return 'archive-truncated';
  }
  return signature.startsWith(GZIP_SIGNATURE) || JSON_START_REGEX.test(signature)
    ? 'archive-data-only'
    : 'archive-not-zip';
}

async function listEntries(services: ReaderServices, path: string): Promise<ZipEntry[]> {
  try {
    return await services.zipArchive.listEntries(path);
  } catch (error) {
    throw new AppError(
      await diagnoseUnlistedFile(services, path),
      `Cannot list "${path}": ${error}`,
    );
  }
}

function toArchiveFile(fileName: string, entry: ZipEntry): ArchiveFile {
  const path = entry.path.replaceAll('\\', '/');
  const nameIndex = path.lastIndexOf('/') + 1;
  return {
    path,
    directory: path.slice(0, nameIndex),
    name: path.slice(nameIndex).toLowerCase(),
    location: { fileName, entryPath: entry.path, byteCount: entry.byteCount },
  };
}

/** Reads the index of the archive at `path`, and rejects an archive that cannot be imported. */
export async function openArchive(context: ReadContext, path: string): Promise<Archive> {
  const entries = await listEntries(context.services, path);
  const byteCount = sumBy(entries, entry => entry.byteCount);
  if (entries.length > MAX_ENTRY_COUNT || byteCount > MAX_UNPACKED_BYTES) {
    throw new AppError(
      'archive-too-large',
      `"${path}" has ${entries.length} entries with ${byteCount} bytes`,
    );
  }
  if (entries.some(entry => entry.isEncrypted)) {
    throw new AppError('archive-encrypted', `"${path}" has encrypted entries`);
  }
  const fileName = getBaseName(path);
  const files = await flatMapChunks(context, entries, INDEXED_FILES_PER_TASK, chunkEntries =>
    chunkEntries
      .map(entry => toArchiveFile(fileName, entry))
      .filter(file => !IGNORED_PATH_REGEX.test(file.path)),
  );
  return { path, files };
}

/** Builds a map of `files` by `getKey`, over several tasks. */
export async function indexFiles(
  context: ReadContext,
  files: ArchiveFile[],
  getKey: (file: ArchiveFile) => string,
): Promise<Map<string, ArchiveFile>> {
  const pairs = await flatMapChunks(context, files, INDEXED_FILES_PER_TASK, chunkFiles =>
    chunkFiles.map(file => [getKey(file), file] as const),
  );
  return new Map(pairs);
}

/** Extracts `locations` for the duration of `readFiles`, whose `paths` are those of `extractMedia`. */
export async function readExtractedFiles<Result>(
  { services, signal }: ReadContext,
  archive: Archive,
  locations: MediaLocation[],
  readFiles: (paths: (string | null)[]) => Promise<Result>,
): Promise<Result> {
  const directory = archive.path.slice(0, archive.path.lastIndexOf('/'));
  // The directory is beside the archive, so that after a kill it is removed with the picked files.
  const outputDirectory = `${archive.path}-entries`;
  try {
    return await readFiles(
      await extractMedia(services, directory, locations, outputDirectory, signal),
    );
  } finally {
    await services.fileSystem.removePath(outputDirectory);
  }
}
