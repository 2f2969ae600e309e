import { getSealTime, SECOND_MS } from '@fernday/domain';
import { commonStrings, formatVideoDuration, todayStrings } from '@fernday/strings';
import Hourglass from 'lucide-react-native/icons/hourglass';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { MediaCapsule, MediaCapsuleButton } from '@/components/ui/MediaCapsule';
import { PASS_THROUGH_STYLE } from '@/components/ui/passThroughStyle';
import { Scrim } from '@/components/ui/Scrim';
import { Text } from '@/components/ui/Text';
import { useElapsedSeconds, useNow, useTimeZone, useToday } from '@/hooks/device/useClock';
import { useHasCapturedEntries } from '@/hooks/journal/useHasCapturedEntries';
import { useJournalValue } from '@/hooks/journal/useJournal';
import type { Shutter } from '@/lib/capture/shutter';
import type { JournalState } from '@/lib/journal/journalTypes';
import { FIXED_COLORS } from '@/theme/fixedColors';

import { MicrophoneNotice } from './MicrophoneNotice';
import { ShutterButton } from './ShutterButton';

/** The shutter's hints end after this many moments, or after the first video. */
const HINTED_ENTRY_COUNT = 3;

const strings = todayStrings.camera;

interface CameraControlsProps {
  shutter: Shutter;
  isAudioEnabled: boolean;
  isFlashEnabled: boolean;
  scrollHint: ReactNode;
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
  scrollHint,
  onTakePhoto,
  onRecordVideo,
  onToggleFlash,
  onFlip,
  onCancel,
}: CameraControlsProps): ReactNode {
  const state = useStore(shutter.stateStore);
  const isIdle = state.phase === 'idle';
  const isRecording = state.phase === 'recording';
  const hasHintExpired = useHasCapturedEntries(HINTED_ENTRY_COUNT);
  // `selectHasRecordedVideo` scans every loaded entry, so it runs only for a new journal.
  const isHintHidden = useJournalValue(
    journalState => hasHintExpired || selectHasRecordedVideo(journalState),
  );
  const shutterHint = isRecording ? strings.recordingHint : strings.hint;
  const isSilent = isRecording && !isAudioEnabled;
  return (
    <View className="absolute inset-0" style={PASS_THROUGH_STYLE}>
      <Scrim edge="bottom" />
      <View className="flex-1 px-3 pt-1.5" style={PASS_THROUGH_STYLE}>
        <View
          className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-1.5"
          style={PASS_THROUGH_STYLE}
        >
          {isRecording ? <RecordingTimer startedAt={state.startedAt} /> : <RemainingTimeCapsule />}
          {!isRecording && scrollHint}
          {isIdle && onCancel && (
            <MediaCapsuleButton
              icon={X}
              label={commonStrings.cancel}
              accessibilityLabel={todayStrings.cancelRetake}
              onPress={onCancel}
            />
          )}
        </View>
        {!isRecording && <MicrophoneNotice />}
      </View>
      {(isSilent || !isHintHidden) && (
        <MediaCapsule
          label={isSilent ? strings.silentRecordingHint : shutterHint}
          maxLineCount={2}
          className="pointer-events-none mx-3 mb-3 self-center"
        />
      )}
      <View className="flex-row items-center justify-around py-5" style={PASS_THROUGH_STYLE}>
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

function selectHasRecordedVideo({ months }: JournalState): boolean {
  return Object.values(months).some(entries =>
    entries?.some(entry => entry.mediaType === 'video' && !entry.importedFrom),
  );
}

function RemainingTimeCapsule(): ReactNode {
  const sealTime = getSealTime(useToday(), useTimeZone());
  const remainingMs = sealTime.getTime() - useNow().getTime();
  return (
    <MediaCapsule
      icon={Hourglass}
      label={todayStrings.formatRemainingTime(remainingMs)}
      className="my-1.5"
    />
  );
}

function RecordingTimer({ startedAt }: { startedAt: number }): ReactNode {
  const elapsedSeconds = useElapsedSeconds(startedAt);
  return (
    <View
      className="mx-auto my-1.5 min-h-8 flex-row items-center gap-1.5 rounded-full px-3"
      style={{ backgroundColor: FIXED_COLORS.recordingLabel }}
    >
      <View className="h-2 w-2 rounded-full bg-white" />
      <Text role="timer" variant="label" tone="onMedia" className="min-w-8">
        {formatVideoDuration(elapsedSeconds * SECOND_MS)}
      </Text>
    </View>
  );
}
