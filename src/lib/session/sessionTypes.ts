import type { User } from '@fernday/domain';
import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';

import type { Friends } from '@/lib/friends/openFriends';
import type { GlobeConsent } from '@/lib/globe/globeConsentStore';
import type { Importer } from '@/lib/import/importTypes';
import type { Journal } from '@/lib/journal/journalTypes';
import type { MediaCache } from '@/lib/media/mediaCache';
import type { ScheduleUpdates } from '@/lib/notifications/scheduleUpdates';
import type { ProfileDraft } from '@/lib/profile/profileDraft';
import type { RecapChoices } from '@/lib/recap/recapChoices';
import type { UserChange } from '@/lib/settings/settingsFormats';
import type { SettingsSync } from '@/lib/settings/userReplica';
import type { WidgetUpdates } from '@/lib/widget/startWidgetUpdates';

/** Everything that belongs to the signed-in account. None of it outlives sign-out. */
export interface Session {
  userId: string;
  /** The user's document with queued changes applied. Change it only through `updateUser`. */
  userStore: StoreApi<User>;
  /** Resolves once `change` is stored on the phone; it is sent when the network allows. */
  updateUser(change: UserChange): Promise<void>;
  settingsSync: SettingsSync;
  globeConsentStore: StoreApi<GlobeConsent>;
  friends: Friends;
  importer: Importer;
  journal: Journal;
  mediaCache: MediaCache;
  /** The edits that a link interrupted, until Edit profile opens again. */
  profileDraftStore: StoreApi<ProfileDraft>;
  queryClient: QueryClient;
  recapChoicesStore: StoreApi<RecapChoices>;
  reminders: ScheduleUpdates;
  widget: WidgetUpdates;
}

export type SessionState =
  | { status: 'restoring' }
  | { status: 'signed-out' }
  /** Signed in, but the phone has no copy of the user's document yet. */
  | { status: 'loading-profile' }
  | { status: 'needs-profile'; userId: string }
  | { status: 'active'; session: Session };
