import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { useBottomBar } from '@/hooks/ui/useBottomBar';
import type { JournalEntry } from '@/lib/journal/journalTypes';
import { getRowKey, type ResultRow } from '@/lib/search/resultRows';

import { MonthTitle } from './MonthTitle';

interface SearchResultListProps extends Omit<FlashListProps<ResultRow>, 'data' | 'renderItem'> {
  ref?: Ref<FlashListRef<ResultRow>>;
  rows: readonly ResultRow[];
  renderEntry(entry: JournalEntry): ReactNode;
}

export function SearchResultList({
  rows,
  renderEntry,
  ...props
}: SearchResultListProps): ReactNode {
  const { contentPadding } = useBottomBar();

  function renderRow({ item: row }: { item: ResultRow }): ReactElement {
    return row.kind === 'heading' ? (
      <View className="px-5 pb-2.5 pt-2">
        <MonthTitle monthKey={row.monthKey} />
      </View>
    ) : (
      <View testID="search-result" className="px-3.5 pb-3">
        {renderEntry(row.entry)}
      </View>
    );
  }

  return (
    <FlashList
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
