import type { MonthKey } from '@fernday/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useJournalMonths } from '@/hooks/journal/useJournal';
import { useIncrementalMount } from '@/hooks/ui/useIncrementalMount';
import { listYearMonthKeys } from '@/lib/calendar/calendarDates';

import { YearMonth } from './YearMonth';

const MONTHS_PER_BATCH = 2;

interface YearPageProps {
  year: number;
  onOpenMonth(monthKey: MonthKey): void;
}

export function YearPage({ year, onOpenMonth }: YearPageProps): ReactNode {
  const monthKeys = listYearMonthKeys(year);
  const months = useJournalMonths(monthKeys);
  const loadedKeys = monthKeys.filter((_, index) => months[index] !== undefined);
  const mountedKeys = useIncrementalMount(loadedKeys, MONTHS_PER_BATCH);
  return (
    <View className="flex-row flex-wrap gap-y-3 px-3">
      {monthKeys.map((monthKey, index) => (
        <YearMonth
          key={monthKey}
          monthKey={monthKey}
          entries={mountedKeys.has(monthKey) ? months[index] : undefined}
          onOpen={onOpenMonth}
        />
      ))}
    </View>
  );
}
