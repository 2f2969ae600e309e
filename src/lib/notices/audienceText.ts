import type { Visibility } from '@fernday/domain';
import { audienceStrings, visibilityNames } from '@fernday/strings';

import type { JournalEntry, PendingDay, SyncStatus } from '@/lib/journal/journalTypes';

/** Returns true when `syncStatus` is `waiting` with the reason `offline` or `unreachable`. */
export function isDisconnected(syncStatus: SyncStatus): boolean {
  return syncStatus.kind === 'waiting' && ['offline', 'unreachable'].includes(syncStatus.reason);
}

/** Returns who can still see what the change of `day` hides or replaces, or null when nobody can. */
export function formatRemainingAudience(day: PendingDay): string | null {
  const { audienceStatus, kind, storedVisibility, syncStatus } = day;
  if (audienceStatus.kind === 'narrowing') {
    const { serverVisibility } = audienceStatus;
    const endCondition = isDisconnected(syncStatus)
      ? audienceStrings.untilConnected
      : audienceStrings.untilSaved;
    return kind === 'edit'
      ? audienceStrings.formatEarlierVersionHint(serverVisibility, endCondition)
      : audienceStrings.formatStillVisibleHint(serverVisibility, endCondition);
  }
  return kind === 'edit' && storedVisibility !== 'private'
    ? audienceStrings.formatEarlierVersionHint(storedVisibility)
    : null;
}

/** Returns who sees the moment of `day` now, or null when that is the audience of `visibility`. */
export function formatPendingAudience(day: PendingDay, visibility: Visibility): string | null {
  const remainingAudience = formatRemainingAudience(day);
  if (remainingAudience !== null || day.audienceStatus.kind === 'confirmed') {
    return remainingAudience;
  }
  return day.syncStatus.kind === 'local-only'
    ? audienceStrings.localOnly
    : audienceStrings.formatWideningHint(visibility);
}

/**
 * Returns the name of `visibility` when `audienceStatus` is confirmed, or else a name for the
 * pending state.
 */
export function formatAudienceName(
  { audienceStatus, syncStatus }: Pick<JournalEntry, 'audienceStatus' | 'syncStatus'>,
  visibility: Visibility,
): string {
  if (audienceStatus.kind === 'narrowing') {
    return audienceStrings.formatNarrowingName(audienceStatus.serverVisibility);
  }
  if (audienceStatus.kind === 'confirmed') {
    return visibilityNames[visibility];
  }
  return syncStatus.kind === 'local-only'
    ? audienceStrings.localOnlyName
    : audienceStrings.formatWideningName(visibility);
}

/** Returns the wider of `visibility`, which the phone shows, and the one that the server can have. */
export function getWidestVisibility(
  { audienceStatus }: JournalEntry,
  visibility: Visibility,
): Visibility {
  return audienceStatus.kind === 'narrowing' ? audienceStatus.serverVisibility : visibility;
}
