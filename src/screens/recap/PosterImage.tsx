import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ThumbHashImage } from '@/components/moment/MediaImage';
import { getThumbHashColor } from '@/lib/calendar/thumbHashColor';
import type { JournalEntry } from '@/lib/journal/journalTypes';
import type { PosterImageLoader } from '@/lib/recap/posterImageLoader';

interface PosterImageProps {
  entry: JournalEntry;
  imageLoader: PosterImageLoader;
}

/** Fills its parent. It has no fade-in, because a view capture could record a partial opacity. */
export function PosterImage({ entry, imageLoader }: PosterImageProps): ReactNode {
  const { localDate, thumbHash } = entry;
  const image = useStore(imageLoader.store, images => images[localDate]);
  return (
    <View className="flex-1" style={{ backgroundColor: getThumbHashColor(thumbHash) }}>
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
    </View>
  );
}
