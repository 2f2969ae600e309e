import { getMonthKey, type MonthKey } from '@fernday/domain';
import { historyStrings } from '@fernday/strings';
import { type RouteProp, useRoute } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { DeferredMount } from '@/components/ui/DeferredMount';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useToday } from '@/hooks/device/useClock';
import { useMonthRange } from '@/hooks/journal/useMonthRange';
import { clampMonthKey } from '@/lib/calendar/calendarDates';
import type { TabParamList } from '@/lib/navigation/routes';
import { MapView } from '@/screens/places/MapView';

import { CalendarHeader } from './CalendarHeader';
import { CollapsibleHeader } from './CollapsibleHeader';
import { MonthView } from './MonthView';
import { TimelineView } from './TimelineView';
import { YearView } from './YearView';

const VIEW_NAMES = ['month', 'timeline', 'year', 'map'] as const;
type ViewName = (typeof VIEW_NAMES)[number];

const VIEW_SEGMENTS = VIEW_NAMES.map(value => ({ value, label: historyStrings.views[value] }));

/** The views share one month, so a change of view keeps the period. */
export function CalendarViews({ onOpenSearch }: { onOpenSearch(): void }): ReactNode {
  const today = useToday();
  const monthRange = useMonthRange();
  const [viewName, setViewName] = useState<ViewName>('month');
  const [headerHeight, setHeaderHeight] = useState(0);
  const [isHeaderHidden, setIsHeaderHidden] = useState(false);
  // Null follows the current month, also when it changes while the app is open.
  const [selectedKey, setSelectedKey] = useState<MonthKey | null>(null);
  const monthKey = clampMonthKey(selectedKey ?? getMonthKey(today), monthRange);

  function selectMonth(nextKey: MonthKey): void {
    setSelectedKey(nextKey === getMonthKey(today) ? null : nextKey);
  }

  function selectView(nextName: ViewName): void {
    setViewName(nextName);
    setIsHeaderHidden(false);
  }

  function openMonth(nextKey: MonthKey): void {
    selectMonth(nextKey);
    selectView('month');
  }

  const { params } = useRoute<RouteProp<TabParamList, 'Calendar'>>();
  const [appliedParams, setAppliedParams] = useState<typeof params>();
  if (params && params !== appliedParams) {
    setAppliedParams(params);
    openMonth(params.monthKey);
  }

  return (
    <>
      <CollapsibleHeader
        hiddenHeight={isHeaderHidden ? headerHeight : 0}
        onHeightChange={setHeaderHeight}
      >
        <CalendarHeader onOpenSearch={onOpenSearch} />
        <SegmentedControl
          label={historyStrings.viewLabel}
          segments={VIEW_SEGMENTS}
          value={viewName}
          onChange={selectView}
          className="mx-4 mb-2"
        />
      </CollapsibleHeader>
      <DeferredMount key={viewName}>
        {viewName === 'month' && <MonthView monthKey={monthKey} onChange={selectMonth} />}
        {viewName === 'timeline' && (
          <TimelineView
            monthKey={monthKey}
            headerHeight={headerHeight}
            onChange={selectMonth}
            onHeaderHiddenChange={setIsHeaderHidden}
          />
        )}
        {viewName === 'year' && (
          <YearView monthKey={monthKey} onChange={selectMonth} onOpenMonth={openMonth} />
        )}
        {viewName === 'map' && <MapView />}
      </DeferredMount>
    </>
  );
}
