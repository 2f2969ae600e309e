import { createHash } from 'node:crypto';

import type { ExportContext } from './exportContext';
import { readExportedAccount } from './readExportedAccount';

/**
 * Returns a hash that changes with the content of an export, without reading every moment: a write
 * changes the latest `updatedAt`, and a deletion changes the count.
 */
export async function computeFingerprint(context: ExportContext): Promise<string> {
  const moments = context.firestore.collection('moments').where('ownerId', '==', context.userId);
  const [account, momentCount, latestMoments] = await Promise.all([
    readExportedAccount(context),
    moments.count().get(),
    moments.orderBy('updatedAt', 'desc').limit(1).get(),
  ]);
  const inputs = [
    account,
    context.user.avatarValue,
    momentCount.data(),
    latestMoments.docs[0]?.get('updatedAt'),
  ];
  return createHash('sha256').update(JSON.stringify(inputs)).digest('hex');
}
