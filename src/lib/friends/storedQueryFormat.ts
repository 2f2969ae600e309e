import type { Activity, EmailStatus, Friendship, Profile } from '@fernday/domain';
import { z } from 'zod';

import type { Services } from '@/lib/services';
import { getAccountStorageKey } from '@/lib/storage/accountStorage';
import { storedMediaSchema, storedMomentListSchema } from '@/lib/storage/storedMoment';
import { readReplaceableRecord, type RecordFormat, writeRecord } from '@/lib/storage/storedRecord';

type StorageServices = Pick<Services, 'logger' | 'storage'>;

const RECORD_NAME = 'queries';
/** Release 1 stored one record for each kind of query. */
const RELEASE_1_RECORD_NAMES = ['activity', 'friend-moments', 'friend-requests', 'profiles'];

const activitySchema = z.object({
  id: z.string(),
  userId: z.string(),
  actorId: z.string(),
  kind: z.enum(['request', 'accepted', 'tagged', 'posted']),
  refId: z.string(),
  thumbnail: storedMediaSchema.pick({ thumbKey: true, thumbHash: true }).nullable(),
  readAt: z.number().nullable(),
  createdAt: z.number(),
}) satisfies z.ZodType<Activity>;

const requestSchema = z.object({
  requesterId: z.string(),
  addresseeId: z.string(),
  status: z.enum(['pending', 'accepted', 'declined']),
  createdAt: z.number(),
}) satisfies z.ZodType<Friendship>;

const profileSchema = z.object({
  handle: z.string(),
  displayName: z.string(),
  avatarKind: z.enum(['character', 'photo']),
  avatarValue: z.string(),
}) satisfies z.ZodType<Profile>;

const emailStatusSchema = z.object({
  email: z.string(),
  scheduledChange: z.object({ newEmail: z.string(), dueAt: z.number() }).nullable(),
}) satisfies z.ZodType<EmailStatus>;

/** The schema of each stored query's data, by the second element of its key. */
const DATA_SCHEMAS: Record<string, z.ZodType> = {
  activity: z.object({ items: activitySchema.array(), hasMore: z.boolean() }),
  'email-status': emailStatusSchema,
  'friend-moments': storedMomentListSchema,
  'friend-requests': requestSchema.array(),
  'is-today-loaded': z.literal(true),
  'latest-tags': activitySchema.array(),
  profiles: profileSchema.nullable(),
  'profiles-revision': z.number(),
  'seen-media': z.string().array(),
};

const storedQuerySchema = z.object({
  queryKey: z.array(z.unknown()).readonly(),
  data: z.unknown(),
  updatedAt: z.number(),
});
export type StoredQuery = z.infer<typeof storedQuerySchema>;

const QUERIES_FORMAT: RecordFormat<StoredQuery[]> = {
  schema: storedQuerySchema.array(),
  migrations: [],
};

const release1ProfilesSchema = z
  .array(z.object({ userId: z.string(), profile: z.unknown(), updatedAt: z.number() }))
  .catch([]);

function hasValidData({ queryKey, data }: StoredQuery): boolean {
  return DATA_SCHEMAS[String(queryKey[1])]?.safeParse(data).success ?? false;
}

export function writeStoredQueries(
  services: StorageServices,
  userId: string,
  queries: StoredQuery[],
): Promise<void> {
  const key = getAccountStorageKey(userId, 'cache', RECORD_NAME);
  return writeRecord(services, key, QUERIES_FORMAT, queries);
}

/** Converts the records of release 1, and removes them once the result is stored. */
async function migrateRelease1Records(
  services: StorageServices,
  accountId: string,
): Promise<StoredQuery[]> {
  const keys = RELEASE_1_RECORD_NAMES.map(name => getAccountStorageKey(accountId, 'cache', name));
  const [activity, moments, requests, profiles] = await Promise.all(
    keys.map(key => readReplaceableRecord(services, key, { schema: z.unknown(), migrations: [] })),
  );
  const queries = [
    { queryKey: ['stored', 'activity'], data: activity, updatedAt: 0 },
    { queryKey: ['stored', 'friend-moments'], data: moments, updatedAt: 0 },
    { queryKey: ['stored', 'friend-requests'], data: requests, updatedAt: 0 },
    { queryKey: ['stored', 'is-today-loaded'], data: moments !== null, updatedAt: 0 },
    ...release1ProfilesSchema.parse(profiles).map(({ userId, profile, updatedAt }) => ({
      queryKey: ['stored', 'profiles', userId],
      data: profile,
      updatedAt,
    })),
  ].filter(hasValidData);
  if (queries.length > 0) {
    await writeStoredQueries(services, accountId, queries)
      .then(() => services.storage.removeMany(keys))
      .catch(error => services.logger.warn('Failed to replace the queries of release 1', error));
  }
  return queries;
}

/** Omits each query whose data is corrupt. Never rejects, because the server can replace them. */
export async function readStoredQueries(
  services: StorageServices,
  userId: string,
): Promise<StoredQuery[]> {
  const key = getAccountStorageKey(userId, 'cache', RECORD_NAME);
  const queries = await readReplaceableRecord(services, key, QUERIES_FORMAT);
  return queries?.filter(hasValidData) ?? migrateRelease1Records(services, userId);
}
