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
  addRecentDays,
  addUndo,
  assertUndoCount,
  assertWithinImportLimit,
  EMPTY_RECORD,
  getCreationTime,
  type ServerImportRecord,
} from '../../functions/src/imports/importRecord';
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
  const { clock, importRecords } = server;
  const { network } = device;
  const userId = TEST_USER_ID;
  const mediaStore = createFakeMediaStore(server, device);
  const getRecord = () => importRecords.getState()[userId] ?? EMPTY_RECORD;
  const setRecord = (record: ServerImportRecord) => importRecords.setState({ [userId]: record });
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
      assertWithinImportLimit(getRecord(), byteCount);
      const uploads = days.map(day =>
        newDays.includes(day)
          ? {
              media: signUpload(day.mediaKey, day.mediaByteCount),
              thumbnail: signUpload(day.thumbKey, day.thumbnailByteCount),
            }
          : null,
      );
      return { uploads, undoCount: getRecord().undoTimes.length };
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
      const [record, user] = [getRecord(), getUser()];
      assertUndoCount(record, request.undoCount);
      const days = selectImportableDays(addMediaKeys(userId, request.days), user, clock.now());
      const newDays = days.filter(day => !getMoment(day));

      if (newDays.length > 0) {
        const keys = newDays.flatMap(day => [day.mediaKey, day.thumbKey]);
        const byteCount = sumBy(keys, requireByteCount);
        assertWithinImportLimit(record, byteCount);
        const createdAt = getCreationTime(record, clock.now());
        const permanentAt = getPermanentTime(user, createdAt);
        server.saveMoments(
          newDays.map(day => buildImportedMoment(day, { userId, user }, createdAt)),
        );
        setRecord(
          addRecentDays(record, createdAt, { permanentAt, dayCount: newDays.length, byteCount }),
        );
      }
      const importedDays = days.filter(day => getMoment(day)?.mediaKey === day.mediaKey);
      return {
        importedDates: importedDays.map(day => day.localDate),
        permanentAt: Math.max(0, ...importedDays.map(day => getMoment(day)?.permanentAt ?? 0)),
      };
    },

    /** Includes the trigger that deletes the undone moments and their media. */
    async undoImport() {
      assertOnline(network);
      const { nextRecord, removedDayCount } = addUndo(getRecord(), clock.now());
      for (const [momentId, moment] of server.moments) {
        if (moment.ownerId === userId && isUndone(moment, nextRecord.undoTimes)) {
          server.deleteMoment(momentId);
          server.media.delete(moment.mediaKey);
          server.media.delete(moment.thumbKey);
        }
      }
      setRecord(nextRecord);
      return { removedDayCount };
    },

    subscribeToRecord(ownerId, observer) {
      function reportRecord(): void {
        if (network.isOnline()) {
          const record = importRecords.getState()[ownerId];
          server.usage.documentReadCount += 1;
          observer.onValue(record ? importRecordSchema.parse(record) : null);
        } else {
          observer.onError(new AppError('unreachable', 'The fake network is offline'));
        }
      }
      reportRecord();
      return combineUnsubscribes([
        importRecords.subscribe(reportRecord),
        network.subscribe(reportRecord),
      ]);
    },
  };
}
