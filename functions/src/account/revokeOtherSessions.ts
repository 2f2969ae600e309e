import { type CallableRequest, SECOND_MS } from '@fernday/domain';

import { migrateSignInEmail } from '../auth/signInEmails';
import type { Caller } from '../core/callers';
import { getEmailChangeRef } from '../core/documents';
import type { Dependencies } from '../dependencies';

/**
 * Ends every session of the caller but the calling one, with the device tokens and the address
 * change of those sessions. The calling session is exempted by its `auth_time` instead of being
 * replaced, so a lost response cannot sign it out, and no session can obtain a newer `auth_time`.
 */
export async function revokeOtherSessions(
  dependencies: Dependencies,
  { deviceToken }: CallableRequest<'revokeOtherSessions'>,
  { authTime, userId }: Pick<Caller, 'authTime' | 'userId'>,
): Promise<void> {
  const { clock, firestore } = dependencies;
  // `auth_time` has whole seconds, and a sign-in later in the current second must stay valid.
  const sessionsRevokedAt = new Date(Math.floor(clock.now().getTime() / SECOND_MS) * SECOND_MS);
  await firestore.runTransaction(async transaction => {
    const [devices, emailChange] = await Promise.all([
      transaction.get(firestore.collection('deviceTokens').where('userId', '==', userId)),
      transaction.get(getEmailChangeRef(firestore, userId)),
    ]);
    transaction.update(firestore.doc(`users/${userId}`), {
      sessionsRevokedAt,
      exemptAuthTime: authTime,
    });
    devices.docs
      .filter(device => device.id !== deviceToken)
      .forEach(device => transaction.delete(device.ref));
    if (emailChange.get('authTime') !== authTime) {
      transaction.delete(emailChange.ref);
    }
    // A signed URL cannot be revoked, so `removeDeletedExport` removes the files that it refers to.
    transaction.delete(firestore.doc(`exportJobs/${userId}`));
  });

  // The revoked sessions keep their refresh tokens, since Authentication can only revoke all of them.
  // So the account must no longer depend on its auth user, which they can change or delete.
  await migrateSignInEmail(dependencies, { uid: userId });
}
