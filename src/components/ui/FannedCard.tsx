import type { ReactNode } from 'react';
import { Image, type ImageRequireSource, View } from 'react-native';

import { SHADOWS } from '@/theme/fixedColors';

export const FANNED_CARD_ASPECT_RATIO = 3 / 4;
const BORDER_WIDTH = 4;

interface FannedCardProps {
  artwork: ImageRequireSource;
  height: number;
  /** The horizontal position: -1 is left, 0 is centre and 1 is right. */
  side: -1 | 0 | 1;
  /** Absolutely positioned content above `artwork`. */
  children?: ReactNode;
}

/** One of three overlapping cards. It is absolute, and offset from its position by `side`. */
export function FannedCard({ artwork, height, side, children }: FannedCardProps): ReactNode {
  const width = height * FANNED_CARD_ASPECT_RATIO;
  const borderRadius = width * 0.15;
  const imageSize = { width: width - 2 * BORDER_WIDTH, height: height - 2 * BORDER_WIDTH };
  const transform = [
    { translateX: side * width * 0.6 },
    { translateY: Math.abs(side) * height * 0.13 },
    { rotate: `${side * 10}deg` },
    { scale: side === 0 ? 1 : 0.92 },
  ];

  return (
    <View
      className="absolute bg-white"
      style={[SHADOWS.floating, { borderRadius, padding: BORDER_WIDTH, transform }]}
    >
      <View className="overflow-hidden" style={{ borderRadius: borderRadius - BORDER_WIDTH }}>
        <Image source={artwork} style={imageSize} />
        {children}
      </View>
    </View>
  );
}
