import type { User } from '@fernday/domain';
import { createStore } from 'zustand/vanilla';

import { openFriends } from '@/lib/friends/openFriends';
import { createGlobeConsentStore } from '@/lib/globe/globeConsentStore';
import { startImporter } from '@/lib/import/startImporter';
import { openJournal } from '@/lib/journal/openJournal';
import { createMediaCache } from '@/lib/media/mediaCache';
import { EMPTY_PROFILE_DRAFT } from '@/lib/profile/profileDraft';
import { startPushRegistration } from '@/lib/push/deviceToken';
import { createQueryClient, startQueryRefresh } from '@/lib/queries/queryClient';
import { createRecapChoicesStore } from '@/lib/recap/recapChoices';
import { startReminders } from '@/lib/reminders/startReminders';
import type { Services } from '@/lib/services';
import { startTimeZoneSync } from '@/lib/settings/timeZoneSync';
import { readUserChanges, startUserReplica } from '@/lib/settings/userReplica';
import { combineUnsubscribes } from '@/lib/tasks/combineUnsubscribes';
import { startWidgetUpdates } from '@/lib/widget/startWidgetUpdates';
import type { Unsubscribe } from '@/platform/subscription';

import { startBackgroundRequests } from './backgroundRequests';
import { clearDeletedAccounts } from './clearDeletedAccounts';
import type { Session } from './sessionTypes';
import { startWhenActive } from './startWhenActive';

export interface SessionHandle {
  session: Session;
  setServerUser(user: User): Promise<void>;
  close(): Promise<void>;
}

/**
 * Opens the account's stored data without waiting for the network, and starts sending its outbox.
 * Its server listeners start when the app becomes active.
 */
export async function openSession(
  services: Services,
  userId: string,
  user: User,
): Promise<SessionHandle> {
  const mediaCache = createMediaCache(services, userId);
  // Only the next two calls can reject. They run first, so that a failure leaves no task running.
  const userChanges = await readUserChanges(services, userId);
  const journal = await openJournal(services, { userId, mediaCache });

  const userReplica = startUserReplica(services, userId, user, userChanges);
  const { userStore, updateUser, setServerUser } = userReplica;
  const queryClient = createQueryClient();
  const friends = await openFriends(services, { userId, userStore, mediaCache, queryClient });
  const importer = startImporter({ services, userId, userStore, updateUser, journal, mediaCache });
  const session: Session = {
    userId,
    userStore,
    updateUser,
    settingsSync: userReplica,
    globeConsentStore: createGlobeConsentStore(services, userId),
    friends,
    importer,
    journal,
    mediaCache,
    profileDraftStore: createStore(() => EMPTY_PROFILE_DRAFT),
    queryClient,
    recapChoicesStore: createRecapChoicesStore(services, userId),
    reminders: startReminders(services, { userId, userStore, journal }),
    widget: startWidgetUpdates(services, {
      friendMoments: friends.moments,
      journal,
      mediaCache,
      queryClient,
    }),
  };

  function startForegroundTasks(): Unsubscribe {
    if (services.network.isOnline()) {
      void clearDeletedAccounts(services, userId);
    }
    return combineUnsubscribes([
      journal.startListening(),
      friends.startListening(),
      startPushRegistration(services, session),
      startQueryRefresh(services, queryClient),
      startTimeZoneSync(services, session),
    ]);
  }

  const stopTasks = combineUnsubscribes([
    startBackgroundRequests(services, session),
    startWhenActive(services.appState, startForegroundTasks),
    session.widget.stop,
  ]);

  return {
    session,
    setServerUser,

    async close() {
      stopTasks();
      friends.close();
      queryClient.clear();
      await importer.stop();
      await Promise.all([session.reminders.stop(), journal.close(), userReplica.close()]);
      await mediaCache.close();
    },
  };
}
