import { signInStrings } from '@fernday/strings';
import type { ReactNode } from 'react';
import { Image, type ImageRequireSource, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { MoodArt } from '@/components/ui/Artwork';
import { MediaCapsule } from '@/components/ui/MediaCapsule';
import { SCENE_IMAGES } from '@/theme/artwork';
import { SHADOWS } from '@/theme/fixedColors';

const CARD_BORDER_WIDTH = 4;
const CARD_ASPECT_RATIO = 3 / 4;
const MIN_CARD_HEIGHT = 104;
const MAX_CARD_HEIGHT = 208;
/** The height of everything else on the sign-in screen. */
const FORM_HEIGHT = 480;

/** Three days, fanned out like prints. */
export function SignInHero(): ReactNode {
  const freeHeight = useSafeAreaFrame().height - FORM_HEIGHT;
  const height = Math.min(Math.max(freeHeight, MIN_CARD_HEIGHT), MAX_CARD_HEIGHT);
  const [firstDay, secondDay, thirdDay] = signInStrings.sampleDays;
  return (
    <View aria-hidden className="grow items-center justify-center pb-8 pt-4">
      <View style={{ width: height * CARD_ASPECT_RATIO, height }}>
        <DayCard source={SCENE_IMAGES.lake} label={firstDay} height={height} side={-1} />
        <DayCard source={SCENE_IMAGES.coffee} label={thirdDay} height={height} side={1} />
        <DayCard source={SCENE_IMAGES.sailboat} label={secondDay} height={height} side={0} />
        <View className="absolute -right-4 -top-4 rotate-12">
          <MoodArt mood="happy" size={height / 4} />
        </View>
      </View>
    </View>
  );
}

interface DayCardProps {
  source: ImageRequireSource;
  label: string;
  height: number;
  /** Left of the centre, at it, or right of it. */
  side: -1 | 0 | 1;
}

function DayCard({ source, label, height, side }: DayCardProps): ReactNode {
  const width = height * CARD_ASPECT_RATIO;
  const transform = [
    { translateX: side * width * 0.6 },
    { translateY: Math.abs(side) * height * 0.13 },
    { rotate: `${side * 10}deg` },
    { scale: side === 0 ? 1 : 0.92 },
  ];
  return (
    <View
      className="absolute rounded-3xl bg-white"
      style={[SHADOWS.floating, { padding: CARD_BORDER_WIDTH, transform }]}
    >
      <View className="overflow-hidden rounded-[20px]">
        <Image
          source={source}
          style={{ width: width - 2 * CARD_BORDER_WIDTH, height: height - 2 * CARD_BORDER_WIDTH }}
        />
      </View>
      {height > MIN_CARD_HEIGHT && (
        <MediaCapsule
          label={label}
          className={side === 1 ? 'absolute bottom-3 right-3' : 'absolute bottom-3 left-3'}
        />
      )}
    </View>
  );
}
