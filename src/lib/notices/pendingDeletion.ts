import type { LocalDate } from '@fernday/domain';

import type { Journal, PendingDay } from '@/lib/journal/journalTypes';

/** Returns true when `day` deletes a moment that the server has, or can be showing to others. */
export function isUnconfirmedDeletion({ kind, deadline, audienceStatus }: PendingDay): boolean {
  return kind === 'deletion' && (deadline !== null || audienceStatus.kind === 'narrowing');
}

/** Resolves when the deletion of `localDate` is no longer pending. */
export function waitForDeletion({ store }: Journal, localDate: LocalDate): Promise<void> {
  return new Promise(resolve => {
    function checkDeletion(): void {
      const day = store.getState().pendingDays.find(other => other.localDate === localDate);
      if (!day || !isUnconfirmedDeletion(day)) {
        unsubscribe();
        resolve();
      }
    }

    const unsubscribe = store.subscribe(checkDeletion);
    checkDeletion();
  });
}
