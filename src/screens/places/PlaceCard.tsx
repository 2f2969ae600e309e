import { formatCount, placeStrings, playStrings } from '@fernday/strings';
import { FlashList } from '@shopify/flash-list';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MediaImage } from '@/components/moment/MediaImage';
import { PlaceNameSheet } from '@/components/places/PlaceNameSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/hooks/device/useClock';
import { useOpenMoment } from '@/hooks/moment/useOpenMoment';
import { useOpenPlay } from '@/hooks/moment/useOpenPlay';
import { formatDayLabel } from '@/lib/calendar/dayLabel';
import type { JournalEntry } from '@/lib/journal/journalTypes';
import { getPlaceTitle, type JournalPlace } from '@/lib/places/journalPlaces';

/** Keeps two thumbnails mounted beyond each edge of the card. */
const DRAW_DISTANCE = 130;

const styles = StyleSheet.create({ thumbnails: { paddingHorizontal: 12 } });

export function PlaceCard({ place }: { place: JournalPlace }): ReactNode {
  const openPlay = useOpenPlay();
  const [isNaming, setIsNaming] = useState(false);
  const { entries, label, name } = place;
  const title = getPlaceTitle(place);
  const momentCount = formatCount(entries.length, 'moment');
  const namingLabel = name === null ? placeStrings.naming.add : placeStrings.naming.rename;

  return (
    <Card className="gap-2.5 pb-3 pt-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-2 px-3.5">
        <Touchable
          aria-label={`${title}, ${momentCount}. ${namingLabel}`}
          onPress={() => setIsNaming(true)}
          className="min-h-11 shrink grow basis-3/5 justify-center"
        >
          <View className="flex-row items-center gap-1.5">
            <Text weight="bold" className="shrink">
              {title}
            </Text>
            <Icon icon={Pencil} size={15} tone="accent" />
          </View>
          <View className="flex-row flex-wrap gap-x-1">
            {name !== null && <Text variant="caption" tone="muted">{`${label} ·`}</Text>}
            <Text variant="caption" tone="muted">
              {momentCount}
            </Text>
          </View>
        </Touchable>
        <Button
          size="small"
          icon={Play}
          isIconFilled
          label={playStrings.play}
          accessibilityLabel={placeStrings.formatPlayLabel(title)}
          onPress={() =>
            openPlay(
              title,
              entries.map(entry => entry.localDate),
            )
          }
        />
      </View>
      <View className="h-20">
        <FlashList
          horizontal
          data={entries}
          keyExtractor={entry => entry.localDate}
          renderItem={({ item }) => <DayThumbnail entry={item} />}
          drawDistance={DRAW_DISTANCE}
          maintainVisibleContentPosition={{ disabled: true }}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.thumbnails}
        />
      </View>
      <PlaceNameSheet place={place} isOpen={isNaming} onClose={() => setIsNaming(false)} />
    </Card>
  );
}

function DayThumbnail({ entry }: { entry: JournalEntry }): ReactNode {
  const openMoment = useOpenMoment();
  return (
    <Touchable
      aria-label={formatDayLabel(entry, useToday())}
      onPress={() => openMoment(entry)}
      className="mx-0.5 h-20 w-[60px] overflow-hidden rounded-cell bg-muted"
    >
      <MediaImage media={entry} />
    </Touchable>
  );
}
