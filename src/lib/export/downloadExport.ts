import {
  AppError,
  EXPORT_CONTENT_TYPE,
  getHttpErrorReason,
  getLocalDate,
  type ReadyExportJob,
} from '@fernday/domain';
import { exportStrings } from '@fernday/strings';
import { v4 as createUuid } from 'uuid';

import { getAccountDirectory } from '@/lib/storage/accountStorage';
import type { TransferRequest } from '@/platform/fileTransfer';
import type { SharedFile } from '@/platform/shareSheet';

import type { ExportServices, ExportSession } from './exportTypes';
import { addPhoneMoments } from './phoneMoments';

const HTTP_OK = 200;
/** The store's replies to an expired URL and to a removed archive. */
const UNAVAILABLE_STATUSES = [403, 404];

type DownloadOptions = Pick<TransferRequest, 'onProgress' | 'signal'>;

async function downloadArchive(
  { fileSystem, fileTransfer, repositories }: ExportServices,
  job: ReadyExportJob,
  request: Omit<TransferRequest, 'url'>,
): Promise<void> {
  const url = await repositories.account.getExportUrl();
  const { status } = await fileTransfer.downloadFile({ ...request, url });
  if (status !== HTTP_OK) {
    const reason = UNAVAILABLE_STATUSES.includes(status)
      ? 'export-unavailable'
      : getHttpErrorReason(status);
    throw new AppError(reason, `The download of export ${job.id} ended with status ${status}`);
  }
  // People delete their account after an export, so a truncated archive must not pass as complete.
  const byteCount = await fileSystem.getByteCount(request.path);
  if (byteCount !== job.byteCount) {
    throw new AppError('unreachable', `Expected ${job.byteCount} bytes, received ${byteCount}`);
  }
}

/** Downloads the archive of `job` and adds this phone's own moments. The caller removes the file. */
export async function downloadExport(
  services: ExportServices,
  session: ExportSession,
  job: ReadyExportJob,
  options: DownloadOptions = {},
): Promise<SharedFile> {
  const { clock, fileSystem } = services;
  const exportsDirectory = `${getAccountDirectory(fileSystem, session.userId, 'cache')}/exports`;
  // The directory is unique, because an aborted download can still be removing its own.
  const outputDirectory = `${exportsDirectory}/${createUuid()}`;
  const localDate = getLocalDate(new Date(job.createdAt), clock.getTimeZone());
  const fileName = exportStrings.formatFileName(localDate);
  const path = `${outputDirectory}/${fileName}`;

  await fileSystem.removePath(exportsDirectory);
  try {
    await downloadArchive(services, job, { ...options, path });
    await addPhoneMoments(services, session, job, path);
    if (options.signal?.aborted) {
      throw new AppError('unreachable', `The download of export ${job.id} was aborted`);
    }
    return { path, fileName, contentType: EXPORT_CONTENT_TYPE };
  } catch (error) {
    await fileSystem.removePath(outputDirectory);
    throw error;
  }
}
