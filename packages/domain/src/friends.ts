import { z } from 'zod';

import { localDateSchema } from './dates';
import { userIdSchema } from './ids';

export const MAX_FRIEND_COUNT = 25;

export const friendRequestSchemas = {
  /** Replaces the tags of the caller's moment for `localDate`. Idempotent. */
  setTags: z.strictObject({
    localDate: localDateSchema,
    taggedUserIds: z.array(userIdSchema).max(MAX_FRIEND_COUNT),
  }),
};

export interface FriendResponses {
  /** The tags now in force, without users who are no longer friends or who removed their tag. */
  setTags: { taggedUserIds: string[] };
}

export const FRIEND_ERROR_REASONS = ['tags-on-private-moment'] as const;
