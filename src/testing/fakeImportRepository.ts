import {
  AppError,
  importRecordSchema,
  importRequestSchemas,
  isErrorReason,
  isUndone,
  type SignedUpload,
  type User,
} from '@fernday/domain';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { ZodType } from 'zod';

import { combineUnsubscribes } from '@/lib/tasks/combineUnsubscribes';
import type { ImportRepository } from '@/repositories/importRepository';

import {
  addMediaKeys,
  buildImportedMoment,
  getPermanentTime,
  selectImportableDays,
} from '../../functions/src/imports/importedMoment';
import {
  assertUndoCount,
  assertWithinImportLimit,
  EMPTY_LEDGER,
  getCreationTime,
  type ImportLedger,
  recordDays,
  recordUndo,
} from '../../functions/src/imports/importLedger';
import { createFakeMediaStore, type FakeDevice, URL_PREFIX } from './fakeMediaStore';
import { assertOnline } from './fakeNetwork';
import type { FakeServer } from './fakeServer';
import { TEST_USER_ID } from './momentFactory';

function assertValidRequest(schema: ZodType, request: unknown): void {
  const { error } = schema.safeParse(request);
  if (error) {
    const reason = error.issues[0]?.message;
    throw new AppError(isErrorReason(reason) ? reason : 'invalid-request', error.message);
  }
}

function signUpload(key: string, byteCount: number): SignedUpload {
  return { url: URL_PREFIX + key, headers: { 'content-length': String(byteCount) } };
}

/** One phone's connection to the import of `TEST_USER_ID`, with the real server's pure functions. */
export function createFakeImportRepository(
  server: FakeServer,
  device: FakeDevice,
  getUser: () => User,
): ImportRepository {
  const { clock, importLedgers } = server;
  const { network } = device;
  const userId = TEST_USER_ID;
  const mediaStore = createFakeMediaStore(server, device);
  const getLedger = () => importLedgers.getState()[userId] ?? EMPTY_LEDGER;
  const setLedger = (ledger: ImportLedger) => importLedgers.setState({ [userId]: ledger });
  const getMoment = (day: { localDate: string }) => server.getMoment(userId, day.localDate);

  function requireByteCount(key: string): number {
    const content = server.media.get(key);
    if (content === undefined) {
      throw new AppError('media-missing', `${key} has not been uploaded`);
    }
    return content.length;
  }

  return {
    async createUploadUrls(request) {
      assertOnline(network);
      assertValidRequest(importRequestSchemas.createImportUploadUrls, request);
      const days = addMediaKeys(userId, request.days);
      const importableDays = selectImportableDays(days, getUser(), clock.now());
      const newDays = importableDays.filter(day => !getMoment(day));
      const byteCount = sumBy(newDays, day => day.mediaByteCount + day.thumbnailByteCount);
      assertWithinImportLimit(getLedger(), byteCount);
      const uploads = days.map(day =>
        newDays.includes(day)
          ? {
              media: signUpload(day.mediaKey, day.mediaByteCount),
              thumbnail: signUpload(day.thumbKey, day.thumbnailByteCount),
            }
          : null,
      );
      return { uploads, undoCount: getLedger().undoTimes.length };
    },

    async uploadFile({ url, headers }, path, signal) {
      const byteCount = await device.fileSystem.getByteCount(path);
      if (byteCount && String(byteCount) !== headers['content-length']) {
        throw new AppError(
          'unreachable',
          `The file at path "${path}" does not have the signed size`,
        );
      }
      await mediaStore.put(url.slice(URL_PREFIX.length), path, signal);
    },

    async importDays(request) {
      assertOnline(network);
      assertValidRequest(importRequestSchemas.importDays, request);
      const [ledger, user] = [getLedger(), getUser()];
      assertUndoCount(ledger, request.undoCount);
      const days = selectImportableDays(addMediaKeys(userId, request.days), user, clock.now());
      const newDays = days.filter(day => !getMoment(day));

      if (newDays.length > 0) {
        const keys = newDays.flatMap(day => [day.mediaKey, day.thumbKey]);
        const byteCount = sumBy(keys, requireByteCount);
        assertWithinImportLimit(ledger, byteCount);
        const createdAt = getCreationTime(ledger, clock.now());
        const permanentAt = getPermanentTime(user, createdAt);
        server.saveMoments(
          newDays.map(day => buildImportedMoment(day, { userId, user }, createdAt)),
        );
        setLedger(
          recordDays(ledger, createdAt, { permanentAt, dayCount: newDays.length, byteCount }),
        );
      }
      const importedDays = days.filter(day => getMoment(day)?.mediaKey === day.mediaKey);
      return { importedDates: importedDays.map(day => day.localDate) };
    },

    /** Includes the trigger that deletes the undone moments and their media. */
    async undoImport() {
      assertOnline(network);
      const { nextLedger, removedDayCount } = recordUndo(getLedger(), clock.now());
      for (const [momentId, moment] of server.moments) {
        if (moment.ownerId === userId && isUndone(moment, nextLedger.undoTimes)) {
          server.deleteMoment(momentId);
          server.media.delete(moment.mediaKey);
          server.media.delete(moment.thumbKey);
        }
      }
      setLedger(nextLedger);
      return { removedDayCount };
    },

    subscribeToRecord(ownerId, observer) {
      function reportRecord(): void {
        if (network.isOnline()) {
          const ledger = importLedgers.getState()[ownerId];
          server.usage.documentReadCount += 1;
          observer.onValue(ledger ? importRecordSchema.parse(ledger) : null);
        } else {
          observer.onError(new AppError('unreachable', 'The fake network is offline'));
        }
      }
      reportRecord();
      return combineUnsubscribes([
        importLedgers.subscribe(reportRecord),
        network.subscribe(reportRecord),
      ]);
    },
  };
}
