import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { useAdjacentYears } from '@/hooks/journal/useAdjacentYears';

import { PeriodStepper } from './PeriodStepper';
import { PeriodTitle } from './PeriodTitle';

interface YearStepperProps {
  year: number;
  caption?: string;
  onChange(year: number): void;
}

/** Steps through the years of the user's history, and skips the empty ones. */
export function YearStepper({ year, caption, onChange }: YearStepperProps): ReactNode {
  const { previousYear, nextYear } = useAdjacentYears(year);
  return (
    <PeriodStepper
      unit="year"
      hasPrevious={previousYear !== undefined}
      hasNext={nextYear !== undefined}
      onStep={offset => onChange((offset < 0 ? previousYear : nextYear) ?? year)}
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
