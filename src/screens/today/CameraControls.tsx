import { getSealTime, SECOND_MS } from '@fernday/domain';
import { formatVideoDuration, todayStrings } from '@fernday/strings';
import Hourglass from 'lucide-react-native/icons/hourglass';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { MediaCapsule } from '@/components/ui/MediaCapsule';
import { PASS_THROUGH_STYLE } from '@/components/ui/passThroughStyle';
import { Scrim } from '@/components/ui/Scrim';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { useElapsedSeconds, useNow, useTimeZone, useToday } from '@/hooks/device/useClock';
import type { Shutter } from '@/lib/capture/shutter';
import { FIXED_COLORS } from '@/theme/fixedColors';

import { ShutterButton } from './ShutterButton';

const strings = todayStrings.camera;

interface CameraControlsProps {
  shutter: Shutter;
  isAudioEnabled: boolean;
  isFlashEnabled: boolean;
  onTakePhoto(): void;
  onRecordVideo(): void;
  onToggleFlash(): void;
  onFlip(): void;
  /** Present during a retake. */
  onCancel?(): void;
}

export function CameraControls({
  shutter,
  isAudioEnabled,
  isFlashEnabled,
  onTakePhoto,
  onRecordVideo,
  onToggleFlash,
  onFlip,
  onCancel,
}: CameraControlsProps): ReactNode {
  const state = useStore(shutter.stateStore);
  const isIdle = state.phase === 'idle';
  const recordingHint = isAudioEnabled ? strings.recordingHint : strings.silentRecordingHint;
  return (
    <View className="absolute inset-0" style={PASS_THROUGH_STYLE}>
      <Scrim edge="bottom" />
      <View
        className="flex-1 flex-row items-start justify-between p-3.5"
        style={PASS_THROUGH_STYLE}
      >
        {state.phase === 'recording' ? (
          <RecordingTimer startedAt={state.startedAt} />
        ) : (
          <RemainingTimeCapsule />
        )}
        {isIdle && onCancel && (
          <IconButton
            variant="onMedia"
            icon={X}
            label={todayStrings.cancelRetake}
            onPress={onCancel}
          />
        )}
      </View>
      <Text
        variant="caption"
        weight="semibold"
        tone="onMedia"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        className="mx-4 self-center overflow-hidden rounded-full bg-black/55 px-3 py-1 text-center"
      >
        {state.phase === 'recording' ? recordingHint : strings.hint}
      </Text>
      <View className="flex-row items-center justify-around pb-5 pt-3" style={PASS_THROUGH_STYLE}>
        {isIdle && (
          <IconButton
            variant="onMedia"
            icon={isFlashEnabled ? Zap : ZapOff}
            iconColor={isFlashEnabled ? FIXED_COLORS.cameraHighlight : undefined}
            label={isFlashEnabled ? strings.disableFlash : strings.enableFlash}
            onPress={onToggleFlash}
          />
        )}
        <ShutterButton
          phase={state.phase}
          onTakePhoto={onTakePhoto}
          onRecordVideo={onRecordVideo}
          onStopRecording={shutter.stopRecording}
        />
        {isIdle && (
          <IconButton variant="onMedia" icon={SwitchCamera} label={strings.flip} onPress={onFlip} />
        )}
      </View>
    </View>
  );
}

function RemainingTimeCapsule(): ReactNode {
  const sealTime = getSealTime(useToday(), useTimeZone());
  const remainingMs = sealTime.getTime() - useNow().getTime();
  return <MediaCapsule icon={Hourglass} label={todayStrings.formatRemainingTime(remainingMs)} />;
}

function RecordingTimer({ startedAt }: { startedAt: number }): ReactNode {
  const elapsedSeconds = useElapsedSeconds(startedAt);
  return (
    <View
      className="mx-auto min-h-8 flex-row items-center gap-1.5 rounded-full px-3"
      style={{ backgroundColor: FIXED_COLORS.recordingLabel }}
    >
      <View className="h-2 w-2 rounded-full bg-white" />
      <Text role="timer" variant="label" tone="onMedia" className="min-w-8">
        {formatVideoDuration(elapsedSeconds * SECOND_MS)}
      </Text>
    </View>
  );
}
