import { type Moment } from '@fernday/domain';
import {
  type Persister,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/query-persist-client-core';
import {
  type DehydratedState,
  hashKey,
  partialMatchKey,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';

import type { Unsubscribe } from '@/platform/subscription';

import { selectTodayMoments } from './friendMoments';
import { FRIEND_MOMENTS_KEY, PROFILES_KEY, STORED_KEY_PREFIX } from './friendQueryKeys';
import type { FriendServices } from './friendServices';
import { readStoredQueries, type StoredQuery, writeStoredQueries } from './storedQueryFormat';

type DehydratedQuery = DehydratedState['queries'][number];

const MAX_STORED_PROFILE_COUNT = 200;

/** Of the friends' moments only today's are stored, so that browsing a story adds nothing. */
function toStoredQuery({ queryKey, state }: DehydratedQuery, now: Date): StoredQuery {
  const data = isEqual(queryKey, FRIEND_MOMENTS_KEY)
    ? selectTodayMoments(state.data as Moment[], now)
    : state.data;
  return { queryKey, data, updatedAt: state.dataUpdatedAt };
}

function toDehydratedQuery({ queryKey, data, updatedAt }: StoredQuery): DehydratedQuery {
  return {
    queryKey,
    queryHash: hashKey(queryKey),
    dehydratedAt: updatedAt,
    state: {
      data,
      dataUpdatedAt: updatedAt,
      dataUpdateCount: 1,
      error: null,
      errorUpdatedAt: 0,
      errorUpdateCount: 0,
      fetchFailureCount: 0,
      fetchFailureReason: null,
      fetchMeta: null,
      fetchStatus: 'idle',
      isInvalidated: false,
      status: 'success',
    },
  };
}

function omitOldestProfiles(queries: StoredQuery[]): StoredQuery[] {
  const oldestProfiles = queries
    .filter(({ queryKey }) => partialMatchKey(queryKey, PROFILES_KEY))
    .sort((first, second) => second.updatedAt - first.updatedAt)
    .slice(MAX_STORED_PROFILE_COUNT);
  return queries.filter(query => !oldestProfiles.includes(query));
}

function createPersister(services: FriendServices, userId: string): Persister {
  const { clock, logger } = services;
  let storedQueries: StoredQuery[] = [];

  /** A query is also updated when its request starts or fails, which leaves its data unchanged. */
  async function writeChangedQueries(queries: StoredQuery[]): Promise<void> {
    if (!isEqual(queries, storedQueries)) {
      storedQueries = queries;
      await writeStoredQueries(services, userId, queries).catch(error =>
        logger.warn(`Failed to store the queries of user ${userId}`, error),
      );
    }
  }

  return {
    persistClient: ({ clientState }) =>
      writeChangedQueries(
        omitOldestProfiles(clientState.queries.map(query => toStoredQuery(query, clock.now()))),
      ),
    removeClient: () => writeChangedQueries([]),

    async restoreClient() {
      storedQueries = await readStoredQueries(services, userId);
      const clientState = { mutations: [], queries: storedQueries.map(toDehydratedQuery) };
      return { timestamp: clock.now().getTime(), buster: '', clientState };
    },
  };
}

function isStoredQuery({ queryKey, state }: Query): boolean {
  return queryKey[0] === STORED_KEY_PREFIX && state.data !== undefined;
}

/** Restores the queries under `STORED_KEY_PREFIX`, and stores them until unsubscribed. */
export async function openStoredQueries(
  services: FriendServices,
  userId: string,
  queryClient: QueryClient,
): Promise<Unsubscribe> {
  queryClient.setQueryDefaults([STORED_KEY_PREFIX], { gcTime: Infinity });
  const persister = createPersister(services, userId);
  await persistQueryClientRestore({ queryClient, persister, maxAge: Infinity });

  // The default omits a query whose last refetch failed, which would lose its data offline.
  const dehydrateOptions = { shouldDehydrateQuery: isStoredQuery };
  // `persistQueryClientSubscribe` would dehydrate the cache several times for each thumbnail.
  return queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (query.queryKey[0] === STORED_KEY_PREFIX && (type === 'updated' || type === 'removed')) {
      void persistQueryClientSave({ queryClient, persister, dehydrateOptions });
    }
  });
}
