import { todayStrings } from '@fernday/strings';
import type { ReactNode } from 'react';

import { MomentEditor } from '@/components/editor/MomentEditor';
import { VisibilitySelector } from '@/components/editor/VisibilitySelector';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useIsSealed } from '@/hooks/device/useClock';
import type { JournalEntry } from '@/lib/journal/journalTypes';

interface TodayDetailsProps {
  entry: JournalEntry;
  onEditNote(): void;
}

/** Today's moment is already sealed when the user has travelled west and the date repeats. */
export function TodayDetails({ entry, onEditNote }: TodayDetailsProps): ReactNode {
  const isSealed = useIsSealed(entry);
  if (!isSealed) {
    return <MomentEditor moment={entry} onEditNote={onEditNote} />;
  }
  return (
    <Card className="gap-3 p-3.5">
      {entry.note !== null && <Text>{entry.note}</Text>}
      <Text variant="label" weight="medium" tone="muted">
        {todayStrings.sealedHint}
      </Text>
      <VisibilitySelector moment={entry} />
    </Card>
  );
}
