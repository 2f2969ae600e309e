import type { MonthKey } from '@fernday/domain';
import pLimit from 'p-limit';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useJournalMonths } from '@/hooks/journal/useJournal';
import { useIncrementalMount } from '@/hooks/ui/useIncrementalMount';
import { listYearMonthKeys } from '@/lib/calendar/calendarDates';

import type { YearMode } from './YearDay';
import { YearMonth } from './YearMonth';
import { YearMonthDays } from './YearMonthDays';

const MONTHS_PER_BATCH = 2;
/** Keeps the download queue short, so that the next screen's thumbnails do not wait for a year's. */
const MONTH_DOWNLOAD_CONCURRENCY = 2;

interface YearPageProps {
  year: number;
  mode: YearMode;
  onOpenMonth(monthKey: MonthKey): void;
}

export function YearPage({ year, mode, onOpenMonth }: YearPageProps): ReactNode {
  const monthKeys = listYearMonthKeys(year);
  const months = useJournalMonths(monthKeys);
  const [enqueueLoad] = useState(() => pLimit(MONTH_DOWNLOAD_CONCURRENCY));
  const loadedKeys = monthKeys.filter((_, index) => months[index] !== undefined);
  const mountedKeys = useIncrementalMount(loadedKeys, MONTHS_PER_BATCH);
  return (
    <View className="flex-row flex-wrap gap-y-1.5 px-[13px]">
      {monthKeys.map((monthKey, index) => {
        const entries = months[index];
        return (
          <YearMonth
            key={monthKey}
            monthKey={monthKey}
            entryCount={entries?.length ?? 0}
            onOpen={onOpenMonth}
          >
            {entries && mountedKeys.has(monthKey) ? (
              <YearMonthDays
                monthKey={monthKey}
                entries={entries}
                mode={mode}
                enqueueLoad={enqueueLoad}
              />
            ) : (
              <View className="pointer-events-none h-full w-full bg-muted/50" />
            )}
          </YearMonth>
        );
      })}
    </View>
  );
}
