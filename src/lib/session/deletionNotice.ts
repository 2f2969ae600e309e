import { MINUTE_MS } from '@fernday/domain';
import { z } from 'zod';

import type { Services } from '@/lib/services';
import { readRecord, type RecordFormat, writeRecord } from '@/lib/storage/storedRecord';

// While this record exists, the end of the session means that the account has been deleted. It is
// stored before the request, because the reply can be lost and the session can end in a later run.

const STORAGE_KEY = 'deletion-notice';

/** The time of the write, in epoch milliseconds. */
const NOTICE_FORMAT: RecordFormat<number> = { schema: z.number(), migrations: [] };

/** An account that exists this long after the request was not deleted by it. */
const MAX_REQUEST_DURATION_MS = 2 * MINUTE_MS;

type NoticeServices = Pick<Services, 'clock' | 'logger' | 'storage'>;

/** Never rejects, so that a full disk does not prevent a deletion. */
export function writeDeletionNotice(services: NoticeServices): Promise<void> {
  return writeRecord(services, STORAGE_KEY, NOTICE_FORMAT, services.clock.now().getTime()).catch(
    error => services.logger.warn('Failed to store the deletion notice', error),
  );
}

/** Never rejects. */
export function clearDeletionNotice({ logger, storage }: NoticeServices): Promise<void> {
  return storage
    .removeItem(STORAGE_KEY)
    .catch(error => logger.warn('Failed to clear the deletion notice', error));
}

/** Call it when the server has confirmed that the account exists. */
export async function expireDeletionNotice(services: NoticeServices): Promise<void> {
  const writtenAt = await readRecord(services, STORAGE_KEY, NOTICE_FORMAT);
  if (writtenAt !== null && services.clock.now().getTime() - writtenAt > MAX_REQUEST_DURATION_MS) {
    await clearDeletionNotice(services);
  }
}

/** Resolves with whether a notice is stored, and clears it. */
export async function takeDeletionNotice(services: NoticeServices): Promise<boolean> {
  const hasNotice = (await readRecord(services, STORAGE_KEY, NOTICE_FORMAT)) !== null;
  if (hasNotice) {
    await clearDeletionNotice(services);
  }
  return hasNotice;
}
