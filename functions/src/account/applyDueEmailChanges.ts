import { getErrorReason } from '@fernday/domain';
import { getChangeResultText } from '@fernday/strings';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { processDocuments } from '../core/paging';
import type { Dependencies } from '../dependencies';
import { applyEmailChange } from './emailChanges';

async function applyDueChange(
  dependencies: Dependencies,
  change: QueryDocumentSnapshot,
): Promise<void> {
  const { mailer } = dependencies;
  const newEmail: string = change.get('newEmail');
  const authTime: number = change.get('authTime');
  try {
    await applyEmailChange(
      dependencies,
      { userId: change.id, authTime, deviceToken: null },
      newEmail,
    );
    await mailer.send({ to: newEmail, ...getChangeResultText('applied') });
  } catch (error) {
    if (getErrorReason(error) !== 'email-taken') {
      throw error;
    }
    await change.ref.delete();
    await mailer.send({ to: newEmail, ...getChangeResultText('email-taken') });
  }
}

/** Applies each scheduled change whose `dueAt` is at or before `now`, and e-mails `newEmail`. */
export function applyDueEmailChanges(dependencies: Dependencies, now: Date): Promise<void> {
  const dueChanges = dependencies.firestore.collection('emailChanges').where('dueAt', '<=', now);
  return processDocuments(dependencies.logger, dueChanges, change =>
    applyDueChange(dependencies, change),
  );
}
