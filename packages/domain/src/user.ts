import { z } from 'zod';

import { localDateSchema, timestampSchema, timeZoneSchema } from './dates';
import { parseMediaKey } from './mediaKeys';
import {
  hasVisibleCharacter,
  isWithinTextLimit,
  normalizeDigits,
  normalizeIdentifier,
  normalizeLine,
} from './text';

export const MAX_DISPLAY_NAME_LENGTH = 30;
export const MIN_HANDLE_LENGTH = 3;
export const MAX_HANDLE_LENGTH = 20;
export const DEFAULT_REMINDER_TIME = '20:00';

export const AVATAR_CHARACTERS = [
  'bear',
  'ghost',
  'black-cat',
  'marshmallow',
  'slime',
  'fox',
  'frog',
  'penguin',
] as const;
export type AvatarCharacter = (typeof AVATAR_CHARACTERS)[number];

/** Excludes `globe`, which the user must choose separately for each moment. */
export const DEFAULT_VISIBILITIES = ['private', 'friends'] as const;

export const displayNameSchema = z
  .string()
  .overwrite(normalizeLine)
  .refine(hasVisibleCharacter, 'name-required')
  .refine(name => isWithinTextLimit(name, MAX_DISPLAY_NAME_LENGTH), 'name-too-long');

export const handleSchema = z
  .string()
  .overwrite(handle => normalizeDigits(normalizeIdentifier(handle)).replace(/^@\s*/, ''))
  .regex(/^[a-z0-9_]*$/, 'handle-invalid')
  .min(MIN_HANDLE_LENGTH, 'handle-too-short')
  .max(MAX_HANDLE_LENGTH, 'handle-too-long')
  // Firestore reserves document ids of the form __name__.
  .refine(handle => !/^__.*__$/.test(handle), 'handle-taken');

/** Parses `profiles/{userId}`, the part of a user that other users can read. */
export const profileSchema = z.object({
  handle: z.string(),
  displayName: z.string(),
  avatarKind: z.enum(['character', 'photo']),
  /** A character name or the media key of a photo, depending on `avatarKind`. */
  avatarValue: z.string(),
});
export type Profile = z.infer<typeof profileSchema>;
export type ProfileAvatar = Pick<Profile, 'avatarKind' | 'avatarValue'>;

/** Epoch milliseconds by key. The rules cannot check every value, so a malformed map is ignored. */
const choiceTimesSchema = z.record(z.string(), z.number()).catch({}).optional();

/** Parses `users/{userId}`, which only its owner can read. */
export const userSchema = profileSchema.extend({
  timeZone: z.string(),
  reminderTime: z.string().nullable(),
  /** The `reminderTime` at which the reminder was last switched off. */
  previousReminderTime: z.string().optional(),
  defaultVisibility: z.enum(DEFAULT_VISIBILITIES),
  hiddenDates: z.array(z.string()),
  /** When the user last chose each setting, by field name. Release 1 did not write it. */
  settingsChosenAt: choiceTimesSchema,
  /** When the user hid or unhid each of the most recently changed dates. */
  hiddenDatesChosenAt: choiceTimesSchema,
  /** The user's private names for places, by `getPlaceKey`. Absent until the first name. */
  placeNames: z.record(z.string(), z.string()).catch({}).optional(),
  /** When the user set or removed the name of each of the most recently changed places. */
  placeNamesChosenAt: choiceTimesSchema,
  friendIds: z.array(z.string()),
  /** When a friend last changed their profile, so that a phone reads profiles only after a change. */
  friendProfilesChangedAt: timestampSchema.optional(),
  blockedUserIds: z.array(z.string()),
  isGlobeBanned: z.boolean(),
  /** Sessions with an earlier `auth_time` are refused, except the one that `exemptAuthTime` names. */
  sessionsRevokedAt: timestampSchema.optional(),
  exemptAuthTime: z.number().optional(),
  /** The local date of `createdAt`. An account of release 1 gains it when `timeZone` changes. */
  joinDate: localDateSchema.optional(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export function isAvatarCharacter(value: string): value is AvatarCharacter {
  return AVATAR_CHARACTERS.some(character => character === value);
}

function isValidAvatar({ avatarKind, avatarValue }: ProfileAvatar): boolean {
  return avatarKind === 'character'
    ? isAvatarCharacter(avatarValue)
    : parseMediaKey(avatarValue)?.kind === 'avatar';
}

export const userRequestSchemas = {
  changeHandle: z.strictObject({ handle: handleSchema }),
  checkHandle: z.strictObject({ handle: handleSchema }),
  createProfile: z
    .strictObject({
      ...profileSchema.shape,
      displayName: displayNameSchema,
      handle: handleSchema,
      timeZone: timeZoneSchema,
    })
    .refine(isValidAvatar, { path: ['avatarValue'] }),
};

export interface UserResponses {
  changeHandle: void;
  checkHandle: { isAvailable: boolean };
  createProfile: void;
}

export const USER_ERROR_REASONS = [
  'name-required',
  'name-too-long',
  'handle-invalid',
  'handle-too-short',
  'handle-too-long',
  'handle-taken',
  'profile-required',
  'account-deleted',
] as const;
