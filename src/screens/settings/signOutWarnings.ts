import type { LocalDate } from '@fernday/domain';

import type { PendingDay } from '@/lib/journal/journalTypes';

/** In the order of display. `globe` and `friends` name an audience that can still see a moment. */
const WARNING_KINDS = [
  'globe',
  'friends',
  'deletion',
  'new-moment',
  'local-only',
  'edit',
  'visibility',
] as const;
export type SignOutWarningKind = (typeof WARNING_KINDS)[number];

interface SignOutWarning {
  kind: SignOutWarningKind;
  localDates: LocalDate[];
}

function listWarningKinds({ kind, syncStatus, audienceStatus }: PendingDay): SignOutWarningKind[] {
  if (audienceStatus.kind === 'narrowing') {
    const audience = audienceStatus.serverVisibility === 'globe' ? 'globe' : 'friends';
    return kind === 'visibility' ? [audience] : [audience, kind];
  }
  return [syncStatus.kind === 'local-only' ? 'local-only' : kind];
}

/** Groups `pendingDays` by what happens to them while the user is signed out. */
export function listSignOutWarnings(pendingDays: readonly PendingDay[]): SignOutWarning[] {
  return WARNING_KINDS.map(kind => ({
    kind,
    localDates: pendingDays
      .filter(day => listWarningKinds(day).includes(kind))
      .map(day => day.localDate),
  })).filter(({ localDates }) => localDates.length > 0);
}
