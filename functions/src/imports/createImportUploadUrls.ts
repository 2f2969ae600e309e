import {
  type CallableRequest,
  type CallableResponse,
  getMediaContentType,
  type MediaKeys,
  type SignedUpload,
} from '@fernday/domain';
import { sumBy } from 'es-toolkit';

import type { Caller } from '../core/callers';
import type { Dependencies } from '../dependencies';
import { deleteUndoneMoments } from './finishUndo';
import { isUndoneSnapshot, readImportDocuments } from './importDocuments';
import { addMediaKeys, selectImportableDays } from './importedMoment';
import { assertWithinImportLimit } from './importRecord';
import {
  assertUncommittedBatchCount,
  cancelSweeps,
  createSweep,
  findSweeps,
  IMPORT_URL_TTL_MS,
} from './importSweeps';

/** Moves the media of `days` from any earlier sweep to a new one. */
async function registerBatch(
  dependencies: Dependencies,
  userId: string,
  days: MediaKeys[],
): Promise<void> {
  const { firestore } = dependencies;
  const [sweeps] = await Promise.all([
    findSweeps(firestore, days),
    assertUncommittedBatchCount(firestore, userId),
  ]);
  await firestore.runTransaction(async transaction => {
    cancelSweeps(transaction, sweeps, days);
    createSweep(dependencies, transaction, { userId, cause: 'signing', days });
  });
  // The second check counts this batch and those of concurrent calls.
  await assertUncommittedBatchCount(firestore, userId);
}

export async function createImportUploadUrls(
  dependencies: Dependencies,
  request: CallableRequest<'createImportUploadUrls'>,
  { userId, user }: Caller,
): Promise<CallableResponse<'createImportUploadUrls'>> {
  const { clock, firestore, mediaStore } = dependencies;
  const days = addMediaKeys(userId, request.days);
  const importableDays = selectImportableDays(days, user, clock.now());
  const { record, momentsByDate } = await firestore.runTransaction(
    transaction => readImportDocuments(firestore, transaction, userId, importableDays),
    { readOnly: true },
  );
  const newDays = importableDays.filter(({ localDate }) => {
    const moment = momentsByDate.get(localDate);
    return !moment || isUndoneSnapshot(moment, record);
  });

  if (newDays.length > 0) {
    assertWithinImportLimit(
      record,
      sumBy(newDays, day => day.mediaByteCount + day.thumbnailByteCount),
    );
    // Frees these dates without waiting for `finishUndo`.
    await deleteUndoneMoments(dependencies, userId, record, [...momentsByDate.values()]);
    await registerBatch(dependencies, userId, newDays);
  }

  function signUpload(key: string, byteCount: number): Promise<SignedUpload> {
    const contentType = getMediaContentType(key);
    return mediaStore.createUploadUrl(key, { byteCount, contentType, ttlMs: IMPORT_URL_TTL_MS });
  }

  const uploads = await Promise.all(
    days.map(async day =>
      newDays.includes(day)
        ? {
            media: await signUpload(day.mediaKey, day.mediaByteCount),
            thumbnail: await signUpload(day.thumbKey, day.thumbnailByteCount),
          }
        : null,
    ),
  );
  return { uploads, undoCount: record.undoTimes.length };
}
