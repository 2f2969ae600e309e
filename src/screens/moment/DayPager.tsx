import type { LocalDate } from '@fernday/domain';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

const PAGE_ANIMATION = { duration: 240, easing: Easing.out(Easing.cubic) };
const PAN_ACTIVATION_DISTANCE = 12;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_PROJECTION_SECONDS = 0.2;
const EDGE_RESISTANCE = 0.25;

export type PageStep = -1 | 1;

interface DayPagerProps {
  /** The earlier, the current and the later date. A missing neighbour is null. */
  dates: readonly [LocalDate | null, LocalDate, LocalDate | null];
  /** The sum of all steps so far, which gives each page a fixed position while it is mounted. */
  pageIndex: number;
  renderPage(localDate: LocalDate): ReactNode;
  onStep(step: PageStep): void;
}

/** Swipes through any number of days with at most three pages mounted. */
export function DayPager({ dates, pageIndex, renderPage, onStep }: DayPagerProps): ReactNode {
  const { width } = useSafeAreaFrame();
  const position = useSharedValue(pageIndex);
  useEffect(() => position.set(withTiming(pageIndex, PAGE_ANIMATION)), [pageIndex, position]);

  const pan = usePanGesture({
    testID: 'day-pager',
    activeOffsetX: [-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE],
    failOffsetY: [-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      const hasNeighbor = dates[translationX > 0 ? 0 : 2] !== null;
      position.set(pageIndex - (translationX / width) * (hasNeighbor ? 1 : EDGE_RESISTANCE));
    },
    onDeactivate: ({ translationX, velocityX }) => {
      'worklet';
      const projectedDistance = translationX + velocityX * FLICK_PROJECTION_SECONDS;
      const step = projectedDistance > 0 ? -1 : 1;
      if (Math.abs(projectedDistance) > width / 3 && dates[1 + step] !== null) {
        scheduleOnRN(onStep, step);
      } else {
        position.set(withTiming(pageIndex, PAGE_ANIMATION));
      }
    },
  });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} className="flex-1 overflow-hidden">
        {dates.map(
          (localDate, index) =>
            localDate !== null && (
              <Page
                key={localDate}
                pageIndex={pageIndex + index - 1}
                position={position}
                isCurrent={index === 1}
              >
                {renderPage(localDate)}
              </Page>
            ),
        )}
      </View>
    </GestureDetector>
  );
}

interface PageProps {
  pageIndex: number;
  position: SharedValue<number>;
  isCurrent: boolean;
  children: ReactNode;
}

function Page({ pageIndex, position, isCurrent, children }: PageProps): ReactNode {
  const { width } = useSafeAreaFrame();
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (pageIndex - position.get()) * width }],
  }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, animatedStyle]}>
      {children}
    </Animated.View>
  );
}
