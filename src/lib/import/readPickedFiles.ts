import { MAX_DAYS_PER_IMPORT_REQUEST, MAX_MEDIA_BYTES } from '@fernday/domain';
import { v4 as createUuid } from 'uuid';

import type { PickedFile } from '@/platform/pickedFile';

import { MAX_GROUP_BYTES } from './forEachMediaFile';
import { assertFreeSpace, getImportDirectories, type ImportContext } from './importContext';
import type { PickerKind } from './importTypes';
import { getExtension } from './sources/fileNames';
import { readArchives } from './sources/readArchives';
import { assertNotAborted } from './sources/readContext';
import { readLibraryFiles } from './sources/readLibraryFiles';
import type { SourceContents } from './sources/sourceTypes';

interface PickOptions {
  importId: string;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Returns the disk space of one extraction and one prepared batch of `days`. */
function getWorkingByteCount({ days }: SourceContents): number {
  let extractedByteCount = MAX_GROUP_BYTES;
  for (const { location } of days.flatMap(day => day.candidates)) {
    extractedByteCount = Math.max(extractedByteCount, location.byteCount);
  }
  return extractedByteCount + Math.min(days.length, MAX_DAYS_PER_IMPORT_REQUEST) * MAX_MEDIA_BYTES;
}

/**
 * Opens a picker and reads the picked files, which stay in the import's directory. Resolves with null
 * when the picker is cancelled. A failure removes the files.
 */
export async function readPickedFiles(
  context: ImportContext,
  pickerKind: PickerKind,
  { importId, signal, onProgress }: PickOptions,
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
    await assertFreeSpace(context, getWorkingByteCount(contents));
    return contents;
  } catch (error) {
    for (const { path } of [...temporaryFiles, ...files]) {
      await fileSystem.removePath(path);
    }
    throw error;
  }
}
