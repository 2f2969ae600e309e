import { AppError, BYTES_PER_MB, type User } from '@fernday/domain';
import type { StoreApi } from 'zustand/vanilla';

import type { Journal } from '@/lib/journal/journalTypes';
import type { MediaCache } from '@/lib/media/mediaCache';
import type { Services } from '@/lib/services';
import type { UserChange } from '@/lib/settings/settingsFormats';
import { getAccountDirectory } from '@/lib/storage/accountStorage';
import type { Repositories } from '@/repositories/createRepositories';

/** Left free for today's capture. */
const RESERVED_BYTES = 100 * BYTES_PER_MB;

type DeviceServices = Pick<
  Services,
  | 'appState'
  | 'clock'
  | 'documentPicker'
  | 'fileSystem'
  | 'imagePicker'
  | 'logger'
  | 'mediaProcessor'
  | 'network'
  | 'storage'
  | 'zipArchive'
>;

export interface ImportContext {
  services: DeviceServices & { repositories: Pick<Repositories, 'imports'> };
  userId: string;
  userStore: StoreApi<User>;
  updateUser(change: UserChange): Promise<void>;
  journal: Pick<Journal, 'getEntry' | 'loadMonths' | 'store'>;
  mediaCache: Pick<MediaCache, 'addFile'>;
}

export interface ImportDirectories {
  /** The parent of the other directories. */
  root: string;
  /** The archives or photos that the user picked. */
  picked: string;
  previews: string;
  /** The reviewed days, one file for each request. */
  batches: string;
  /** The compressed files of the current batch. */
  prepared: string;
  /** The archive entries that are being converted. */
  extracted: string;
}

function getRootDirectory({ services, userId }: ImportContext): string {
  return `${getAccountDirectory(services.fileSystem, userId, 'outbox')}/import`;
}

/** The paths include `importId`, because an aborted import can still be removing its own files. */
export function getImportDirectories(context: ImportContext, importId: string): ImportDirectories {
  const directory = `${getRootDirectory(context)}/${importId}`;
  return {
    root: directory,
    picked: `${directory}/picked`,
    previews: `${directory}/previews`,
    batches: `${directory}/batches`,
    prepared: `${directory}/prepared`,
    extracted: `${directory}/extracted`,
  };
}

/** Removes the files of every import. Never rejects: the next session removes what is left. */
export function removeImportFiles(context: ImportContext): Promise<void> {
  const { fileSystem, logger } = context.services;
  return fileSystem
    .removePath(getRootDirectory(context))
    .catch(error => logger.warn('Removing the files of an import failed', error));
}

/** Removes the copies that the pickers still hold. Never rejects. */
export async function removePickerFiles({ services }: ImportContext): Promise<void> {
  const { documentPicker, imagePicker, logger } = services;
  try {
    await Promise.all([documentPicker.removeTemporaryFiles(), imagePicker.removeTemporaryFiles()]);
  } catch (error) {
    logger.warn('Removing the temporary files of the pickers failed', error);
  }
}

/** Rejects with `storage-full` unless the phone has `byteCount` bytes free besides `RESERVED_BYTES`. */
export async function assertFreeSpace(
  { services }: ImportContext,
  byteCount: number,
): Promise<void> {
  const requiredByteCount = byteCount + RESERVED_BYTES;
  const freeByteCount = await services.fileSystem.getFreeByteCount();
  if (freeByteCount < requiredByteCount) {
    throw new AppError(
      'storage-full',
      `The import needs ${requiredByteCount} bytes, and ${freeByteCount} are free`,
    );
  }
}
