import { addMonthsToKey, type MonthKey } from '@fernday/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Pager } from '@/components/ui/Pager';
import { useMonthRange } from '@/hooks/journal/useMonthRange';
import { getMonthIndex } from '@/lib/calendar/calendarDates';

import { MonthPage } from './MonthPage';
import { MonthPicker } from './MonthPicker';
import { PeriodStepper } from './PeriodStepper';

interface MonthViewProps {
  monthKey: MonthKey;
  onChange(monthKey: MonthKey): void;
}

export function MonthView({ monthKey, onChange }: MonthViewProps): ReactNode {
  const { firstMonthKey, lastMonthKey } = useMonthRange();
  const monthIndex = getMonthIndex(monthKey);
  const getPageKey = (index: number): MonthKey => addMonthsToKey(monthKey, index - monthIndex);
  return (
    <ScreenScrollView>
      <View className="px-5">
        <PeriodStepper
          unit="month"
          hasPrevious={monthKey > firstMonthKey}
          hasNext={monthKey < lastMonthKey}
          onStep={offset => onChange(addMonthsToKey(monthKey, offset))}
        >
          <MonthPicker monthKey={monthKey} onSelect={onChange} />
        </PeriodStepper>
      </View>
      <Pager
        index={monthIndex}
        minIndex={getMonthIndex(firstMonthKey)}
        maxIndex={getMonthIndex(lastMonthKey)}
        onChange={index => onChange(getPageKey(index))}
        renderPage={index => <MonthPage monthKey={getPageKey(index)} />}
      />
    </ScreenScrollView>
  );
}
