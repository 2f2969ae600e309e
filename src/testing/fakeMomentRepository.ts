import { AppError, isSealed, type Moment } from '@fernday/domain';
import { difference } from 'es-toolkit/array/difference';

import type { NetworkMonitor } from '@/platform/network';
import type { Unsubscribe } from '@/platform/subscription';
import type { MomentWrite } from '@/repositories/momentDocuments';
import type { MomentRepository, UpdateFilter } from '@/repositories/momentRepository';

import { authorizeWrite } from './fakeMomentRules';
import { assertOnline } from './fakeNetwork';
import type { FakeServer } from './fakeServer';

/** One phone's connection to the moments of `server`. */
export function createFakeMomentRepository(
  server: FakeServer,
  network: NetworkMonitor,
): MomentRepository {
  function listOwnMoments(ownerId: string): Moment[] {
    assertOnline(network);
    return [...server.moments.values()].filter(moment => moment.ownerId === ownerId);
  }

  function listAllUpdates({ ownerId, updatedAfter }: UpdateFilter): Moment[] {
    return listOwnMoments(ownerId)
      .filter(({ updatedAt }) => updatedAt > updatedAfter)
      .sort(compareUpdates);
  }

  /** Firestore bills one read for a query without results. */
  function countReads(moments: Moment[]): Moment[] {
    server.usage.documentReadCount += Math.max(moments.length, 1);
    return moments;
  }

  function readMoment(momentId: string): Moment | null {
    assertOnline(network);
    server.usage.documentReadCount += 1;
    return server.moments.get(momentId) ?? null;
  }

  /** Includes the triggers that seal a late arrival and clear the tags of a private moment. */
  function commitWrite(momentId: string, before: Moment | null, write: MomentWrite): void {
    const now = server.clock.now();
    const after = authorizeWrite(momentId, before, write, now);
    server.usage.documentWriteCount += 1;
    if (write.kind === 'delete') {
      server.tombstones.set(momentId, write.tombstone);
    }
    if (!after) {
      server.deleteMoment(momentId);
      return;
    }
    server.saveMoment({
      ...after,
      state: !before && isSealed(after, now) ? 'sealed' : after.state,
      taggedUserIds: after.visibility === 'private' ? [] : after.taggedUserIds,
    });
  }

  /** Calls `deliverValue` asynchronously: at first, after server changes and after reconnecting. */
  function subscribeToServer(deliverValue: () => void): Unsubscribe {
    let isSubscribed = true;
    let isScheduled = false;

    async function scheduleDelivery(): Promise<void> {
      if (!isScheduled) {
        isScheduled = true;
        await Promise.resolve();
        isScheduled = false;
        if (isSubscribed && network.isOnline()) {
          deliverValue();
        }
      }
    }

    const subscriptions = [server.subscribe(scheduleDelivery), network.subscribe(scheduleDelivery)];
    void scheduleDelivery();
    return () => {
      isSubscribed = false;
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }

  return {
    async writeMoment(momentId, createPlan) {
      const previousMoment = readMoment(momentId);
      const tombstone = previousMoment ? null : server.tombstones.get(momentId);
      const plan = createPlan(previousMoment, tombstone ?? null);
      if (plan.write) {
        commitWrite(momentId, previousMoment, plan.write);
      }
      return { previousMoment, plan };
    },

    fetchMoment: async momentId => readMoment(momentId),

    async fetchServerTime() {
      assertOnline(network);
      return server.clock.now();
    },

    async setTags(momentId, userIds) {
      const moment = readMoment(momentId);
      assertCanSetTags(moment, userIds, server.clock.now());
      const taggedUserIds = userIds.filter(userId => !moment.untaggedUserIds?.includes(userId));
      return server.saveMoment({ ...moment, taggedUserIds }).taggedUserIds;
    },

    async getLastUpdateTime(ownerId) {
      const moments = listOwnMoments(ownerId).sort(
        (first, second) => second.updatedAt - first.updatedAt,
      );
      return countReads(moments.slice(0, 1))[0]?.updatedAt ?? 0;
    },

    async listMoments(ownerId, beforeDate, pageSize) {
      const moments = listOwnMoments(ownerId)
        .filter(moment => moment.localDate < beforeDate)
        .sort((first, second) => (first.localDate < second.localDate ? 1 : -1));
      const nextBeforeDate = moments[pageSize - 1]?.localDate ?? null;
      return { moments: countReads(moments.slice(0, pageSize)), nextBeforeDate };
    },

    async listUpdates(filter, lastMoment) {
      const moments = listAllUpdates(filter).filter(
        moment => !lastMoment || compareUpdates(moment, lastMoment) > 0,
      );
      return countReads(moments.slice(0, filter.maxCount));
    },

    subscribeToUpdates(filter, observer) {
      const { updatedAfter, maxCount } = filter;
      let lastMoments: Moment[] = [];
      return subscribeToServer(() => {
        const moments = listAllUpdates(filter).reverse().slice(0, maxCount);
        const changedMoments = difference(moments, lastMoments);
        lastMoments = moments;
        if (changedMoments.length > 0) {
          countReads(changedMoments);
          observer.onValue({
            moments,
            completeAfter: moments[maxCount - 1]?.updatedAt ?? updatedAfter,
          });
        }
      });
    },

    subscribeToMoment(momentId, observer) {
      let lastMoment: Moment | null | undefined;
      return subscribeToServer(() => {
        if ((server.moments.get(momentId) ?? null) !== lastMoment) {
          lastMoment = readMoment(momentId);
          observer.onValue(lastMoment);
        }
      });
    },
  };
}

function compareUpdates(first: Moment, second: Moment): number {
  return first.updatedAt - second.updatedAt || first.localDate.localeCompare(second.localDate);
}

function assertCanSetTags(moment: Moment | null, userIds: string[], now: Date): asserts moment {
  if (!moment) {
    throw new AppError('not-found', 'The moment does not exist');
  }
  if (userIds.length === 0) {
    return;
  }
  const acceptsFirstTags =
    !moment.importedFrom && moment.createdAt >= moment.sealAt && moment.taggedUserIds.length === 0;
  if (isSealed(moment, now) && !acceptsFirstTags) {
    throw new AppError('moment-sealed', 'The moment is sealed');
  }
  if (moment.visibility === 'private') {
    throw new AppError('tags-on-private-moment', 'The moment is private');
  }
}
