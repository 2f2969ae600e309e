import { playStrings } from '@fernday/strings';
import { noop } from 'es-toolkit/function/noop';
import type { ReactNode } from 'react';
import { type PressableProps, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';

const MAX_TAP_DURATION_MS = 250;

interface StepButtonsProps {
  onPrevious(): void;
  onNext(): void;
  onHoldChange(isHeld: boolean): void;
}

/** Covers the frame. A tap on the left third steps back, a tap elsewhere forward, and a hold pauses. */
export function StepButtons({ onPrevious, onNext, onHoldChange }: StepButtonsProps): ReactNode {
  const holdProps = {
    onPressIn: () => onHoldChange(true),
    onPressOut: () => onHoldChange(false),
    // With this handler set, the release of a long press does not call `onPress`.
    onLongPress: noop,
    delayLongPress: MAX_TAP_DURATION_MS,
  } satisfies PressableProps;
  return (
    <View className="absolute inset-0 flex-row">
      <Touchable
        {...holdProps}
        aria-label={playStrings.previous}
        onPress={() => onPrevious()}
        className="w-1/3"
      />
      <Touchable
        {...holdProps}
        aria-label={playStrings.next}
        onPress={() => onNext()}
        className="flex-1"
      />
    </View>
  );
}
