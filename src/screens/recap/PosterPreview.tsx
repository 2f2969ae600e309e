import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { POSTER_SIZES, type PosterShape } from '@/lib/recap/posterLayout';
import { SHADOWS } from '@/theme/fixedColors';

const INITIAL_BOUNDS = { width: 160, height: 160 };

interface PosterPreviewProps {
  shape: PosterShape;
  /** The poster, or undefined while it loads. */
  children: ReactNode;
}

/** Scales the view that is captured for sharing to fit the free space of its parent. */
export function PosterPreview({ shape, children }: PosterPreviewProps): ReactNode {
  const [bounds, setBounds] = useState(INITIAL_BOUNDS);
  const { width, height } = POSTER_SIZES[shape];
  const scale = Math.min(bounds.width / width, bounds.height / height);
  const size = { width: width * scale, height: height * scale };
  return (
    <View className="min-h-40 grow" onLayout={event => setBounds(event.nativeEvent.layout)}>
      <View className="absolute inset-0 items-center justify-center">
        {children ? (
          <View
            className="items-center justify-center overflow-hidden rounded-input"
            style={[size, SHADOWS.floating]}
          >
            <View style={{ transform: [{ scale }] }}>{children}</View>
            <View className="pointer-events-none absolute inset-0 rounded-input border border-foreground/15" />
          </View>
        ) : (
          <Skeleton>
            <View className="rounded-input bg-muted" style={size} />
          </Skeleton>
        )}
      </View>
    </View>
  );
}
