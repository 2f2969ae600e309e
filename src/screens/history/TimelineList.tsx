import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { useBottomBar } from '@/hooks/ui/useBottomBar';
import { getRowKey, type TimelineRow } from '@/lib/calendar/timelineRows';
import type { JournalEntry } from '@/lib/journal/journalTypes';

import { MonthTitle } from './MonthTitle';

interface TimelineListProps extends Omit<FlashListProps<TimelineRow>, 'data' | 'renderItem'> {
  ref?: Ref<FlashListRef<TimelineRow>>;
  rows: readonly TimelineRow[];
  renderEntry(entry: JournalEntry): ReactNode;
}

export function TimelineList({ rows, renderEntry, ...props }: TimelineListProps): ReactNode {
  const { contentPadding } = useBottomBar();

  function renderRow({ item: row }: { item: TimelineRow }): ReactElement {
    return row.kind === 'heading' ? (
      <View className="px-5 pb-2.5 pt-2">
        <MonthTitle monthKey={row.monthKey} />
      </View>
    ) : (
      <View testID="timeline-row" className="px-3.5 pb-3">
        {renderEntry(row.entry)}
      </View>
    );
  }

  return (
    <FlashList
      testID="timeline"
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={row => row.kind}
      // Anchoring would leave a new moment, or the first search result, above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: contentPadding }}
      {...props}
    />
  );
}
