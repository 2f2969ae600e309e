import { type ReactNode, useDeferredValue, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { SPRING } from '@/theme/motion';

const PAGE_SPRING = { ...SPRING, overshootClamping: true };
const ACTIVATION_DISTANCE = 12;
/** The fraction of a page by which the first and last pages can be dragged past the edge. */
const MAX_OVERSCROLL = 0.08;
/**
 * On release, the drag is extrapolated by its velocity for this duration to select the target page.
 */
const PROJECTION_SECONDS = 0.3;

interface PagerProps {
  index: number;
  minIndex: number;
  maxIndex: number;
  /** Mounts both neighbours ahead of a swipe, which downloads their thumbnails. */
  preloadsNeighbors?: boolean;
  /** Moves each neighbour this many points closer, so that its edge shows beside the current page. */
  pageOverlap?: number;
  onChange(index: number): void;
  renderPage(index: number): ReactNode;
}

/** Swipes between screen-wide pages. By default a second page mounts only when it slides. */
export function Pager({
  index,
  minIndex,
  maxIndex,
  preloadsNeighbors = false,
  pageOverlap = 0,
  onChange,
  renderPage,
}: PagerProps): ReactNode {
  const stride = useSafeAreaFrame().width - pageOverlap;
  const position = useSharedValue(index);
  const [renderedIndex, setRenderedIndex] = useState(index);
  // The page that is sliding in during a drag, or sliding out after a change of `index`.
  const [secondaryIndex, setSecondaryIndex] = useState(index);
  if (index !== renderedIndex) {
    setRenderedIndex(index);
    setSecondaryIndex(renderedIndex);
  }

  useEffect(() => {
    position.set(clamp(position.get(), index - 1, index + 1));
    position.set(withSpring(index, PAGE_SPRING));
  }, [index, position]);

  const previousIndex = Math.max(index - 1, minIndex);
  const nextIndex = Math.min(index + 1, maxIndex);
  // The first render, which responds to a touch, mounts only the current page.
  const areNeighborsMounted = useDeferredValue(preloadsNeighbors, false);
  const mountedIndexes = areNeighborsMounted
    ? [previousIndex, index, nextIndex]
    : [secondaryIndex, index];
  const panGesture = usePanGesture({
    testID: 'pager',
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      const dragPosition = index - translationX / stride;
      position.set(clamp(dragPosition, previousIndex - MAX_OVERSCROLL, nextIndex + MAX_OVERSCROLL));
      scheduleOnRN(setSecondaryIndex, translationX > 0 ? previousIndex : nextIndex);
    },
    onDeactivate: ({ translationX, velocityX }) => {
      'worklet';
      const projectedPosition = index - (translationX + velocityX * PROJECTION_SECONDS) / stride;
      const targetIndex = clamp(Math.round(projectedPosition), previousIndex, nextIndex);
      position.set(withSpring(targetIndex, PAGE_SPRING));
      scheduleOnRN(onChange, targetIndex);
    },
  });

  return (
    <GestureDetector gesture={panGesture}>
      <View testID="pager" collapsable={false} className="shrink grow overflow-hidden">
        {[...new Set(mountedIndexes)].map(pageIndex => (
          <Page
            key={pageIndex}
            index={pageIndex}
            isCurrent={pageIndex === index}
            position={position}
            stride={stride}
          >
            {renderPage(pageIndex)}
          </Page>
        ))}
      </View>
    </GestureDetector>
  );
}

interface PageProps {
  index: number;
  isCurrent: boolean;
  position: SharedValue<number>;
  /** The distance between two adjacent pages, in points. */
  stride: number;
  children: ReactNode;
}

function Page({ index, isCurrent, position, stride, children }: PageProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * stride }],
  }));
  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[isCurrent ? styles.currentPage : styles.secondaryPage, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  currentPage: { flexGrow: 1, flexShrink: 1 },
  secondaryPage: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
});
