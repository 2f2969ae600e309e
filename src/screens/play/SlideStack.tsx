import type { Moment } from '@fernday/domain';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { ThumbHashImage } from '@/components/moment/MediaImage';
import type { PlayerState } from '@/lib/play/player';
import { FADE_DURATION_MS } from '@/theme/motion';

interface SlideStackProps {
  state: PlayerState;
  renderMedia?(moment: Moment, isCurrent: boolean): ReactNode;
}

/** Fills its parent and cross-fades between the mounted moments, each above its ThumbHash. */
export function SlideStack({ state, renderMedia }: SlideStackProps): ReactNode {
  const currentMoment = state.moments[state.index];
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 z-0">
      {state.mountedMoments.map(moment => (
        <Slide key={moment.localDate} isCurrent={moment === currentMoment}>
          {moment.thumbHash !== '' && <ThumbHashImage thumbHash={moment.thumbHash} />}
          {renderMedia?.(moment, moment === currentMoment)}
        </Slide>
      ))}
    </View>
  );
}

/** The outgoing slide stays opaque until the incoming one has faded in above it. */
function Slide({ isCurrent, children }: { isCurrent: boolean; children: ReactNode }): ReactNode {
  const opacity = useSharedValue(isCurrent ? 1 : 0);
  useEffect(() => {
    opacity.set(
      isCurrent
        ? withTiming(1, { duration: FADE_DURATION_MS })
        : withDelay(FADE_DURATION_MS, withTiming(0, { duration: 0 })),
    );
  }, [isCurrent, opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, isCurrent && styles.currentSlide, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ currentSlide: { zIndex: 1 } });
