import type { LocalDate, MonthKey } from '@fernday/domain';
import { formatLocalDate } from '@fernday/strings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { useFirstWeekday } from '@/hooks/device/useLocale';
import { buildMonthGrid, getMonthStart, listWeekDates } from '@/lib/calendar/calendarDates';

interface MonthGridProps {
  monthKey: MonthKey;
  renderDay(localDate: LocalDate): ReactNode;
}

/** The minimum width keeps each of the seven columns 44 points wide on the smallest phones. */
export function MonthGrid({ monthKey, renderDay }: MonthGridProps): ReactNode {
  const firstWeekday = useFirstWeekday();
  return (
    <View className="w-[94%] min-w-[308px] self-center">
      <View aria-hidden className="flex-row pb-1.5 pt-0.5">
        {listWeekDates(getMonthStart(monthKey), firstWeekday).map(localDate => (
          <Text
            key={localDate}
            variant="micro"
            tone="muted"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            className="flex-1 text-center"
          >
            {formatLocalDate(localDate, 'weekdayInitial')}
          </Text>
        ))}
      </View>
      {buildMonthGrid(monthKey, firstWeekday).map((row, rowIndex) => (
        <View key={rowIndex} testID="month-row" className="flex-row">
          {row.map((localDate, columnIndex) => (
            <View key={columnIndex} className="aspect-[4/5] flex-1">
              {localDate !== null && renderDay(localDate)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
