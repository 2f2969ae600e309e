import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { useMonthRange } from '@/hooks/journal/useMonthRange';
import { getYear } from '@/lib/calendar/calendarDates';

import { PeriodStepper } from './PeriodStepper';
import { PeriodTitle } from './PeriodTitle';

interface YearStepperProps {
  year: number;
  caption?: string;
  onChange(year: number): void;
}

/** Steps through the years of the user's history. */
export function YearStepper({ year, caption, onChange }: YearStepperProps): ReactNode {
  const { firstMonthKey, lastMonthKey } = useMonthRange();
  return (
    <PeriodStepper
      unit="year"
      hasPrevious={year > getYear(firstMonthKey)}
      hasNext={year < getYear(lastMonthKey)}
      onStep={offset => onChange(year + offset)}
    >
      <View className="shrink flex-row flex-wrap items-baseline gap-x-2.5">
        <PeriodTitle title={String(year)} />
        <Text
          variant="label"
          weight="regular"
          tone="muted"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {caption}
        </Text>
      </View>
    </PeriodStepper>
  );
}
