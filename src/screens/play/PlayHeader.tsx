import { playStrings } from '@fernday/strings';
import { clamp } from 'es-toolkit/math/clamp';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { getSliderProps } from '@/components/ui/getSliderProps';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';

const TRACK_INSET = 16;

interface PlayHeaderProps {
  title: string;
  index: number;
  momentCount: number;
  isRestored: boolean;
  onSeek(index: number): void;
  onHoldChange(isHeld: boolean): void;
}

/** The progress bar, title and position. A tap or a drag anywhere on them seeks. */
export function PlayHeader({
  title,
  index,
  momentCount,
  isRestored,
  onSeek,
  onHoldChange,
}: PlayHeaderProps): ReactNode {
  const trackWidth = useSafeAreaFrame().width - 2 * TRACK_INSET;
  const formatPosition = isRestored
    ? playStrings.formatPosition
    : playStrings.formatPartialPosition;
  const valueText = formatPosition(index + 1, momentCount);

  function seekToPoint(x: number): void {
    const fraction = (x - TRACK_INSET) / trackWidth;
    onSeek(clamp(Math.floor(fraction * momentCount), 0, momentCount - 1));
  }

  const panGesture = usePanGesture({
    testID: 'play-scrubber',
    minDistance: 0,
    onBegin: ({ x }) => {
      'worklet';
      scheduleOnRN(onHoldChange, true);
      scheduleOnRN(seekToPoint, x);
    },
    onUpdate: ({ x }) => {
      'worklet';
      scheduleOnRN(seekToPoint, x);
    },
    onFinalize: () => {
      'worklet';
      scheduleOnRN(onHoldChange, false);
    },
  });

  return (
    <GestureDetector gesture={panGesture}>
      <View
        {...getSliderProps({
          label: title,
          valueText,
          index,
          itemCount: momentCount,
          onChange: onSeek,
        })}
        className="gap-3 pb-4 pt-2.5"
        style={{ paddingHorizontal: TRACK_INSET }}
      >
        <View className="h-[3px] rounded-full bg-white/25">
          <View
            className="h-full rounded-full bg-white"
            style={{ width: `${((index + 1) / momentCount) * 100}%` }}
          />
        </View>
        <View className="flex-row items-center gap-3 px-0.5">
          <Text
            weight="semibold"
            tone="onMedia"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            className="flex-1"
          >
            {title}
          </Text>
          <Text
            variant="label"
            tone="onMedia"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            className="opacity-80"
          >
            {valueText}
          </Text>
        </View>
      </View>
    </GestureDetector>
  );
}
