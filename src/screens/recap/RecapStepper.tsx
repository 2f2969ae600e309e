import { addLocalDays, getMonthKey, type LocalDate } from '@fernday/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MonthPicker } from '@/components/history/MonthPicker';
import { PeriodStepper } from '@/components/history/PeriodStepper';
import { PeriodTitle } from '@/components/history/PeriodTitle';
import { useToday } from '@/hooks/device/useClock';
import { useMonthRange } from '@/hooks/journal/useMonthRange';
import { getMonthStart } from '@/lib/calendar/calendarDates';
import { getPeriodName, type RecapPeriod } from '@/lib/recap/recapPeriod';

interface RecapStepperProps {
  period: RecapPeriod;
  selectedDate: LocalDate;
  /** Receives a date within the chosen period. */
  onSelect(localDate: LocalDate): void;
}

export function RecapStepper({ period, selectedDate, onSelect }: RecapStepperProps): ReactNode {
  const today = useToday();
  const { firstMonthKey } = useMonthRange();
  const { unit, startDate, endDate } = period;
  const { title, subtitle } = getPeriodName(period);
  return (
    <View className="px-1">
      <PeriodStepper
        unit={unit}
        hasPrevious={startDate > getMonthStart(firstMonthKey)}
        hasNext={endDate < today}
        onStep={offset => onSelect(addLocalDays(offset < 0 ? startDate : endDate, offset))}
      >
        {unit === 'year' ? (
          <PeriodTitle title={title} />
        ) : (
          <MonthPicker
            monthKey={getMonthKey(selectedDate)}
            onSelect={monthKey => onSelect(getMonthStart(monthKey))}
          >
            <PeriodTitle title={title} subtitle={unit === 'month' ? subtitle : undefined} />
          </MonthPicker>
        )}
      </PeriodStepper>
    </View>
  );
}
