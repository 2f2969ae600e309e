import { historyStrings } from '@fernday/strings';
import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useDeferredValue, useRef, useState } from 'react';
import { View } from 'react-native';

import { RestoreNotice } from '@/components/history/RestoreNotice';
import { BadgedCharacterArt } from '@/components/ui/Artwork';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useJournalSummary } from '@/hooks/journal/useJournal';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useBackButton } from '@/hooks/ui/useBackButton';
import {
  EMPTY_SEARCH_FILTER,
  isFilterActive,
  searchEntries,
  type SearchFilter,
} from '@/lib/calendar/search';
import { buildTimelineRows, type TimelineRow } from '@/lib/calendar/timelineRows';

import { MoodFilter } from './MoodFilter';
import { SearchResult, SearchResultsSkeleton } from './SearchResult';
import { TimelineList } from './TimelineList';
import { useTimelineEntries } from './useTimelineEntries';

const strings = historyStrings.search;

export function SearchView({ onClose }: { onClose(): void }): ReactNode {
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const [filter, setFilter] = useState(EMPTY_SEARCH_FILTER);
  const deferredFilter = useDeferredValue(filter);
  const { entries, isLoading } = useTimelineEntries(Infinity);
  const results = searchEntries(isLoading ? [] : entries, deferredFilter);
  const { isRestoring } = useJournalSummary();
  const formatResultCount = isRestoring
    ? strings.formatPartialResultCount
    : strings.formatResultCount;
  const resultSummary =
    !isLoading && isFilterActive(deferredFilter) ? formatResultCount(results.length) : undefined;
  useAnnouncement(resultSummary);
  useBackButton(useIsFocused(), onClose);

  function updateFilter(changes: Partial<SearchFilter>): void {
    setFilter({ ...filter, ...changes });
    listRef.current?.scrollToTop();
  }

  return (
    <>
      <SearchBar
        query={filter.query}
        onChange={query => updateFilter({ query })}
        onClose={onClose}
      />
      <TimelineList
        ref={listRef}
        rows={buildTimelineRows(results)}
        renderEntry={entry => <SearchResult entry={entry} query={deferredFilter.query} />}
        ListHeaderComponent={
          <View className="gap-3 pb-1">
            <MoodFilter selectedMoods={filter.moods} onChange={moods => updateFilter({ moods })} />
            {isRestoring && (
              <RestoreNotice body={historyStrings.restoreNotice.search} className="px-3.5" />
            )}
            {results.length > 0 && resultSummary !== undefined && (
              <Text variant="overline" tone="muted" className="px-5">
                {resultSummary}
              </Text>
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
          placeholder={strings.field}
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
