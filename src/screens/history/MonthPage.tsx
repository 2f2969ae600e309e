import type { MonthKey } from '@fernday/domain';
import { historyStrings } from '@fernday/strings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RestoreNotice } from '@/components/history/RestoreNotice';
import { Skeleton } from '@/components/ui/Skeleton';
import { useToday } from '@/hooks/device/useClock';
import { useJournalMonths, useJournalSummary } from '@/hooks/journal/useJournal';
import { getMonthStart } from '@/lib/calendar/calendarDates';
import { isDateRestored } from '@/lib/calendar/isDateRestored';

import { MonthDay } from './MonthDay';
import { MonthGrid } from './MonthGrid';
import { MonthSummary } from './MonthSummary';
import { PosterButton } from './PosterButton';

export function MonthPage({ monthKey }: { monthKey: MonthKey }): ReactNode {
  const today = useToday();
  const { restoreCursor } = useJournalSummary();
  const [entries] = useJournalMonths([monthKey]);
  if (!entries) {
    return <MonthSkeleton monthKey={monthKey} />;
  }
  return (
    <View className="gap-4">
      <MonthGrid
        monthKey={monthKey}
        renderDay={localDate => (
          <MonthDay
            localDate={localDate}
            entry={entries.find(entry => entry.localDate === localDate)}
            today={today}
            isRestored={isDateRestored(localDate, restoreCursor)}
          />
        )}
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

export function MonthSkeleton({ monthKey }: { monthKey: MonthKey }): ReactNode {
  return (
    <Skeleton className="gap-4">
      <MonthGrid
        monthKey={monthKey}
        renderDay={() => <View className="m-0.5 flex-1 rounded-cell bg-muted" />}
      />
      <View className="mx-3.5 h-36 rounded-card bg-muted" />
    </Skeleton>
  );
}
