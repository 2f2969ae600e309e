import { introductionStrings } from '@fernday/strings';
import { clamp } from 'es-toolkit/math/clamp';
import Camera from 'lucide-react-native/icons/camera';
import Lock from 'lucide-react-native/icons/lock';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { FANNED_CARD_ASPECT_RATIO, FannedCard } from '@/components/ui/FannedCard';
import { Icon } from '@/components/ui/Icon';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { useBottomBar } from '@/hooks/ui/useBottomBar';
import type { RootScreenProps } from '@/lib/navigation/routes';
import { SCENE_IMAGES } from '@/theme/artwork';

import { AccentGradient } from './AccentGradient';

const MIN_CARD_HEIGHT = 96;
const MAX_CARD_HEIGHT = 184;
/** The height of everything on the screen but the cards, at font scale 1. */
const CONTENT_HEIGHT = 540;

const RULES = [
  { icon: Camera, ...introductionStrings.capture },
  { icon: Moon, ...introductionStrings.sealing },
  { icon: Lock, ...introductionStrings.privacy },
];

/** The first screen of an account that has no profile yet. */
export function IntroductionScreen({
  navigation,
  route,
}: RootScreenProps<'Introduction'>): ReactNode {
  const insets = useSafeAreaInsets();
  const { bottomOffset } = useBottomBar();
  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: bottomOffset }}>
      <AccentGradient />
      <ScrollView contentContainerClassName="grow" style={{ marginTop: insets.top }}>
        <View className="grow justify-center gap-4 px-5 pb-4 min-[360px]:gap-6 min-[360px]:px-7">
          <SceneCards />
          <Text
            role="heading"
            variant="title"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            className="-mx-3 text-center"
          >
            {introductionStrings.title}
          </Text>
          {RULES.map(({ icon, title, body }) => (
            <View key={title} accessible className="flex-row items-center gap-3.5">
              <View className="h-10 w-10 items-center justify-center rounded-full border border-primary/15 bg-accent">
                <Icon icon={icon} size={20} tone="accent" />
              </View>
              <View className="flex-1">
                <Text weight="semibold">{title}</Text>
                <Text variant="label" weight="regular" tone="muted">
                  {body}
                </Text>
              </View>
            </View>
          ))}
        </View>
      </ScrollView>
      <Button
        label={introductionStrings.continue}
        className="mx-5 mt-2"
        onPress={() => navigation.replace('ProfileSetup', route.params)}
      />
    </View>
  );
}

function SceneCards(): ReactNode {
  const { fontScale } = useWindowDimensions();
  const availableHeight = useSafeAreaFrame().height - CONTENT_HEIGHT * fontScale;
  const height = clamp(availableHeight, MIN_CARD_HEIGHT, MAX_CARD_HEIGHT);
  return (
    <View
      aria-hidden
      className="mt-3 self-center"
      // The margin clears the outer cards, which sit lower.
      style={{ width: height * FANNED_CARD_ASPECT_RATIO, height, marginBottom: height / 4 }}
    >
      <FannedCard artwork={SCENE_IMAGES.beach} height={height} side={-1} />
      <FannedCard artwork={SCENE_IMAGES.tulips} height={height} side={1} />
      <FannedCard artwork={SCENE_IMAGES.cat} height={height} side={0} />
    </View>
  );
}
