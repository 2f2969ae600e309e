import { historyStrings } from '@fernday/strings';
import { FlashList } from '@shopify/flash-list';
import { uniq } from 'es-toolkit/array/uniq';
import { xor } from 'es-toolkit/array/xor';
import type { LucideIcon } from 'lucide-react-native';
import Image from 'lucide-react-native/icons/image';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OptionChip } from '@/components/ui/OptionChip';
import { useJournalSummary } from '@/hooks/journal/useJournal';
import { getYear } from '@/lib/calendar/calendarDates';
import { type EntryNames, SEARCH_MEDIA_TYPES, type SearchFilter } from '@/lib/search/searchEntries';

const strings = historyStrings.search;
const MEDIA_ICONS = { photo: Image, video: Video };

const styles = StyleSheet.create({ content: { paddingHorizontal: 13 } });

interface SearchOption {
  listName: Exclude<keyof SearchFilter, 'query' | 'moods'>;
  value: string;
  label: string;
  icon?: LucideIcon;
}

interface SearchOptionsProps {
  filter: SearchFilter;
  names: EntryNames;
  onChange(changes: Partial<SearchFilter>): void;
}

function listOptions({ personNames, placeNames }: EntryNames, years: string[]): SearchOption[] {
  return [
    ...SEARCH_MEDIA_TYPES.map((value): SearchOption => ({
      listName: 'mediaTypes',
      value,
      label: strings.mediaTypes[value],
      icon: MEDIA_ICONS[value],
    })),
    ...[...personNames].map(([value, label]): SearchOption => ({
      listName: 'userIds',
      value,
      label,
      icon: User,
    })),
    ...uniq([...placeNames.values()]).map((value): SearchOption => ({
      listName: 'placeNames',
      value,
      label: value,
      icon: MapPin,
    })),
    ...years.map((value): SearchOption => ({ listName: 'years', value, label: value })),
  ];
}

/** A row of filters: photos, videos, tagged people, named places and years. */
export function SearchOptions({ filter, names, onChange }: SearchOptionsProps): ReactNode {
  const { monthKeys } = useJournalSummary();
  const years = uniq(monthKeys.map(monthKey => String(getYear(monthKey)))).reverse();

  function renderOption({
    item: { listName, value, label, icon },
  }: {
    item: SearchOption;
  }): ReactElement {
    const selectedValues: readonly string[] = filter[listName];
    return (
      <OptionChip
        role="checkbox"
        label={label}
        icon={icon}
        isSelected={selectedValues.includes(value)}
        onPress={() => onChange({ [listName]: xor(selectedValues, [value]) })}
      />
    );
  }

  return (
    <View role="group" aria-label={strings.options} className="flex-1">
      <FlashList
        horizontal
        data={listOptions(names, years)}
        keyExtractor={({ listName, value }) => `${listName}:${value}`}
        renderItem={renderOption}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}
