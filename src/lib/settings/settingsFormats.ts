import type { User } from '@fernday/domain';
import { z } from 'zod';

import type { RecordFormat } from '@/lib/storage/storedRecord';

/** The time of a choice from release 1, which recorded none. It precedes every recorded time. */
export const UNKNOWN_CHOICE_TIME = 0;

const choiceTimesSchema = z.record(z.string(), z.number());

/** The settings that the user can edit. A change has both avatar fields or neither. */
const settingsSchema = z.object({
  displayName: z.string(),
  avatarKind: z.enum(['character', 'photo']),
  avatarValue: z.string(),
  reminderTime: z.string().nullable(),
  previousReminderTime: z.string().optional(),
  defaultVisibility: z.enum(['private', 'friends']),
});
export const SETTING_NAMES = settingsSchema.keyof().options;

const userChangeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('settings'), settings: settingsSchema.partial() }),
  z.object({ kind: z.literal('hidden-date'), localDate: z.string(), isHidden: z.boolean() }),
  // A null `name` removes the name.
  z.object({ kind: z.literal('place-name'), placeKey: z.string(), name: z.string().nullable() }),
]);
export type UserChange = z.infer<typeof userChangeSchema>;

const queuedChangeSchema = userChangeSchema.and(z.object({ chosenAt: z.number() }));
export type QueuedChange = z.infer<typeof queuedChangeSchema>;

const changeQueueSchema = z.object({
  /** The changes that the server has not answered, oldest first. */
  changes: z.array(queuedChangeSchema),
  /** The changes that the server refused, until the user dismisses their notice. */
  refusedChanges: z.array(userChangeSchema),
  /** The text of each earlier queue record that could not be parsed. */
  unreadableRecords: z.array(z.object({ rawRecord: z.string(), isNoticeDismissed: z.boolean() })),
});
export type ChangeQueue = z.infer<typeof changeQueueSchema>;

const version1QueueSchema = z.array(z.looseObject({ settings: z.looseObject({}).optional() }));

/** Version 1 was a list of changes without times. It also queued `timeZone`, in a change of its own. */
function migrateQueueToVersion2(value: unknown): unknown {
  const changes = version1QueueSchema
    .parse(value)
    .filter(change => change.settings?.timeZone === undefined)
    .map(change => ({ ...change, chosenAt: UNKNOWN_CHOICE_TIME }));
  return { changes, refusedChanges: [], unreadableRecords: [] };
}

export const QUEUE_FORMAT: RecordFormat<ChangeQueue> = {
  schema: changeQueueSchema,
  migrations: [migrateQueueToVersion2],
};

export const USER_FORMAT: RecordFormat<User> = {
  schema: settingsSchema.extend({
    handle: z.string(),
    timeZone: z.string(),
    hiddenDates: z.array(z.string()),
    settingsChosenAt: choiceTimesSchema.optional(),
    hiddenDatesChosenAt: choiceTimesSchema.optional(),
    placeNames: z.record(z.string(), z.string()).optional(),
    placeNamesChosenAt: choiceTimesSchema.optional(),
    friendIds: z.array(z.string()),
    friendProfilesChangedAt: z.number().optional(),
    blockedUserIds: z.array(z.string()),
    isGlobeBanned: z.boolean(),
    joinDate: z.iso.date().optional(),
    createdAt: z.number(),
  }),
  migrations: [],
};
