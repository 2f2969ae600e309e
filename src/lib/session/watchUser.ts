import { SECOND_MS, type User } from '@fernday/domain';

import type { Services } from '@/platform/services';
import type { Unsubscribe } from '@/platform/subscription';

const RESUBSCRIBE_DELAY_MS = 10 * SECOND_MS;

/** Reports the server's `users/{userId}`, resubscribing because an error ends a Firestore listener. */
export function watchUser(
  { clock, repositories }: Pick<Services, 'clock' | 'repositories'>,
  userId: string,
  listener: (user: User | null) => void,
): Unsubscribe {
  let stop: Unsubscribe;

  function subscribe(): void {
    stop = repositories.users.subscribeToUser(userId, listener, () => {
      stop = clock.setTimer(subscribe, RESUBSCRIBE_DELAY_MS);
    });
  }

  subscribe();
  return () => stop();
}
