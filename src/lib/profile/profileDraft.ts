import type { AvatarChoice } from './avatarChoice';

/** Unsaved profile edits. Null marks an unedited field. */
export interface ProfileDraft {
  displayName: string | null;
  avatar: AvatarChoice | null;
}

export const EMPTY_PROFILE_DRAFT: ProfileDraft = { displayName: null, avatar: null };
