import type { LocalDate, Moment } from '@fernday/domain';
import { formatFullDate, importedMomentStrings } from '@fernday/strings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MomentEditor } from '@/components/editor/MomentEditor';
import { RestorePlaceholder } from '@/components/history/RestorePlaceholder';
import { CaptureChoiceNotice } from '@/components/notices/CaptureChoiceNotice';
import { PendingDayNotice } from '@/components/notices/PendingDayNotice';
import { RetainedContentNotice } from '@/components/notices/RetainedContentNotice';
import { useRetainedContent, useUnsavedContents } from '@/components/notices/useDayContents';
import { useDelayedDay } from '@/components/notices/useDelayedDays';
import { useIsSealed, useToday } from '@/hooks/device/useClock';
import { useJournalEntry } from '@/hooks/journal/useJournal';
import { useIsDateRestored } from '@/hooks/journal/useRestore';
import { useCaptureTime } from '@/hooks/moment/useCaptureTime';
import type { JournalEntry } from '@/lib/journal/journalTypes';

import { OwnAudienceChip } from './AudienceChips';
import { HiddenDayLabel } from './HiddenDayLabel';
import { MomentHeading } from './MomentHeading';
import { MomentPage } from './MomentPage';
import { MomentSkeleton, MomentUnavailable } from './MomentPlaceholders';
import { MomentSummary } from './MomentSummary';
import { UnsavedContentCard } from './UnsavedContentCard';

interface PageProps {
  isCurrent: boolean;
  onEditNote(moment: Moment): void;
}

export function OwnMomentPage({
  localDate,
  ...props
}: PageProps & { localDate: LocalDate }): ReactNode {
  const entry = useJournalEntry(localDate);
  const isRestored = useIsDateRestored(localDate);
  if (entry) {
    return <EntryPage entry={entry} {...props} />;
  }
  if (entry === null && !isRestored) {
    return <RestorePlaceholder skeleton={<MomentSkeleton />} />;
  }
  return entry === undefined ? <MomentSkeleton /> : <MomentUnavailable />;
}

function EntryPage({
  entry,
  isCurrent,
  onEditNote,
}: PageProps & { entry: JournalEntry }): ReactNode {
  const today = useToday();
  const isSealed = useIsSealed(entry);
  const captureTime = useCaptureTime(entry);
  const isSealedAndSaved = isSealed && entry.syncStatus.kind === 'saved';
  const delayedDay = useDelayedDay(entry.localDate);
  const retainedContent = useRetainedContent(entry.localDate);
  const unsavedContents = useUnsavedContents(entry.localDate);
  const hasRetainedNotice = retainedContent !== undefined && !retainedContent.isNoticeDismissed;
  const hasNotice = delayedDay !== undefined || hasRetainedNotice || unsavedContents.length > 0;
  const sealedPanelKind = hasNotice ? 'summaryWithNotice' : 'summary';
  return (
    <MomentPage
      moment={entry}
      syncStatus={isSealedAndSaved ? undefined : entry.syncStatus}
      isCurrent={isCurrent}
      panelKind={isSealed ? sealedPanelKind : 'editor'}
    >
      <MomentHeading
        title={formatFullDate(entry.localDate, today)}
        subtitle={
          entry.importedFrom
            ? importedMomentStrings.formatSubtitle(captureTime, entry.importedFrom)
            : captureTime
        }
        mood={isSealed ? entry.mood : null}
      />
      <HiddenDayLabel localDate={entry.localDate} />
      {delayedDay && <PendingDayNotice day={delayedDay} />}
      {isSealed ? (
        <MomentSummary moment={entry} audienceChip={<OwnAudienceChip entry={entry} />} />
      ) : (
        <View className="-mx-2">
          <MomentEditor moment={entry} onEditNote={() => onEditNote(entry)} />
        </View>
      )}
      {hasRetainedNotice && <RetainedContentNotice content={retainedContent} />}
      {unsavedContents.map(content =>
        content.canBeChosen ? (
          <CaptureChoiceNotice key={content.id} content={content} />
        ) : (
          <UnsavedContentCard key={content.id} content={content} entry={entry} />
        ),
      )}
    </MomentPage>
  );
}
