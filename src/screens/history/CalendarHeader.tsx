import { historyStrings } from '@fernday/strings';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import { TabHeader } from '@/components/layout/TabScreen';
import { IconButton } from '@/components/ui/IconButton';
import { useJournalSummary } from '@/hooks/journal/useJournal';
import { useIsRestorePaused, useIsRestoring } from '@/hooks/journal/useRestore';

export function CalendarHeader({ onOpenSearch }: { onOpenSearch?(): void }): ReactNode {
  const { entryCount } = useJournalSummary();
  const isRestoring = useIsRestoring();
  const restoreStatus = useIsRestorePaused()
    ? historyStrings.restorePaused
    : historyStrings.restoring;
  return (
    <TabHeader
      title={historyStrings.title}
      overline={isRestoring ? restoreStatus : historyStrings.formatOverline(entryCount)}
      headerAction={
        onOpenSearch && (
          <IconButton icon={Search} label={historyStrings.search.open} onPress={onOpenSearch} />
        )
      }
    />
  );
}
