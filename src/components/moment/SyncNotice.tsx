import { commonStrings, errorMessages, syncStrings } from '@fernday/strings';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useSession } from '@/hooks/app/useSession';
import type { JournalEntry } from '@/lib/journal/journalTypes';

import { DiscardSheet } from './DiscardSheet';
import { SYNC_STATUS_ICONS } from './momentIcons';

/** Explains a failed or local-only entry. Renders nothing for any other status. */
export function SyncNotice({
  entry: { localDate, syncStatus },
}: {
  entry: JournalEntry;
}): ReactNode {
  const { journal } = useSession();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const icon = SYNC_STATUS_ICONS[syncStatus.kind];

  if (syncStatus.kind === 'local-only') {
    return (
      <Notice
        icon={icon}
        iconColor="orange"
        title={syncStrings.localOnlyTitle}
        body={syncStrings.localOnlyBody}
      />
    );
  }
  return (
    syncStatus.kind === 'failed' && (
      <Notice
        icon={icon}
        iconColor="red"
        title={syncStrings.refusedTitle}
        body={errorMessages[syncStatus.reason]}
      >
        <Button
          label={commonStrings.retry}
          variant="tinted"
          size="small"
          onPress={() => journal.retrySync(localDate)}
        />
        <Button
          label={syncStrings.discard}
          variant="destructiveTinted"
          size="small"
          onPress={() => setIsDiscarding(true)}
        />
        <DiscardSheet
          isOpen={isDiscarding}
          onDiscard={() => journal.discardChanges(localDate)}
          onClose={() => setIsDiscarding(false)}
        />
      </Notice>
    )
  );
}
