import type { Services } from '@/lib/services';
import {
  clearAccountStorage,
  listStoredUserIds,
  STORAGE_SCOPES,
} from '@/lib/storage/accountStorage';

/**
 * Removes the pending uploads of signed-out accounts that have since been deleted. It needs the
 * session of `activeUserId`: Firebase Auth reports a deleted user and a revoked token alike, so only
 * a missing profile proves a deletion, and only a signed-in user may read one. Never rejects.
 */
export async function clearDeletedAccounts(
  services: Services,
  activeUserId: string,
): Promise<void> {
  try {
    const otherUserIds = (await listStoredUserIds(services)).filter(id => id !== activeUserId);
    for (const userId of otherUserIds) {
      if (await services.repositories.friends.isAccountDeleted(userId)) {
        await Promise.all(
          STORAGE_SCOPES.map(scope => clearAccountStorage(services, userId, scope)),
        );
      }
    }
  } catch (error) {
    services.logger.warn('Failed to clear the data of deleted accounts', error);
  }
}
