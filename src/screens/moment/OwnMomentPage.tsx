import type { LocalDate, Moment } from '@fernday/domain';
import { formatFullDate } from '@fernday/strings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MomentEditor } from '@/components/editor/MomentEditor';
import { SyncNotice } from '@/components/moment/SyncNotice';
import { useIsSealed, useToday } from '@/hooks/device/useClock';
import { useJournalEntry, useJournalSummary } from '@/hooks/journal/useJournal';
import { useCaptureTime } from '@/hooks/moment/useCaptureTime';
import type { JournalEntry } from '@/lib/journal/journalTypes';

import { MomentHeading } from './MomentHeading';
import { MomentPage } from './MomentPage';
import { MomentSkeleton, MomentUnavailable } from './MomentPlaceholders';
import { MomentSummary } from './MomentSummary';

interface PageProps {
  isCurrent: boolean;
  onEditNote(moment: Moment): void;
}

export function OwnMomentPage({
  localDate,
  ...props
}: PageProps & { localDate: LocalDate }): ReactNode {
  const entry = useJournalEntry(localDate);
  const { isRestoring } = useJournalSummary();
  if (entry) {
    return <EntryPage entry={entry} {...props} />;
  }
  return entry === undefined || isRestoring ? <MomentSkeleton /> : <MomentUnavailable />;
}

function EntryPage({
  entry,
  isCurrent,
  onEditNote,
}: PageProps & { entry: JournalEntry }): ReactNode {
  const today = useToday();
  const isSealed = useIsSealed(entry);
  const captureTime = useCaptureTime(entry);
  const isSettled = isSealed && entry.syncStatus.kind === 'saved';
  const sealedPanelKind = entry.syncStatus.kind === 'local-only' ? 'summaryWithNotice' : 'summary';
  return (
    <MomentPage
      moment={entry}
      syncStatus={isSettled ? undefined : entry.syncStatus}
      isCurrent={isCurrent}
      panelKind={isSealed ? sealedPanelKind : 'editor'}
    >
      <MomentHeading
        title={formatFullDate(entry.localDate, today)}
        subtitle={captureTime}
        mood={isSealed ? entry.mood : null}
      />
      <SyncNotice entry={entry} />
      {isSealed ? (
        <MomentSummary moment={entry} isOwner />
      ) : (
        <View className="-mx-2">
          <MomentEditor moment={entry} onEditNote={() => onEditNote(entry)} />
        </View>
      )}
    </MomentPage>
  );
}
