import { getMonthKey, type MonthKey } from '@fernday/domain';
import { formatLocalDate, historyStrings } from '@fernday/strings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PASS_THROUGH_STYLE } from '@/components/ui/passThroughStyle';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/hooks/device/useClock';
import { useMonthRange } from '@/hooks/journal/useMonthRange';
import { useIsDateRestored } from '@/hooks/journal/useRestore';
import { getMonthStart, isMonthInRange } from '@/lib/calendar/calendarDates';

interface YearMonthProps {
  monthKey: MonthKey;
  entryCount: number;
  onOpen(monthKey: MonthKey): void;
  /** The days, which wrap in seven columns. */
  children: ReactNode;
}

/** The month's button lies behind its days, so a tap anywhere but on a filled day opens the month. */
export function YearMonth({ monthKey, entryCount, onOpen, children }: YearMonthProps): ReactNode {
  const isCurrent = monthKey === getMonthKey(useToday());
  const isInRange = isMonthInRange(monthKey, useMonthRange());
  const isRestored = useIsDateRestored(getMonthStart(monthKey));
  const rangeTone = isInRange ? 'default' : 'muted';
  return (
    <View className="w-[33.33%] px-[3px] pt-[18px]">
      <Touchable
        aria-label={
          isRestored
            ? historyStrings.month.formatMonthLabel(monthKey, entryCount)
            : historyStrings.month.formatUnrestoredLabel(monthKey)
        }
        disabled={!isInRange}
        onPress={() => onOpen(monthKey)}
        className="absolute inset-0 px-[3px]"
      >
        <Text
          variant="micro"
          weight="bold"
          tone={isCurrent ? 'accent' : rangeTone}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {formatLocalDate(getMonthStart(monthKey), 'shortMonth')}
        </Text>
      </Touchable>
      <View
        className="aspect-[7/5] w-full flex-row flex-wrap content-start overflow-hidden rounded-md"
        style={PASS_THROUGH_STYLE}
      >
        {children}
      </View>
    </View>
  );
}
