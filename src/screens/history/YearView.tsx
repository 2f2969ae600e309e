import { listMonthDates, type MonthKey } from '@fernday/domain';
import { historyStrings } from '@fernday/strings';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { RestoreNotice } from '@/components/history/RestoreNotice';
import { YearStepper } from '@/components/history/YearStepper';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Pager } from '@/components/ui/Pager';
import { useJournalMonths } from '@/hooks/journal/useJournal';
import { useMonthRange } from '@/hooks/journal/useMonthRange';
import { useIsDateRestored } from '@/hooks/journal/useRestore';
import { getYear, listYearMonthKeys } from '@/lib/calendar/calendarDates';

import { PosterButton } from './PosterButton';
import { YearPage } from './YearPage';

interface YearViewProps {
  initialYear: number;
  onOpenMonth(monthKey: MonthKey): void;
}

export function YearView({ initialYear, onOpenMonth }: YearViewProps): ReactNode {
  const { firstMonthKey, lastMonthKey } = useMonthRange();
  const [year, setYear] = useState(initialYear);
  const isRestored = useIsDateRestored(`${year}-01-01`);
  const caption = useEntryCountCaption(year);
  return (
    <ScreenScrollView>
      <View className="px-5">
        <YearStepper year={year} caption={isRestored ? caption : undefined} onChange={setYear} />
      </View>
      {!isRestored && (
        <RestoreNotice body={historyStrings.restoreNotice.year} className="px-3.5 pb-3" />
      )}
      <Pager
        index={year}
        minIndex={getYear(firstMonthKey)}
        maxIndex={getYear(lastMonthKey)}
        onChange={setYear}
        renderPage={pageYear => <YearPage year={pageYear} onOpenMonth={onOpenMonth} />}
      />
      <PosterButton unit="year" monthKey={`${year}-12`} className="mx-4 mt-3" />
    </ScreenScrollView>
  );
}

/** Returns undefined until every month of `year` is loaded. */
function useEntryCountCaption(year: number): string | undefined {
  const monthKeys = listYearMonthKeys(year);
  const months = useJournalMonths(monthKeys);
  return months.includes(undefined)
    ? undefined
    : historyStrings.year.formatDayCount(
        months.flat().length,
        monthKeys.flatMap(listMonthDates).length,
      );
}
