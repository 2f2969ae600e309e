import { AppError, getHttpErrorReason, type SignedUpload } from '@fernday/domain';

import type { FileSystem } from '@/platform/fileSystem';
import type { FileTransfer } from '@/platform/fileTransfer';

/** 412 answers the signed `If-None-Match: *` when an earlier attempt already stored the key. */
const UPLOADED_STATUSES = [200, 201, 204, 412];

/** Call it before an upload: the native uploader sends an empty body for a missing file. */
export async function requireByteCount(fileSystem: FileSystem, path: string): Promise<number> {
  const byteCount = await fileSystem.getByteCount(path);
  if (!byteCount) {
    throw new AppError('media-missing', `The file at path "${path}" is missing or empty`);
  }
  return byteCount;
}

/** Uploads the file at `path`. Keys are immutable, so an existing key counts as uploaded. */
export async function sendSignedUpload(
  fileTransfer: FileTransfer,
  upload: SignedUpload,
  path: string,
  signal?: AbortSignal,
): Promise<void> {
  const { status } = await fileTransfer.uploadFile({ ...upload, path, signal });
  if (!UPLOADED_STATUSES.includes(status)) {
    throw new AppError(
      getHttpErrorReason(status),
      `Uploading the file at path "${path}" returned status ${status}`,
    );
  }
}
