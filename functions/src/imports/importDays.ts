import {
  AppError,
  type CallableRequest,
  type CallableResponse,
  getMomentId,
  type MediaKeys,
} from '@fernday/domain';
import { intersection, sumBy } from 'es-toolkit';
import { type DocumentData, type DocumentSnapshot, FieldValue } from 'firebase-admin/firestore';

import type { Caller } from '../core/callers';
import type { Dependencies } from '../dependencies';
import type { MediaStore } from '../media/mediaStore';
import {
  getRecordRef,
  isUndoneSnapshot,
  readImportDocuments,
  toRecordData,
} from './importDocuments';
import {
  addMediaKeys,
  buildImportedMoment,
  getPermanentTime,
  selectImportableDays,
} from './importedMoment';
import {
  addRecentDays,
  assertUndoCount,
  assertWithinImportLimit,
  getCreationTime,
} from './importRecord';
import { cancelSweeps, findSweeps, listKeys } from './importSweeps';

/** Has no entry for a key that is not signed or not uploaded. */
type ByteCountsByKey = Map<string, number>;

async function measureUploads(
  mediaStore: MediaStore,
  sweeps: DocumentSnapshot[],
  days: MediaKeys[],
): Promise<ByteCountsByKey> {
  const signedKeys = intersection(
    listKeys(days),
    sweeps.flatMap(sweep => sweep.get('keys')),
  );
  const byteCounts: ByteCountsByKey = new Map();
  await Promise.all(
    signedKeys.map(async key => {
      const byteCount = await mediaStore.getByteCount(key);
      if (byteCount !== null) {
        byteCounts.set(key, byteCount);
      }
    }),
  );
  return byteCounts;
}

function requireByteCount(byteCounts: ByteCountsByKey, key: string): number {
  const byteCount = byteCounts.get(key);
  if (byteCount === undefined) {
    throw new AppError('media-missing', `${key} has not been uploaded, or has been swept`);
  }
  return byteCount;
}

function toMomentData(moment: ReturnType<typeof buildImportedMoment>): DocumentData {
  return {
    ...moment,
    weather: moment.weather && { ...moment.weather, fetchedAt: new Date(moment.weather.fetchedAt) },
    permanentAt: new Date(moment.permanentAt),
    capturedAt: new Date(moment.capturedAt),
    sealAt: new Date(moment.sealAt),
    createdAt: new Date(moment.createdAt),
    // The cursor of a phone requires `updatedAt` to follow the order of commits.
    updatedAt: FieldValue.serverTimestamp(),
  };
}

/** Saves all the days that can be imported, or none of them. */
export async function importDays(
  { clock, firestore, mediaStore }: Dependencies,
  request: CallableRequest<'importDays'>,
  caller: Caller,
): Promise<CallableResponse<'importDays'>> {
  const { userId, user } = caller;
  const requestedDays = addMediaKeys(userId, request.days);
  const days = selectImportableDays(requestedDays, user, clock.now());
  // `sweeps` is read first, so `cancelSweeps` fails if one has started since the measurement.
  const sweeps = await findSweeps(firestore, requestedDays);
  const byteCounts = await measureUploads(mediaStore, sweeps, days);

  return firestore.runTransaction(async transaction => {
    const { record, momentsByDate } = await readImportDocuments(
      firestore,
      transaction,
      userId,
      days,
    );
    assertUndoCount(record, request.undoCount);
    const newDays = days.filter(day => !momentsByDate.has(day.localDate));
    const createdAt = getCreationTime(record, clock.now());
    const permanentAt = getPermanentTime(user, createdAt);

    if (newDays.length > 0) {
      const byteCount = sumBy(listKeys(newDays), key => requireByteCount(byteCounts, key));
      assertWithinImportLimit(record, byteCount);
      for (const day of newDays) {
        transaction.create(
          firestore.doc(`moments/${getMomentId(userId, day.localDate)}`),
          toMomentData(buildImportedMoment(day, caller, createdAt)),
        );
      }
      const nextRecord = addRecentDays(record, createdAt, {
        permanentAt,
        dayCount: newDays.length,
        byteCount,
      });
      transaction.set(getRecordRef(firestore, userId), toRecordData(userId, nextRecord));
      cancelSweeps(transaction, sweeps, newDays);
    }

    const importedDays = days.filter(({ localDate, mediaKey }) => {
      const moment = momentsByDate.get(localDate);
      return !moment || (moment.get('mediaKey') === mediaKey && !isUndoneSnapshot(moment, record));
    });
    const importedDates = importedDays.map(day => day.localDate);
    const permanentTimes: number[] = importedDates.map(
      localDate => momentsByDate.get(localDate)?.get('permanentAt')?.toMillis() ?? permanentAt,
    );
    return { importedDates, permanentAt: Math.max(0, ...permanentTimes) };
  });
}
