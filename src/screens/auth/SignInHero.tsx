import { signInStrings } from '@fernday/strings';
import { clsx } from 'clsx';
import { clamp } from 'es-toolkit/math/clamp';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { MoodArt } from '@/components/ui/Artwork';
import { FANNED_CARD_ASPECT_RATIO, FannedCard } from '@/components/ui/FannedCard';
import { MediaCapsule } from '@/components/ui/MediaCapsule';
import { SCENE_IMAGES } from '@/theme/artwork';

const MIN_CARD_HEIGHT = 104;
const MAX_CARD_HEIGHT = 208;
/** The height of everything else on the sign-in screen. */
const FORM_HEIGHT = 480;

/** Three sample days as overlapping cards. */
export function SignInHero(): ReactNode {
  const availableHeight = useSafeAreaFrame().height - FORM_HEIGHT;
  const height = clamp(availableHeight, MIN_CARD_HEIGHT, MAX_CARD_HEIGHT);
  const [firstDay, secondDay, thirdDay] = signInStrings.sampleDays;
  return (
    <View aria-hidden className="grow items-center justify-center pb-8 pt-4">
      <View style={{ width: height * FANNED_CARD_ASPECT_RATIO, height }}>
        <DayCard artwork={SCENE_IMAGES.lake} label={firstDay} height={height} side={-1} />
        <DayCard artwork={SCENE_IMAGES.coffee} label={thirdDay} height={height} side={1} />
        <DayCard artwork={SCENE_IMAGES.sailboat} label={secondDay} height={height} side={0} />
        <View className="absolute -right-4 -top-4 rotate-12">
          <MoodArt mood="happy" size={height / 4} />
        </View>
      </View>
    </View>
  );
}

function DayCard({
  label,
  ...cardProps
}: ComponentProps<typeof FannedCard> & { label: string }): ReactNode {
  return (
    <FannedCard {...cardProps}>
      {cardProps.height > MIN_CARD_HEIGHT && (
        <MediaCapsule
          label={label}
          className={clsx('absolute bottom-2', cardProps.side === 1 ? 'right-2' : 'left-2')}
        />
      )}
    </FannedCard>
  );
}
