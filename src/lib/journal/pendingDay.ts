import type { Moment } from '@fernday/domain';

import type { PendingDay } from './journalTypes';
import { getUploadDeadline, hasDetails } from './outbox/pendingChange';
import type { PendingChange } from './outbox/pendingChangeFormat';

/**
 * Returns the `kind` of the unsent edits in `change`, and the `deadline` after which the server
 * rejects them.
 */
export function describePendingChange(
  change: PendingChange,
  storedMoment: Moment | null,
): Pick<PendingDay, 'kind' | 'deadline'> {
  const { capture, deletion, taggedUserIds } = change;
  if (capture && !storedMoment) {
    return { kind: 'new-moment', deadline: getUploadDeadline(capture) };
  }
  const deadline = storedMoment?.sealAt ?? null;
  // The server accepts an empty list of tags at any time.
  const hasTags = taggedUserIds !== null && taggedUserIds.length > 0;
  if (capture || hasDetails(change) || hasTags) {
    return { kind: 'edit', deadline };
  }
  return deletion ? { kind: 'deletion', deadline } : { kind: 'visibility', deadline: null };
}
