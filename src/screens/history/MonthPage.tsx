import { listMonthDates, type MonthKey } from '@fernday/domain';
import { historyStrings } from '@fernday/strings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RestoreNotice } from '@/components/history/RestoreNotice';
import { Skeleton } from '@/components/ui/Skeleton';
import { useHistoryBounds } from '@/hooks/journal/useHistoryBounds';
import { useJournalMonths } from '@/hooks/journal/useJournal';
import { useIncrementalMount } from '@/hooks/ui/useIncrementalMount';
import { getMonthStart } from '@/lib/calendar/calendarDates';
import { isDateRestored } from '@/lib/calendar/isDateRestored';

import { MonthDay } from './MonthDay';
import { MonthGrid } from './MonthGrid';
import { MonthSummary } from './MonthSummary';
import { PeriodActions } from './PeriodActions';

const DAYS_PER_BATCH = 16;

export function MonthPage({ monthKey }: { monthKey: MonthKey }): ReactNode {
  const bounds = useHistoryBounds();
  const [entries] = useJournalMonths([monthKey]);
  const mountedDates = useIncrementalMount(entries ? listMonthDates(monthKey) : [], DAYS_PER_BATCH);
  if (!entries || mountedDates.size === 0) {
    return <MonthSkeleton monthKey={monthKey} />;
  }
  return (
    <View className="gap-4">
      <MonthGrid
        monthKey={monthKey}
        renderDay={localDate =>
          mountedDates.has(localDate) ? (
            <MonthDay
              localDate={localDate}
              entry={entries.find(entry => entry.localDate === localDate)}
              bounds={bounds}
            />
          ) : (
            <DayPlaceholder />
          )
        }
      />
      {isDateRestored(getMonthStart(monthKey), bounds.restoreCursor) ? (
        <MonthSummary monthKey={monthKey} entries={entries} bounds={bounds} />
      ) : (
        <View className="gap-3 px-3.5">
          <RestoreNotice body={historyStrings.restoreNotice.month} />
          <PeriodActions unit="month" monthKey={monthKey} hasEntries={entries.length > 0} />
        </View>
      )}
    </View>
  );
}

function DayPlaceholder(): ReactNode {
  return <View className="m-0.5 flex-1 rounded-cell bg-muted" />;
}

export function MonthSkeleton({ monthKey }: { monthKey: MonthKey }): ReactNode {
  return (
    <Skeleton className="gap-4">
      <MonthGrid monthKey={monthKey} renderDay={() => <DayPlaceholder />} />
      <View className="mx-3.5 h-[116px] rounded-card bg-muted" />
    </Skeleton>
  );
}
