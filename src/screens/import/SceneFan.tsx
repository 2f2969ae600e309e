import { clamp } from 'es-toolkit/math/clamp';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { FannedCard } from '@/components/ui/FannedCard';
import { SCENE_IMAGES } from '@/theme/artwork';

const MIN_CARD_HEIGHT = 72;
const MAX_CARD_HEIGHT = 190;
/** The height of everything else on the screen that lists the sources. */
const CONTENT_HEIGHT = 696;

export function SceneFan(): ReactNode {
  const availableHeight = useSafeAreaFrame().height - CONTENT_HEIGHT;
  const height = clamp(availableHeight, MIN_CARD_HEIGHT, MAX_CARD_HEIGHT);
  return (
    <View aria-hidden className="mt-2 items-center" style={{ height, marginBottom: height / 5 }}>
      <FannedCard artwork={SCENE_IMAGES.tulips} height={height} side={-1} />
      <FannedCard artwork={SCENE_IMAGES.cat} height={height} side={1} />
      <FannedCard artwork={SCENE_IMAGES.beach} height={height} side={0} />
    </View>
  );
}
