import { formatLocalDate, importReviewStrings } from '@fernday/strings';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { getMonthStart } from '@/lib/calendar/calendarDates';
import type { ImportReview } from '@/lib/import/importTypes';
import type { SourceDay } from '@/lib/import/sources/sourceTypes';

import { DayCell } from './DayCell';
import { DaySheet } from './DaySheet';
import { buildGridRows, type GridRow } from './gridRows';
import { getChosenCandidate } from './reviewSummary';

const DRAW_DISTANCE = 100;
const MAX_POOLED_ROW_COUNT = 2;

interface DayGridProps extends Pick<ImportReview, 'days' | 'choices'> {
  /** Shown above the first month. */
  notice: ReactNode;
}

export function DayGrid({ days, choices, notice }: DayGridProps): ReactNode {
  // Outlives `isSheetOpen`, so that the sheet keeps its content while it closes.
  const [selectedDay, setSelectedDay] = useState<SourceDay | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const firstDate = days[0]?.localDate;
  const lastDate = days.at(-1)?.localDate;

  function openDay(day: SourceDay): void {
    setSelectedDay(day);
    setIsSheetOpen(true);
  }

  function renderRow({ item: row, index }: ListRenderItemInfo<GridRow>): ReactElement {
    return row.kind === 'heading' ? (
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-5 pb-1.5 pt-3">
        <Text role="heading" weight="bold">
          {formatLocalDate(getMonthStart(row.monthKey), 'monthYear')}
        </Text>
        {index === 0 && (
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {importReviewStrings.hint}
          </Text>
        )}
      </View>
    ) : (
      <View className="flex-row px-3.5">
        {row.days.map((day, columnIndex) => (
          // A key that depends on the day would remount the cells of a recycled row.
          <DayCell
            key={columnIndex}
            day={day}
            chosenCandidate={getChosenCandidate(day, choices)}
            onOpen={openDay}
          />
        ))}
      </View>
    );
  }

  return (
    <View className="-mt-2 flex-1">
      <FlashList
        testID="import-grid"
        data={buildGridRows(days)}
        renderItem={renderRow}
        keyExtractor={row => row.key}
        getItemType={row => row.kind}
        // A mounted row requests its previews, also while it is off screen.
        drawDistance={DRAW_DISTANCE}
        maxItemsInRecyclePool={MAX_POOLED_ROW_COUNT}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View className="gap-3 px-4">
            <Text tone="muted" maxFontSizeMultiplier={COMPACT_FONT_SCALE} className="px-1">
              {firstDate && lastDate && importReviewStrings.formatMonthRange(firstDate, lastDate)}
            </Text>
            {notice}
          </View>
        }
      />
      {selectedDay && (
        <DaySheet
          isOpen={isSheetOpen}
          day={selectedDay}
          choices={choices}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
