import { formatLocalDate, historyStrings } from '@fernday/strings';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { RestoreNotice } from '@/components/history/RestoreNotice';
import { Text } from '@/components/ui/Text';
import { useJournalSummary } from '@/hooks/journal/useJournal';
import { buildTimelineRows } from '@/lib/calendar/timelineRows';

import { MonthTitle } from './MonthTitle';
import { TimelineCard, TimelineCardSkeleton } from './TimelineCard';
import { TimelineList } from './TimelineList';
import { useTimelineEntries } from './useTimelineEntries';

const MONTHS_PER_PAGE = 2;
const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

export function TimelineView(): ReactNode {
  const { isRestoring } = useJournalSummary();
  const [monthCount, setMonthCount] = useState(MONTHS_PER_PAGE);
  const [topRowIndex, setTopRowIndex] = useState(0);
  const { entries, isLoading, hasOlderMonths } = useTimelineEntries(monthCount);
  // The bar above the list names the topmost month, so it replaces the first heading.
  const rows = buildTimelineRows(entries).slice(1);
  const titleMonthKey = rows[topRowIndex]?.monthKey;
  const oldestEntry = isLoading || hasOlderMonths ? undefined : entries.at(-1);

  function loadOlderMonths(): void {
    if (hasOlderMonths && !isLoading) {
      setMonthCount(monthCount + MONTHS_PER_PAGE);
    }
  }

  return (
    <>
      <View className="min-h-11 justify-center px-5 pb-1">
        {titleMonthKey && <MonthTitle monthKey={titleMonthKey} />}
      </View>
      <TimelineList
        rows={rows}
        renderEntry={entry => <TimelineCard entry={entry} />}
        onEndReached={loadOlderMonths}
        onEndReachedThreshold={3}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems }) =>
          setTopRowIndex(index => viewableItems[0]?.index ?? index)
        }
        ListHeaderComponent={
          isRestoring ? (
            <RestoreNotice body={historyStrings.restoreNotice.timeline} className="px-3.5 pb-3" />
          ) : null
        }
        ListFooterComponent={
          oldestEntry ? (
            <Text variant="caption" tone="muted" className="px-5 py-3 text-center">
              {isRestoring
                ? historyStrings.timeline.unrestoredEnd
                : historyStrings.timeline.formatStartDate(
                    formatLocalDate(oldestEntry.localDate, 'dayShortMonthYear'),
                  )}
            </Text>
          ) : (
            <TimelineCardSkeleton />
          )
        }
      />
    </>
  );
}
