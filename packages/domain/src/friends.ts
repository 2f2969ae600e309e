import { z } from 'zod';

import { localDateSchema, timestampSchema } from './dates';
import { momentIdSchema, userIdSchema } from './ids';
import { momentSchema } from './moment';
import { normalizeDigits, normalizeIdentifier } from './text';
import { handleSchema, type Profile } from './user';

export const MAX_FRIEND_COUNT = 25;
export const ACTIVITY_PAGE_SIZE = 20;
/** One page of a friend's story: the newest moment, then six grid rows of three. */
export const STORY_PAGE_SIZE = 19;

/** Crockford's Base32, which leaves out the letters that are misread as digits. */
export const INVITE_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITE_CODE_LENGTH = 10;

export const USER_REPORT_REASONS = [
  'harassment',
  'inappropriate',
  'impersonation',
  'spam',
] as const;
export type UserReportReason = (typeof USER_REPORT_REASONS)[number];

/** Parses `friendships/{friendshipId}`. The inviter is the requester of an accepted invite. */
export const friendshipSchema = z.object({
  requesterId: z.string(),
  addresseeId: z.string(),
  status: z.enum(['pending', 'accepted', 'declined']),
  createdAt: timestampSchema,
});
export type Friendship = z.infer<typeof friendshipSchema>;

/**
 * Parses `activity/{id}` with its `id`. It records an action of `actorId` in the feed of `userId`.
 */
export const activitySchema = z.object({
  id: z.string(),
  userId: z.string(),
  actorId: z.string(),
  kind: z.enum(['request', 'accepted', 'tagged', 'posted']),
  /** A friendship id for `request` and `accepted`, a moment id for `tagged` and `posted`. */
  refId: z.string(),
  /** An item of format version 1 has no `mediaType`. */
  thumbnail: momentSchema
    .pick({ thumbKey: true, thumbHash: true, mediaType: true })
    .partial({ mediaType: true })
    .nullable(),
  readAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type Activity = z.infer<typeof activitySchema>;

export interface Invite {
  code: string;
  expiresAt: number;
}

export interface Person {
  userId: string;
  profile: Profile;
}

/**
 * Returns the same id for either argument order, so two users have at most one friendship document.
 */
export function getFriendshipId(userId: string, otherUserId: string): string {
  return [userId, otherUserId].sort().join('_');
}

/** A mail service that wraps a link in its own redirect percent-encodes the slash. */
const LINKED_CODE_REGEX = /invite(?:\/|%2f)([a-z0-9]{5}-?[a-z0-9]{5})/g;
const LABELED_CODE_REGEX = /\bcode(?: is)?\W{1,4}([a-z0-9]{5}\W{0,2}[a-z0-9]{5})\b/g;

/** Excludes `@` and `_`, so that a handle or an e-mail address does not become a code. */
const CODE_SEPARATOR_REGEX = /(?![@_])[\s\p{P}]/gu;

/** Takes the last match, because an invite message starts with a name that its owner chose. */
function findLastCode(text: string, regex: RegExp): string | undefined {
  return [...text.matchAll(regex)].at(-1)?.[1];
}

/** `input` is an invite code, an invite link, or a message that contains either. */
function normalizeInviteCode(input: string): string {
  const text = normalizeDigits(normalizeIdentifier(input));
  const code =
    findLastCode(text, LINKED_CODE_REGEX) ?? findLastCode(text, LABELED_CODE_REGEX) ?? text;
  return code
    .replace(CODE_SEPARATOR_REGEX, '')
    .replace(/o/g, '0')
    .replace(/[il]/g, '1')
    .toUpperCase();
}

export const inviteCodeSchema = z
  .string()
  .overwrite(normalizeInviteCode)
  .regex(new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`), 'invite-code-invalid');

const otherUserRequestSchema = z.strictObject({ userId: userIdSchema });
const inviteRequestSchema = z.strictObject({ code: inviteCodeSchema });

export const friendRequestSchemas = {
  findUser: z.strictObject({ handle: handleSchema }),
  sendFriendRequest: otherUserRequestSchema,
  acceptFriendRequest: otherUserRequestSchema,
  declineFriendRequest: otherUserRequestSchema,
  cancelFriendRequest: otherUserRequestSchema,
  removeFriend: otherUserRequestSchema,
  blockUser: otherUserRequestSchema,
  unblockUser: otherUserRequestSchema,
  reportUser: otherUserRequestSchema.extend({ reason: z.enum(USER_REPORT_REASONS) }),
  getOrCreateInvite: z.strictObject({}),
  revokeInvites: z.strictObject({}),
  findInviter: inviteRequestSchema,
  acceptInvite: inviteRequestSchema,
  /** Replaces the tags of the caller's moment for `localDate`. Idempotent. */
  setTags: z.strictObject({
    localDate: localDateSchema,
    taggedUserIds: z.array(userIdSchema).max(MAX_FRIEND_COUNT),
  }),
  removeOwnTag: z.strictObject({ momentId: momentIdSchema }),
};

export interface FriendResponses {
  findUser: Person;
  /** `accepted` when the other user had already sent a request. */
  sendFriendRequest: { status: 'pending' | 'accepted' };
  acceptFriendRequest: void;
  declineFriendRequest: void;
  cancelFriendRequest: void;
  removeFriend: void;
  blockUser: void;
  unblockUser: void;
  reportUser: void;
  getOrCreateInvite: Invite;
  revokeInvites: void;
  findInviter: Person;
  acceptInvite: void;
  /** The stored tags. They exclude users who are not friends or who are in `untaggedUserIds`. */
  setTags: { taggedUserIds: string[] };
  removeOwnTag: void;
}

export const FRIEND_ERROR_REASONS = [
  'user-not-found',
  'user-is-self',
  'user-blocked',
  'already-friends',
  'own-friend-limit-reached',
  'other-friend-limit-reached',
  'friend-request-not-found',
  'invite-code-invalid',
  'invite-not-found',
  'tags-on-private-moment',
] as const;
