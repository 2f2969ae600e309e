import { historyStrings, playStrings } from '@fernday/strings';
import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import Play from 'lucide-react-native/icons/play';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useDeferredValue, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { RestoreNotice } from '@/components/history/RestoreNotice';
import { BadgedCharacterArt } from '@/components/ui/Artwork';
import { Button } from '@/components/ui/Button';
import { DeferredMount } from '@/components/ui/DeferredMount';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useAllEntries } from '@/hooks/journal/useAllEntries';
import { useIsRestoring } from '@/hooks/journal/useRestore';
import { useOpenPlay } from '@/hooks/moment/useOpenPlay';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useBackButton } from '@/hooks/ui/useBackButton';
import { buildResultRows, type ResultRow } from '@/lib/search/resultRows';
import {
  EMPTY_SEARCH_FILTER,
  isFilterActive,
  searchEntries,
  type SearchFilter,
} from '@/lib/search/searchEntries';

import { MoodFilter } from './MoodFilter';
import { SearchOptions } from './SearchOptions';
import { SearchResult, SearchResultsSkeleton } from './SearchResult';
import { SearchResultList } from './SearchResultList';
import { useEntryNames } from './useEntryNames';

const strings = historyStrings.search;

/** The list lays out all of its rows in one task, so it receives the results a page at a time. */
const RESULT_PAGE_SIZE = 200;

export function SearchView({ onClose }: { onClose(): void }): ReactNode {
  const listRef = useRef<FlashListRef<ResultRow>>(null);
  const [filter, setFilter] = useState(EMPTY_SEARCH_FILTER);
  const [pageCount, setPageCount] = useState(1);
  const deferredFilter = useDeferredValue(filter);
  const openPlay = useOpenPlay();
  const entries = useDeferredValue(useAllEntries());
  const isLoading = entries === undefined;
  const names = useEntryNames(entries ?? []);
  const results = useMemo(
    () => searchEntries(entries ?? [], deferredFilter, names),
    [deferredFilter, entries, names],
  );
  const hasMoreResults = results.length > pageCount * RESULT_PAGE_SIZE;
  const isRestoring = useIsRestoring();
  const formatResultCount = isRestoring
    ? strings.formatPartialResultCount
    : strings.formatResultCount;
  const resultSummary =
    !isLoading && isFilterActive(deferredFilter) ? formatResultCount(results.length) : undefined;
  useAnnouncement(resultSummary);
  useBackButton(useIsFocused(), onClose);

  function updateFilter(changes: Partial<SearchFilter>): void {
    setFilter({ ...filter, ...changes });
    setPageCount(1);
    listRef.current?.scrollToTop({ animated: false });
  }

  function playResults(): void {
    openPlay(
      strings.formatPlayTitle(deferredFilter.query.trim()),
      results.map(entry => entry.localDate),
    );
  }

  return (
    <>
      <SearchBar
        query={filter.query}
        onChange={query => updateFilter({ query })}
        onClose={onClose}
      />
      <SearchResultList
        ref={listRef}
        rows={buildResultRows(results.slice(0, pageCount * RESULT_PAGE_SIZE))}
        onEndReached={hasMoreResults ? () => setPageCount(pageCount + 1) : undefined}
        renderEntry={entry => (
          <SearchResult entry={entry} names={names} query={deferredFilter.query} />
        )}
        ListHeaderComponent={
          <View className="gap-1.5">
            <MoodFilter selectedMoods={filter.moods} onChange={moods => updateFilter({ moods })} />
            <View className="h-11">
              <DeferredMount>
                <SearchOptions filter={filter} names={names} onChange={updateFilter} />
              </DeferredMount>
            </View>
            {isRestoring && (
              <RestoreNotice body={historyStrings.restoreNotice.search} className="px-3.5" />
            )}
            {results.length > 0 && resultSummary !== undefined && (
              <View className="flex-row items-center gap-3 pl-5 pr-4">
                <Text variant="overline" tone="muted" className="flex-1">
                  {resultSummary}
                </Text>
                <Button
                  size="small"
                  icon={Play}
                  isIconFilled
                  label={playStrings.play}
                  accessibilityLabel={strings.playLabel}
                  onPress={playResults}
                />
              </View>
            )}
          </View>
        }
        ListEmptyComponent={
          isLoading ? (
            <SearchResultsSkeleton />
          ) : (
            <NoResults
              title={isRestoring ? strings.noPartialResultsTitle : strings.noResultsTitle}
              onClear={() => updateFilter(EMPTY_SEARCH_FILTER)}
            />
          )
        }
      />
    </>
  );
}

interface SearchBarProps {
  query: string;
  onChange(query: string): void;
  onClose(): void;
}

function SearchBar({ query, onChange, onClose }: SearchBarProps): ReactNode {
  return (
    <View className="flex-row items-center gap-2 px-4 pb-2">
      <View className="flex-1">
        <TextField
          label={strings.field}
          isLabelHidden
          placeholder={strings.placeholder}
          value={query}
          onChangeText={onChange}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          leading={
            <View className="pr-2.5">
              <Icon icon={Search} size={18} tone="muted" />
            </View>
          }
        />
      </View>
      <IconButton icon={X} variant="neutral" label={strings.close} onPress={onClose} />
    </View>
  );
}

function NoResults({ title, onClear }: { title: string; onClear(): void }): ReactNode {
  return (
    <EmptyState
      art={<BadgedCharacterArt character="black-cat" icon={Search} />}
      title={title}
      body={strings.noResultsBody}
    >
      <Button label={strings.clear} variant="tinted" onPress={onClear} />
    </EmptyState>
  );
}
