import { MAX_VIDEO_DURATION_MS } from '@fernday/domain';
import { todayStrings } from '@fernday/strings';
import { clsx } from 'clsx';
import { type ReactNode, useEffect } from 'react';
import { type AccessibilityActionEvent, Pressable, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { SpringInView } from '@/components/ui/SpringInView';
import type { ShutterState } from '@/lib/capture/shutter';
import { FIXED_COLORS } from '@/theme/fixedColors';

const HOLD_DELAY_MS = 300;
/** Larger than the screen, so that moving the touch during a hold does not end the recording. */
const PRESS_RETENTION_OFFSET = 1_000;
const RING_SIZE = 80;
const RING_STROKE_WIDTH = 4;
const RING_RADIUS = (RING_SIZE - RING_STROKE_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

const strings = todayStrings.camera;

const ACCESSIBILITY_ACTIONS = [
  { name: 'takePhoto', label: strings.takePhoto },
  { name: 'recordVideo', label: strings.recordVideo },
];

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ShutterButtonProps {
  phase: ShutterState['phase'];
  onTakePhoto(): void;
  onRecordVideo(): void;
  onStopRecording(): void;
}

/** A screen reader cannot hold the button, so it starts a video with an action and taps to stop. */
export function ShutterButton({
  phase,
  onTakePhoto,
  onRecordVideo,
  onStopRecording,
}: ShutterButtonProps): ReactNode {
  const isRecording = phase === 'recording';

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'recordVideo') {
      onRecordVideo();
    } else {
      onTakePhoto();
    }
  }

  return (
    <Pressable
      role="button"
      aria-label={isRecording ? strings.stopRecording : strings.shutter}
      aria-busy={phase === 'busy'}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      delayLongPress={HOLD_DELAY_MS}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onAccessibilityAction={handleAccessibilityAction}
      onPress={isRecording ? onStopRecording : onTakePhoto}
      onLongPress={onRecordVideo}
      onPressOut={onStopRecording}
      className={clsx('h-20 w-20 items-center justify-center', phase === 'busy' && 'opacity-60')}
    >
      <View
        className={clsx(
          'absolute inset-0 rounded-full border-4',
          isRecording ? 'border-white/40' : 'border-white',
        )}
      />
      {isRecording ? (
        <>
          <ProgressRing />
          <SpringInView initialScale={1.8}>
            <View
              className="h-8 w-8 rounded-[9px]"
              style={{ backgroundColor: FIXED_COLORS.recording }}
            />
          </SpringInView>
        </>
      ) : (
        <View className="pointer-events-none h-16 w-16 rounded-full bg-white" />
      )}
    </Pressable>
  );
}

/** The ring shows the time left, so it fills even when motion is reduced. */
function ProgressRing(): ReactNode {
  const dashOffset = useSharedValue(RING_LENGTH);
  useEffect(() => {
    dashOffset.set(
      withTiming(0, {
        duration: MAX_VIDEO_DURATION_MS,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [dashOffset]);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));
  return (
    <View className="absolute inset-0 -rotate-90">
      <Svg width={RING_SIZE} height={RING_SIZE}>
        <AnimatedCircle
          animatedProps={animatedProps}
          cx={RING_SIZE / 2}
          cy={RING_SIZE / 2}
          r={RING_RADIUS}
          fill="none"
          stroke={FIXED_COLORS.recording}
          strokeDasharray={RING_LENGTH}
          strokeLinecap="round"
          strokeWidth={RING_STROKE_WIDTH}
        />
      </Svg>
    </View>
  );
}
