import { placeStrings } from '@fernday/strings';
import { FlashList } from '@shopify/flash-list';
import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OptionChip } from '@/components/ui/OptionChip';
import { getPlaceTitle, type JournalPlace } from '@/lib/places/journalPlaces';

const styles = StyleSheet.create({ content: { paddingHorizontal: 6 } });

interface PlaceListProps {
  /** The places of the selected pin, or every place after `onListAll`. */
  places: readonly JournalPlace[];
  totalCount: number;
  selectedPlace: JournalPlace;
  onSelect(place: JournalPlace): void;
  onListAll(): void;
}

/** A row of places along the bottom edge of the map. */
export function PlaceList({
  places,
  totalCount,
  selectedPlace,
  onSelect,
  onListAll,
}: PlaceListProps): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={placeStrings.listLabel}
      className="absolute inset-x-0 bottom-1 h-11"
    >
      <FlashList
        horizontal
        data={places}
        keyExtractor={place => place.key}
        maintainVisibleContentPosition={{ disabled: true }}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          places.length < totalCount ? (
            <OptionChip
              role="button"
              icon={List}
              label={placeStrings.listAll}
              accessibilityLabel={placeStrings.formatAllPlacesLabel(totalCount)}
              onPress={onListAll}
            />
          ) : null
        }
        renderItem={({ item: place }) => (
          <OptionChip
            role="radio"
            label={`${getPlaceTitle(place)} · ${place.entries.length}`}
            accessibilityLabel={placeStrings.formatPlaceLabel(
              getPlaceTitle(place),
              place.entries.length,
            )}
            isSelected={place === selectedPlace}
            onPress={() => onSelect(place)}
          />
        )}
      />
    </View>
  );
}
