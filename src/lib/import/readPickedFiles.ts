import {
  AppError,
  BYTES_PER_MB,
  MAX_DAYS_PER_IMPORT_REQUEST,
  MAX_MEDIA_BYTES,
} from '@fernday/domain';
import { v4 as createUuid } from 'uuid';

import type { PickedFile } from '@/platform/pickedFile';

import { MAX_GROUP_BYTES } from './forEachMediaFile';
import { getImportDirectories, type ImportContext } from './importContext';
import type { PickerKind } from './importTypes';
import { getExtension } from './sources/fileNames';
import { readArchives } from './sources/readArchives';
import { assertNotAborted } from './sources/readContext';
import { readLibraryFiles } from './sources/readLibraryFiles';
import type { SourceContents } from './sources/sourceTypes';

/** Left free for today's capture. */
const RESERVED_BYTES = 100 * BYTES_PER_MB;

interface ReadOptions {
  importId: string;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Rejects unless the phone has space for one extraction and one prepared batch of `contents`. */
async function assertFreeSpace(
  { services }: ImportContext,
  { days }: SourceContents,
): Promise<void> {
  let extractedByteCount = MAX_GROUP_BYTES;
  for (const { location } of days.flatMap(day => day.candidates)) {
    extractedByteCount = Math.max(extractedByteCount, location.byteCount);
  }
  const preparedByteCount = Math.min(days.length, MAX_DAYS_PER_IMPORT_REQUEST) * MAX_MEDIA_BYTES;
  const requiredByteCount = extractedByteCount + preparedByteCount + RESERVED_BYTES;
  const freeByteCount = await services.fileSystem.getFreeByteCount();
  if (freeByteCount < requiredByteCount) {
    throw new AppError(
      'storage-full',
      `The import needs ${requiredByteCount} bytes, and ${freeByteCount} are free`,
    );
  }
}

/**
 * Opens a picker and reads the picked files, which stay in the import's directory. Resolves with null
 * when the picker is cancelled. A failure removes the files.
 */
export async function readPickedFiles(
  context: ImportContext,
  pickerKind: PickerKind,
  { importId, signal, onProgress }: ReadOptions,
): Promise<SourceContents | null> {
  const { services } = context;
  const { clock, documentPicker, fileSystem, imagePicker } = services;
  const isLibrary = pickerKind === 'library';
  const temporaryFiles = await (isLibrary
    ? imagePicker.pickMedia(signal)
    : documentPicker.pickArchives(signal));
  if (temporaryFiles.length === 0) {
    return null;
  }

  const directories = getImportDirectories(context, importId);
  const files: PickedFile[] = [];
  try {
    // The files can be gigabytes, and contain whole journals and exact coordinates.
    await fileSystem.excludeFromBackups(directories.root);
    for (const file of temporaryFiles) {
      assertNotAborted(signal);
      const path = `${directories.picked}/${createUuid()}${getExtension(file.path)}`;
      await fileSystem.moveFile(file.path, path);
      files.push({ ...file, path });
    }
    const readFiles = isLibrary ? readLibraryFiles : readArchives;
    const timeZone = clock.getTimeZone();
    const contents = await readFiles(services, files, { timeZone, signal, onProgress });
    await assertFreeSpace(context, contents);
    return contents;
  } catch (error) {
    for (const { path } of [...temporaryFiles, ...files]) {
      await fileSystem.removePath(path);
    }
    throw error;
  }
}
