/** The queries whose keys start with this are stored on the phone; see `storedQueries`. */
export const STORED_KEY_PREFIX = 'stored';

export const ACTIVITY_KEY = [STORED_KEY_PREFIX, 'activity'] as const;
export const FRIEND_MOMENTS_KEY = [STORED_KEY_PREFIX, 'friend-moments'] as const;
export const FRIEND_REQUESTS_KEY = [STORED_KEY_PREFIX, 'friend-requests'] as const;
export const IS_TODAY_LOADED_KEY = [STORED_KEY_PREFIX, 'is-today-loaded'] as const;
export const LATEST_TAGS_KEY = [STORED_KEY_PREFIX, 'latest-tags'] as const;
export const SEEN_MEDIA_KEY = [STORED_KEY_PREFIX, 'seen-media'] as const;
/** The user's `friendProfilesChangedAt` at the last complete read of the friends' profiles. */
export const PROFILES_REVISION_KEY = [STORED_KEY_PREFIX, 'profiles-revision'] as const;
/** The key of one profile appends its user id. */
export const PROFILES_KEY = [STORED_KEY_PREFIX, 'profiles'] as const;

export function getStoryQueryKey(ownerId: string): string[] {
  return ['story', ownerId];
}
