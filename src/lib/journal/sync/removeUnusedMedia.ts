import { uniq } from 'es-toolkit/array/uniq';

import type { PendingChange } from '@/lib/journal/outbox/pendingChangeFormat';

import type { SyncContext } from './syncContext';

/** Removes `unusedKeys` from the media store. Keys that are appended meanwhile stay in the change. */
export async function removeUnusedMedia(
  { outbox, services }: SyncContext,
  { localDate, unusedKeys }: PendingChange,
): Promise<void> {
  await Promise.all(uniq(unusedKeys).map(key => services.repositories.media.remove(key)));
  await outbox.updateChange(localDate, change => ({
    ...change,
    unusedKeys: change.unusedKeys.slice(unusedKeys.length),
  }));
}
