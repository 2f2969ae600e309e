import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MediaImage } from '@/components/moment/MediaImage';
import { SpringInView } from '@/components/ui/SpringInView';
import { Text } from '@/components/ui/Text';
import type { Pin } from '@/lib/globe/pins';
import { MARKER_SIZE } from '@/platform/globeMap';
import { SHADOWS } from '@/theme/fixedColors';

const MAX_BADGE_COUNT = 99;

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

interface PinThumbnailProps {
  pin: Pin;
  /** True when the map holds a sample, so that a cluster's count is a lower bound. */
  isPartial: boolean;
}

export function PinThumbnail({
  pin: { coverPost, posts },
  isPartial,
}: PinThumbnailProps): ReactNode {
  const suffix = isPartial || posts.length > MAX_BADGE_COUNT ? '+' : '';
  return (
    <SpringInView initialScale={0.5} style={styles.marker}>
      <View className="h-[54px] w-[54px] rounded-full bg-white p-[3px]" style={SHADOWS.floating}>
        <View className="flex-1 overflow-hidden rounded-full bg-muted">
          <MediaImage media={coverPost} />
        </View>
      </View>
      {posts.length > 1 && (
        <View className="absolute right-1 top-1 h-6 min-w-6 items-center justify-center rounded-full border-2 border-white bg-primary px-1">
          <Text variant="micro" weight="bold" tone="onPrimary" maxFontSizeMultiplier={1}>
            {`${Math.min(posts.length, MAX_BADGE_COUNT)}${suffix}`}
          </Text>
        </View>
      )}
    </SpringInView>
  );
}
