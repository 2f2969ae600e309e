import type { ReadyExportJob } from '@fernday/domain';

import { getAccountDirectory } from '@/lib/storage/accountStorage';
import type { FileSystem } from '@/platform/fileSystem';

export interface VolumeProgress {
  /** The part of the volume that an interrupted download has stored, from 0 to 1. */
  fraction: number;
  /** True once the user has saved or shared the volume. */
  isSaved: boolean;
}

interface DownloadPaths {
  /** The first bytes of the volume. They stay until the download is complete. */
  partialPath: string;
  savedMarkerPath: string;
  /** Holds the temporary files of the current download, and its result. */
  outputDirectory: string;
}

function getExportsDirectory(fileSystem: FileSystem, job: ReadyExportJob): string {
  return `${getAccountDirectory(fileSystem, job.userId, 'cache')}/exports`;
}

export function getDownloadPaths(
  fileSystem: FileSystem,
  job: ReadyExportJob,
  volumeIndex: number,
): DownloadPaths {
  const jobDirectory = `${getExportsDirectory(fileSystem, job)}/${job.id}`;
  return {
    partialPath: `${jobDirectory}/${volumeIndex}.zip`,
    savedMarkerPath: `${jobDirectory}/${volumeIndex}.saved`,
    outputDirectory: `${jobDirectory}/output`,
  };
}

/** Removes the downloads of earlier exports, unless those of `job` have already replaced them. */
export async function removeEarlierDownloads(
  fileSystem: FileSystem,
  job: ReadyExportJob,
): Promise<void> {
  const exportsDirectory = getExportsDirectory(fileSystem, job);
  const jobFiles = await fileSystem.listFiles(`${exportsDirectory}/${job.id}`);
  if (jobFiles.length === 0) {
    await fileSystem.removePath(exportsDirectory);
  }
}

/** Returns the progress of each volume of `job`. */
export function readDownloadProgress(
  fileSystem: FileSystem,
  job: ReadyExportJob,
): Promise<VolumeProgress[]> {
  return Promise.all(
    job.volumes.map(async ({ byteCount }, volumeIndex) => {
      const { partialPath, savedMarkerPath } = getDownloadPaths(fileSystem, job, volumeIndex);
      return {
        fraction: ((await fileSystem.getByteCount(partialPath)) ?? 0) / byteCount,
        isSaved: (await fileSystem.getByteCount(savedMarkerPath)) !== null,
      };
    }),
  );
}

export function markVolumeSaved(
  fileSystem: FileSystem,
  job: ReadyExportJob,
  volumeIndex: number,
): Promise<void> {
  return fileSystem.writeText(getDownloadPaths(fileSystem, job, volumeIndex).savedMarkerPath, '');
}
