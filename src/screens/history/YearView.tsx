import { addMonthsToKey, listMonthDates, type MonthKey } from '@fernday/domain';
import { historyStrings } from '@fernday/strings';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { RestoreNotice } from '@/components/history/RestoreNotice';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Pager } from '@/components/ui/Pager';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAdjacentYears } from '@/hooks/journal/useAdjacentYears';
import { useHistoryBounds } from '@/hooks/journal/useHistoryBounds';
import { useCompleteEntries } from '@/hooks/journal/useJournal';
import { useMonthRange } from '@/hooks/journal/useMonthRange';
import { useIsDateRestored } from '@/hooks/journal/useRestore';
import {
  clampMonthKey,
  getYear,
  listYearMonthKeys,
  MONTHS_PER_YEAR,
} from '@/lib/calendar/calendarDates';
import { getPeriodStatistics, type PeriodStatistics } from '@/lib/calendar/periodStatistics';

import { MoodCounts } from './MoodCounts';
import { PeriodActions } from './PeriodActions';
import { YEAR_MODES, type YearMode } from './YearDay';
import { YearPage } from './YearPage';
import { YearStepper } from './YearStepper';

const MODE_SEGMENTS = YEAR_MODES.map(value => ({ value, label: historyStrings.year.modes[value] }));

interface YearViewProps {
  /** A month of the year to show. */
  monthKey: MonthKey;
  onChange(monthKey: MonthKey): void;
  onOpenMonth(monthKey: MonthKey): void;
}

export function YearView({ monthKey, onChange, onOpenMonth }: YearViewProps): ReactNode {
  const monthRange = useMonthRange();
  const [mode, setMode] = useState<YearMode>('photos');
  const year = getYear(monthKey);
  const { previousYear, nextYear } = useAdjacentYears(year);
  const yearsByPageIndex = { [year - 1]: previousYear, [year + 1]: nextYear };
  const getPageYear = (pageIndex: number): number => yearsByPageIndex[pageIndex] ?? pageIndex;
  const isRestored = useIsDateRestored(`${year}-01-01`);
  const statistics = useYearStatistics(year);
  const totals = isRestored ? statistics : undefined;
  const caption =
    totals &&
    `${totals.entryCount} ${historyStrings.formatDayTotal(totals.entryCount, totals.elapsedDayCount)}`;

  function selectYear(selectedYear: number): void {
    const sameMonthKey = addMonthsToKey(monthKey, (selectedYear - year) * MONTHS_PER_YEAR);
    onChange(clampMonthKey(sameMonthKey, monthRange));
  }

  return (
    <ScreenScrollView>
      <View className="px-5">
        <YearStepper year={year} caption={caption} onChange={selectYear} />
      </View>
      {!isRestored && (
        <RestoreNotice body={historyStrings.restoreNotice.year} className="px-3.5 pb-3" />
      )}
      <Pager
        // A remount spreads the change of all 365 cells over several tasks.
        key={mode}
        index={year}
        minIndex={previousYear === undefined ? year : year - 1}
        maxIndex={nextYear === undefined ? year : year + 1}
        onChange={pageIndex => selectYear(getPageYear(pageIndex))}
        renderPage={pageIndex => (
          <YearPage year={getPageYear(pageIndex)} mode={mode} onOpenMonth={onOpenMonth} />
        )}
      />
      <View className="gap-2 px-4 pt-2">
        {mode === 'moods' && totals && <MoodCounts moodCounts={totals.moodCounts} />}
        <View className="flex-row flex-wrap gap-1.5">
          <SegmentedControl
            label={historyStrings.year.modeLabel}
            segments={MODE_SEGMENTS}
            value={mode}
            onChange={setMode}
            className="w-[150px] grow"
          />
          <PeriodActions
            unit="year"
            monthKey={monthKey}
            hasEntries={statistics?.entryCount !== 0}
          />
        </View>
      </View>
    </ScreenScrollView>
  );
}

/** Returns undefined until every month of `year` is loaded. */
function useYearStatistics(year: number): PeriodStatistics | undefined {
  const bounds = useHistoryBounds();
  const monthKeys = listYearMonthKeys(year);
  const entries = useCompleteEntries(monthKeys);
  return entries && getPeriodStatistics(monthKeys.flatMap(listMonthDates), entries, bounds);
}
