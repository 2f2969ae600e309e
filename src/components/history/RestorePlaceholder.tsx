import { historyStrings } from '@fernday/strings';
import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { UnreachableState } from '@/components/ui/UnreachableState';
import { useSession } from '@/hooks/app/useSession';
import { useIsOnline } from '@/hooks/device/useDeviceState';
import { useJournalSummary } from '@/hooks/journal/useJournal';

/** Replaces content that is not restored yet with `skeleton`, or with the cause of a pause. */
export function RestorePlaceholder({ skeleton }: { skeleton: ReactNode }): ReactNode {
  const { journal } = useSession();
  const { restoreError } = useJournalSummary();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <UnreachableState
        title={historyStrings.restorePausedTitle}
        body={historyStrings.restorePausedBody}
      />
    );
  }
  return restoreError ? (
    <ErrorState error={restoreError} onRetry={journal.retryRestore} />
  ) : (
    skeleton
  );
}
