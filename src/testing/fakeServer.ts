import { getEffectiveVisibility, getMomentId, isSealed, type Moment } from '@fernday/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createEmitter } from '@/lib/tasks/emitter';
import type { Clock } from '@/platform/clock';
import type { Unsubscribe } from '@/platform/subscription';
import type { Tombstone } from '@/repositories/momentDocuments';

import type { ServerImportRecord } from '../../functions/src/imports/importRecord';
import { buildMoment } from './momentFactory';

/** The moments and media of all users. Its methods bypass the rules, as Cloud Functions do. */
export interface FakeServer {
  readonly clock: Pick<Clock, 'now'>;
  /** By moment id. */
  readonly moments: ReadonlyMap<string, Moment>;
  /** By moment id. */
  readonly tombstones: Map<string, Tombstone>;
  /** Content by media key. */
  readonly media: Map<string, string>;
  /** By user id. */
  readonly importRecords: StoreApi<Partial<Record<string, ServerImportRecord>>>;
  readonly usage: { documentReadCount: number; documentWriteCount: number; downloadCount: number };
  getMoment(ownerId: string, localDate: string): Moment | null;
  /** Adds a moment with its media. It is sealed if its day has ended. */
  seedMoment(overrides?: Partial<Moment>): Moment;
  /** Stores `moment` with a new `updatedAt` and notifies listeners. */
  saveMoment(moment: Moment): Moment;
  /** Stores `moments` in one commit, so they share their `updatedAt`. */
  saveMoments(moments: Moment[]): void;
  deleteMoment(momentId: string): void;
  /** Runs the jobs of midnight: seals the drafts that are due and takes them off the globe. */
  sealDueMoments(): void;
  subscribe(listener: (momentId: string) => void): Unsubscribe;
}

export function createFakeServer(clock: Pick<Clock, 'now'>): FakeServer {
  const moments = new Map<string, Moment>();
  const media = new Map<string, string>();
  const emitter = createEmitter<string>();
  let lastUpdateTime = 0;

  /** Real commits never share a timestamp, although a fake clock can stand still. */
  function createCommitTime(): number {
    lastUpdateTime = Math.max(clock.now().getTime(), lastUpdateTime + 1);
    return lastUpdateTime;
  }

  function storeMoment(moment: Moment, updatedAt: number): Moment {
    const momentId = getMomentId(moment.ownerId, moment.localDate);
    const savedMoment = { ...moment, updatedAt };
    moments.set(momentId, savedMoment);
    emitter.emit(momentId);
    return savedMoment;
  }

  const saveMoment = (moment: Moment): Moment => storeMoment(moment, createCommitTime());

  return {
    clock,
    moments,
    tombstones: new Map(),
    media,
    importRecords: createStore(() => ({})),
    usage: { documentReadCount: 0, documentWriteCount: 0, downloadCount: 0 },
    getMoment: (ownerId, localDate) => moments.get(getMomentId(ownerId, localDate)) ?? null,
    saveMoment,
    subscribe: emitter.subscribe,

    saveMoments(newMoments) {
      const updatedAt = createCommitTime();
      newMoments.forEach(moment => storeMoment(moment, updatedAt));
    },

    seedMoment(overrides) {
      const moment = buildMoment(overrides);
      const state = isSealed(moment, clock.now()) ? 'sealed' : 'draft';
      media.set(moment.mediaKey, `media of ${moment.localDate}`);
      media.set(moment.thumbKey, `thumbnail of ${moment.localDate}`);
      return saveMoment({ ...moment, state, ...overrides });
    },

    deleteMoment(momentId) {
      moments.delete(momentId);
      emitter.emit(momentId);
    },

    sealDueMoments() {
      const now = clock.now();
      for (const moment of moments.values()) {
        if (moment.state === 'draft' && isSealed(moment, now)) {
          saveMoment({
            ...moment,
            state: 'sealed',
            visibility: getEffectiveVisibility(moment, now),
          });
        }
      }
    },
  };
}
