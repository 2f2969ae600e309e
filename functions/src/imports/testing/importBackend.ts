import type { LocalDate } from '@fernday/domain';

import { readMoment } from '../../core/documents';
import { createUserDocuments } from '../../testing/factories';
import { readCollection } from '../../testing/inspection';
import { setUpTestBackend } from '../../testing/testBackend';
import { getRecordRef, parseRecord, toRecordData } from '../importDocuments';
import { EMPTY_RECORD } from '../importRecord';
import { createImportSteps } from './importSteps';

export const JOIN_DATE = '2027-03-05';
export const YESTERDAY = '2027-03-04';
/** The end of `JOIN_DATE` in Berlin. */
export const MIDNIGHT = Date.parse('2027-03-05T23:00:00Z');

/** Each test starts with ada, who imports and has just joined in Berlin, and her friend ben. */
export function setUpImportBackend() {
  const backend = setUpTestBackend();
  const recordRef = getRecordRef(backend.firestore, 'ada');

  beforeEach(() =>
    createUserDocuments(backend, {
      ada: { friendIds: ['ben'], joinDate: JOIN_DATE },
      ben: { friendIds: ['ada'] },
    }),
  );

  return {
    ...backend,
    ...createImportSteps(backend, 'ada'),
    readRecord: async () => parseRecord(await recordRef.get()),
    setByteCount: (byteCount: number) =>
      recordRef.set(toRecordData('ada', { ...EMPTY_RECORD, byteCount })),
    readMoment: (localDate: LocalDate) => readMoment(backend.firestore, `ada_${localDate}`),
    listDates: async () =>
      (await readCollection(backend, 'moments')).map(moment => moment.localDate),
  };
}
