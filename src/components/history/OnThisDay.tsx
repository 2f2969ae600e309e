import { formatLocalDate, historyStrings } from '@fernday/strings';
import { compact } from 'es-toolkit/array/compact';
import { type ReactNode, useDeferredValue } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { MediaImage } from '@/components/moment/MediaImage';
import { VideoBadge } from '@/components/moment/VideoBadges';
import { Gradient } from '@/components/ui/Gradient';
import { MediaCapsule } from '@/components/ui/MediaCapsule';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useMemories } from '@/hooks/journal/useMemories';
import { useOpenMoment } from '@/hooks/moment/useOpenMoment';
import type { Memory } from '@/lib/calendar/memories';
import { FIXED_COLORS } from '@/theme/fixedColors';

const SCREEN_MARGIN = 12;
const CARD_GAP = 10;
/** Leaves part of the next card in view. */
const CARD_WIDTH_FRACTION = 0.8;
const LIST_PADDING = SCREEN_MARGIN - CARD_GAP / 2;
const LIST_STYLE = { paddingHorizontal: LIST_PADDING };

const strings = historyStrings.onThisDay;

/** A screen-wide carousel of today's memories. Renders nothing when there are none. */
export function OnThisDay(): ReactNode {
  // The cards render after the task that parses their months, and a touch can interrupt them.
  const memories = useDeferredValue(useMemories());
  const contentWidth = useSafeAreaFrame().width - 2 * SCREEN_MARGIN;
  const cardWidth = memories.length > 1 ? contentWidth * CARD_WIDTH_FRACTION : contentWidth;
  const cardInterval = cardWidth + CARD_GAP;
  return (
    memories.length > 0 && (
      <View className="gap-2.5 pt-5">
        <Text role="heading" variant="heading" className="px-5">
          {strings.title}
        </Text>
        <FlatList
          horizontal
          data={memories}
          keyExtractor={memory => memory.entry.localDate}
          renderItem={({ item }) => (
            <MemoryCard memory={item} width={cardWidth} height={contentWidth} />
          )}
          // Each mounted card downloads and decodes a full photo.
          initialNumToRender={2}
          windowSize={3}
          getItemLayout={(_memories, index) => ({
            index,
            length: cardInterval,
            offset: LIST_PADDING + index * cardInterval,
          })}
          snapToInterval={cardInterval}
          decelerationRate="fast"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={LIST_STYLE}
        />
      </View>
    )
  );
}

interface MemoryCardProps {
  memory: Memory;
  width: number;
  height: number;
}

function MemoryCard({ memory: { age, entry }, width, height }: MemoryCardProps): ReactNode {
  const openMoment = useOpenMoment();
  const title = strings.formatAge(age);
  const date = formatLocalDate(entry.localDate, 'dayShortMonthYear');
  return (
    <Touchable
      aria-label={compact([title, date, entry.note]).join(', ')}
      onPress={() => openMoment(entry)}
      className="justify-between overflow-hidden rounded-[28px] bg-muted"
      style={{ width, height, marginHorizontal: CARD_GAP / 2 }}
    >
      <MediaImage
        media={entry}
        photoKey={entry.mediaType === 'photo' ? entry.mediaKey : undefined}
      />
      <Gradient
        color={FIXED_COLORS.black}
        topOpacity={0}
        bottomOpacity={0.85}
        className="inset-x-0 bottom-0 h-1/2"
      />
      <View className="flex-row justify-between p-3.5">
        <MediaCapsule label={title} />
        {entry.mediaType === 'video' && <VideoBadge size={32} />}
      </View>
      <View className="gap-0.5 px-[18px] pb-5">
        {entry.note !== null && (
          <Text
            weight="bold"
            tone="onMedia"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {entry.note}
          </Text>
        )}
        <Text
          variant="caption"
          weight="medium"
          tone="onMedia"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {date}
        </Text>
      </View>
    </Touchable>
  );
}
