import { EXPORT_CONTENT_TYPE, getLocalDate, type ReadyExportJob } from '@fernday/domain';
import { exportStrings } from '@fernday/strings';

import type { TransferRequest } from '@/platform/fileTransfer';
import type { SharedFile } from '@/platform/shareSheet';

import { addPhoneContent } from './addPhoneContent';
import { getDownloadPaths, removeEarlierDownloads } from './downloadProgress';
import type { ExportServices, ExportSession } from './exportTypes';
import { listPhoneContent } from './listPhoneContent';
import { resumeDownload } from './resumeDownload';

interface DownloadOptions extends Pick<TransferRequest, 'onProgress' | 'signal'> {
  volumeIndex?: number;
}

/** Returns the number that users see for a volume, or null when `job` has only one. */
export function getVolumeNumber(job: ReadyExportJob, volumeIndex: number): number | null {
  return job.volumes.length > 1 ? volumeIndex + 1 : null;
}

/**
 * Downloads one volume of `job`, from where an earlier attempt stopped, and adds what only this
 * phone has. The caller removes the file.
 */
export async function downloadExport(
  services: ExportServices,
  session: ExportSession,
  job: ReadyExportJob,
  { volumeIndex = 0, ...transferOptions }: DownloadOptions = {},
): Promise<SharedFile> {
  const { clock, fileSystem, zipArchive } = services;
  const volume = job.volumes[volumeIndex];
  if (!volume) {
    throw new RangeError(
      `volumeIndex must be below ${job.volumes.length}, received ${volumeIndex}`,
    );
  }
  const { outputDirectory, partialPath } = getDownloadPaths(fileSystem, job, volumeIndex);
  const localDate = getLocalDate(new Date(job.createdAt), clock.getTimeZone());
  const fileName = exportStrings.formatFileName(
    localDate,
    getVolumeNumber(job, volumeIndex),
    job.volumes.length,
  );
  const path = `${outputDirectory}/${fileName}`;
  const contentDirectory = `${outputDirectory}/contents`;

  await removeEarlierDownloads(fileSystem, job);
  await fileSystem.removePath(outputDirectory);
  await resumeDownload(services, volume, { ...transferOptions, path: partialPath });

  const content = await listPhoneContent(session.journal, job, volumeIndex);
  if (content.entries.length === 0 && content.unsavedContents.length === 0) {
    await fileSystem.moveFile(partialPath, path);
  } else {
    try {
      await zipArchive.extractArchive(partialPath, contentDirectory);
      await addPhoneContent(
        { ...services, mediaCache: session.mediaCache, contentDirectory },
        content,
      );
      // Removing the download first keeps the peak disk use at twice the volume's size.
      await fileSystem.removePath(partialPath);
      await zipArchive.createArchive(contentDirectory, path);
    } finally {
      await fileSystem.removePath(contentDirectory);
    }
  }
  return { path, fileName, contentType: EXPORT_CONTENT_TYPE };
}
