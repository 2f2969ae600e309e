import {
  AppError,
  BYTES_PER_MB,
  type ExportVolume,
  getErrorReason,
  getHttpErrorReason,
} from '@fernday/domain';

import { TRANSIENT_REASONS } from '@/lib/queries/queryClient';
import type { TransferRequest } from '@/platform/fileTransfer';

import type { ExportServices } from './exportTypes';

/** An interruption loses at most this much. */
export const RANGE_BYTE_COUNT = 8 * BYTES_PER_MB;
/** Covers a connection that the system closed while the app was in the background. */
const MAX_ATTEMPT_COUNT = 3;

/** A server may answer a range that covers the whole object with 200. */
const SUCCESS_STATUSES = [200, 206];
/** The store's replies to an expired URL and to a removed archive. */
const UNAVAILABLE_STATUSES = [403, 404];

interface ByteRange {
  offset: number;
  length: number;
}

/** Downloads `range` to a separate file first, so that an error page never reaches `path`. */
async function appendRange(
  { fileSystem, fileTransfer }: ExportServices,
  request: TransferRequest,
  { offset, length }: ByteRange,
): Promise<void> {
  const path = `${request.path}.range`;
  const headers = { Range: `bytes=${offset}-${offset + length - 1}` };
  try {
    const { status } = await fileTransfer.downloadFile({ ...request, headers, path });
    if (!SUCCESS_STATUSES.includes(status)) {
      const reason = UNAVAILABLE_STATUSES.includes(status)
        ? 'export-unavailable'
        : getHttpErrorReason(status);
      throw new AppError(reason, `The request for ${headers.Range} ended with status ${status}`);
    }
    // People delete their account after an export, so a truncated archive must not pass as complete.
    const byteCount = await fileSystem.getByteCount(path);
    if (byteCount !== length) {
      throw new AppError('unreachable', `Expected ${length} bytes, received ${byteCount}`);
    }
    await fileSystem.appendFile(path, request.path);
  } finally {
    await fileSystem.removePath(path);
  }
}

/** Appends the bytes of `volume` that the file at `request.path` does not have yet. */
export async function resumeDownload(
  services: ExportServices,
  { byteCount, fileKey }: ExportVolume,
  request: Omit<TransferRequest, 'url'>,
): Promise<void> {
  const url = await services.repositories.account.getExportUrl(fileKey);
  let offset = (await services.fileSystem.getByteCount(request.path)) ?? 0;
  let failureCount = 0;

  while (offset < byteCount && !request.signal?.aborted) {
    const range = { offset, length: Math.min(RANGE_BYTE_COUNT, byteCount - offset) };
    const onProgress = (fraction: number): void =>
      request.onProgress?.((range.offset + fraction * range.length) / byteCount);
    try {
      await appendRange(services, { ...request, onProgress, url }, range);
      offset += range.length;
      failureCount = 0;
    } catch (error) {
      failureCount += 1;
      if (
        failureCount === MAX_ATTEMPT_COUNT ||
        !TRANSIENT_REASONS.includes(getErrorReason(error))
      ) {
        throw error;
      }
    }
  }
  if (request.signal?.aborted) {
    throw new AppError('unreachable', `The download of "${fileKey}" was aborted`);
  }
}
