import { listMonthDates, type MonthKey } from '@fernday/domain';
import { historyStrings } from '@fernday/strings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RestoreNotice } from '@/components/history/RestoreNotice';
import { Skeleton } from '@/components/ui/Skeleton';
import { useToday } from '@/hooks/device/useClock';
import { useJournalMonths, useJournalSummary } from '@/hooks/journal/useJournal';
import { useIncrementalMount } from '@/hooks/ui/useIncrementalMount';
import { getMonthStart } from '@/lib/calendar/calendarDates';
import { isDateRestored } from '@/lib/calendar/isDateRestored';

import { MonthDay } from './MonthDay';
import { MonthGrid } from './MonthGrid';
import { MonthSummary } from './MonthSummary';
import { PosterButton } from './PosterButton';

const DAYS_PER_BATCH = 16;

export function MonthPage({ monthKey }: { monthKey: MonthKey }): ReactNode {
  const today = useToday();
  const { restoreCursor } = useJournalSummary();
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
              today={today}
              isRestored={isDateRestored(localDate, restoreCursor)}
            />
          ) : (
            <DayPlaceholder />
          )
        }
      />
      {isDateRestored(getMonthStart(monthKey), restoreCursor) ? (
        <MonthSummary monthKey={monthKey} entries={entries} today={today} />
      ) : (
        <View className="gap-3 px-3.5">
          <RestoreNotice body={historyStrings.restoreNotice.month} />
          <PosterButton unit="month" monthKey={monthKey} />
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
      <View className="mx-3.5 h-36 rounded-card bg-muted" />
    </Skeleton>
  );
}
