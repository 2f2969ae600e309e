import type { MonthKey } from '@fernday/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { useToday } from '@/hooks/device/useClock';
import { useJournalMonths } from '@/hooks/journal/useJournal';

import { MonthDay } from './MonthDay';
import { MonthGrid } from './MonthGrid';
import { MonthSummary } from './MonthSummary';

export function MonthPage({ monthKey }: { monthKey: MonthKey }): ReactNode {
  const today = useToday();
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
          />
        )}
      />
      <MonthSummary monthKey={monthKey} entries={entries} today={today} />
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
      <View className="mx-3.5 h-[88px] rounded-card bg-muted" />
    </Skeleton>
  );
}
