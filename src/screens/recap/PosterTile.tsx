import { formatLocalDate } from '@fernday/strings';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ThumbHashImage } from '@/components/moment/MediaImage';
import { MoodArt } from '@/components/ui/Artwork';
import { getThumbHashColor } from '@/lib/calendar/thumbHashColor';
import type { PosterEntry } from '@/lib/recap/buildRecap';
import type { PosterImageLoader } from '@/lib/recap/posterImageLoader';
import type { TileFrame } from '@/lib/recap/posterLayout';
import { FIXED_COLORS } from '@/theme/fixedColors';

import { PosterText } from './PosterText';

/** A mood's diameter as a fraction of its tile's shorter side. */
const MOOD_SIZE_FRACTION = 0.34;
const MIN_MOOD_SIZE = 12;
const MAX_MOOD_SIZE = 26;

interface PosterTileProps {
  entry: PosterEntry;
  frame: TileFrame;
  showsMood: boolean;
  showsWeekday: boolean;
  imageLoader: PosterImageLoader;
}

/** Has no fade-in, because a view capture could record a partial opacity. */
export function PosterTile({
  entry: { localDate, thumbHash, mood },
  frame,
  showsMood,
  showsWeekday,
  imageLoader,
}: PosterTileProps): ReactNode {
  const image = useStore(imageLoader.store, images => images[localDate]);
  const moodSize = Math.min(
    Math.min(frame.width, frame.height) * MOOD_SIZE_FRACTION,
    MAX_MOOD_SIZE,
  );
  return (
    <View
      className="absolute overflow-hidden"
      style={{ ...frame, backgroundColor: getThumbHashColor(thumbHash) }}
    >
      {image?.status === 'failed' && thumbHash !== '' && <ThumbHashImage thumbHash={thumbHash} />}
      {image && image.status !== 'failed' && (
        <Image
          testID="poster-image"
          source={{ uri: image.uri }}
          fadeDuration={0}
          // Android would otherwise keep up to 366 thumbnails in memory at their full size.
          resizeMethod="resize"
          onLoad={() => imageLoader.setImage(localDate, { status: 'loaded', uri: image.uri })}
          onError={() => imageLoader.setImage(localDate, { status: 'failed' })}
          style={StyleSheet.absoluteFill}
        />
      )}
      {showsWeekday && (
        <View className="absolute left-1.5 top-1.5 rounded-full bg-black/50 px-1.5 py-px">
          <PosterText variant="micro" color={FIXED_COLORS.white}>
            {formatLocalDate(localDate, 'shortWeekday')}
          </PosterText>
        </View>
      )}
      {showsMood && mood && moodSize >= MIN_MOOD_SIZE && (
        <View
          testID="poster-mood"
          className="absolute"
          style={{ top: moodSize / 6, right: moodSize / 6 }}
        >
          <MoodArt mood={mood} size={moodSize} />
        </View>
      )}
    </View>
  );
}
