import { getMonthKey, type MonthKey } from '@fernday/domain';
import { historyStrings } from '@fernday/strings';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';

import { TabScreen } from '@/components/layout/TabScreen';
import { DeferredMount } from '@/components/ui/DeferredMount';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useToday } from '@/hooks/device/useClock';
import { useJournalSummary } from '@/hooks/journal/useJournal';
import { useMonthRange } from '@/hooks/journal/useMonthRange';
import { useIsRestorePaused } from '@/hooks/journal/useRestore';
import { clampMonthKey, getYear } from '@/lib/calendar/calendarDates';

import { EmptyCalendar } from './EmptyCalendar';
import { MonthView } from './MonthView';
import { SearchView } from './SearchView';
import { TimelineView } from './TimelineView';
import { YearView } from './YearView';

const VIEW_NAMES = ['month', 'timeline', 'year'] as const;
type ViewName = (typeof VIEW_NAMES)[number];

const VIEW_SEGMENTS = VIEW_NAMES.map(value => ({ value, label: historyStrings.views[value] }));

export function CalendarScreen(): ReactNode {
  const { entryCount, isRestoring } = useJournalSummary();
  const [isSearching, setIsSearching] = useState(false);
  const restoreStatus = useIsRestorePaused()
    ? historyStrings.restorePaused
    : historyStrings.restoring;
  const overline = isRestoring ? restoreStatus : historyStrings.formatOverline(entryCount);
  return (
    <TabScreen
      title={historyStrings.title}
      overline={overline}
      headerAction={
        entryCount > 0 &&
        !isSearching && (
          <IconButton
            icon={Search}
            label={historyStrings.search.open}
            onPress={() => setIsSearching(true)}
          />
        )
      }
    >
      {entryCount === 0 ? (
        <EmptyCalendar />
      ) : (
        <CalendarViews isSearching={isSearching} onCloseSearch={() => setIsSearching(false)} />
      )}
    </TabScreen>
  );
}

interface CalendarViewsProps {
  isSearching: boolean;
  onCloseSearch(): void;
}

/** Stays mounted during a search, so that closing it returns to the same view and month. */
function CalendarViews({ isSearching, onCloseSearch }: CalendarViewsProps): ReactNode {
  const today = useToday();
  const monthRange = useMonthRange();
  const [viewName, setViewName] = useState<ViewName>('month');
  // Null follows the current month, also when it changes while the app is open.
  const [selectedKey, setSelectedKey] = useState<MonthKey | null>(null);
  const monthKey = clampMonthKey(selectedKey ?? getMonthKey(today), monthRange);

  function showMonth(nextKey: MonthKey): void {
    setSelectedKey(nextKey === getMonthKey(today) ? null : nextKey);
    setViewName('month');
  }

  if (isSearching) {
    return <SearchView onClose={onCloseSearch} />;
  }
  return (
    <>
      <SegmentedControl
        label={historyStrings.viewLabel}
        segments={VIEW_SEGMENTS}
        value={viewName}
        onChange={setViewName}
        className="mx-4 mb-2"
      />
      <DeferredMount key={viewName}>
        {viewName === 'month' && <MonthView monthKey={monthKey} onChange={showMonth} />}
        {viewName === 'timeline' && <TimelineView />}
        {viewName === 'year' && (
          <YearView initialYear={getYear(monthKey)} onOpenMonth={showMonth} />
        )}
      </DeferredMount>
    </>
  );
}
